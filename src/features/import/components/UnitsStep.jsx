import { useMemo, useState } from 'react';

import RowUnitsSheet from './RowUnitsSheet.jsx';
import StepFooter from './StepFooter.jsx';
import StepHeader from './StepHeader.jsx';
import StepList from './StepList.jsx';
import UnitLimitNotice from './UnitLimitNotice.jsx';
import UnitMatchCard from './UnitMatchCard.jsx';
import UnitPickerSheet from './UnitPickerSheet.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { getRoomCount, needsMoreUnits } from '../unitMatching.js';

const NO_LABEL_TITLE = 'No unit in the file';

function isNewMultiRoomRow(row) {
  return getRoomCount(row) > 1 && !row.problem && !row.importedUnitId;
}

export default function UnitsStep({ preview, plan, onContinue }) {
  const { formatCount, formatDateRange } = useFormatter();
  const [editedMatch, setEditedMatch] = useState(null);
  const [editedRow, setEditedRow] = useState(null);
  const { units, matches, listRowUnits } = plan.unitMatching;
  const items = useMemo(
    () => [...matches, ...preview.rows.filter(isNewMultiRoomRow)],
    [matches, preview],
  );
  const hasOpenMatch = matches.some(({ unit }) => unit === undefined);

  const renderMatch = (match) => (
    <UnitMatchCard
      title={match.label || NO_LABEL_TITLE}
      detail={formatCount(match.rowCount, 'row')}
      units={match.unit ? [match.unit] : []}
      prompt={match.unit === undefined && 'Choose a unit'}
      onPress={() => setEditedMatch(match)}
    />
  );
  const renderRow = (row) => (
    <UnitMatchCard
      title={`${row.guestName ?? 'A guest'} booked ${row.roomCount} rooms`}
      detail={`Row ${row.rowNumber} · ${formatDateRange(row.checkIn, row.checkOut)}`}
      units={listRowUnits(row)}
      prompt={needsMoreUnits(row, listRowUnits(row)) && `Choose ${row.roomCount} units`}
      onPress={() => setEditedRow(row)}
    />
  );

  return (
    <>
      <StepList
        items={items}
        renderItem={(item) => (item.rowNumber ? renderRow(item) : renderMatch(item))}
        footer={
          <StepFooter
            label="Continue"
            blockingMessage={hasOpenMatch && 'Choose a unit for the rows that have none.'}
            onPress={onContinue}
          />
        }
      >
        <StepHeader
          stepNumber={2}
          title="Match your units"
          message="Tap a name from the file to change where its reservations go."
        />
        <UnitLimitNotice newUnitCount={plan.review.newUnits.length} />
      </StepList>
      {editedMatch && (
        <UnitPickerSheet
          title={editedMatch.label || NO_LABEL_TITLE}
          units={units}
          initialUnits={editedMatch.unit ? [editedMatch.unit] : []}
          onSubmit={([unitName]) => plan.chooseLabelUnit(editedMatch.label, unitName)}
          onLeaveOut={() => plan.chooseLabelUnit(editedMatch.label, null)}
          onClose={() => setEditedMatch(null)}
        />
      )}
      {editedRow && (
        <RowUnitsSheet row={editedRow} plan={plan} onClose={() => setEditedRow(null)} />
      )}
    </>
  );
}
