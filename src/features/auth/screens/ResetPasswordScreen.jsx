import TextField from '../../../components/TextField.jsx';
import { useSessionActions } from '../../../hooks/useSession.js';
import { showToast } from '../../../utils/toasts.js';
import { resetConfirmationSchema } from '../authSchemas.js';
import AuthLayout from '../components/AuthLayout.jsx';
import AuthLink from '../components/AuthLink.jsx';
import PasswordField from '../components/PasswordField.jsx';
import SubmitButton from '../components/SubmitButton.jsx';
import { useRequestForm } from '../hooks/useRequestForm.js';

export default function ResetPasswordScreen({ navigation, route }) {
  const { email } = route.params;
  const { confirmPasswordReset, requestPasswordReset } = useSessionActions();
  const form = useRequestForm({
    schema: resetConfirmationSchema,
    defaultValues: { code: '', newPassword: '' },
    sendRequest: (values) => confirmPasswordReset({ email, ...values }),
  });

  async function resendCode() {
    try {
      await requestPasswordReset({ email });
      showToast({ type: 'success', message: 'A new code is on its way.' });
    } catch (error) {
      showToast({ type: 'error', message: error.message });
    }
  }

  return (
    <AuthLayout
      title="Check your email"
      message={`If ${email} has an account, we’ve sent it a code.`}
    >
      <TextField
        control={form.control}
        name="code"
        label="Code"
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Set new password" />
      <AuthLink prompt="No email?" label="Send a new code" onPress={resendCode} />
      <AuthLink label="Back to sign-in" onPress={() => navigation.popToTop()} />
    </AuthLayout>
  );
}
