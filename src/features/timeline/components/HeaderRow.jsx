import { StyleSheet, View } from 'react-native';

import GridText from './GridText.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { HEADER_HEIGHT } from '../geometry.js';

/** The number of units, beside the day headers in `children`. */
export default function HeaderRow({ unitCount, columnWidth, children }) {
  const styles = useStyles(createStyles);
  const { formatCount } = useFormatter();
  return (
    <View style={styles.row}>
      <View style={[styles.corner, { width: columnWidth }]}>
        <GridText variant="caption" color="secondary">
          {formatCount(unitCount, 'unit')}
        </GridText>
      </View>
      <View aria-hidden style={styles.days}>
        {children}
      </View>
    </View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    row: {
      height: HEADER_HEIGHT,
      flexDirection: 'row',
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    corner: {
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      borderRightWidth: 1,
      borderRightColor: colors.border,
    },
    days: { flex: 1, overflow: 'hidden' },
  });
