import { useController } from 'react-hook-form';

import Field from './Field.jsx';
import TextBox from './TextBox.jsx';

/** A labelled text input, bound to the field `name` of a react-hook-form `control`. */
export default function TextField({ control, name, label, hint, ...textBoxProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={error?.message}>
      <TextBox
        ref={ref}
        aria-label={label}
        value={value}
        isInvalid={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
        {...textBoxProps}
      />
    </Field>
  );
}
