import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { EmptyState, Screen, ScrollBody } from '../../components/ui';

interface Props {
  title: string;
  onRetry: () => unknown;
}

export function RetryScreen({ title, onRetry }: Props): ReactElement {
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon={CircleAlert}
          title={title}
          message="Nothing you saved has been deleted. Try again, and restart the phone if this keeps happening."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </ScrollBody>
    </Screen>
  );
}
