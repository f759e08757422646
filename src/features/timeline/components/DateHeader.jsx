import { useMemo } from 'react';
import { Animated, StyleSheet } from 'react-native';

import DayHeaders from './DayHeaders.jsx';
import HeaderRow from './HeaderRow.jsx';
import { useUnits } from '../../../hooks/useRecords.js';
import { getRangeWidth } from '../geometry.js';
import { useTimeline, useTimelineState } from '../TimelineContext.jsx';

function MountedDayHeaders({ range }) {
  const mountedRange = useTimelineState((state) => state.mountedRange);
  return <DayHeaders range={range} mountedRange={mountedRange} />;
}

/** Follows the grid on the native driver of core Animated; with Reanimated it lags by a frame. */
export default function DateHeader({ columnWidth }) {
  const { scrollX } = useTimeline();
  const range = useTimelineState((state) => state.range);
  const unitCount = useUnits().length;
  const translateX = useMemo(() => Animated.multiply(scrollX, -1), [scrollX]);
  const position = { width: getRangeWidth(range), transform: [{ translateX }] };
  return (
    <HeaderRow unitCount={unitCount} columnWidth={columnWidth}>
      <Animated.View style={[styles.days, position]}>
        <MountedDayHeaders range={range} />
      </Animated.View>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  days: { flex: 1 },
});
