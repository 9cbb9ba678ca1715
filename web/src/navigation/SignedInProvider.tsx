import { useMemo, type ReactNode } from 'react';
import type { User } from '../../../src/api/schema';
import { QueryView } from '../components/ui/QueryView';
import { useApiQuery, useNewId } from '../hooks';
import { useLiveRefresh } from '../hooks/useLiveRefresh';
import { SignedInContext } from '../hooks/useSession';
import { createFormatters } from '../utils/formatters';

interface Props {
  user: User;
  children: ReactNode;
}

export function SignedInProvider({ user, children }: Props): ReactNode {
  const deviceId = useNewId();
  const companyQuery = useApiQuery('/company');
  const company = companyQuery.data;
  const state = useMemo(
    () => (company ? { user, company, deviceId, formatters: createFormatters(company) } : null),
    [user, company, deviceId],
  );
  useLiveRefresh();

  return (
    <QueryView query={companyQuery}>
      {() => <SignedInContext value={state}>{children}</SignedInContext>}
    </QueryView>
  );
}
