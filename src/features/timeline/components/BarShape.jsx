import { StyleSheet, View } from 'react-native';

import { insetFrame } from '../geometry.js';

const CORNER_RADIUS = 8;
const OUTLINE_WIDTH = 2;
const SLANT_DEGREES = 15;
const SLANT_COSINE = Math.cos((SLANT_DEGREES * Math.PI) / 180);
const SLANT_SINE = Math.sin((SLANT_DEGREES * Math.PI) / 180);

/** Android ignores skew transforms, so this is a rotated rectangle clipped at the top and bottom. */
function Parallelogram({ frame: { left, top, width, height }, color, children }) {
  const overhang = Math.ceil((height * SLANT_SINE) / SLANT_COSINE / 2);
  const clipWidth = width + 2 * overhang;
  const rectangle = {
    width: width * SLANT_COSINE,
    height: clipWidth * SLANT_SINE + height,
    backgroundColor: color,
  };
  return (
    <View
      style={[styles.shape, styles.clip, { left: left - overhang, top, width: clipWidth, height }]}
    >
      <View style={[styles.rotated, children && styles.clip, rectangle]}>
        {children && <View style={[styles.upright, { width, height }]}>{children}</View>}
      </View>
    </View>
  );
}

/**
 * A rounded rectangle, or a parallelogram if `isSlanted`, that clips `children`. `outset` enlarges
 * it around `frame`.
 */
export default function BarShape({ frame, outset = 0, isSlanted, color, outlineColor, children }) {
  const outerFrame = insetFrame(frame, -outset);
  if (outlineColor) {
    return (
      <>
        <BarShape frame={frame} outset={outset} isSlanted={isSlanted} color={outlineColor} />
        <BarShape frame={frame} outset={outset - OUTLINE_WIDTH} isSlanted={isSlanted} color={color}>
          {children}
        </BarShape>
      </>
    );
  }
  if (isSlanted) {
    return (
      <Parallelogram frame={outerFrame} color={color}>
        {children}
      </Parallelogram>
    );
  }
  const fill = { backgroundColor: color, borderRadius: CORNER_RADIUS + outset };
  return <View style={[styles.shape, children && styles.clip, outerFrame, fill]}>{children}</View>;
}

const styles = StyleSheet.create({
  shape: { position: 'absolute' },
  clip: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  rotated: { transform: [{ rotate: `${SLANT_DEGREES}deg` }] },
  upright: { transform: [{ rotate: `-${SLANT_DEGREES}deg` }] },
});
