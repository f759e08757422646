import { StyleSheet, View } from 'react-native';

import BarFill from './BarFill.jsx';
import BarLabel from './BarLabel.jsx';
import { clamp, DAY_WIDTH, getBarFrame } from '../geometry.js';

/** A bar that takes no touches. Its label stays between 0 and `parentWidth` in its parent. */
export default function StaticBar({ cellsFrame, parentWidth, ...fillProps }) {
  const labelStartX = clamp(-cellsFrame.left, 0, cellsFrame.width - DAY_WIDTH);
  const labelEndX = Math.min(cellsFrame.width, parentWidth - cellsFrame.left);
  return (
    <View style={[styles.cells, cellsFrame, { paddingLeft: labelStartX }]}>
      <BarFill frame={getBarFrame(cellsFrame)} {...fillProps} />
      <BarLabel
        reservation={fillProps.reservation}
        hasConflict={fillProps.hasConflict}
        width={labelEndX - labelStartX}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { position: 'absolute', justifyContent: 'center' },
});
