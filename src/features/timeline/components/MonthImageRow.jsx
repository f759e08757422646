import { StyleSheet, View } from 'react-native';

import StaticBar from './StaticBar.jsx';
import UnitLabel from './UnitLabel.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { getMonthRange } from '../../../domain/dates.js';
import { listReservationsInRange } from '../../../domain/overlap.js';
import { useReservationsByUnitId, useSettings } from '../../../hooks/useRecords.js';
import { getCellsFrame, getRangeWidth, ROW_HEIGHT } from '../geometry.js';
import { useIndicators } from '../hooks/useIndicators.js';
import { createLaneLookup, isDoubleBooked } from '../lanes.js';
import { IMAGE_UNIT_COLUMN_WIDTH } from '../monthImageLayout.js';

export default function MonthImageRow({ unit, month }) {
  const styles = useStyles(createStyles);
  const { timelineStyle } = useSettings();
  const unitReservations = useReservationsByUnitId().get(unit.id) ?? [];
  const indicators = useIndicators(unitReservations, month);
  const range = getMonthRange(month);
  const reservations = listReservationsInRange(unitReservations, range);
  const getLane = createLaneLookup(reservations);
  return (
    <View style={styles.row}>
      <View style={styles.unit}>
        <UnitLabel unit={unit} indicators={indicators} />
      </View>
      <View style={styles.bars}>
        {reservations.map((reservation) => (
          <StaticBar
            key={reservation.id}
            reservation={reservation}
            color={unit.color}
            isSlanted={timelineStyle === 'diagonal'}
            hasConflict={isDoubleBooked(reservation, getLane(reservation))}
            cellsFrame={getCellsFrame(reservation, range, getLane(reservation))}
            parentWidth={getRangeWidth(range)}
            hatchedRange={range}
          />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { height: ROW_HEIGHT, flexDirection: 'row' },
    unit: {
      width: IMAGE_UNIT_COLUMN_WIDTH,
      borderRightWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    bars: { flex: 1, overflow: 'hidden' },
  });
