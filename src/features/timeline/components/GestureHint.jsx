import { StyleSheet, View } from 'react-native';

import GridText from './GridText.jsx';
import Button from '../../../components/Button.jsx';
import Icon from '../../../components/Icon.jsx';
import { useDeviceState } from '../../../contexts/DeviceStateContext.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';

const TIPS = [
  { icon: 'add-circle-outline', text: 'Hold and drag over free nights to book' },
  { icon: 'move-outline', text: 'Hold a stay to move it, an end to resize it' },
  { icon: 'swap-vertical-outline', text: 'Hold a unit to reorder, swipe it right to edit' },
  { icon: 'arrow-down-outline', text: 'Pull down to jump to today' },
];

/** Teaches the gestures until it is dismissed. It sits below the grid and covers none of it. */
export default function GestureHint() {
  const styles = useStyles(createStyles);
  const [isDismissed, setIsDismissed] = useDeviceState('isGestureHintDismissed');
  if (isDismissed) {
    return null;
  }
  return (
    <View style={styles.hint}>
      {TIPS.map(({ icon, text }) => (
        <View key={icon} style={styles.tip}>
          <Icon name={icon} size={17} color="onTint" />
          <GridText variant="caption" numberOfLines={2} style={styles.text}>
            {text}
          </GridText>
        </View>
      ))}
      <Button isCompact label="Got it" onPress={() => setIsDismissed(true)} style={styles.button} />
    </View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    hint: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-start',
      columnGap: spacing.lg,
      rowGap: spacing.xs + 2,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.tintBorder,
      backgroundColor: colors.tintSubtle,
    },
    tip: { maxWidth: '100%', flexDirection: 'row', gap: spacing.sm },
    text: { flexShrink: 1 },
    button: { marginLeft: 'auto' },
  });
