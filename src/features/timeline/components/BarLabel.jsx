import { StyleSheet } from 'react-native';

import GridText from './GridText.jsx';
import Icon from '../../../components/Icon.jsx';
import { getReservationTitle } from '../../../domain/reservations.js';
import { DAY_WIDTH } from '../geometry.js';
import { getInitials } from '../labels.js';

const START_MARGIN = 10;
export const END_MARGIN = 6;

/** The title of a bar of which `width` points are visible; one night has room only for initials. */
export default function BarLabel({ reservation, hasConflict, width }) {
  const title = getReservationTitle(reservation);
  const color = reservation.status === 'confirmed' ? 'onPrimary' : 'text';
  const conflictIcon = hasConflict && <Icon name="warning" size={13} color={color} />;

  if (width <= DAY_WIDTH) {
    return (
      <GridText variant="label" color={color} style={[styles.initials, { width }]}>
        {conflictIcon || getInitials(title)}
      </GridText>
    );
  }
  return (
    <GridText
      variant="label"
      color={color}
      numberOfLines={hasConflict ? 1 : 2}
      style={[styles.title, { width: width - START_MARGIN - END_MARGIN }]}
    >
      {conflictIcon}
      {hasConflict ? ` ${title}` : title}
    </GridText>
  );
}

const styles = StyleSheet.create({
  initials: { textAlign: 'center', textTransform: 'uppercase' },
  title: { marginLeft: START_MARGIN, lineHeight: 15 },
});
