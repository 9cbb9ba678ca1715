import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactElement } from 'react';
import type { ServiceCall } from '../../../api/schema';
import { CancelJobSheet } from '../../../components/jobs';
import { ListRow, RowGroup, useOpenModal } from '../../../components/ui';
import type { CallActions } from '../useCallActions';

interface Props {
  call: ServiceCall;
  actions: CallActions;
}

/** The status changes that a dispatcher makes less often than editing and assigning. */
export function DispatcherActions({ call, actions }: Props): ReactElement {
  const openModal = useOpenModal();

  return (
    <RowGroup>
      {call.startedAt !== null && (
        <ListRow
          icon={call.status === 'on_hold' ? CirclePlay : CirclePause}
          {...actions.holdOrResume}
        />
      )}
      <ListRow icon={CircleCheck} {...actions.complete} />
      <ListRow
        icon={Ban}
        label="Cancel call"
        onPress={() => openModal(<CancelJobSheet job={call} />)}
      />
    </RowGroup>
  );
}
