import { useController, useFormContext } from 'react-hook-form';

import OptionSheet from '../../../components/OptionSheet.jsx';
import PickerField from '../../../components/PickerField.jsx';
import UnitSwatch from '../../../components/UnitSwatch.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { getReservationTitle } from '../../../domain/reservations.js';
import { describeUnitOffer } from '../../../domain/units.js';
import { useAddUnit } from '../../../hooks/useAddUnit.js';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useUnits, useUnitsById } from '../../../hooks/useRecords.js';
import { useFindOverlap } from '../hooks/useFindOverlap.js';
import { useSelectUnit } from '../hooks/useSelectUnit.js';

/** Lists the units, and says which are taken on the form's dates. */
function UnitSheet({ target, onClose }) {
  const formatter = useFormatter();
  const values = useFormContext().getValues();
  const findOverlap = useFindOverlap(target);
  const selectUnit = useSelectUnit(target);
  const options = useUnits().map((unit) => {
    const overlap = findOverlap({ ...values, unitId: unit.id });
    return {
      value: unit.id,
      label: unit.name,
      subtitle: overlap
        ? `Taken · ${getReservationTitle(overlap.reservation)}`
        : describeUnitOffer(unit, formatter),
      leading: <UnitSwatch color={unit.color} />,
    };
  });
  return (
    <OptionSheet
      isVisible
      title="Choose a unit"
      options={options}
      value={values.unitId}
      onChange={selectUnit}
      onClose={onClose}
    />
  );
}

export default function UnitField({ target }) {
  const { field, fieldState } = useController({ name: 'unitId' });
  const unitsById = useUnitsById();
  const addUnit = useAddUnit();
  const sheet = useDisclosure();
  const unit = unitsById.get(field.value);
  const hasUnits = unitsById.size > 0;
  return (
    <>
      <PickerField
        label="Unit"
        valueText={unit?.name}
        placeholder={hasUnits ? 'Choose' : 'Add a unit'}
        errorMessage={fieldState.error?.message}
        leading={unit && <UnitSwatch color={unit.color} />}
        trailingIcon="chevron-down"
        onPress={hasUnits ? sheet.open : addUnit}
      />
      {sheet.isVisible && <UnitSheet target={target} onClose={sheet.close} />}
    </>
  );
}
