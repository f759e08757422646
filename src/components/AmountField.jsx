import AppText from './AppText.jsx';
import TextField from './TextField.jsx';
import { useFormatter } from '../contexts/LocaleContext.jsx';

/** A `TextField` for money. Validate it with `optionalAmountSchema`. */
export default function AmountField(textFieldProps) {
  const { currencySymbol, formatAmountInput } = useFormatter();
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      returnKeyType="done"
      selectTextOnFocus
      placeholder={formatAmountInput(0)}
      leading={<AppText color="secondary">{currencySymbol}</AppText>}
      {...textFieldProps}
    />
  );
}
