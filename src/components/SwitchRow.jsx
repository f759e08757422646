import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import Row from './Row.jsx';
import { useStyles, useTheme } from '../contexts/ThemeContext.jsx';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 2;

function SwitchIndicator({ isOn }) {
  const styles = useStyles(createStyles);
  const duration = useTheme().durations.short;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

/** A `Row` that is a switch as a whole, so that its label is part of the touch target. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
      {...rowProps}
    />
  );
}

const createStyles = ({ colors, radii, shadows }) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: radii.pill,
      backgroundColor: colors.controlTrack,
    },
    activeTrack: { backgroundColor: colors.control },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.onPrimary,
      boxShadow: shadows.card,
    },
  });
