import Badge from '../../../components/Badge.jsx';
import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import FirstSyncGate from '../../../components/FirstSyncGate.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Screen from '../../../components/Screen.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import Section from '../../../components/Section.jsx';
import UnitSwatch from '../../../components/UnitSwatch.jsx';
import { useAddUnit } from '../../../hooks/useAddUnit.js';
import { useCalendarFeeds, useUnits } from '../../../hooks/useRecords.js';
import SyncIntroduction from '../components/SyncIntroduction.jsx';
import { getFeedName } from '../platforms.js';

function UnitRow({ unit, onPress }) {
  const feeds = useCalendarFeeds().filter((feed) => feed.unitId === unit.id);
  const isFailing = feeds.some((feed) => feed.failingSince);
  return (
    <Row
      leading={<UnitSwatch color={unit.color} />}
      title={unit.name}
      subtitle={feeds.map(getFeedName).sort().join(' · ') || 'Not connected'}
      trailing={isFailing ? <Badge label="Not updating" tone="danger" /> : undefined}
      onPress={onPress}
    />
  );
}

export default function CalendarSyncScreen({ navigation }) {
  const units = useUnits();
  const addUnit = useAddUnit();

  return (
    <Screen title="Calendar sync">
      <FirstSyncGate>
        {units.length === 0 ? (
          <EmptyState
            icon="sync-outline"
            title="Start with a unit"
            message="Each unit connects to its own calendar on Airbnb, Booking.com or Vrbo."
          >
            <Button icon="add" label="Add your first unit" onPress={addUnit} />
          </EmptyState>
        ) : (
          <ScrollContent>
            <SyncIntroduction />
            <Section title="Choose a unit">
              <RowGroup>
                {units.map((unit) => (
                  <UnitRow
                    key={unit.id}
                    unit={unit}
                    onPress={() => navigation.navigate('UnitCalendars', { unitId: unit.id })}
                  />
                ))}
              </RowGroup>
            </Section>
          </ScrollContent>
        )}
      </FirstSyncGate>
    </Screen>
  );
}
