import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { Machine } from '../../../api/schema';
import { Banner, IconLabel } from '../../../components/ui';
import { formatJobReference } from '../../../domain/jobs';
import { formatMakeModel } from '../../../domain/machines';
import { useOpenJobs } from '../../../hooks';

interface Props {
  machine: Machine;
}

/** Confirms the machine that a lookup found, and warns of a possible duplicate call. */
export function MachineMatch({ machine }: Props): ReactElement {
  const openCalls = useOpenJobs().calls.filter(call => call.machineId === machine.id);

  return (
    <>
      <Banner
        tone={machine.status === 'retired' ? 'neutral' : 'success'}
        icon={CircleCheck}
        title={[machine.unitNumber, machine.description].filter(Boolean).join(' · ')}
        message={[formatMakeModel(machine), machine.serial].filter(Boolean).join(' · ')}
      />
      {openCalls.length > 0 && (
        <IconLabel
          icon={TriangleAlert}
          tone="warning"
          label={`Already open on this machine: ${openCalls.map(formatJobReference).join(', ')}`}
        />
      )}
    </>
  );
}
