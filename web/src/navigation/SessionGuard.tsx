import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SESSION_QUERY_KEY } from '../api/session';
import { QueryView } from '../components/ui/QueryView';
import { useSession } from '../hooks';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { OfficeLayout } from './OfficeLayout';
import { SignedInProvider } from './SignedInProvider';

/** Shows sign-in in place of the requested page, so the page's URL survives it. */
export function SessionGuard(): ReactNode {
  const { restoreUser } = useSession();
  const userQuery = useQuery({
    queryKey: [SESSION_QUERY_KEY],
    queryFn: restoreUser,
    staleTime: Infinity,
  });

  return (
    <QueryView query={userQuery}>
      {user =>
        user ? (
          <SignedInProvider key={user.id} user={user}>
            <OfficeLayout />
          </SignedInProvider>
        ) : (
          <SignInScreen />
        )
      }
    </QueryView>
  );
}
