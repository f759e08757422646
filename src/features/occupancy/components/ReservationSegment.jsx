import { StyleSheet, View } from 'react-native';

import Hatching from '../../../components/Hatching.jsx';
import Touchable from '../../../components/Touchable.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useStyles, useTheme } from '../../../contexts/ThemeContext.jsx';
import { getReservationTitle, STATUS_LABELS } from '../../../domain/reservations.js';
import { sizes } from '../../../styles/theme.js';
import { getCellFrame, SEGMENT_HEIGHT, WEEK_HEIGHT } from '../calendarMetrics.js';

const VERTICAL_HIT_SLOP = (sizes.touchTarget - WEEK_HEIGHT) / 2;
const HIT_SLOP = { top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP };
const END_RADIUS = SEGMENT_HEIGHT / 2;
const END_INSET = 2;
const OUTLINE_WIDTH = 2;
const MAX_CELL_WIDTH = 100;
/** 12% opacity, as the suffix of a hex colour. */
const TINT_ALPHA = '1f';

function describeSegment({ reservation, hasFirstNight }, { formatCount, formatLongDateRange }) {
  const title = getReservationTitle(reservation);
  const status = STATUS_LABELS[reservation.status];
  return [
    title,
    formatLongDateRange(reservation.checkIn, reservation.checkOut),
    formatCount(reservation.nights, 'night'),
    reservation.status !== 'confirmed' && status !== title && status,
    !hasFirstNight && 'continued',
  ]
    .filter(Boolean)
    .join(', ');
}

/** One of `listOccupancySegments`: solid, outlined when tentative, or hatched when blocked. */
export default function ReservationSegment({ segment, color, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const formatter = useFormatter();
  const { reservation, weekIndex, columnIndex, nightCount } = segment;
  const statusStyles = {
    confirmed: { borderColor: color, backgroundColor: color },
    tentative: { borderColor: color, backgroundColor: color + TINT_ALPHA },
    blocked: styles.blockedShape,
  };

  return (
    <Touchable
      aria-label={describeSegment(segment, formatter)}
      hitSlop={HIT_SLOP}
      onPress={() => onPress(reservation)}
      style={getCellFrame(weekIndex, columnIndex, nightCount)}
    >
      <View
        style={[
          styles.shape,
          statusStyles[reservation.status],
          segment.hasFirstNight && styles.roundStart,
          segment.hasLastNight && styles.roundEnd,
        ]}
      >
        {reservation.status === 'blocked' && (
          <Hatching startX={0} endX={nightCount * MAX_CELL_WIDTH} color={colors.controlTrack} />
        )}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    shape: {
      height: SEGMENT_HEIGHT,
      marginTop: (WEEK_HEIGHT - SEGMENT_HEIGHT) / 2,
      borderTopWidth: OUTLINE_WIDTH,
      borderBottomWidth: OUTLINE_WIDTH,
    },
    blockedShape: {
      overflow: 'hidden',
      borderColor: colors.controlTrack,
      backgroundColor: colors.subtle,
    },
    roundStart: {
      marginLeft: END_INSET,
      borderLeftWidth: OUTLINE_WIDTH,
      borderTopLeftRadius: END_RADIUS,
      borderBottomLeftRadius: END_RADIUS,
    },
    roundEnd: {
      marginRight: END_INSET,
      borderRightWidth: OUTLINE_WIDTH,
      borderTopRightRadius: END_RADIUS,
      borderBottomRightRadius: END_RADIUS,
    },
  });
