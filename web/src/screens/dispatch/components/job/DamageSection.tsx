import { Badge, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import type { JobDetail, ServiceCall } from '../../../../../../src/api/schema';
import { Section } from '../../../../components';
import { ReviewDamageButton } from '../ReviewDamageButton';
import { UserText } from '../UserText';
import { JobPhotos } from './JobPhotos';

interface Props {
  call: ServiceCall;
  userNames: JobDetail['userNames'];
}

export function DamageSection({ call, userNames }: Props): ReactNode {
  return (
    <Section
      title="Customer damage"
      actions={
        call.damageReviewed ? (
          <Badge color="green">Reviewed</Badge>
        ) : (
          <ReviewDamageButton jobId={call.id} note={call.damageNote} />
        )
      }
    >
      <Stack gap="xs">
        <UserText>{call.damageNote}</UserText>
        <JobPhotos photos={call.photos.filter(photo => photo.isDamage)} userNames={userNames} />
      </Stack>
    </Section>
  );
}
