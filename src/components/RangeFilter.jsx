import { StyleSheet, View } from 'react-native';

import DateRangePicker from './calendar/DateRangePicker.jsx';
import Chip from './Chip.jsx';
import Sheet from './Sheet.jsx';
import { useToday } from '../contexts/LocaleContext.jsx';
import { getRangePresets, isSameRange } from '../domain/dateRanges.js';
import { useDisclosure } from '../hooks/useDisclosure.js';
import { useSplitLayout } from '../hooks/useSplitLayout.js';
import { spacing } from '../styles/theme.js';

/** Widths at the default text size; that of a preset is an average and includes its gap. */
const PRESET_CHIP_WIDTH = 98;
const MORE_CHIP_WIDTH = 60;

function PresetChips({ presets, range, onChange, children }) {
  return (
    <View role="radiogroup" aria-label="Dates" style={styles.chips}>
      {presets.map((preset) => (
        <Chip
          key={preset.label}
          label={preset.label}
          isSelected={isSameRange(preset.range, range)}
          onPress={() => onChange(preset.range)}
        />
      ))}
      {children}
    </View>
  );
}

/**
 * Selects a `range`, or `null` for all dates. `presetNames` are the keys of `getRangePresets` that
 * get a chip, as far as they fit. "More" opens a sheet with the other presets and a calendar.
 */
export default function RangeFilter({ range, presetNames, onChange }) {
  const sheet = useDisclosure();
  const presetsByName = getRangePresets(useToday());
  const { summaryWidth } = useSplitLayout();
  const chipCount = Math.floor((summaryWidth - MORE_CHIP_WIDTH) / PRESET_CHIP_WIDTH);
  const presets = presetNames.slice(0, chipCount).map((name) => presetsByName[name]);
  const otherPresets = Object.values(presetsByName).filter((preset) => !presets.includes(preset));

  function selectRangeInSheet(selectedRange) {
    sheet.close();
    onChange(selectedRange);
  }

  return (
    <>
      <PresetChips presets={presets} range={range} onChange={onChange}>
        <Chip
          label="More"
          aria-label="More dates"
          isSelected={!presets.some((preset) => isSameRange(preset.range, range))}
          onPress={sheet.open}
        />
      </PresetChips>
      <Sheet isVisible={sheet.isVisible} title="Choose dates" onClose={sheet.close}>
        <PresetChips presets={otherPresets} range={range} onChange={selectRangeInSheet} />
        <DateRangePicker
          kind="filter"
          start={range?.start}
          end={range?.end}
          onChange={selectRangeInSheet}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs + 2,
    paddingVertical: spacing.xs,
  },
});
