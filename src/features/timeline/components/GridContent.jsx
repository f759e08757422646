import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import BarRows from './BarRows.jsx';
import DragPreview from './DragPreview.jsx';
import GridLines from './GridLines.jsx';
import ReassignSheet from './ReassignSheet.jsx';
import SwapDialog from './SwapDialog.jsx';
import { useUnits } from '../../../hooks/useRecords.js';
import { getRangeWidth } from '../geometry.js';
import { useGridGestures } from '../hooks/useGridGestures.js';
import { useReservationDrop } from '../hooks/useReservationDrop.js';
import { useTimelineState } from '../TimelineContext.jsx';

function MountedGridLines({ range }) {
  const mountedRange = useTimelineState((state) => state.mountedRange);
  const mountedRows = useTimelineState((state) => state.mountedRows);
  const unitCount = useUnits().length;
  return (
    <GridLines
      range={range}
      mountedRange={mountedRange}
      mountedRows={mountedRows}
      unitCount={unitCount}
    />
  );
}

/** The lines and bars. Cells have no views; gestures find them by their coordinates. */
export default function GridContent({ range, isSlanted }) {
  const { dropReservation, savePlan, swapPlan, cancelSwap } = useReservationDrop();
  const { dragGesture, tapGesture, openReservation } = useGridGestures(dropReservation);
  const [reassignedReservation, setReassignedReservation] = useState(null);

  return (
    <>
      <GestureDetector gesture={dragGesture} touchAction="manipulation">
        <View collapsable={false} style={{ width: getRangeWidth(range) }}>
          <GestureDetector gesture={tapGesture} touchAction="manipulation">
            <View aria-hidden collapsable={false} style={styles.background}>
              <MountedGridLines range={range} />
            </View>
          </GestureDetector>
          <BarRows
            range={range}
            isSlanted={isSlanted}
            onPress={openReservation}
            onReassign={setReassignedReservation}
          />
          <DragPreview range={range} isSlanted={isSlanted} />
        </View>
      </GestureDetector>
      {swapPlan && (
        <SwapDialog plan={swapPlan} onConfirm={() => savePlan(swapPlan)} onClose={cancelSwap} />
      )}
      {reassignedReservation && (
        <ReassignSheet
          reservation={reassignedReservation}
          onDrop={dropReservation}
          onClose={() => setReassignedReservation(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-only' },
});
