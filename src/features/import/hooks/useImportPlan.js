import { useMemo, useState } from 'react';

import { useReservations, useUnits } from '../../../hooks/useRecords.js';
import { applyCurrencyAnswer } from '../currencyConversion.js';
import { reviewRows } from '../rowReview.js';
import { INITIAL_CHOICES, matchUnits } from '../unitMatching.js';

/**
 * Holds the owner's currency and unit choices. `unitMatching` and `review` follow them and the
 * synced records, and are computed only while `isEnabled`, because a file has up to 50,000 rows.
 */
export function useImportPlan(preview, isEnabled) {
  const existingUnits = useUnits();
  const storedReservations = useReservations();
  const [currencyAnswers, setCurrencyAnswers] = useState(new Map());
  const [choices, setChoices] = useState(INITIAL_CHOICES);

  const results = useMemo(() => {
    if (!isEnabled) {
      return {};
    }
    const rows = preview.rows.map((row) =>
      applyCurrencyAnswer(row, currencyAnswers.get(row.currency)),
    );
    const unitMatching = matchUnits(rows, existingUnits, choices);
    const review = reviewRows({ ...preview, rows, unitMatching, storedReservations });
    return { unitMatching, review };
  }, [isEnabled, preview, currencyAnswers, existingUnits, choices, storedReservations]);

  function setChoice(mapName, key, value) {
    setChoices({ ...choices, [mapName]: new Map(choices[mapName]).set(key, value) });
  }

  return {
    ...results,
    currencyAnswers,
    answerCurrency: (currency, answer) =>
      setCurrencyAnswers(new Map(currencyAnswers).set(currency, answer)),
    chooseLabelUnit: (label, unitName) => setChoice('nameByLabel', label, unitName),
    chooseRowUnits: (row, unitNames) => setChoice('namesByRowNumber', row.rowNumber, unitNames),
  };
}
