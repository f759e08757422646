import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import DateHeader from './DateHeader.jsx';
import DateScrollView from './DateScrollView.jsx';
import DragOverlay from './DragOverlay.jsx';
import PullToToday from './PullToToday.jsx';
import UnitColumn from './UnitColumn.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { useSettings } from '../../../hooks/useRecords.js';
import { useBoundaryFeedback } from '../hooks/useBoundaryFeedback.js';
import { useSavedReservationHighlight } from '../hooks/useSavedReservationHighlight.js';
import { useUnitColumnWidth } from '../hooks/useUnitColumnWidth.js';
import { useTimeline } from '../TimelineContext.jsx';

/** A fixed date header over a vertical scroll view, which holds the unit column and the dates. */
export default function TimelineGrid() {
  const styles = useStyles(createStyles);
  const { attachVerticalScrollView, handleVerticalScroll, setContentHeight, setSize } =
    useTimeline().viewport;
  const columnWidth = useUnitColumnWidth();
  const isSlanted = useSettings().timelineStyle === 'diagonal';
  const { isPhoneLandscape } = useLayout();
  const insets = useSafeAreaInsets();
  useBoundaryFeedback();
  useSavedReservationHighlight();

  // A hidden screen reports a size of 0, which both handlers ignore.
  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.height > 0) {
      setSize({ width: layout.width - columnWidth, height: layout.height });
    }
  }

  function handleContentSizeChange(_width, height) {
    if (height > 0) {
      setContentHeight(height);
    }
  }

  return (
    <View style={styles.grid}>
      <DateHeader columnWidth={columnWidth} />
      <ScrollView
        ref={attachVerticalScrollView}
        testID="timeline-rows"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        scrollEventThrottle={1}
        onScroll={handleVerticalScroll}
        onLayout={handleLayout}
        onContentSizeChange={handleContentSizeChange}
      >
        <PullToToday>
          <UnitColumn width={columnWidth} bottomInset={isPhoneLandscape ? insets.bottom : 0} />
          <DateScrollView isSlanted={isSlanted} />
        </PullToToday>
      </ScrollView>
      <DragOverlay columnWidth={columnWidth} isSlanted={isSlanted} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    grid: { flex: 1, backgroundColor: colors.surface },
    content: { flexGrow: 1 },
  });
