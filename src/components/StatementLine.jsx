import { StyleSheet, View } from 'react-native';

import AppText from './AppText.jsx';
import { useFormatter } from '../contexts/LocaleContext.jsx';
import { spacing } from '../styles/theme.js';

/** Shows a `{ label, detail?, amountCents }` of `domain/statement.js`. */
export default function StatementLine({ line: { label, detail, amountCents }, isTotal = false }) {
  const { formatMoney } = useFormatter();
  const variant = isTotal ? 'rowTitle' : 'body';
  return (
    <View accessible style={styles.line}>
      <View style={styles.labels}>
        <AppText variant={variant} color={isTotal ? 'text' : 'secondary'}>
          {label}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
      <AppText variant={variant} style={styles.amount}>
        {formatMoney(amountCents)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  labels: { flex: 1 },
  amount: { fontVariant: ['tabular-nums'] },
});
