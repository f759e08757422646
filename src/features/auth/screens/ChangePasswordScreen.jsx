import AppText from '../../../components/AppText.jsx';
import Screen from '../../../components/Screen.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import { useCloseScreen } from '../../../hooks/useCloseScreen.js';
import { useSessionActions } from '../../../hooks/useSession.js';
import { showToast } from '../../../utils/toasts.js';
import { passwordChangeSchema } from '../authSchemas.js';
import PasswordField from '../components/PasswordField.jsx';
import SubmitButton from '../components/SubmitButton.jsx';
import { useRequestForm } from '../hooks/useRequestForm.js';

export default function ChangePasswordScreen() {
  const closeScreen = useCloseScreen();
  const { changePassword } = useSessionActions();
  const form = useRequestForm({
    schema: passwordChangeSchema,
    defaultValues: { password: '', newPassword: '' },
    async sendRequest(values) {
      await changePassword(values);
      showToast({ type: 'success', message: 'Password changed' });
      closeScreen();
    },
  });

  return (
    <Screen title="Change password">
      <ScrollContent footer={<SubmitButton form={form} label="Change password" />}>
        <AppText color="secondary">Your other devices will ask you to sign in again.</AppText>
        <PasswordField
          control={form.control}
          label="Current password"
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
      </ScrollContent>
    </Screen>
  );
}
