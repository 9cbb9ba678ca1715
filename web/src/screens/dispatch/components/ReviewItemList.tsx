import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import type { ReviewItem } from '../../../../../src/api/schema';
import { REVIEW_KIND_LABELS } from '../jobLabels';
import { UserText } from './UserText';

interface Props {
  items: ReviewItem[];
}

export function ReviewItemList({ items }: Props): ReactNode {
  return (
    <Stack gap={2}>
      {items.map(item => (
        <UserText key={item.id} lineClamp={2}>
          <b>{REVIEW_KIND_LABELS[item.kind]}</b>
          {item.detail && `: ${item.detail}`}
        </UserText>
      ))}
    </Stack>
  );
}
