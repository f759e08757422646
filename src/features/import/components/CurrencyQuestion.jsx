import Question from './Question.jsx';
import Field from '../../../components/Field.jsx';
import TextBox from '../../../components/TextBox.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useSettings } from '../../../hooks/useRecords.js';
import { parseRate } from '../currencyConversion.js';

const DEFAULT_EXAMPLE_CENTS = 10_000;

export default function CurrencyQuestion({ currency, rows, answer = {}, onChange }) {
  const ownerCurrency = useSettings().currency;
  const { formatAmountInput, formatMoney } = useFormatter();
  const { mode, rateText = '' } = answer;
  const rate = parseRate(rateText);
  const exampleRow = rows.find((row) => row.currency === currency && row.totalCents > 0);
  const exampleCents = exampleRow?.totalCents ?? DEFAULT_EXAMPLE_CENTS;
  const describeExample = (exampleRate) =>
    `${currency} ${formatAmountInput(exampleCents)} becomes ${formatMoney(exampleCents * exampleRate)}.`;

  const options = [
    {
      value: 'convert',
      title: `Convert to ${ownerCurrency}`,
      subtitle: 'At a rate that you enter.',
    },
    {
      value: 'keep',
      title: 'Keep the numbers',
      subtitle: `${describeExample(1)} You can change your currency in Settings.`,
    },
    { value: 'omit', title: 'Import without prices' },
  ];

  return (
    <Question
      title={`These prices are in ${currency}, and you use ${ownerCurrency}`}
      options={options}
      value={mode}
      onChange={(newMode) => onChange({ mode: newMode, rateText })}
    >
      {mode === 'convert' && (
        <Field
          label={`Exchange rate: ${currency} 1 in ${ownerCurrency}`}
          hint={rate && describeExample(rate)}
          errorMessage={!rate && /[^0.,]/.test(rateText) && 'Enter a rate like 0.92.'}
        >
          <TextBox
            autoFocus={rateText === ''}
            aria-label={`Exchange rate for ${currency}`}
            inputMode="decimal"
            returnKeyType="done"
            value={rateText}
            onChangeText={(text) => onChange({ mode, rateText: text })}
          />
        </Field>
      )}
    </Question>
  );
}
