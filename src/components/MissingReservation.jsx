import { useNavigation } from '@react-navigation/native';

import Button from './Button.jsx';
import EmptyState from './EmptyState.jsx';

/** Fills a screen whose `reservationId` matches no reservation. */
export default function MissingReservation() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="trash-outline"
      tone="neutral"
      title="This reservation has been deleted"
      message="You can restore a deleted reservation for 30 days."
    >
      <Button
        label="Open Recently deleted"
        variant="outline"
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </EmptyState>
  );
}
