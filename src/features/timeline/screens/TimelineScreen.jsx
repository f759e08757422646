import { memo } from 'react';

import FirstSyncGate from '../../../components/FirstSyncGate.jsx';
import Screen from '../../../components/Screen.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { useUnits } from '../../../hooks/useRecords.js';
import GestureHint from '../components/GestureHint.jsx';
import MonthTitle from '../components/MonthTitle.jsx';
import SummaryStrip from '../components/SummaryStrip.jsx';
import TimelineEmptyState from '../components/TimelineEmptyState.jsx';
import TimelineGrid from '../components/TimelineGrid.jsx';
import TimelineSkeleton from '../components/TimelineSkeleton.jsx';
import ToolbarActions from '../components/ToolbarActions.jsx';
import { TimelineProvider } from '../TimelineContext.jsx';

const TimelineBody = memo(function TimelineBody() {
  const hasUnits = useUnits().length > 0;
  const { isPhoneLandscape } = useLayout();
  if (!hasUnits) {
    return <TimelineEmptyState />;
  }
  return (
    <>
      {!isPhoneLandscape && <SummaryStrip />}
      <TimelineGrid />
      {!isPhoneLandscape && <GestureHint />}
    </>
  );
});

export default function TimelineScreen({ onFindFreeUnit }) {
  return (
    <TimelineProvider>
      <Screen
        titleControl={<MonthTitle />}
        actions={<ToolbarActions onFindFreeUnit={onFindFreeUnit} />}
      >
        <FirstSyncGate skeleton={<TimelineSkeleton />}>
          <TimelineBody />
        </FirstSyncGate>
      </Screen>
    </TimelineProvider>
  );
}
