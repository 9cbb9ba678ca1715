import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { fieldLimits } from '../../api/fieldLimits';
import type { Credentials } from '../../api/schema';
import {
  AppText,
  Banner,
  Button,
  FormPasswordField,
  FormSection,
  FormTextField,
  Screen,
  ScrollBody,
} from '../../components/ui';
import { getErrorCodeMessage, getErrorMessage } from '../../domain/errorMessages';
import { useAuth } from '../../hooks';
import { theme } from '../../theme';
import { Logo } from './components/Logo';

export function SignInScreen(): ReactElement {
  const { signIn, signOutReason } = useAuth();
  const [errorMessage, setErrorMessage] = useState(
    signOutReason && getErrorCodeMessage(signOutReason),
  );
  const { control, formState, handleSubmit, setFocus } = useForm<Credentials>({
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit(async ({ email, password }) => {
    setErrorMessage(null);
    try {
      await signIn({ email: email.trim(), password });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  });

  return (
    <Screen>
      <ScrollBody>
        <View style={styles.content}>
          <Logo />
          <FormSection>
            <FormTextField
              control={control}
              name="email"
              label="Email"
              limits={fieldLimits.Credentials.email}
              requiredMessage="Enter your email."
              inputMode="email"
              autoCapitalize="none"
              autoComplete="username"
              autoCorrect={false}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus('password')}
            />
            <FormPasswordField
              control={control}
              name="password"
              label="Password"
              limits={fieldLimits.Credentials.password}
              requiredMessage="Enter your password."
              autoComplete="current-password"
              enterKeyHint="go"
              onSubmitEditing={() => submitForm()}
            />
            {errorMessage && <Banner tone="danger" icon={CircleAlert} title={errorMessage} />}
            <Button label="Sign in" isLoading={formState.isSubmitting} onPress={submitForm} />
          </FormSection>
          <AppText variant="detail" color="textSecondary" style={styles.footnote}>
            Your administrator issues accounts and resets passwords.
          </AppText>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: theme.spacing.xl,
    paddingTop: theme.spacing.lg,
  },
  footnote: { textAlign: 'center' },
});
