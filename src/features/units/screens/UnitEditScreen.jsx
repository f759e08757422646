import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import AmountField from '../../../components/AmountField.jsx';
import Button from '../../../components/Button.jsx';
import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import FieldRow from '../../../components/FieldRow.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Notice from '../../../components/Notice.jsx';
import RejectionNotice from '../../../components/RejectionNotice.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Screen from '../../../components/Screen.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import Stepper from '../../../components/Stepper.jsx';
import TextField from '../../../components/TextField.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { MAX_PERSON_COUNT } from '../../../domain/limits.js';
import { findLeastUsedColor, getNextSortOrder, UNIT_DEFAULTS } from '../../../domain/units.js';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useFormExit } from '../../../hooks/useFormExit.js';
import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { useUnits } from '../../../hooks/useRecords.js';
import { useRejectedEdit } from '../../../hooks/useRejectedEdit.js';
import ColorPicker from '../components/ColorPicker.jsx';
import DeleteUnitDialog from '../components/DeleteUnitDialog.jsx';
import { createUnitSchema, toUnitFormValues } from '../unitForm.js';

export default function UnitEditScreen({ navigation, route }) {
  const unitId = route.params?.unitId;
  const units = useUnits();
  const storedUnit = units.find((unit) => unit.id === unitId);
  const rejection = useRejectedEdit(unitId);
  const { saveUnit, deleteUnit, discardRejection } = useRecordActions();
  const { formatAmountInput } = useFormatter();
  const deleteDialog = useDisclosure();
  const [isRemoving, setIsRemoving] = useState(false);

  const editedUnit = rejection?.record ?? storedUnit;
  const isDeletedElsewhere = Boolean(unitId) && !editedUnit && !isRemoving;
  const [initialUnit] = useState(
    editedUnit ?? { ...UNIT_DEFAULTS, name: '', color: findLeastUsedColor(units) },
  );
  // Unedited fields follow the record, so that saving does not undo another device's change.
  const { control, handleSubmit, formState } = useForm({
    values: toUnitFormValues(editedUnit ?? initialUnit, formatAmountInput),
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(createUnitSchema(units.filter((unit) => unit !== storedUnit))),
  });
  const { commitAndClose, commitErrorMessage, discardDialogProps } = useFormExit(formState.isDirty);

  const submitForm = handleSubmit((fields) => {
    const sortOrder = storedUnit?.sortOrder ?? getNextSortOrder(units);
    return commitAndClose(() => saveUnit({ id: unitId, sortOrder, ...fields }));
  });

  function removeAndClose(removeRecord) {
    setIsRemoving(true);
    return commitAndClose(removeRecord);
  }

  return (
    <Screen
      title={unitId ? 'Edit unit' : 'New unit'}
      hasCloseButton
      actions={
        storedUnit && (
          <IconButton
            icon="trash-outline"
            label="Delete unit"
            color="onPrimary"
            onPress={deleteDialog.open}
          />
        )
      }
    >
      <ScrollContent
        footer={
          <>
            <Notice message={commitErrorMessage} />
            <Button label="Save" onPress={submitForm} />
          </>
        }
      >
        {rejection && (
          <RejectionNotice
            rejection={rejection}
            onDiscard={() => removeAndClose(() => discardRejection(rejection.id))}
          />
        )}
        {isDeletedElsewhere && (
          <Notice tone="warning" message="This unit has been deleted. Saving restores it." />
        )}
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Garden Villa, Room 1…"
          autoCapitalize="words"
          autoComplete="off"
          autoFocus={!unitId}
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="color"
          render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
        />
        <FieldRow>
          <AmountField
            control={control}
            name="defaultNightlyFee"
            label="Usual nightly fee"
            hint="Optional. Fills in new reservations."
          />
          <Controller
            control={control}
            name="maxGuestCount"
            render={({ field }) => (
              <Stepper
                label="Maximum guests"
                hint="Optional. Helps to find a free unit."
                zeroText="Any"
                min={0}
                max={MAX_PERSON_COUNT}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </FieldRow>
        {storedUnit && (
          <RowGroup>
            <Row
              icon="sync-outline"
              title="Calendar sync"
              subtitle="Airbnb, Booking.com, Vrbo and others"
              onPress={() => navigation.navigate('UnitCalendars', { unitId })}
            />
          </RowGroup>
        )}
      </ScrollContent>
      <ConfirmDialog {...discardDialogProps} />
      {storedUnit && deleteDialog.isVisible && (
        <DeleteUnitDialog
          unit={storedUnit}
          onConfirm={() => removeAndClose(() => deleteUnit(unitId))}
          onClose={deleteDialog.close}
        />
      )}
    </Screen>
  );
}
