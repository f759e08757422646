import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import AppText from '../../../components/AppText.jsx';
import { useTheme } from '../../../contexts/ThemeContext.jsx';
import { buildSlicePath, findSliceAtPoint, listSlices } from '../chartGeometry.js';

const RING_WIDTH_RATIO = 0.12;
const SELECTION_GROWTH = 5;
const UNSELECTED_OPACITY = 0.4;
/** The average advance of a bold Inter figure in an amount, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.65;
const MAX_TOTAL_FONT_SIZE = 22;

/**
 * One slice for each of `entries` (from `listRevenueByUnit`) around `totalText`. A tap calls
 * `onSelect` with the key of its slice, or with `undefined` in the centre.
 */
export default function DonutChart({ size, entries, totalText, rangeText, selectedKey, onSelect }) {
  const { colors } = useTheme();
  const slices = listSlices(entries);
  const center = size / 2;
  const ringWidth = size * RING_WIDTH_RATIO;
  const radius = center - SELECTION_GROWTH - ringWidth / 2;
  const holeRadius = radius - ringWidth / 2;
  const textWidth = 2 * (holeRadius - SELECTION_GROWTH);
  const fittingFontSize = textWidth / (totalText.length * CHARACTER_WIDTH_RATIO);
  const hasSelectedSlice = slices.some((slice) => slice.key === selectedKey);

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => {
      onSelect(findSliceAtPoint(slices, { x: x - center, y: y - center }, textWidth / 2)?.key);
    });

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        role="img"
        aria-label={`Total revenue, ${rangeText}: ${totalText}`}
        collapsable={false}
      >
        <Svg width={size} height={size} viewBox={`${-center} ${-center} ${size} ${size}`}>
          {slices.length === 0 && (
            <Circle r={radius} fill="none" stroke={colors.border} strokeWidth={ringWidth} />
          )}
          {slices.map((slice) => {
            const isSelected = slice.key === selectedKey;
            const growth = isSelected ? SELECTION_GROWTH : 0;
            return (
              <Path
                key={slice.key}
                d={buildSlicePath(slice, radius + growth / 2)}
                fill="none"
                stroke={slice.unit?.color ?? colors.controlTrack}
                strokeWidth={ringWidth + growth}
                strokeOpacity={hasSelectedSlice && !isSelected ? UNSELECTED_OPACITY : 1}
              />
            );
          })}
        </Svg>
        <View style={[styles.center, { left: center - textWidth / 2, width: textWidth }]}>
          <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
            Total revenue
          </AppText>
          <AppText
            variant="figure"
            allowFontScaling={false}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={{ fontSize: Math.min(MAX_TOTAL_FONT_SIZE, fittingFontSize) }}
          >
            {totalText}
          </AppText>
          <AppText
            variant="label"
            color="secondary"
            maxFontSizeMultiplier={1.2}
            style={styles.range}
          >
            {rangeText}
          </AppText>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  range: { maxWidth: '85%', textAlign: 'center' },
});
