import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ModalProvider } from '../components/ui';
import { useAuth } from '../hooks';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { LoadingScreen } from '../screens/startup/LoadingScreen';
import { RetryScreen } from '../screens/startup/RetryScreen';
import { RootStack } from './RootStack';

export function RootNavigator(): ReactElement {
  const { status, retryStartup } = useAuth();

  switch (status) {
    case 'loading':
      return <LoadingScreen />;
    case 'loadFailed':
      return <RetryScreen title="Can’t open your saved work" onRetry={retryStartup} />;
    case 'signedOut':
      return <SignInScreen />;
    case 'signedIn':
      return (
        <NavigationContainer>
          <ModalProvider>
            <RootStack />
          </ModalProvider>
        </NavigationContainer>
      );
  }
}
