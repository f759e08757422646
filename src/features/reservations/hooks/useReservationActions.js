import { useNavigation } from '@react-navigation/native';

import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useFormExit } from '../../../hooks/useFormExit.js';
import { useHaptics } from '../../../hooks/useHaptics.js';
import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { useRecordReader } from '../../../hooks/useRecords.js';
import { useRestoreReservation } from '../../../hooks/useRestoreReservation.js';
import { showStorageFailure, showToast } from '../../../utils/toasts.js';
import { findFormOverlap } from '../formOverlap.js';
import { toFormValues } from '../formValues.js';

function getRecordNoun({ status }) {
  return status === 'blocked' ? 'Block' : 'Reservation';
}

/**
 * Returns the actions that write the form's reservation. When invalid values or an overlap prevent
 * a save, it calls `onInvalid(fieldNames)` and writes nothing.
 */
export function useReservationActions({ target, form, unsavedPayments, onInvalid }) {
  const { reservation, storedReservation, rejection } = target;
  const navigation = useNavigation();
  const { formatAmountInput } = useFormatter();
  const recordActions = useRecordActions();
  const restoreReservation = useRestoreReservation();
  const readRecords = useRecordReader();
  const playHaptic = useHaptics();
  const { commitAndClose, commitErrorMessage, discardDialogProps } = useFormExit(
    form.formState.isDirty || unsavedPayments.length > 0,
  );

  function reportInvalidFields(fieldNames) {
    playHaptic('warning');
    onInvalid(fieldNames);
  }

  function submitForm(onValid, overrides) {
    function handleValidValues(values) {
      const fields = { ...values, ...overrides };
      const overlap = findFormOverlap(fields, target, readRecords().reservationsByUnitId);
      return overlap?.preventsSave ? reportInvalidFields(['checkOut']) : onValid(fields);
    }
    return form.handleSubmit(handleValidValues, (errors) =>
      reportInvalidFields(Object.keys(errors)),
    )();
  }

  function writeReservation(fields) {
    return recordActions.saveReservation({ ...fields, id: reservation.id });
  }

  function saveAndClose(outcome, overrides) {
    async function writeRecords(fields) {
      await writeReservation(fields);
      for (const payment of unsavedPayments) {
        await recordActions.savePayment(payment);
      }
      playHaptic('success');
      showToast({ type: 'success', message: `${getRecordNoun(fields)} ${outcome}` });
    }
    return submitForm((fields) => commitAndClose(() => writeRecords(fields)), overrides);
  }

  /** Sets the status in the form, so that an overlap shows there and offers the free units. */
  function reinstateReservation() {
    form.setValue('status', 'confirmed', { shouldDirty: true });
    return saveAndClose('reinstated');
  }

  function removeAndClose(removeRecord) {
    return commitAndClose(() => target.freezeTargetDuring(removeRecord));
  }

  function openConfirmation() {
    navigation.navigate('Confirmation', { reservationId: reservation.id });
  }

  function saveAndOpenConfirmation() {
    return submitForm((fields) =>
      writeReservation(fields).then((savedReservation) => {
        form.reset(toFormValues(savedReservation, formatAmountInput), { keepDirtyValues: false });
        openConfirmation();
      }, showStorageFailure),
    );
  }

  function deleteReservation() {
    return removeAndClose(async () => {
      await recordActions.deleteReservation(reservation.id);
      showToast({
        message: `${getRecordNoun(storedReservation)} deleted`,
        action: { label: 'Undo', onPress: () => restoreReservation(storedReservation) },
      });
    });
  }

  return {
    saveReservation: () => saveAndClose('saved'),
    cancelReservation: () => saveAndClose('cancelled', { status: 'cancelled' }),
    reinstateReservation,
    convertToBlock: () => saveAndClose('saved', { status: 'blocked' }),
    deleteReservation,
    discardRejection: () => removeAndClose(() => recordActions.discardRejection(rejection.id)),
    openConfirmation,
    saveAndOpenConfirmation,
    commitErrorMessage,
    discardDialogProps,
  };
}
