import { useMemo } from 'react';

import ColumnList from './ColumnList.jsx';
import CurrencyQuestion from './CurrencyQuestion.jsx';
import NotationQuestions from './NotationQuestions.jsx';
import SheetField from './SheetField.jsx';
import StatusQuestion from './StatusQuestion.jsx';
import StepFooter from './StepFooter.jsx';
import StepHeader from './StepHeader.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { MAX_UNIT_COUNT } from '../../../domain/limits.js';
import { useSettings } from '../../../hooks/useRecords.js';
import { isAnswerComplete, listForeignCurrencies } from '../currencyConversion.js';
import { countRowsByLabel } from '../unitMatching.js';

function findBlockingMessage({ preview, options, labelCount, currencyAnswers }) {
  if (preview.rows.length === 0) {
    return 'There are no reservations below the headings.';
  }
  if (preview.ambiguousDate && !options.dateOrder) {
    return 'Choose how the dates are written.';
  }
  if (preview.ambiguousAmount && !options.decimalSeparator) {
    return 'Choose how the amounts are written.';
  }
  if (!currencyAnswers.every(isAnswerComplete)) {
    return currencyAnswers.includes(undefined)
      ? 'Choose what to do with the prices.'
      : 'Enter the exchange rate.';
  }
  return labelCount > MAX_UNIT_COUNT
    ? `The unit column has more than ${MAX_UNIT_COUNT} different names. Choose another column.`
    : null;
}

export default function ColumnsStep({ filePreview, plan, onContinue }) {
  const { file, preview, options, isLoading, changeOptions, selectSheet } = filePreview;
  const { formatCount } = useFormatter();
  const currencies = listForeignCurrencies(preview, useSettings().currency);
  const currencyAnswers = currencies.map((currency) => plan.currencyAnswers.get(currency));
  const labelCount = useMemo(() => countRowsByLabel(preview.rows).size, [preview]);
  const optionProps = { preview, options, onChange: changeOptions };

  const footer = (
    <StepFooter
      label="Continue"
      blockingMessage={findBlockingMessage({ preview, options, labelCount, currencyAnswers })}
      isLoading={isLoading}
      onPress={onContinue}
    />
  );

  return (
    <ScrollContent footer={footer}>
      <StepHeader
        stepNumber={1}
        title="Check the columns"
        message={`${formatCount(preview.rows.length, 'reservation')} in ${file.name}`}
      />
      {preview.sheetNames.length > 1 && (
        <SheetField
          sheetNames={preview.sheetNames}
          value={options.sheet ?? preview.sheet}
          onChange={selectSheet}
        />
      )}
      <NotationQuestions {...optionProps} />
      {currencies.map((currency, index) => (
        <CurrencyQuestion
          key={currency}
          currency={currency}
          rows={preview.rows}
          answer={currencyAnswers[index]}
          onChange={(answer) => plan.answerCurrency(currency, answer)}
        />
      ))}
      {preview.unknownStatuses.length > 0 && <StatusQuestion {...optionProps} />}
      <ColumnList {...optionProps} />
    </ScrollContent>
  );
}
