import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import OccupancyCalendar from './OccupancyCalendar.jsx';
import AppText from '../../../components/AppText.jsx';
import WeekdayHeader from '../../../components/calendar/WeekdayHeader.jsx';
import Card from '../../../components/Card.jsx';
import Touchable from '../../../components/Touchable.jsx';
import UnitSwatch from '../../../components/UnitSwatch.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { calculateOccupancyRate } from '../../../domain/occupancy.js';
import { sizes, spacing } from '../../../styles/theme.js';

export default function UnitOccupancyCard({ unit, reservations, occupancy, month, weeks }) {
  const navigation = useNavigation();
  const rate = useFormatter().formatPercent(calculateOccupancyRate(occupancy));
  const nightCounts = [
    `${occupancy.occupiedNightCount} occupied`,
    `${occupancy.vacantNightCount} vacant`,
    occupancy.blockedNightCount > 0 && `${occupancy.blockedNightCount} blocked`,
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[unit.name, ...nightCounts, rate].join(', ')}
        onPress={() => navigation.navigate('UnitReservations', { unitId: unit.id })}
        style={styles.header}
      >
        <UnitSwatch color={unit.color} />
        <View style={styles.details}>
          <AppText variant="rowTitle" numberOfLines={1}>
            {unit.name}
          </AppText>
          <AppText variant="caption" color="secondary">
            {nightCounts.join(' · ')}
          </AppText>
        </View>
        <AppText variant="title">{rate}</AppText>
      </Touchable>
      <WeekdayHeader />
      <OccupancyCalendar
        month={month}
        weeks={weeks}
        reservations={reservations}
        color={unit.color}
        onPress={({ id }) => navigation.navigate('ReservationEdit', { reservationId: id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: spacing.sm + 2 },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  details: { flex: 1 },
});
