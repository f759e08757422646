import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../contexts/LocaleContext.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { spacing } from '../../styles/theme.js';
import FieldRow from '../FieldRow.jsx';
import LiveText from '../LiveText.jsx';
import PickerField from '../PickerField.jsx';
import Calendar from './Calendar.jsx';

const KINDS = {
  reservation: {
    allowsSingleDay: false,
    labels: { start: 'Check-in', end: 'Check-out' },
    prompts: { start: 'Tap the check-in day.', end: 'Tap the check-out day.' },
  },
  filter: {
    allowsSingleDay: true,
    labels: { start: 'From', end: 'To' },
    prompts: { start: 'Tap the first day.', end: 'Tap the last day.' },
  },
};

/**
 * Selects two dates, and calls `onChange({ start, end })` when the second is tapped.
 * `kind` is a key of `KINDS`. `initialEndpoint` is the one that the first tap sets.
 */
export default function DateRangePicker({
  kind = 'reservation',
  start,
  end,
  initialEndpoint = 'start',
  initialDate,
  isNightBooked,
  onChange,
}) {
  const { formatDateWithWeekday } = useFormatter();
  const { isPhoneLandscape } = useLayout();
  const { allowsSingleDay, labels, prompts } = KINDS[kind];
  const [selection, setSelection] = useState({ start, end });
  const [requestedEndpoint, setRequestedEndpoint] = useState(initialEndpoint);
  const activeEndpoint = selection.start ? requestedEndpoint : 'start';

  function selectDate(date) {
    const isValidEnd = date > selection.start || (allowsSingleDay && date === selection.start);
    if (activeEndpoint === 'end' && isValidEnd) {
      const range = { start: selection.start, end: date };
      setSelection(range);
      onChange(range);
    } else {
      setSelection({ start: date, end: null });
      setRequestedEndpoint('end');
    }
  }

  const endpointFields = ['start', 'end'].map((endpoint) => (
    <PickerField
      key={endpoint}
      label={labels[endpoint]}
      valueText={selection[endpoint] && formatDateWithWeekday(selection[endpoint])}
      isActive={endpoint === activeEndpoint}
      onPress={() => setRequestedEndpoint(endpoint)}
    />
  ));

  return (
    <View style={[styles.picker, isPhoneLandscape && styles.landscapePicker]}>
      <View style={[styles.summary, isPhoneLandscape && styles.landscapeSummary]}>
        {isPhoneLandscape ? endpointFields : <FieldRow>{endpointFields}</FieldRow>}
        <LiveText variant="caption" color="secondary">
          {prompts[activeEndpoint]}
          {isNightBooked && ' Underlined nights are taken.'}
        </LiveText>
      </View>
      <View style={isPhoneLandscape && styles.landscapeCalendar}>
        <Calendar
          start={selection.start}
          end={selection.end}
          initialDate={selection[initialEndpoint] || selection.start || initialDate}
          isNightBooked={isNightBooked}
          onDatePress={selectDate}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  landscapePicker: { flexDirection: 'row', gap: spacing.xl },
  summary: { gap: spacing.sm },
  landscapeSummary: { flex: 1 },
  landscapeCalendar: { flex: 2 },
});
