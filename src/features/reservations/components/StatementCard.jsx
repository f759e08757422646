import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import StatementLine from '../../../components/StatementLine.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { isPriceMissing } from '../../../domain/reservations.js';
import { getBalanceLine, getPaymentLine, listPriceLines } from '../../../domain/statement.js';
import { spacing } from '../../../styles/theme.js';
import { useFormPrice } from '../hooks/useFormPrice.js';

function PaymentRow({ payment, onPress }) {
  const formatter = useFormatter();
  const { label, detail, amountCents } = getPaymentLine(payment, formatter);
  const amount = formatter.formatMoney(amountCents);
  const isRefund = amountCents < 0;
  return (
    <Row
      aria-label={`${label}, ${amount}, ${detail}`}
      icon={isRefund ? 'return-up-back-outline' : 'cash-outline'}
      tone={isRefund ? 'warning' : 'accent'}
      title={label}
      subtitle={detail}
      figure={amount}
      onPress={() => onPress(payment)}
    />
  );
}

/** The price lines, the payments and the balance. */
export default function StatementCard({ paymentEditor }) {
  const { payments, openPayment, openNewPayment } = paymentEditor;
  const formatter = useFormatter();
  const price = useFormPrice();
  const hasBalance = payments.length > 0 && !isPriceMissing(price);
  return (
    <Section title="Payments">
      <RowGroup role="group" aria-label="Payments">
        <View style={styles.lines}>
          {listPriceLines(price, formatter).map((line) => (
            <StatementLine key={line.label} line={line} />
          ))}
          <StatementLine isTotal line={{ label: 'Total', amountCents: price.totalCents }} />
        </View>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} onPress={openPayment} />
        ))}
        <View style={styles.lines}>
          {hasBalance && <StatementLine isTotal line={getBalanceLine(price, payments)} />}
          <Button
            label="Add payment or refund"
            icon="add"
            variant="tinted"
            onPress={openNewPayment}
            style={styles.addButton}
          />
        </View>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm, paddingVertical: spacing.md },
  addButton: { marginVertical: spacing.xs },
});
