import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import {
  AppText,
  Badge,
  Button,
  ButtonRow,
  Card,
  IconLabel,
  useConfirmedAction,
  useRunAction,
  WrapRow,
} from '../../../components/ui';
import type { UnsyncedItem } from '../../../hooks';
import { formatDateTime } from '../../../utils/formatTime';

const STATE_BADGES = {
  pending: { label: 'Pending', tone: 'warning' },
  held: { label: 'Waiting on a failed change', tone: 'neutral' },
  failed: { label: 'Failed', tone: 'danger' },
} as const;

interface Props {
  item: UnsyncedItem;
  onRetry: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

export function UnsyncedItemCard({ item, onRetry, onDiscard }: Props): ReactElement {
  const runConfirmedAction = useConfirmedAction();
  const runAction = useRunAction();

  function handleDiscard(): Promise<boolean> {
    return runConfirmedAction({
      title: 'Discard this change?',
      message: 'The office will never receive it. This can’t be undone.',
      confirmLabel: 'Discard',
      successMessage: 'Change discarded',
      action: onDiscard,
    });
  }

  return (
    <Card>
      <WrapRow isJustified>
        <AppText variant="heading">{item.title}</AppText>
        <Badge {...STATE_BADGES[item.state]} />
      </WrapRow>
      {!!item.detail && <AppText selectable>{item.detail}</AppText>}
      <AppText variant="detail" color="textSecondary">
        {[item.reference, formatDateTime(item.savedAt)].filter(Boolean).join(' · ')}
      </AppText>
      {!!item.errorMessage && (
        <IconLabel icon={CircleAlert} tone="danger" label={item.errorMessage} />
      )}
      {item.state === 'failed' && (
        <ButtonRow>
          <Button label="Discard" variant="destructive" onPress={handleDiscard} />
          <Button label="Retry" variant="secondary" onPress={() => runAction(onRetry)} />
        </ButtonRow>
      )}
    </Card>
  );
}
