import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import QuickActions from './QuickActions.jsx';
import AppText from '../../../components/AppText.jsx';
import Badge from '../../../components/Badge.jsx';
import Card from '../../../components/Card.jsx';
import { useFormatter, useToday } from '../../../contexts/LocaleContext.jsx';
import { getReservationBadge } from '../../../domain/reservationBadge.js';
import {
  BOOKING_SOURCE_LABELS,
  isPriceMissing,
  STATUS_LABELS,
} from '../../../domain/reservations.js';
import { getBalanceLine } from '../../../domain/statement.js';
import { useIsRecordingPayments } from '../../../hooks/useRecords.js';
import { spacing } from '../../../styles/theme.js';
import { useFormPrice } from '../hooks/useFormPrice.js';

function Balance({ price, payments }) {
  const { formatMoney } = useFormatter();
  const { label, amountCents, isSettled } = getBalanceLine(price, payments);
  if (amountCents === 0) {
    const settledLabel = price.status === 'cancelled' ? 'Refunded in full' : 'Paid in full';
    return (
      payments.length > 0 && (
        <AppText variant="label" color="accent">
          {settledLabel}
        </AppText>
      )
    );
  }
  return (
    <AppText variant="caption" color="secondary">
      {`${label} `}
      <AppText variant="amount" color={isSettled ? 'text' : 'warning'}>
        {formatMoney(amountCents)}
      </AppText>
    </AppText>
  );
}

/** Heads an existing reservation with its status, its balance and the one-tap actions. */
export default function SummaryCard({ paymentEditor, actions }) {
  const today = useToday();
  const price = useFormPrice();
  const [checkIn, checkOut] = useWatch({ name: ['checkIn', 'checkOut'] });
  const hasBalance = useIsRecordingPayments() && !isPriceMissing(price);
  const { status, bookingSource } = price;
  const badge = getReservationBadge({ status, checkIn, checkOut }, today);
  return (
    <Card role="group" aria-label="Summary" style={styles.card}>
      <View style={styles.facts}>
        <View style={styles.badges}>
          <Badge label={STATUS_LABELS[status]} {...badge} />
          {bookingSource !== 'direct' && (
            <Badge label={BOOKING_SOURCE_LABELS[bookingSource]} tone="neutral" />
          )}
        </View>
        {hasBalance && <Balance price={price} payments={paymentEditor.payments} />}
      </View>
      <QuickActions actions={actions} onAddPayment={paymentEditor.openNewPayment} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.xs,
  },
  badges: { flexDirection: 'row', gap: spacing.xs },
});
