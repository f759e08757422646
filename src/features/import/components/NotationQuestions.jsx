import Question from './Question.jsx';
import { MONTH_NAMES } from '../../../domain/dateFormatter.js';

function listDateOrderOptions(dateText) {
  const [first, second] = dateText.normalize('NFKC').match(/\d+/g)?.map(Number) ?? [];
  return [
    { value: 'dayFirst', title: `${first} ${MONTH_NAMES[second - 1]}`, subtitle: 'Day first' },
    { value: 'monthFirst', title: `${MONTH_NAMES[first - 1]} ${second}`, subtitle: 'Month first' },
  ];
}

function listSeparatorOptions(amountText) {
  const [wholeDigits, otherDigits] = amountText.normalize('NFKC').match(/\d+/g) ?? [];
  const [separator, otherSeparator] = /\d,\d/.test(amountText)
    ? ['comma', 'point']
    : ['point', 'comma'];
  return [
    {
      value: otherSeparator,
      title: `${wholeDigits}${otherDigits}`,
      subtitle: `The ${separator} separates thousands`,
    },
    {
      value: separator,
      title: `About ${Math.round(`${wholeDigits}.${otherDigits}`)}`,
      subtitle: `The ${separator} starts the decimals`,
    },
  ];
}

/** Asks how to read the dates and amounts that the file itself does not settle. */
export default function NotationQuestions({ preview, options, onChange }) {
  const { ambiguousDate, ambiguousAmount } = preview;
  return (
    <>
      {ambiguousDate !== null && (
        <Question
          title={`Which date is ${ambiguousDate}?`}
          options={listDateOrderOptions(ambiguousDate)}
          value={options.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {ambiguousAmount !== null && (
        <Question
          title={`How much is ${ambiguousAmount}?`}
          options={listSeparatorOptions(ambiguousAmount)}
          value={options.decimalSeparator}
          onChange={(decimalSeparator) => onChange({ decimalSeparator })}
        />
      )}
    </>
  );
}
