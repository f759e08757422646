import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import Button from '../../../components/Button.jsx';
import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import Notice from '../../../components/Notice.jsx';
import Screen from '../../../components/Screen.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import TextField from '../../../components/TextField.jsx';
import { createTextSchema } from '../../../domain/fieldSchemas.js';
import { MAX_PROPERTY_NAME_LENGTH } from '../../../domain/limits.js';
import { useFormExit } from '../../../hooks/useFormExit.js';
import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { useSettings } from '../../../hooks/useRecords.js';
import LogoField from '../components/LogoField.jsx';

const propertySchema = z.object({ propertyName: createTextSchema(MAX_PROPERTY_NAME_LENGTH) });

export default function PropertyScreen() {
  const { propertyName } = useSettings();
  const { updateSettings } = useRecordActions();
  const { control, handleSubmit, formState } = useForm({
    values: { propertyName },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(propertySchema),
  });
  const { commitAndClose, commitErrorMessage, discardDialogProps } = useFormExit(formState.isDirty);
  const submitForm = handleSubmit((fields) => commitAndClose(() => updateSettings(fields)));

  return (
    <Screen title="Property">
      <ScrollContent
        footer={
          <>
            <Notice message={commitErrorMessage} />
            <Button label="Save" onPress={submitForm} />
          </>
        }
      >
        <TextField
          control={control}
          name="propertyName"
          label="Property name"
          hint="Shown with your logo on guests’ confirmations."
          placeholder="Olive Grove Guesthouse"
          autoCapitalize="words"
          autoComplete="organization"
          returnKeyType="done"
        />
        <LogoField />
      </ScrollContent>
      <ConfirmDialog {...discardDialogProps} />
    </Screen>
  );
}
