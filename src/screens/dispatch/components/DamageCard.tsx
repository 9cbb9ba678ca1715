import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { ServiceCall } from '../../../api/schema';
import { JobCard } from '../../../components/jobs';
import { DamagePhotos } from '../../../components/photos/DamagePhotos';
import { Banner, Button, useRunAction } from '../../../components/ui';
import { useSaveOperation } from '../../../hooks';

interface Props {
  call: ServiceCall;
}

export function DamageCard({ call }: Props): ReactElement {
  const saveOperation = useSaveOperation();
  const runAction = useRunAction();

  function reviewDamage(): Promise<boolean> {
    return runAction(
      () => saveOperation('reviewDamage', { jobId: call.id, note: call.damageNote }),
      'Damage marked as reviewed',
    );
  }

  return (
    <JobCard
      job={call}
      footer={
        <>
          <Banner
            tone="danger"
            icon={TriangleAlert}
            title="Customer damage"
            message={call.damageNote}
          />
          <DamagePhotos job={call} isReadOnly />
          <Button label="Reviewed" icon={Check} variant="secondary" onPress={reviewDamage} />
        </>
      }
    />
  );
}
