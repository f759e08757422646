import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import BarLabel, { END_MARGIN } from './BarLabel.jsx';
import { clamp, DAY_WIDTH } from '../geometry.js';
import { useTimeline, useTimelineState } from '../TimelineContext.jsx';

function StickyView({ left, width, children }) {
  const { scrollX } = useTimeline();
  const style = useMemo(() => {
    const maxTranslation = width - DAY_WIDTH;
    const translateX = scrollX.interpolate({
      inputRange: [left, left + maxTranslation],
      outputRange: [0, maxTranslation],
      extrapolate: 'clamp',
    });
    return { width, transform: [{ translateX }] };
  }, [scrollX, left, width]);
  return (
    <View style={styles.clip}>
      <Animated.View style={style}>{children}</Animated.View>
    </View>
  );
}

/**
 * Keeps the label of the cells at `left` in view while their start is scrolled off. Only bars at
 * the left edge of the viewport are animated, and a label narrows only once scrolling has stopped.
 */
export default function StickyBarLabel({ left, width, ...labelProps }) {
  const stickyWidth = useTimelineState(({ firstCellX, idleCellX }) => {
    const isAtEdge = firstCellX !== null && firstCellX >= left && firstCellX <= left + width;
    if (width === DAY_WIDTH || !isAtEdge) {
      return null;
    }
    return firstCellX < idleCellX ? width : clamp(left + width - idleCellX, DAY_WIDTH, width);
  });
  if (stickyWidth === null) {
    return <BarLabel width={width} {...labelProps} />;
  }
  return (
    <StickyView left={left} width={width}>
      <BarLabel width={stickyWidth} {...labelProps} />
    </StickyView>
  );
}

const styles = StyleSheet.create({
  clip: { marginRight: END_MARGIN, overflow: 'hidden' },
});
