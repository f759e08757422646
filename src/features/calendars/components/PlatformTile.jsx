import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Icon from '../../../components/Icon.jsx';
import { useTheme } from '../../../contexts/ThemeContext.jsx';
import { PLATFORMS } from '../platforms.js';

export default function PlatformTile({ bookingSource }) {
  const { colors, tones } = useTheme();
  const { monogram, tone } = PLATFORMS[bookingSource];
  const { foreground, background } = tones[tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      {monogram ? (
        <AppText variant="title" color={foreground} allowFontScaling={false}>
          {monogram}
        </AppText>
      ) : (
        <Icon name="calendar-outline" size={20} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
});
