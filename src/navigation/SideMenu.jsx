import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LANDSCAPE_MENU_ENTRIES, MENU_ENTRIES } from './menuEntries.js';
import SyncStatusLine from './SyncStatusLine.jsx';
import AppText from '../components/AppText.jsx';
import Badge from '../components/Badge.jsx';
import Icon from '../components/Icon.jsx';
import IconButton from '../components/IconButton.jsx';
import Logo from '../components/Logo.jsx';
import Overlay from '../components/Overlay.jsx';
import Touchable from '../components/Touchable.jsx';
import { usePremium } from '../contexts/PremiumContext.jsx';
import { useStyles } from '../contexts/ThemeContext.jsx';
import { useEntryProgress } from '../hooks/useEntryProgress.js';
import { useLayout } from '../hooks/useLayout.js';
import { useSettings } from '../hooks/useRecords.js';
import { useSession } from '../hooks/useSession.js';

const PANEL_WIDTH = 312;

function MenuHeader({ onClose }) {
  const styles = useStyles(createStyles);
  const { owner } = useSession();
  const { propertyName } = useSettings();
  return (
    <View style={styles.header}>
      <Logo size={48} />
      <View style={styles.label}>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {propertyName || 'Stayline'}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {owner?.email}
        </AppText>
      </View>
      <IconButton icon="close" label="Close menu" color="secondary" size={22} onPress={onClose} />
    </View>
  );
}

function MenuPanel({ onClose }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { top, bottom, left } = useSafeAreaInsets();
  const { isPremium, requirePremium } = usePremium();
  const entries = useLayout().isPhoneLandscape ? LANDSCAPE_MENU_ENTRIES : MENU_ENTRIES;
  const entryProgress = useEntryProgress();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: (entryProgress.get() - 1) * PANEL_WIDTH }],
  }));

  function openEntry({ tab, route, premiumFeature }) {
    onClose();
    if (tab) {
      navigation.navigate('Tabs', { screen: tab });
    } else if (premiumFeature) {
      requirePremium(premiumFeature, () => navigation.navigate(route));
    } else {
      navigation.navigate(route);
    }
  }

  return (
    <Animated.View
      style={[styles.panel, { width: PANEL_WIDTH + left, paddingLeft: left }, position]}
    >
      <View style={[styles.statusBarBackground, { height: top }]} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom }]}>
        <MenuHeader onClose={onClose} />
        <View style={styles.entries}>
          {entries.map((entry) => (
            <Touchable
              key={entry.label}
              aria-label={entry.label}
              onPress={() => openEntry(entry)}
              style={styles.entry}
            >
              <Icon name={entry.icon} color="accent" />
              <AppText variant="option" style={styles.label}>
                {entry.label}
              </AppText>
              {entry.premiumFeature && !isPremium && <Badge label="Premium" tone="warning" />}
            </Touchable>
          ))}
        </View>
        <SyncStatusLine />
      </ScrollView>
    </Animated.View>
  );
}

export default function SideMenu({ isVisible, onClose }) {
  return (
    <Overlay isVisible={isVisible} label="Menu" onClose={onClose}>
      <MenuPanel onClose={onClose} />
    </Overlay>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    panel: { flex: 1, maxWidth: '88%', backgroundColor: colors.surface },
    statusBarBackground: { backgroundColor: colors.header },
    content: { flexGrow: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: spacing.lg,
      paddingVertical: spacing.xl,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.tintSubtle,
    },
    entries: { flexGrow: 1, paddingVertical: spacing.sm },
    entry: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
    },
    label: { flex: 1 },
  });
