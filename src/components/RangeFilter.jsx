import { ScrollView, StyleSheet, View } from 'react-native';

import DateRangeSheet from './calendar/DateRangeSheet.jsx';
import Chip from './Chip.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';
import { useToday } from '../contexts/LocaleContext.jsx';
import { useStyles } from '../contexts/ThemeContext.jsx';
import { getRangePresets, isSameRange } from '../domain/dateRanges.js';
import { useDisclosure } from '../hooks/useDisclosure.js';

/**
 * Selects a `range`, or `null` for all dates, from presets or a calendar. `presetNames` are keys of
 * `getRangePresets`, in display order.
 */
export default function RangeFilter({ range, presetNames, onChange }) {
  const styles = useStyles(createStyles);
  const calendarSheet = useDisclosure();
  const presetsByName = getRangePresets(useToday());
  const presets = presetNames?.map((name) => presetsByName[name]) ?? Object.values(presetsByName);
  const selectedPreset = presets.find((preset) => isSameRange(preset.range, range));

  return (
    <View role="radiogroup" aria-label="Dates" style={styles.filter}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.presets}
      >
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => onChange(preset.range)}
          />
        ))}
      </ScrollView>
      <Touchable
        role="radio"
        aria-label="Custom dates"
        aria-checked={!selectedPreset}
        onPress={calendarSheet.open}
        style={[styles.customButton, !selectedPreset && styles.selectedCustomButton]}
      >
        <Icon name="calendar-outline" size={20} color={selectedPreset ? 'secondary' : 'onTint'} />
      </Touchable>
      <DateRangeSheet
        kind="filter"
        isVisible={calendarSheet.isVisible}
        start={range?.start}
        end={range?.end}
        onChange={onChange}
        onClose={calendarSheet.close}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    filter: { flexDirection: 'row', gap: spacing.xs },
    presets: { alignItems: 'center', gap: spacing.xs + 2 },
    customButton: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    selectedCustomButton: { borderColor: colors.accent, backgroundColor: colors.tint },
  });
