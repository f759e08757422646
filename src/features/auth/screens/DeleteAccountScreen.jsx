import Notice from '../../../components/Notice.jsx';
import Screen from '../../../components/Screen.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useReservations, useUnits } from '../../../hooks/useRecords.js';
import { useSessionActions } from '../../../hooks/useSession.js';
import { showToast } from '../../../utils/toasts.js';
import { accountDeletionSchema } from '../authSchemas.js';
import PasswordField from '../components/PasswordField.jsx';
import SubmitButton from '../components/SubmitButton.jsx';
import { useRequestForm } from '../hooks/useRequestForm.js';

export default function DeleteAccountScreen() {
  const { deleteAccount } = useSessionActions();
  const { formatCount } = useFormatter();
  const unitsText = formatCount(useUnits().length, 'unit');
  const reservationsText = formatCount(useReservations().length, 'reservation');
  const form = useRequestForm({
    schema: accountDeletionSchema,
    defaultValues: { password: '' },
    async sendRequest(values) {
      await deleteAccount(values);
      showToast({ type: 'success', message: 'Your account and its data were deleted.' });
    },
  });

  return (
    <Screen title="Delete account">
      <ScrollContent footer={<SubmitButton form={form} variant="danger" label="Delete for good" />}>
        <Notice
          tone="warning"
          message={`This erases your account, ${unitsText} and ${reservationsText} from the cloud and from all your devices. It can’t be undone.`}
        />
        <PasswordField
          control={form.control}
          hint="Enter your password to confirm."
          returnKeyType="done"
        />
      </ScrollContent>
    </Screen>
  );
}
