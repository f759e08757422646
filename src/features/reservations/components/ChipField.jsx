import { useController } from 'react-hook-form';

import ChipGroup from './ChipGroup.jsx';
import Chip from '../../../components/Chip.jsx';
import Field from '../../../components/Field.jsx';

/** Selects a key of `labelsByValue`. With `isOptional`, pressing the selected chip sets `null`. */
export default function ChipField({ control, name, label, labelsByValue, isOptional = false }) {
  const { field } = useController({ control, name });
  return (
    <Field label={label}>
      <ChipGroup role="radiogroup" aria-label={label}>
        {Object.entries(labelsByValue).map(([value, chipLabel]) => (
          <Chip
            key={value}
            label={chipLabel}
            isSelected={value === field.value}
            onPress={() => field.onChange(isOptional && value === field.value ? null : value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
