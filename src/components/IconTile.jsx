import { StyleSheet, View } from 'react-native';

import Icon from './Icon.jsx';
import { useTheme } from '../contexts/ThemeContext.jsx';

/** An icon on a tinted square. `tone` is a key of `theme.tones`. */
export default function IconTile({ icon, tone = 'accent', size = 36 }) {
  const { colors, tones } = useTheme();
  const { foreground, background } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
