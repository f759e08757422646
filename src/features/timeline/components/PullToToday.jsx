import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import GridText from './GridText.jsx';
import Icon from '../../../components/Icon.jsx';
import { useToday } from '../../../contexts/LocaleContext.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { useHaptics } from '../../../hooks/useHaptics.js';
import { useTimeline, useTimelineState } from '../TimelineContext.jsx';

/** Less than the distance at which a scroll view takes the touch: 8 on Android, 10 on iOS. */
const ACTIVATION_DISTANCE = 6;
const DAMPING = 0.55;
const TRIGGER_OFFSET = 44;
const MAX_OFFSET = 72;

/**
 * Wraps the content of the vertical scroll view, and jumps to today when it is pulled down from the
 * top. It is a Pan gesture, because Android has no overscroll.
 */
export default function PullToToday({ children }) {
  const styles = useStyles(createStyles);
  const today = useToday();
  const playHaptic = useHaptics();
  const { viewport } = useTimeline();
  const isAtTop = useTimelineState((state) => state.isAtTop);
  const [isPastTrigger, setIsPastTrigger] = useState(false);
  const offset = useSharedValue(0);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const gesture = useMemo(() => {
    function handleTriggerCrossing(isPast) {
      setIsPastTrigger(isPast);
      playHaptic('light');
    }

    function handleRelease(shouldJump) {
      setIsPastTrigger(false);
      if (shouldJump) {
        viewport.showToday(today);
      }
    }

    return Gesture.Pan()
      .enabled(isAtTop)
      .activeOffsetY(ACTIVATION_DISTANCE)
      .failOffsetY(-ACTIVATION_DISTANCE)
      .failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(({ translationY }) => {
        const wasPast = offset.get() >= TRIGGER_OFFSET;
        offset.set(Math.max(0, Math.min(translationY * DAMPING, MAX_OFFSET)));
        const isPast = offset.get() >= TRIGGER_OFFSET;
        if (isPast !== wasPast) {
          scheduleOnRN(handleTriggerCrossing, isPast);
        }
      })
      .onEnd((_event, isCompleted) => {
        scheduleOnRN(handleRelease, isCompleted && offset.get() >= TRIGGER_OFFSET);
        offset.set(withTiming(0));
      });
  }, [isAtTop, offset, viewport, today, playHaptic]);

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={styles.container}>
        <Animated.View style={[styles.rows, position]}>
          <View aria-hidden style={styles.indicator}>
            <Icon name={isPastTrigger ? 'today-outline' : 'arrow-down'} size={16} color="info" />
            <GridText variant="label" color="info">
              {isPastTrigger ? 'Release for today' : 'Pull for today'}
            </GridText>
          </View>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    container: { flexGrow: 1, overflow: 'hidden' },
    rows: { flexGrow: 1, flexDirection: 'row' },
    indicator: {
      position: 'absolute',
      top: -MAX_OFFSET,
      left: 0,
      right: 0,
      height: MAX_OFFSET,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingTop: MAX_OFFSET - TRIGGER_OFFSET,
      backgroundColor: colors.infoTint,
    },
  });
