import { StyleSheet, View } from 'react-native';

import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';
import { useStyles } from '../contexts/ThemeContext.jsx';

const TRACK_PADDING = 3;

/** `options` is an array of `{ value, label }`; `label` names the group for screen readers. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant="label" color={isSelected ? 'text' : 'secondary'} style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, sizes, spacing }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: TRACK_PADDING,
      borderRadius: radii.control,
      backgroundColor: colors.subtle,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.control - TRACK_PADDING,
    },
    selectedSegment: { backgroundColor: colors.raisedSurface, boxShadow: shadows.control },
    label: { textAlign: 'center' },
  });
