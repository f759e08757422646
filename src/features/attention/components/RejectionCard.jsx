import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import Notice from '../../../components/Notice.jsx';
import Row from '../../../components/Row.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { useUnitsById } from '../../../hooks/useRecords.js';
import { spacing } from '../../../styles/theme.js';
import { showStorageFailure } from '../../../utils/toasts.js';
import { describeMutation } from '../describeMutation.js';
import { canResendMutation, resendMutation } from '../resendMutation.js';

/** Returns the route of the form that shows the values of `rejection`, if it has one. */
function getFormRoute({ type, entity, recordId }) {
  const routesByEntity = {
    unit: { name: 'UnitEdit', params: { unitId: recordId } },
    reservation: { name: 'ReservationEdit', params: { reservationId: recordId } },
  };
  return type === 'put' ? routesByEntity[entity] : undefined;
}

export default function RejectionCard({ rejection }) {
  const navigation = useNavigation();
  const recordActions = useRecordActions();
  const discardDialog = useDisclosure();
  const context = { formatter: useFormatter(), unitsById: useUnitsById() };
  const { title, subtitle } = describeMutation(rejection, context);
  const formRoute = getFormRoute(rejection);
  const holdsTypedValues = rejection.type === 'put';
  const discardLabel = holdsTypedValues ? 'Discard' : 'Dismiss';
  const discardRejection = () =>
    recordActions.discardRejection(rejection.id).catch(showStorageFailure);

  return (
    <Card style={styles.card}>
      <Row title={title} subtitle={subtitle} />
      <Notice tone="warning" message={rejection.error.message} />
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="outline"
          label={discardLabel}
          aria-label={`${discardLabel} ${title}`}
          onPress={holdsTypedValues ? discardDialog.open : discardRejection}
        />
        {canResendMutation(rejection) && (
          <Button
            isCompact
            variant="tinted"
            label="Send again"
            aria-label={`Send again ${title}`}
            onPress={() => resendMutation(recordActions, rejection).catch(showStorageFailure)}
          />
        )}
        {formRoute && (
          <Button
            isCompact
            label="Review"
            aria-label={`Review ${title}`}
            onPress={() => navigation.navigate(formRoute.name, formRoute.params)}
          />
        )}
      </View>
      <ConfirmDialog
        isVisible={discardDialog.isVisible}
        title="Discard this change?"
        message={`What you entered for “${title}” will be lost.`}
        confirmLabel="Discard change"
        onConfirm={discardRejection}
        onClose={discardDialog.close}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
