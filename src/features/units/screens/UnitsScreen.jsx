import { useState } from 'react';

import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import FirstSyncGate from '../../../components/FirstSyncGate.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Screen from '../../../components/Screen.jsx';
import ScreenFooter from '../../../components/ScreenFooter.jsx';
import { useAddUnit } from '../../../hooks/useAddUnit.js';
import { useUnits } from '../../../hooks/useRecords.js';
import UnitList from '../components/UnitList.jsx';

export default function UnitsScreen() {
  const units = useUnits();
  const addUnit = useAddUnit();
  const [isReordering, setIsReordering] = useState(false);

  const reorderButton = units.length > 1 && (
    <IconButton
      icon={isReordering ? 'checkmark' : 'swap-vertical'}
      label={isReordering ? 'Finish reordering' : 'Reorder units'}
      color="onPrimary"
      onPress={() => setIsReordering(!isReordering)}
    />
  );

  return (
    <Screen title="Units" actions={reorderButton}>
      <FirstSyncGate>
        {units.length === 0 ? (
          <EmptyState
            icon="home-outline"
            title="No units yet"
            message="A unit is anything you rent out: a room, a villa or an apartment."
          >
            <Button icon="add" label="Add your first unit" onPress={addUnit} />
          </EmptyState>
        ) : (
          <>
            <UnitList units={units} isReordering={isReordering} />
            <ScreenFooter>
              <Button icon="add" label="Add unit" onPress={addUnit} />
            </ScreenFooter>
          </>
        )}
      </FirstSyncGate>
    </Screen>
  );
}
