import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';

const STEP_NUMBERS = [1, 2, 3];

export default function StepHeader({ stepNumber, title, message }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.header}>
      <View style={styles.indicator}>
        {STEP_NUMBERS.map((number) => (
          <View key={number} style={[styles.segment, number <= stepNumber && styles.reached]} />
        ))}
        <AppText variant="label" color="secondary" style={styles.count}>
          Step {stepNumber} of {STEP_NUMBERS.length}
        </AppText>
      </View>
      <AppText role="heading" aria-level={2} variant="heading">
        {title}
      </AppText>
      <AppText color="secondary">{message}</AppText>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    header: { gap: spacing.xs },
    indicator: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      marginBottom: spacing.sm,
    },
    segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
    reached: { backgroundColor: colors.control },
    count: { marginLeft: spacing.sm },
  });
