import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import Notice from '../../../components/Notice.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { MAX_RESERVATION_COUNT } from '../../../domain/limits.js';
import { isPriceMissing } from '../../../domain/reservations.js';
import { listPriceLines } from '../../../domain/statement.js';
import { useReservations } from '../../../hooks/useRecords.js';
import { spacing } from '../../../styles/theme.js';
import { useFormPrice } from '../hooks/useFormPrice.js';

const MAX_LARGE_FIGURE_LENGTH = 12;

function describePrice(price, formatter) {
  const nights = formatter.formatCount(price.nights, 'night');
  if (price.status === 'blocked') {
    return { figure: nights, captions: ['Closed to guests'] };
  }
  if (isPriceMissing(price)) {
    return { figure: 'Price missing', color: 'warning', captions: [nights] };
  }
  const figure = formatter.formatMoney(price.totalCents);
  if (price.nights === 0) {
    return { figure, captions: ['No dates yet'] };
  }
  const [nightsLine, ...adjustmentLines] = listPriceLines(price, formatter);
  const adjustments = adjustmentLines.map(
    ({ label, amountCents }) => `${label} ${formatter.formatMoney(amountCents)}`,
  );
  return { figure, captions: [nightsLine.label, ...adjustments] };
}

/** The read-only nights and total, beside Save. */
export default function FormFooter({ addsReservation, errorMessage, onSave }) {
  const formatter = useFormatter();
  const { figure, color, captions } = describePrice(useFormPrice(), formatter);
  const reservationCount = useReservations().length;
  const exceedsLimit = addsReservation && reservationCount >= MAX_RESERVATION_COUNT;
  return (
    <>
      {exceedsLimit && (
        <Notice
          message={`An account holds up to ${formatter.formatInteger(MAX_RESERVATION_COUNT)} reservations. Delete old ones to add more.`}
        />
      )}
      <Notice message={errorMessage} />
      <View style={styles.row}>
        <View accessible style={styles.total}>
          <AppText
            variant={figure.length > MAX_LARGE_FIGURE_LENGTH ? 'title' : 'figure'}
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {figure}
          </AppText>
          {captions.map((caption) => (
            <AppText key={caption} variant="caption" color="secondary">
              {caption}
            </AppText>
          ))}
        </View>
        <Button label="Save" disabled={exceedsLimit} onPress={onSave} style={styles.saveButton} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  total: { flexShrink: 1 },
  saveButton: { flexGrow: 1, maxWidth: 150 },
});
