import { useMemo } from 'react';
import { Animated } from 'react-native';

import BarLabel from './BarLabel.jsx';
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
    return { transform: [{ translateX }] };
  }, [scrollX, left, width]);
  return <Animated.View style={style}>{children}</Animated.View>;
}

/**
 * Keeps the label of the cells at `left` in view while their start is scrolled off. Only bars at
 * the left edge of the viewport are animated, so that a scroll frame updates few views.
 */
export default function StickyBarLabel({ left, width, ...labelProps }) {
  const visibleWidth = useTimelineState(({ firstCellX }) => {
    const isAtEdge = width > DAY_WIDTH && firstCellX >= left && firstCellX <= left + width;
    return isAtEdge ? clamp(left + width - firstCellX, DAY_WIDTH, width) : null;
  });
  if (visibleWidth === null) {
    return <BarLabel width={width} {...labelProps} />;
  }
  return (
    <StickyView left={left} width={width}>
      <BarLabel width={visibleWidth} {...labelProps} />
    </StickyView>
  );
}
