import { StyleSheet, View } from 'react-native';

import Skeleton from '../../../components/Skeleton.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { BAR_HEIGHT, DAY_WIDTH, HEADER_HEIGHT, ROW_HEIGHT } from '../geometry.js';
import { useUnitColumnWidth } from '../hooks/useUnitColumnWidth.js';

const BAR_LAYOUTS = [
  { marginLeft: '2%', width: '30%' },
  { marginLeft: '22%', width: '42%' },
  { marginLeft: '10%', width: '22%' },
  { marginLeft: '4%', width: '50%' },
  { marginLeft: '34%', width: '30%' },
  { marginLeft: '12%', width: '40%' },
  { marginLeft: '42%', width: '20%' },
];

export default function TimelineSkeleton() {
  const styles = useStyles(createStyles);
  const width = useUnitColumnWidth();
  const dayCount = Math.ceil((useLayout().safeWidth - width) / DAY_WIDTH);
  return (
    <Skeleton style={styles.skeleton}>
      <View style={[styles.row, { height: HEADER_HEIGHT, paddingLeft: width }]}>
        {Array.from({ length: dayCount }, (_value, dayIndex) => (
          <View key={dayIndex} style={[styles.shape, styles.day]} />
        ))}
      </View>
      {BAR_LAYOUTS.map((barLayout) => (
        <View key={barLayout.marginLeft} style={styles.row}>
          <View style={[styles.unit, { width }]}>
            <View style={[styles.shape, styles.name]} />
            <View style={[styles.shape, styles.indicators]} />
          </View>
          <View style={[styles.shape, { height: BAR_HEIGHT }, barLayout]} />
        </View>
      ))}
    </Skeleton>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    skeleton: { backgroundColor: colors.surface },
    row: {
      height: ROW_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    shape: { borderRadius: radii.small, backgroundColor: colors.border },
    day: { width: DAY_WIDTH / 2, height: 24, marginHorizontal: DAY_WIDTH / 4 },
    unit: { gap: spacing.sm, paddingHorizontal: spacing.md },
    name: { height: 12 },
    indicators: { width: '60%', height: 8 },
  });
