import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import OverlapNotice from './OverlapNotice.jsx';
import AppText from '../../../components/AppText.jsx';
import DateRangeSheet from '../../../components/calendar/DateRangeSheet.jsx';
import Field from '../../../components/Field.jsx';
import FieldRow from '../../../components/FieldRow.jsx';
import { createFieldStyles } from '../../../components/fieldStyles.js';
import Icon from '../../../components/Icon.jsx';
import LiveText from '../../../components/LiveText.jsx';
import PickerField from '../../../components/PickerField.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useStyles, useTheme } from '../../../contexts/ThemeContext.jsx';
import { addDays } from '../../../domain/dates.js';
import { spacing } from '../../../styles/theme.js';
import { useFindOverlap } from '../hooks/useFindOverlap.js';
import { getPlatformName } from '../platformName.js';

/** Returns the ends of the range that the owner has to move to get clear of `other`. */
function listOverlappingEndpoints({ checkIn, checkOut }, other) {
  const isFirstNightTaken = other.checkIn <= checkIn;
  const isLastNightTaken = other.checkOut >= checkOut;
  if (isFirstNightTaken === isLastNightTaken) {
    return ['start', 'end'];
  }
  return [isFirstNightTaken ? 'start' : 'end'];
}

/** Read-only text at full contrast, which a disabled `PickerField` does not have. */
function LockedField({ label, valueText }) {
  const { colors } = useTheme();
  const fieldStyles = useStyles(createFieldStyles);
  return (
    <Field label={label}>
      <View style={[fieldStyles.box, { backgroundColor: colors.subtle }]}>
        <AppText style={styles.lockedValue}>{valueText}</AppText>
        <Icon name="lock-closed-outline" size={16} color="secondary" />
      </View>
    </Field>
  );
}

export default function DateFields({ target }) {
  const { formatDateWithWeekday } = useFormatter();
  const { trigger } = useFormContext();
  const checkIn = useController({ name: 'checkIn' });
  const checkOut = useController({ name: 'checkOut' });
  const [unitId, status] = useWatch({ name: ['unitId', 'status'] });
  const findOverlap = useFindOverlap(target);
  const [editedEndpoint, setEditedEndpoint] = useState(null);

  const dates = { checkIn: checkIn.field.value, checkOut: checkOut.field.value };
  const isLocked = Boolean(target.reservation.calendarFeedId);
  const error = checkIn.fieldState.error ?? checkOut.fieldState.error;
  const overlap = error ? null : findOverlap({ ...dates, unitId, status });
  const invalidEndpoints = overlap?.preventsSave
    ? listOverlappingEndpoints(dates, overlap.reservation)
    : [];

  function isNightBooked(date) {
    return findOverlap({ unitId, checkIn: date, checkOut: addDays(date, 1) }) !== null;
  }

  function selectRange({ start, end }) {
    checkIn.field.onChange(start);
    checkOut.field.onChange(end);
    trigger(['checkIn', 'checkOut']);
  }

  function renderDateField(endpoint, label, date) {
    const valueText = date && formatDateWithWeekday(date);
    if (isLocked) {
      return <LockedField label={label} valueText={valueText} />;
    }
    return (
      <PickerField
        label={label}
        valueText={valueText}
        isInvalid={Boolean(error) || invalidEndpoints.includes(endpoint)}
        onPress={() => setEditedEndpoint(endpoint)}
      />
    );
  }

  return (
    <View style={styles.container}>
      <FieldRow>
        {renderDateField('start', 'Check-in', dates.checkIn)}
        {renderDateField('end', 'Check-out', dates.checkOut)}
      </FieldRow>
      {error && (
        <LiveText role="alert" variant="caption" color="danger">
          {error.message}
        </LiveText>
      )}
      {isLocked && (
        <AppText variant="caption" color="secondary">
          {`Dates and cancellation come from ${getPlatformName(target.reservation)}. Change them there.`}
        </AppText>
      )}
      {overlap && <OverlapNotice target={target} dates={dates} overlap={overlap} />}
      <DateRangeSheet
        isVisible={editedEndpoint !== null}
        start={dates.checkIn}
        end={dates.checkOut}
        initialEndpoint={editedEndpoint}
        isNightBooked={unitId ? isNightBooked : undefined}
        onChange={selectRange}
        onClose={() => setEditedEndpoint(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  lockedValue: { flex: 1 },
});
