import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AttentionBanner from './AttentionBanner.jsx';
import OfflineBanner from './OfflineBanner.jsx';
import ScreenHeader from './ScreenHeader.jsx';
import { MenuContext } from '../contexts/MenuContext.js';
import { useStyles } from '../contexts/ThemeContext.jsx';

/**
 * The frame of every screen: header, banners and side safe areas. A tab gets the menu button, and
 * any other screen a back or close button. `titleControl` replaces the centred `title`.
 */
export default function Screen({ children, ...headerProps }) {
  const styles = useStyles(createStyles);
  const { left, right } = useSafeAreaInsets();
  const isTab = use(MenuContext) !== null;
  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <OfflineBanner />
      {isTab && <AttentionBanner />}
      <View style={[styles.body, { marginLeft: left, marginRight: right }]}>{children}</View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
  });
