import { useWatch } from 'react-hook-form';

import AmountField from '../../../components/AmountField.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useFormPrice } from '../hooks/useFormPrice.js';

/** Until it is edited, it shows the total that a stored price adjustment gives. */
export default function AgreedPriceField() {
  const { formatAmountInput } = useFormatter();
  const editedText = useWatch({ name: 'agreedPrice' });
  const { totalCents, priceAdjustmentCents } = useFormPrice();
  return (
    <AmountField
      name="agreedPrice"
      label="Agreed price"
      hint="The total for the stay, with any discount or extras."
      placeholder="Optional"
      value={editedText ?? (priceAdjustmentCents === 0 ? '' : formatAmountInput(totalCents))}
    />
  );
}
