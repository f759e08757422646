import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText.jsx';
import Icon from '../components/Icon.jsx';
import Touchable from '../components/Touchable.jsx';
import { useStyles } from '../contexts/ThemeContext.jsx';
import { useLayout } from '../hooks/useLayout.js';
import { useUnits } from '../hooks/useRecords.js';
import { useSyncStatus } from '../hooks/useSyncStatus.js';

const TAB_ICONS = {
  Timeline: 'calendar',
  Reservations: 'list',
  Revenue: 'pie-chart',
  Occupancy: 'bed',
};
const ADD_BUTTON_SIZE = 62;

function TabButton({ name, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'accent' : 'secondary';
  return (
    <Touchable
      role="tab"
      accessibilityHint="Opens this tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        color={color}
      />
      <AppText variant="smallLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {name}
      </AppText>
    </Touchable>
  );
}

function AddButton({ navigation }) {
  const styles = useStyles(createStyles);
  const hasUnits = useUnits().length > 0;
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync);
  return (
    <View style={styles.addButtonRing}>
      <Touchable
        aria-label={hasUnits ? 'New reservation' : 'New unit'}
        disabled={!hasCompletedFirstSync}
        onPress={() => navigation.navigate(hasUnits ? 'ReservationEdit' : 'UnitEdit')}
        style={styles.addButton}
      >
        <Icon name="add" size={30} color="onPrimary" />
      </Touchable>
    </View>
  );
}

export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles(createStyles);
  const { isPhoneLandscape } = useLayout();
  if (isPhoneLandscape) {
    return null;
  }

  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(route.name)}
    />
  ));

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabList}>
        <View style={styles.tabPair}>{tabs.slice(0, 2)}</View>
        <View style={styles.tabPair}>{tabs.slice(2)}</View>
      </View>
      <AddButton navigation={navigation} />
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, sizes, spacing }) =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tabList: {
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      flexDirection: 'row',
      gap: ADD_BUTTON_SIZE - spacing.sm,
    },
    tabPair: { flex: 1, flexDirection: 'row' },
    tab: { flexGrow: 1, height: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
    addButtonRing: {
      position: 'absolute',
      top: -spacing.lg,
      width: ADD_BUTTON_SIZE,
      height: ADD_BUTTON_SIZE,
      padding: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    addButton: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
      boxShadow: shadows.raised,
    },
  });
