import { useNavigation } from '@react-navigation/native';

import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useSession, useSessionActions } from '../../../hooks/useSession.js';
import { useSyncStatus } from '../../../hooks/useSyncStatus.js';
import { showStorageFailure } from '../../../utils/toasts.js';

function SignOutDialog({ isVisible, onClose }) {
  const { signOut } = useSessionActions();
  const { formatCount } = useFormatter();
  const { pendingCount, rejectedCount } = useSyncStatus();
  const unsyncedCount = pendingCount + rejectedCount;
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Sign out?"
      message={
        unsyncedCount > 0
          ? `You’ll lose ${formatCount(unsyncedCount, 'change')} that only this phone has.`
          : 'Your reservations stay safe in your account. They and their reminders leave this phone.'
      }
      confirmLabel="Yes, sign out"
      confirmVariant={unsyncedCount > 0 ? 'danger' : 'primary'}
      onConfirm={() => signOut().catch(showStorageFailure)}
      onClose={onClose}
    />
  );
}

export default function AccountSection() {
  const navigation = useNavigation();
  const { owner } = useSession();
  const signOutDialog = useDisclosure();
  const deletionDialog = useDisclosure();
  return (
    <Section title="Account">
      <RowGroup>
        <Row
          icon="lock-closed-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Row
          icon="log-out-outline"
          title="Sign out"
          subtitle={owner?.email}
          onPress={signOutDialog.open}
        />
        <Row
          icon="trash-outline"
          tone="danger"
          title="Delete account and data"
          onPress={deletionDialog.open}
        />
      </RowGroup>
      <SignOutDialog isVisible={signOutDialog.isVisible} onClose={signOutDialog.close} />
      <ConfirmDialog
        isVisible={deletionDialog.isVisible}
        title="Delete your account?"
        message="All your units, reservations and payments will be erased. You’ll be asked for your password next."
        confirmLabel="Continue"
        onConfirm={() => navigation.navigate('DeleteAccount')}
        onClose={deletionDialog.close}
      />
    </Section>
  );
}
