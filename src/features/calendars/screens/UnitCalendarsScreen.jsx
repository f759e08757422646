import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import ListSkeleton from '../../../components/ListSkeleton.jsx';
import Notice from '../../../components/Notice.jsx';
import NoticeButton from '../../../components/NoticeButton.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Screen from '../../../components/Screen.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import Section from '../../../components/Section.jsx';
import { useUnitsById } from '../../../hooks/useRecords.js';
import { useSyncStatus } from '../../../hooks/useSyncStatus.js';
import DestinationList from '../components/DestinationList.jsx';
import FeedCard from '../components/FeedCard.jsx';
import { useReloadCalendars, useUnitCalendars } from '../hooks/useUnitCalendars.js';

function UnitCalendars({ unitId, onConnect }) {
  const { feeds, publishedCalendars, fetchTime, error } = useUnitCalendars(unitId);
  const reloadCalendars = useReloadCalendars();
  const { isOnline } = useSyncStatus();

  if (isOnline && fetchTime === null && !error) {
    return <ListSkeleton />;
  }
  return (
    <ScrollContent>
      {isOnline ? (
        <Notice message={error?.message}>
          <NoticeButton label="Try again" onPress={reloadCalendars} />
        </Notice>
      ) : (
        <Notice
          tone="info"
          message="Your calendars keep syncing while this phone is offline. Go online to change them."
        />
      )}
      <Section title="Bring in bookings from">
        {feeds.map((feed) => (
          <FeedCard key={feed.id} feed={feed} fetchTime={fetchTime} />
        ))}
        {feeds.length === 0 && (
          <RowGroup>
            <Row
              icon="download-outline"
              title="No calendar connected"
              subtitle="Connect one, and its bookings appear on your timeline."
            />
          </RowGroup>
        )}
        <Button
          icon="add"
          label="Connect a calendar"
          variant={feeds.length === 0 ? 'primary' : 'tinted'}
          disabled={fetchTime === null}
          onPress={onConnect}
        />
      </Section>
      <Section title="Close booked dates on">
        <DestinationList
          unitId={unitId}
          publishedCalendars={publishedCalendars}
          fetchTime={fetchTime}
        />
      </Section>
    </ScrollContent>
  );
}

export default function UnitCalendarsScreen({ navigation, route }) {
  const { unitId } = route.params;
  const unit = useUnitsById().get(unitId);

  return (
    <Screen title={unit?.name ?? 'Calendar sync'}>
      {unit ? (
        <UnitCalendars
          unitId={unitId}
          onConnect={() => navigation.navigate('CalendarFeedEdit', { unitId })}
        />
      ) : (
        <EmptyState
          icon="home-outline"
          tone="neutral"
          title="This unit was deleted"
          message="Its calendars are no longer connected."
        />
      )}
    </Screen>
  );
}
