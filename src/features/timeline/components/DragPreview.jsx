import { StyleSheet, View } from 'react-native';

import BarShape from './BarShape.jsx';
import GridText from './GridText.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useTheme } from '../../../contexts/ThemeContext.jsx';
import { DAY_WIDTH, getBarFrame, getCellsFrame, ROW_HEIGHT } from '../geometry.js';
import { useDragPlan } from '../hooks/useDragPlan.js';
import { describeNightCount } from '../labels.js';

/** Keeps the outline visible around the bar that follows the finger. */
const MOVE_OUTSET = 3;

/** Outlines the cells that the drag would select, or that the dragged bar would occupy. */
export default function DragPreview({ range, isSlanted }) {
  const { colors, tones } = useTheme();
  const formatter = useFormatter();
  const { plan, errorMessage } = useDragPlan();
  if (!plan) {
    return null;
  }

  const validTone = plan.type === 'swap' ? tones.info : tones.accent;
  const { foreground, background } = errorMessage ? tones.danger : validTone;
  const cellsFrame = getCellsFrame(plan, range);
  const showsNightCount = plan.type === 'select' || plan.type === 'resize';
  return (
    <View style={[styles.cells, cellsFrame, { top: plan.rowIndex * ROW_HEIGHT }]}>
      <BarShape
        frame={getBarFrame(cellsFrame)}
        outset={showsNightCount ? 0 : MOVE_OUTSET}
        isSlanted={isSlanted}
        color={colors[background]}
        outlineColor={colors[foreground]}
      />
      {showsNightCount && (
        <GridText variant="label" color={foreground}>
          {cellsFrame.width > DAY_WIDTH ? describeNightCount(plan, formatter) : 1}
        </GridText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
