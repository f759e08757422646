import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_RANGE = [-16, 16];
const SWIPE_DISTANCE = 56;
const DRAG_DAMPING = 0.3;

/** Calls `onSwipe(1)` after a swipe to the left (next page) and `onSwipe(-1)` to the right. */
export default function SwipeArea({ onSwipe, style, children }) {
  const offset = useSharedValue(0);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipeGesture = Gesture.Pan()
    .activeOffsetX(ACTIVATION_RANGE)
    .failOffsetY(ACTIVATION_RANGE)
    .onUpdate((event) => offset.set(event.translationX * DRAG_DAMPING))
    .onEnd((event, isCompleted) => {
      if (isCompleted && Math.abs(event.translationX) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, event.translationX < 0 ? 1 : -1);
        // The next page enters from the opposite side.
        offset.set(-offset.get());
      }
      offset.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <Animated.View style={[style, position]}>{children}</Animated.View>
    </GestureDetector>
  );
}
