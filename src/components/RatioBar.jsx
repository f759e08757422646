import { StyleSheet, View } from 'react-native';

import { useStyles } from '../contexts/ThemeContext.jsx';

/** Illustrates a `ratio` from 0 to 1 that adjacent text states. */
export default function RatioBar({ ratio }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${ratio * 100}%` }]} />
    </View>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    track: {
      height: 8,
      overflow: 'hidden',
      borderRadius: radii.pill,
      backgroundColor: colors.tintBorder,
    },
    fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
  });
