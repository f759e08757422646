import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import AvailabilityResults from './AvailabilityResults.jsx';
import DateRangePicker from '../../../components/calendar/DateRangePicker.jsx';
import FieldRow from '../../../components/FieldRow.jsx';
import PickerField from '../../../components/PickerField.jsx';
import Sheet from '../../../components/Sheet.jsx';
import Stepper from '../../../components/Stepper.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { MAX_PERSON_COUNT } from '../../../domain/limits.js';

const SHEET_HEIGHT = 600;

function AvailabilitySearch({ onBook }) {
  const { formatDateWithWeekday } = useFormatter();
  const [dates, setDates] = useState({});
  const [editedEndpoint, setEditedEndpoint] = useState('start');
  const [guestCount, setGuestCount] = useState(0);

  function selectDates(selectedDates) {
    setDates(selectedDates);
    setEditedEndpoint(null);
  }

  if (editedEndpoint) {
    return <DateRangePicker {...dates} initialEndpoint={editedEndpoint} onChange={selectDates} />;
  }
  return (
    <>
      <FieldRow>
        <PickerField
          label="Check-in"
          valueText={formatDateWithWeekday(dates.start)}
          onPress={() => setEditedEndpoint('start')}
        />
        <PickerField
          label="Check-out"
          valueText={formatDateWithWeekday(dates.end)}
          onPress={() => setEditedEndpoint('end')}
        />
      </FieldRow>
      <Stepper
        label="Guests"
        zeroText="Any number"
        min={0}
        max={MAX_PERSON_COUNT}
        value={guestCount}
        onChange={setGuestCount}
      />
      <AvailabilityResults
        checkIn={dates.start}
        checkOut={dates.end}
        guestCount={guestCount}
        onBook={(offer) => onBook({ ...offer, adults: guestCount || undefined })}
      />
    </>
  );
}

export default function AvailabilitySheet({ isVisible, onClose }) {
  const navigation = useNavigation();

  function openReservationForm({ unit, checkIn, checkOut, adults }) {
    onClose();
    navigation.navigate('ReservationEdit', { unitId: unit.id, checkIn, checkOut, adults });
  }

  return (
    <Sheet isVisible={isVisible} title="Find a free unit" height={SHEET_HEIGHT} onClose={onClose}>
      <AvailabilitySearch onBook={openReservationForm} />
    </Sheet>
  );
}
