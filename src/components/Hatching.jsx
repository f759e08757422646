import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../contexts/ThemeContext.jsx';

const LINES = Array.from({ length: 100 }, (_line, index) => `M${index * 7} 0l-44 44`).join('');

export default function Hatching() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path d={LINES} stroke={colors.controlTrack} strokeWidth={1.5} />
    </Svg>
  );
}
