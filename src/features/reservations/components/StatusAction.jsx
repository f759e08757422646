import Button from '../../../components/Button.jsx';
import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { sumPayments } from '../../../domain/payments.js';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { getPlatformName } from '../platformName.js';

function CancelButton({ paidCents, onConfirm }) {
  const { formatMoney } = useFormatter();
  const dialog = useDisclosure();
  const keptAmountHint =
    paidCents > 0
      ? ` The ${formatMoney(paidCents)} already paid counts as kept unless you record a refund.`
      : '';
  return (
    <>
      <Button
        label="Cancel reservation"
        icon="close-circle-outline"
        variant="dangerText"
        onPress={dialog.open}
      />
      <ConfirmDialog
        isVisible={dialog.isVisible}
        title="Cancel this reservation?"
        message={`Its nights become free, and you can reinstate it later.${keptAmountHint}`}
        confirmLabel="Yes, cancel"
        cancelLabel="Keep it"
        onConfirm={onConfirm}
        onClose={dialog.close}
      />
    </>
  );
}

function ConvertToBlockButton({ platformName, onConfirm }) {
  const dialog = useDisclosure();
  return (
    <>
      <Button label="Not a guest" icon="ban-outline" variant="outline" onPress={dialog.open} />
      <ConfirmDialog
        isVisible={dialog.isVisible}
        title="Not a guest?"
        message={`If you closed these dates on ${platformName} yourself, they become a block with no guest or price. This can’t be undone.`}
        confirmLabel="Make it a block"
        confirmVariant="primary"
        onConfirm={onConfirm}
        onClose={dialog.close}
      />
    </>
  );
}

/**
 * Offers to cancel `reservation`, or, when a feed owns its cancellation, to make it a block. A block
 * would hide `payments`, so a reservation that has any cannot become one.
 */
export default function StatusAction({ reservation, payments, actions }) {
  if (!reservation.calendarFeedId) {
    return <CancelButton paidCents={sumPayments(payments)} onConfirm={actions.cancelReservation} />;
  }
  return (
    payments.length === 0 && (
      <ConvertToBlockButton
        platformName={getPlatformName(reservation)}
        onConfirm={actions.convertToBlock}
      />
    )
  );
}
