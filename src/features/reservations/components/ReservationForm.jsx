import { FormProvider, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import DateFields from './DateFields.jsx';
import DeleteButton from './DeleteButton.jsx';
import FormFooter from './FormFooter.jsx';
import FormNotices from './FormNotices.jsx';
import GuestCountFields from './GuestCountFields.jsx';
import GuestNameField from './GuestNameField.jsx';
import MoreDetails from './MoreDetails.jsx';
import PaymentSheet from './PaymentSheet.jsx';
import ReminderFields from './ReminderFields.jsx';
import StatusAction from './StatusAction.jsx';
import SummaryCard from './SummaryCard.jsx';
import UnitField from './UnitField.jsx';
import AmountField from '../../../components/AmountField.jsx';
import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import Screen from '../../../components/Screen.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import TextField from '../../../components/TextField.jsx';
import { expectsGuest } from '../../../domain/reservations.js';
import { spacing } from '../../../styles/theme.js';
import { useFormScroll } from '../hooks/useFormScroll.js';
import { usePaymentEditor } from '../hooks/usePaymentEditor.js';
import { useReservationActions } from '../hooks/useReservationActions.js';
import { useReservationForm } from '../hooks/useReservationForm.js';

/** `target` is the result of `useEditTarget`. */
export default function ReservationForm({ target }) {
  const { storedReservation, isNew } = target;
  const {
    scrollViewRef,
    areDetailsExpanded,
    toggleDetails,
    revealFields,
    handlePickersLayout,
    handleDetailsLayout,
  } = useFormScroll(target);
  const form = useReservationForm(target);
  const paymentEditor = usePaymentEditor(target, form);
  const { payments, unsavedPayments } = paymentEditor;
  const actions = useReservationActions({ target, form, unsavedPayments, onInvalid: revealFields });
  const status = useWatch({ control: form.control, name: 'status' });
  const isBlock = status === 'blocked';

  return (
    <FormProvider {...form}>
      <Screen
        title={`${isNew ? 'New' : 'Edit'} ${isBlock ? 'block' : 'reservation'}`}
        hasCloseButton
        actions={
          storedReservation && (
            <DeleteButton reservation={storedReservation} onConfirm={actions.deleteReservation} />
          )
        }
      >
        <ScrollContent
          ref={scrollViewRef}
          footer={
            <FormFooter
              addsReservation={!storedReservation}
              errorMessage={actions.commitErrorMessage}
              onSave={actions.saveReservation}
            />
          }
        >
          {!isNew && <FormNotices target={target} actions={actions} />}
          {storedReservation && !isBlock && (
            <SummaryCard paymentEditor={paymentEditor} actions={actions} />
          )}
          {!isBlock && <GuestNameField target={target} />}
          <View style={styles.pickers} onLayout={handlePickersLayout}>
            <UnitField target={target} />
            <DateFields target={target} />
          </View>
          {!isBlock && <GuestCountFields />}
          {!isBlock && <AmountField name="nightlyFee" label="Nightly fee" />}
          <TextField
            multiline
            name="description"
            label={isBlock ? 'Reason' : 'Description'}
            placeholder={isBlock ? 'Repairs, own use…' : 'Arrival time, requests…'}
            autoComplete="off"
          />
          {expectsGuest({ status }) && <ReminderFields />}
          <MoreDetails
            target={target}
            paymentEditor={paymentEditor}
            isExpanded={areDetailsExpanded}
            onToggle={toggleDetails}
            onLayout={handleDetailsLayout}
          />
          {storedReservation && expectsGuest(storedReservation) && expectsGuest({ status }) && (
            <StatusAction reservation={storedReservation} payments={payments} actions={actions} />
          )}
        </ScrollContent>
        <ConfirmDialog {...actions.discardDialogProps} />
        {paymentEditor.editedPayment && <PaymentSheet paymentEditor={paymentEditor} />}
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  pickers: { gap: spacing.lg },
});
