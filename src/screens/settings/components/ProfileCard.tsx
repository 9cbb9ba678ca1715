import type { ReactElement } from 'react';
import { AppText, Badge, Card, Divider, FieldGrid, WrapRow } from '../../../components/ui';
import { ROLE_LABELS } from '../../../domain/labels';
import { useCompany, useCurrentUser } from '../../../hooks';

export function ProfileCard(): ReactElement {
  const user = useCurrentUser();
  const company = useCompany();

  return (
    <Card>
      <WrapRow isJustified>
        <AppText variant="title">{user.name}</AppText>
        <Badge label={ROLE_LABELS[user.role]} tone="primary" />
      </WrapRow>
      <Divider />
      <FieldGrid
        fields={[
          { label: 'Company', value: company?.name },
          { label: 'Email', value: user.email },
        ]}
      />
    </Card>
  );
}
