import { useSessionActions } from '../../../hooks/useSession.js';
import { registrationSchema } from '../authSchemas.js';
import AuthLayout from '../components/AuthLayout.jsx';
import AuthLink from '../components/AuthLink.jsx';
import EmailField from '../components/EmailField.jsx';
import PasswordField from '../components/PasswordField.jsx';
import SubmitButton from '../components/SubmitButton.jsx';
import { useRequestForm } from '../hooks/useRequestForm.js';

export default function RegisterScreen({ navigation, route }) {
  const form = useRequestForm({
    schema: registrationSchema,
    defaultValues: { email: route.params.email, password: '' },
    sendRequest: useSessionActions().register,
  });

  return (
    <AuthLayout
      title="Create your account"
      message="It keeps your reservations safe and the same on all your devices."
    >
      <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField isNew control={form.control} onSubmitEditing={form.submit} />
      <SubmitButton form={form} label="Create account" />
      <AuthLink prompt="Have an account?" label="Sign in" onPress={() => navigation.goBack()} />
    </AuthLayout>
  );
}
