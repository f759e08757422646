import { useState } from 'react';

import NewUnitForm from './NewUnitForm.jsx';
import Button from '../../../components/Button.jsx';
import Icon from '../../../components/Icon.jsx';
import OptionRow from '../../../components/OptionRow.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Sheet from '../../../components/Sheet.jsx';
import UnitSwatch from '../../../components/UnitSwatch.jsx';
import { findLeastUsedColor, findUnitByName } from '../../../domain/units.js';

/** Picks or adds `requiredCount` units and submits their names. It is open while mounted. */
export default function UnitPickerSheet({
  title,
  units,
  initialUnits,
  requiredCount = 1,
  onSubmit,
  onLeaveOut,
  onClose,
}) {
  const [listedUnits, setListedUnits] = useState(units);
  const [selectedNames, setSelectedNames] = useState(initialUnits.map(({ name }) => name));
  const isMultiple = requiredCount > 1;

  function submitNames(names) {
    onClose();
    onSubmit(names);
  }

  function setSelected(name, isSelected) {
    const otherNames = selectedNames.filter((selectedName) => selectedName !== name);
    if (isMultiple) {
      setSelectedNames(isSelected ? [...otherNames, name] : otherNames);
    } else {
      submitNames([name]);
    }
  }

  function addUnit(name) {
    const listedUnit = findUnitByName(listedUnits, name);
    if (!listedUnit) {
      const color = findLeastUsedColor(listedUnits);
      setListedUnits([...listedUnits, { name, color, isNew: true }]);
    }
    setSelected(listedUnit?.name ?? name, true);
  }

  function excludeUnit() {
    onClose();
    onLeaveOut();
  }

  function renderUnit({ name, color, isNew }) {
    const isSelected = selectedNames.includes(name);
    const checkboxProps = {
      role: 'checkbox',
      trailing: (
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          color={isSelected ? 'accent' : 'secondary'}
        />
      ),
    };
    return (
      <OptionRow
        key={name}
        aria-label={name}
        title={name}
        subtitle={isNew && 'New unit'}
        leading={<UnitSwatch color={color} />}
        isSelected={isSelected}
        onPress={() => setSelected(name, !isSelected)}
        {...(isMultiple && checkboxProps)}
      />
    );
  }

  const isComplete = selectedNames.length === requiredCount;
  const footer = isMultiple ? (
    <Button
      label={isComplete ? 'Done' : `${selectedNames.length} of ${requiredCount} chosen`}
      disabled={!isComplete}
      onPress={() => submitNames(selectedNames)}
    />
  ) : (
    onLeaveOut && <Button variant="outline" label="Leave these rows out" onPress={excludeUnit} />
  );

  return (
    <Sheet isVisible title={title} footer={footer} onClose={onClose}>
      {listedUnits.length > 0 && (
        <RowGroup role={isMultiple ? 'group' : 'radiogroup'} aria-label="Units">
          {listedUnits.map(renderUnit)}
        </RowGroup>
      )}
      <NewUnitForm onAdd={addUnit} />
    </Sheet>
  );
}
