import { useLayoutEffect, useMemo } from 'react';
import { Animated } from 'react-native';

import GridContent from './GridContent.jsx';
import { DAY_WIDTH } from '../geometry.js';
import { useTimeline, useTimelineState } from '../TimelineContext.jsx';

/** Scrolls the grid horizontally, and drives `scrollX` on the UI thread. */
export default function DateScrollView({ isSlanted }) {
  const { viewport, scrollX } = useTimeline();
  const { attachHorizontalScrollView, cancelJump, initialOffset, restoreOffset } = viewport;
  const range = useTimelineState((state) => state.range);

  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: viewport.handleHorizontalScroll,
      }),
    [viewport, scrollX],
  );

  // A range that shifts but keeps its length causes no content size event.
  useLayoutEffect(() => restoreOffset(), [restoreOffset, range]);

  return (
    <Animated.ScrollView
      horizontal
      ref={attachHorizontalScrollView}
      testID="timeline-dates"
      contentOffset={initialOffset}
      snapToInterval={DAY_WIDTH}
      scrollEventThrottle={1}
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      overScrollMode="never"
      onScroll={handleScroll}
      onScrollBeginDrag={cancelJump}
      onContentSizeChange={restoreOffset}
    >
      <GridContent range={range} isSlanted={isSlanted} />
    </Animated.ScrollView>
  );
}
