import { Alert } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../../hooks';
import { formatJobTitle } from '../../jobLabels';
import { UserText } from '../UserText';

const MAX_LISTED_CALLS = 3;

interface Props {
  machineId: string;
  newCallId: string;
}

/** Helps the dispatcher notice that a breakdown has been reported already. */
export function OpenCallsAlert({ machineId, newCallId }: Props): ReactNode {
  const { data } = useApiQuery('/jobs', {
    query: { machineId, type: 'call', status: 'open', order: 'desc', pageSize: MAX_LISTED_CALLS },
  });
  const calls = data?.items.filter(call => call.id !== newCallId) ?? [];

  return (
    calls.length > 0 && (
      <Alert color="yellow" title="Already open on this machine" py="xs">
        {calls.map(call => (
          <UserText key={call.id} lineClamp={1}>
            <b>{formatJobTitle(call)}</b> {call.title}
          </UserText>
        ))}
      </Alert>
    )
  );
}
