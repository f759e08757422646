import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import FieldRow from '../../../components/FieldRow.jsx';
import LiveText from '../../../components/LiveText.jsx';
import Stepper from '../../../components/Stepper.jsx';
import { MAX_PERSON_COUNT } from '../../../domain/limits.js';
import { useUnitsById } from '../../../hooks/useRecords.js';
import { spacing } from '../../../styles/theme.js';

function CountField({ name, label, min }) {
  const { field, fieldState } = useController({ name });
  return (
    <Stepper
      label={label}
      min={min}
      max={MAX_PERSON_COUNT}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

/** More guests than the unit's `maxGuestCount` get a warning, and can still be saved. */
export default function GuestCountFields() {
  const [unitId, adults, children] = useWatch({ name: ['unitId', 'adults', 'children'] });
  const unit = useUnitsById().get(unitId);
  const exceedsCapacity = adults + children > (unit?.maxGuestCount ?? Infinity);
  return (
    <View style={styles.container}>
      <FieldRow>
        <CountField name="adults" label="Adults" min={1} />
        <CountField name="children" label="Children" min={0} />
      </FieldRow>
      {exceedsCapacity && (
        <LiveText role="alert" variant="caption" color="warning">
          {`${unit.name} usually sleeps ${unit.maxGuestCount}.`}
        </LiveText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
