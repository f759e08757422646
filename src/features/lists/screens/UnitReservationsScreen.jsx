import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button.jsx';
import FilterButton from '../../../components/FilterButton.jsx';
import Screen from '../../../components/Screen.jsx';
import ScreenFooter from '../../../components/ScreenFooter.jsx';
import { useFilterVisibility } from '../../../hooks/useFilterVisibility.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useReservations, useUnitsById } from '../../../hooks/useRecords.js';
import { spacing } from '../../../styles/theme.js';
import FilteredReservations from '../components/FilteredReservations.jsx';

export default function UnitReservationsScreen({ navigation, route }) {
  const { unitId } = route.params;
  const unit = useUnitsById().get(unitId);
  const isFocused = useIsFocused();
  const { isPhoneLandscape } = useLayout();
  const filter = useFilterVisibility('unitReservations');
  const reservations = useReservations();
  // `useReservationsByUnitId` omits cancelled reservations, which this list includes.
  const unitReservations = useMemo(
    () => reservations.filter((reservation) => reservation.unitId === unitId),
    [reservations, unitId],
  );

  // The unit can be deleted from the form above this screen, or on another device.
  useEffect(() => {
    if (!unit && isFocused) {
      navigation.goBack();
    }
  }, [unit, isFocused, navigation]);

  const buttons = (
    <View style={styles.buttons}>
      <Button
        label="Edit unit"
        variant="outline"
        onPress={() => navigation.navigate('UnitEdit', { unitId })}
      />
      <Button
        label="Add reservation"
        onPress={() => navigation.navigate('ReservationEdit', { unitId })}
        style={styles.mainButton}
      />
    </View>
  );

  return (
    <Screen title={unit?.name} actions={<FilterButton filter={filter} />}>
      <FilteredReservations reservations={unitReservations} isFilterVisible={filter.isVisible}>
        {isPhoneLandscape && buttons}
      </FilteredReservations>
      {!isPhoneLandscape && <ScreenFooter>{buttons}</ScreenFooter>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
});
