import { useState } from 'react';

import CategoryTiles from './CategoryTiles.jsx';
import ReviewEntryCard from './ReviewEntryCard.jsx';
import RowUnitsSheet from './RowUnitsSheet.jsx';
import StepFooter from './StepFooter.jsx';
import StepHeader from './StepHeader.jsx';
import StepList from './StepList.jsx';
import AppText from '../../../components/AppText.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { usePremium } from '../../../contexts/PremiumContext.jsx';
import { useIsConnected } from '../../../hooks/useIsConnected.js';
import { CATEGORIES } from '../categories.js';
import { useUnitLimit } from '../hooks/useUnitLimit.js';

function findBlockingMessage(reservationCount, isConnected) {
  if (reservationCount === 0) {
    return 'There is nothing new to add.';
  }
  return isConnected ? null : 'Import needs a connection.';
}

export default function ReviewStep({ plan, onImport }) {
  const { entries, reservations, newUnits } = plan.review;
  const { formatCount } = useFormatter();
  const isConnected = useIsConnected();
  const { requirePremium } = usePremium();
  const { needsUpgrade } = useUnitLimit(newUnits.length);
  const [category, setCategory] = useState(() =>
    Object.keys(CATEGORIES).find((name) => entries[name].length > 0),
  );
  const [editedRow, setEditedRow] = useState(null);
  const { explanation, emptyMessage } = CATEGORIES[category];
  const importLabel =
    reservations.length === 0
      ? 'Import'
      : `Import ${formatCount(reservations.length, 'reservation')}`;

  return (
    <>
      <StepList
        items={entries[category]}
        keyExtractor={({ row }) => String(row.rowNumber)}
        renderItem={(entry) => <ReviewEntryCard entry={entry} onChooseUnits={setEditedRow} />}
        footer={
          <StepFooter
            label={needsUpgrade ? 'Upgrade and import' : importLabel}
            blockingMessage={findBlockingMessage(reservations.length, isConnected)}
            onPress={needsUpgrade ? () => requirePremium('units', onImport) : onImport}
          />
        }
      >
        <StepHeader stepNumber={3} title="Review" message="Only the new rows are added." />
        <CategoryTiles review={plan.review} value={category} onChange={setCategory} />
        <AppText variant="caption" color="secondary">
          {entries[category].length > 0 ? explanation : emptyMessage}
        </AppText>
      </StepList>
      {editedRow && (
        <RowUnitsSheet row={editedRow} plan={plan} onClose={() => setEditedRow(null)} />
      )}
    </>
  );
}
