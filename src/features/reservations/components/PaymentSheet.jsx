import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';

import ChipField from './ChipField.jsx';
import AmountField from '../../../components/AmountField.jsx';
import Button from '../../../components/Button.jsx';
import DateSheet from '../../../components/calendar/DateSheet.jsx';
import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import FieldRow from '../../../components/FieldRow.jsx';
import Notice from '../../../components/Notice.jsx';
import PickerField from '../../../components/PickerField.jsx';
import SegmentedControl from '../../../components/SegmentedControl.jsx';
import Sheet from '../../../components/Sheet.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useServices } from '../../../contexts/ServicesContext.jsx';
import { PAYMENT_METHOD_LABELS } from '../../../domain/payments.js';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { showStorageFailure, showToast, STORAGE_FAILURE_MESSAGE } from '../../../utils/toasts.js';
import { paymentSchema, toPaymentFormValues } from '../paymentForm.js';

const KIND_OPTIONS = [
  { value: false, label: 'Payment' },
  { value: true, label: 'Refund' },
];

function PaymentDateField({ control }) {
  const { formatDate } = useFormatter();
  const { field } = useController({ control, name: 'paymentDate' });
  const sheet = useDisclosure();
  return (
    <>
      <PickerField label="Date" valueText={formatDate(field.value)} onPress={sheet.open} />
      <DateSheet
        isVisible={sheet.isVisible}
        title="Choose a date"
        value={field.value}
        onChange={field.onChange}
        onClose={sheet.close}
      />
    </>
  );
}

/** Adds, changes or deletes the `editedPayment` of `usePaymentEditor`. */
export default function PaymentSheet({ paymentEditor }) {
  const { payments, editedPayment, savePayment, deletePayment, closePayment } = paymentEditor;
  const { crashReporter } = useServices();
  const { formatAmountInput } = useFormatter();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toPaymentFormValues(editedPayment, formatAmountInput),
    resolver: zodResolver(paymentSchema),
  });
  const { field: refundField } = useController({ control, name: 'isRefund' });
  const commit = useMutation({
    mutationFn: (writePayment) => writePayment(),
    onSuccess: closePayment,
    onError: (error) => crashReporter.captureError(error),
  });
  const discardDialog = useDisclosure();
  const noun = refundField.value ? 'refund' : 'payment';
  const isNew = !payments.some(({ id }) => id === editedPayment.id);

  const submitForm = handleSubmit((fields) =>
    commit.mutate(() => savePayment({ ...editedPayment, ...fields })),
  );

  async function deleteWithUndo() {
    await deletePayment(editedPayment.id);
    const restorePayment = () => savePayment(editedPayment).catch(showStorageFailure);
    showToast({
      message: `${editedPayment.amountCents < 0 ? 'Refund' : 'Payment'} deleted`,
      action: { label: 'Undo', onPress: restorePayment },
    });
  }

  return (
    <Sheet
      isVisible
      title={`${isNew ? 'New' : 'Edit'} ${noun}`}
      onClose={formState.isDirty ? discardDialog.open : closePayment}
      footer={
        <>
          {commit.isError && <Notice message={STORAGE_FAILURE_MESSAGE} />}
          <Button label={`Save ${noun}`} isLoading={commit.isPending} onPress={submitForm} />
        </>
      }
    >
      <SegmentedControl
        label="Payment or refund"
        options={KIND_OPTIONS}
        value={refundField.value}
        onChange={refundField.onChange}
      />
      <FieldRow>
        <AmountField control={control} name="amount" label="Amount" />
        <PaymentDateField control={control} />
      </FieldRow>
      <ChipField
        isOptional
        control={control}
        name="paymentMethod"
        label="Method (optional)"
        labelsByValue={PAYMENT_METHOD_LABELS}
      />
      {!isNew && (
        <Button
          label={`Delete ${noun}`}
          icon="trash-outline"
          variant="dangerText"
          onPress={() => commit.mutate(deleteWithUndo)}
        />
      )}
      <ConfirmDialog
        isVisible={discardDialog.isVisible}
        title={`Leave without saving the ${noun}?`}
        message="What you entered will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={closePayment}
        onClose={discardDialog.close}
      />
    </Sheet>
  );
}
