import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import Icon from '../../../components/Icon.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { spacing } from '../../../styles/theme.js';

/** The amounts that stand beside revenue without being part of it. Omits those that are 0. */
export default function ExcludedAmounts({ tentativeCents, retainedCents }) {
  const { formatMoney } = useFormatter();
  const lines = [
    { icon: 'hourglass-outline', label: 'Tentative', cents: tentativeCents },
    { icon: 'wallet-outline', label: 'Kept from cancellations', cents: retainedCents },
  ].filter((line) => line.cents > 0);
  if (lines.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {lines.map(({ icon, label, cents }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatMoney(cents)}, not in the total`}
          style={styles.line}
        >
          <Icon name={icon} size={15} color="secondary" />
          <AppText variant="caption" color="secondary" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label">+ {formatMoney(cents)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm + 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
