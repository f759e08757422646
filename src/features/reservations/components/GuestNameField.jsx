import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import TextField from '../../../components/TextField.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { getMonth } from '../../../domain/dates.js';
import { useReservations } from '../../../hooks/useRecords.js';
import { spacing } from '../../../styles/theme.js';
import { listGuests, listMatchingGuests } from '../guestSuggestions.js';

const MIN_QUERY_LENGTH = 2;

function GuestSuggestions({ query, reservationId, onSelect }) {
  const { formatMonth } = useFormatter();
  const reservations = useReservations();
  // Listed once on mount, so that neither a keystroke nor a sync reads every reservation.
  const [guests] = useState(() =>
    listGuests(reservations.filter(({ id }) => id !== reservationId)),
  );
  const matchingGuests = listMatchingGuests(guests, query);
  if (matchingGuests.length === 0) {
    return null;
  }
  return (
    <RowGroup role="group" aria-label="Earlier guests">
      {matchingGuests.map((guest) => (
        <Row
          key={guest.guestName}
          icon="time-outline"
          tone="neutral"
          title={guest.guestName}
          subtitle={[formatMonth(getMonth(guest.checkIn)), guest.guestPhone || guest.guestEmail]
            .filter(Boolean)
            .join(' · ')}
          trailing={null}
          onPress={() => onSelect(guest)}
        />
      ))}
    </RowGroup>
  );
}

/** The name field. Selecting an earlier guest also fills in their phone and email. */
export default function GuestNameField({ target: { reservation } }) {
  const { getValues, setValue } = useFormContext();
  const guestName = useWatch({ name: 'guestName' });
  const [selectedGuest, setSelectedGuest] = useState(null);
  const isSearching =
    guestName.trim().length >= MIN_QUERY_LENGTH &&
    ![reservation.guestName, selectedGuest?.guestName].includes(guestName);

  function selectGuest(guest) {
    setSelectedGuest(guest);
    for (const name of ['guestName', 'guestPhone', 'guestEmail']) {
      const isFromPreviousGuest = getValues(name) === selectedGuest?.[name];
      if (guest[name] || isFromPreviousGuest) {
        setValue(name, guest[name], { shouldDirty: true, shouldValidate: true });
      }
    }
  }

  return (
    <View style={styles.container}>
      <TextField
        name="guestName"
        label="Guest name"
        placeholder={reservation.calendarFeedId ? 'Optional' : undefined}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {isSearching && (
        <GuestSuggestions query={guestName} reservationId={reservation.id} onSelect={selectGuest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
