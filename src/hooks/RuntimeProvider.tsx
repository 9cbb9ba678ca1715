import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { AppRuntime } from '../sync/appRuntime';
import { RuntimeContext, SessionContext } from './context';

interface Props {
  runtime: AppRuntime;
  children: ReactNode;
}

/** Remounts `children` at sign-in and sign-out, so no component state passes between users. */
export function RuntimeProvider({ runtime, children }: Props): ReactElement {
  const state = useSyncExternalStore(runtime.addListener, runtime.getState);
  return (
    <RuntimeContext value={runtime}>
      {state.status === 'signedIn' ? (
        <SessionContext value={state.session}>
          <Provider store={state.session.store}>{children}</Provider>
        </SessionContext>
      ) : (
        children
      )}
    </RuntimeContext>
  );
}
