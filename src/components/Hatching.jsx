import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const LINE_SPACING = 10;
/** Android allocates a bitmap for each Svg, so a long bar is covered by tiles. */
const TILE_WIDTH = 28 * LINE_SPACING;
const TILE_HEIGHT = 60;
/** Covers the corners of a parallelogram, which extend beyond its frame. */
const OVERHANG = LINE_SPACING;

const TILE_PATH = Array.from(
  { length: (TILE_WIDTH + TILE_HEIGHT) / LINE_SPACING + 1 },
  (_value, lineIndex) => `M${lineIndex * LINE_SPACING} 0l-${TILE_HEIGHT} ${TILE_HEIGHT}`,
).join('');

const Tile = memo(function Tile({ tileIndex, color }) {
  return (
    <View style={[styles.tile, { left: tileIndex * TILE_WIDTH - OVERHANG }]}>
      <Svg width={TILE_WIDTH} height={TILE_HEIGHT}>
        <Path d={TILE_PATH} stroke={color} strokeWidth={1.5} />
      </Svg>
    </View>
  );
});

/** Diagonal lines that cover the parent at least from `startX` to `endX`. */
export default function Hatching({ startX, endX, color }) {
  const firstIndex = Math.floor(startX / TILE_WIDTH);
  const length = Math.ceil((endX + 2 * OVERHANG) / TILE_WIDTH) - firstIndex;
  return Array.from({ length }, (_value, index) => (
    <Tile key={firstIndex + index} tileIndex={firstIndex + index} color={color} />
  ));
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: -1 },
});
