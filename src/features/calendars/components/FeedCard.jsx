import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import DisconnectSheet from './DisconnectSheet.jsx';
import PlatformTile from './PlatformTile.jsx';
import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Notice from '../../../components/Notice.jsx';
import Row from '../../../components/Row.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useStyles, useTheme } from '../../../contexts/ThemeContext.jsx';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { refreshFeed } from '../../../services/api/calendarApi.js';
import { showToast } from '../../../utils/toasts.js';
import { useCalendarMutation } from '../hooks/useCalendarMutation.js';
import { useUpcomingCount } from '../hooks/useUpcomingCount.js';
import { getFeedName } from '../platforms.js';
import { describeFeedStatus } from '../statusTexts.js';

/** Read-only while `fetchTime` is `null`; see `useUnitCalendars`. */
export default function FeedCard({ feed, fetchTime }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const formatter = useFormatter();
  const upcomingCount = useUpcomingCount(feed.id);
  const refresh = useCalendarMutation(refreshFeed);
  const disconnectSheet = useDisclosure();

  const name = getFeedName(feed);
  const isReadOnly = fetchTime === null;
  const isRefreshing = !isReadOnly && (feed.isRefreshing || refresh.isPending);
  const status = describeFeedStatus({ ...feed, isRefreshing }, fetchTime, formatter);

  function requestRefresh() {
    const onError = ({ message }) => showToast({ type: 'error', message });
    refresh.mutate({ feedId: feed.id }, { onError });
  }

  return (
    <Card style={styles.card}>
      <Row
        leading={<PlatformTile bookingSource={feed.bookingSource} />}
        title={name}
        subtitle={upcomingCount > 0 ? `${status} · ${upcomingCount}\u00a0upcoming` : status}
        trailing={
          isRefreshing ? (
            <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
          ) : (
            <IconButton
              icon="refresh"
              label={`Check ${name} now`}
              color="accent"
              size={22}
              disabled={isReadOnly}
              onPress={requestRefresh}
            />
          )
        }
      />
      <Notice message={!isRefreshing && feed.errorMessage} />
      <View style={styles.buttons}>
        <Button
          isCompact
          variant={feed.failingSince ? 'tinted' : 'outline'}
          label="Change address"
          aria-label={`Change address of ${name}`}
          disabled={isReadOnly}
          onPress={() =>
            navigation.navigate('CalendarFeedEdit', {
              unitId: feed.unitId,
              feedId: feed.id,
              bookingSource: feed.bookingSource,
            })
          }
        />
        <Button
          isCompact
          variant="outline"
          label="Disconnect"
          aria-label={`Disconnect ${name}`}
          disabled={isReadOnly}
          onPress={disconnectSheet.open}
        />
      </View>
      {disconnectSheet.isVisible && (
        <DisconnectSheet
          feed={feed}
          upcomingCount={upcomingCount}
          onClose={disconnectSheet.close}
        />
      )}
    </Card>
  );
}

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.sm, paddingTop: spacing.sm },
    spinner: { width: sizes.touchTarget },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  });
