import { useSessionActions } from '../../../hooks/useSession.js';
import { resetRequestSchema } from '../authSchemas.js';
import AuthLayout from '../components/AuthLayout.jsx';
import AuthLink from '../components/AuthLink.jsx';
import EmailField from '../components/EmailField.jsx';
import SubmitButton from '../components/SubmitButton.jsx';
import { useRequestForm } from '../hooks/useRequestForm.js';

export default function ForgotPasswordScreen({ navigation, route }) {
  const { requestPasswordReset } = useSessionActions();
  const form = useRequestForm({
    schema: resetRequestSchema,
    defaultValues: { email: route.params.email },
    async sendRequest({ email }) {
      await requestPasswordReset({ email });
      navigation.navigate('ResetPassword', { email });
    },
  });

  return (
    <AuthLayout title="Forgot your password?" message="We’ll email you a code to set a new one.">
      <EmailField control={form.control} returnKeyType="send" onSubmitEditing={form.submit} />
      <SubmitButton form={form} label="Send code" />
      <AuthLink label="Back to sign-in" onPress={() => navigation.goBack()} />
    </AuthLayout>
  );
}
