import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../../contexts/ServicesContext.jsx';
import { useRecordReader } from '../../../hooks/useRecords.js';

/** Opens the reservation of a tapped reminder, above any open form. */
export function useReminderTaps() {
  const navigation = useNavigation();
  const { scheduler } = useServices();
  const readRecords = useRecordReader();

  useEffect(
    () =>
      scheduler.subscribeToTaps((reservationId) => {
        if (readRecords().reservations.some(({ id }) => id === reservationId)) {
          navigation.dispatch(StackActions.push('ReservationEdit', { reservationId }));
        }
      }),
    [navigation, scheduler, readRecords],
  );
}
