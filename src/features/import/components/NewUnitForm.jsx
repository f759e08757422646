import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import IconButton from '../../../components/IconButton.jsx';
import TextField from '../../../components/TextField.jsx';
import { createTextSchema } from '../../../domain/fieldSchemas.js';
import { MAX_UNIT_NAME_LENGTH } from '../../../domain/limits.js';

const schema = z.object({ name: createTextSchema(MAX_UNIT_NAME_LENGTH).min(1, 'Enter a name.') });

export default function NewUnitForm({ onAdd }) {
  const { control, handleSubmit, resetField } = useForm({
    defaultValues: { name: '' },
    resolver: zodResolver(schema),
    reValidateMode: 'onSubmit',
  });
  const submitForm = handleSubmit(({ name }) => {
    resetField('name');
    onAdd(name);
  });

  return (
    <TextField
      control={control}
      name="name"
      label="New unit"
      placeholder="Name"
      autoCapitalize="words"
      returnKeyType="done"
      trailing={
        <IconButton icon="add-circle" label="Add unit" color="accent" onPress={submitForm} />
      }
      onSubmitEditing={submitForm}
    />
  );
}
