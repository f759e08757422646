import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import GridText from './GridText.jsx';
import Icon from '../../../components/Icon.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { ROW_HEIGHT } from '../geometry.js';
import { SWIPE_DISTANCE } from '../hooks/useUnitGestures.js';

/** Slides over a swiped unit card. `rowIndex` and `distance` are shared values. */
export default function SwipeToEditPanel({ rowIndex, distance, width }) {
  const styles = useStyles(createStyles);
  const position = useAnimatedStyle(() => ({
    opacity: interpolate(distance.get(), [0, SWIPE_DISTANCE], [0, 1], 'clamp'),
    transform: [
      { translateX: Math.min(0, distance.get() - width) },
      { translateY: rowIndex.get() * ROW_HEIGHT },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.panel, { width }, position]}>
      <GridText variant="label" color="onPrimary">
        Edit
      </GridText>
      <Icon name="pencil" size={18} color="onPrimary" />
    </Animated.View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    panel: {
      position: 'absolute',
      height: ROW_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: spacing.sm,
      paddingRight: spacing.md,
      backgroundColor: colors.primary,
      pointerEvents: 'none',
    },
  });
