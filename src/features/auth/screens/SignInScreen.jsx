import Notice from '../../../components/Notice.jsx';
import { useSession, useSessionActions } from '../../../hooks/useSession.js';
import { signInSchema } from '../authSchemas.js';
import AuthLayout from '../components/AuthLayout.jsx';
import AuthLink from '../components/AuthLink.jsx';
import EmailField from '../components/EmailField.jsx';
import PasswordField from '../components/PasswordField.jsx';
import SubmitButton from '../components/SubmitButton.jsx';
import { useRequestForm } from '../hooks/useRequestForm.js';

export default function SignInScreen({ navigation }) {
  const { expiredEmail } = useSession();
  const form = useRequestForm({
    schema: signInSchema,
    defaultValues: { email: expiredEmail ?? '', password: '' },
    sendRequest: useSessionActions().signIn,
  });

  function navigateWithEmail(routeName) {
    navigation.navigate(routeName, { email: form.getValues('email') });
  }

  return (
    <AuthLayout title="Welcome back">
      <Notice
        tone="info"
        message={expiredEmail && 'Please sign in again. Changes you made on this phone are kept.'}
      />
      <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField control={form.control} onSubmitEditing={form.submit} />
      <AuthLink
        label="Forgot password?"
        alignSelf="flex-end"
        onPress={() => navigateWithEmail('ForgotPassword')}
      />
      <SubmitButton form={form} label="Sign in" />
      <AuthLink
        prompt="New here?"
        label="Create an account"
        onPress={() => navigateWithEmail('Register')}
      />
    </AuthLayout>
  );
}
