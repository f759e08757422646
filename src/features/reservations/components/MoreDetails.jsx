import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import AgreedPriceField from './AgreedPriceField.jsx';
import ChipField from './ChipField.jsx';
import ContactFields from './ContactFields.jsx';
import StatementCard from './StatementCard.jsx';
import StatusField from './StatusField.jsx';
import Icon from '../../../components/Icon.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import { BOOKING_SOURCE_LABELS } from '../../../domain/reservations.js';
import { spacing } from '../../../styles/theme.js';

/** The collapsible section with the optional fields. A feed owns its status and source. */
export default function MoreDetails({ target, paymentEditor, isExpanded, onToggle, onLayout }) {
  const status = useWatch({ name: 'status' });
  const isFromFeed = Boolean(target.reservation.calendarFeedId);
  const hasStatusField = !isFromFeed && status !== 'cancelled';
  const hasGuestFields = status !== 'blocked';
  if (!hasStatusField && !hasGuestFields) {
    return null;
  }
  const topics = [hasStatusField && 'Status', hasGuestFields && 'Contact · Price · Payments'];
  return (
    <View style={styles.section} onLayout={onLayout}>
      <RowGroup>
        <Row
          title="More details"
          subtitle={topics.filter(Boolean).join(' · ')}
          aria-label="More details"
          aria-expanded={isExpanded}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
          }
          onPress={onToggle}
        />
      </RowGroup>
      {isExpanded && hasStatusField && (
        <StatusField
          reservation={target.reservation}
          hasPayments={paymentEditor.payments.length > 0}
        />
      )}
      {isExpanded && hasGuestFields && (
        <>
          <ContactFields />
          {!isFromFeed && (
            <ChipField name="bookingSource" label="Source" labelsByValue={BOOKING_SOURCE_LABELS} />
          )}
          <AgreedPriceField />
          <StatementCard paymentEditor={paymentEditor} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg },
});
