import { useNavigation } from '@react-navigation/native';

import { useFindOverlap } from './useFindOverlap.js';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useFormExit } from '../../../hooks/useFormExit.js';
import { useHaptics } from '../../../hooks/useHaptics.js';
import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { useRestoreReservation } from '../../../hooks/useRestoreReservation.js';
import { showStorageFailure, showToast } from '../../../utils/toasts.js';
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
  const findOverlap = useFindOverlap(target);
  const playHaptic = useHaptics();
  const { commitAndClose, commitErrorMessage, discardDialogProps } = useFormExit(
    form.formState.isDirty || unsavedPayments.length > 0,
  );

  function reportInvalidFields(fieldNames) {
    playHaptic('warning');
    onInvalid(fieldNames);
  }

  function submitForm(onValid) {
    return form.handleSubmit(
      (fields) =>
        findOverlap(fields)?.preventsSave ? reportInvalidFields(['checkOut']) : onValid(fields),
      (errors) => reportInvalidFields(Object.keys(errors)),
    )();
  }

  function writeReservation(fields) {
    return recordActions.saveReservation({ ...fields, id: reservation.id });
  }

  function saveAndClose(outcome = 'saved') {
    return submitForm((fields) =>
      commitAndClose(async () => {
        await writeReservation(fields);
        for (const payment of unsavedPayments) {
          await recordActions.savePayment(payment);
        }
        playHaptic('success');
        showToast({ type: 'success', message: `${getRecordNoun(fields)} ${outcome}` });
      }),
    );
  }

  function saveWithStatus(status, outcome) {
    form.setValue('status', status, { shouldDirty: true });
    return saveAndClose(outcome);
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

  function deleteAndClose() {
    return commitAndClose(async () => {
      await recordActions.deleteReservation(reservation.id);
      showToast({
        message: `${getRecordNoun(storedReservation)} deleted`,
        action: { label: 'Undo', onPress: () => restoreReservation(storedReservation) },
      });
    });
  }

  return {
    saveReservation: () => saveAndClose(),
    cancelReservation: () => saveWithStatus('cancelled', 'cancelled'),
    reinstateReservation: () => saveWithStatus('confirmed', 'reinstated'),
    convertToBlock: () => saveWithStatus('blocked'),
    deleteReservation: deleteAndClose,
    discardRejection: () => commitAndClose(() => recordActions.discardRejection(rejection.id)),
    openConfirmation,
    saveAndOpenConfirmation,
    commitErrorMessage,
    discardDialogProps,
  };
}
