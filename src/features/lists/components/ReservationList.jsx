import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import ReservationRow from '../../../components/ReservationRow.jsx';
import VirtualList from '../../../components/VirtualList.jsx';
import { useFormatter, useToday } from '../../../contexts/LocaleContext.jsx';
import {
  findTodayIndex,
  getSectionTitle,
  orderSearchResults,
} from '../../../domain/reservationList.js';
import { useSplitLayout } from '../../../hooks/useSplitLayout.js';
import { spacing } from '../../../styles/theme.js';

const INITIAL_PAGE_SIZE = 50;
const PAGE_GROWTH_FACTOR = 4;
const PAGE_THRESHOLD_IN_SCREENS = 2;
const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 15,
  minimumViewTime: 0,
};

const getReservationId = (reservation) => reservation.id;

/**
 * Returns a slice of `rows` that starts at `anchorIndex` and grows towards either end on request.
 * It replaces FlashList's `initialScrollIndex`, which is slow and can leave a gap after that row.
 */
function usePagedRows(rows, anchorIndex) {
  const [earlierCount, setEarlierCount] = useState(0);
  const [laterCount, setLaterCount] = useState(INITIAL_PAGE_SIZE);
  const startIndex = Math.max(0, anchorIndex - earlierCount);
  const endIndex = Math.min(rows.length, anchorIndex + laterCount);
  return {
    rows: useMemo(() => rows.slice(startIndex, endIndex), [rows, startIndex, endIndex]),
    addEarlierRows: () =>
      setEarlierCount(Math.max(INITIAL_PAGE_SIZE, earlierCount * PAGE_GROWTH_FACTOR)),
    addLaterRows: () => setLaterCount(laterCount * PAGE_GROWTH_FACTOR),
  };
}

function SectionHeading({ title, style }) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="label"
      color="secondary"
      style={[styles.heading, style]}
    >
      {title}
    </AppText>
  );
}

/**
 * Lists `reservations` (at least one, ascending `checkIn`) by month, and mounts positioned at
 * today. The heading of the topmost row stays fixed above the list. The results of a `query` start
 * at the top instead, so that a keystroke needs no seek.
 */
export default function ReservationList({ reservations, range, query }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { gutter, listStyle } = useSplitLayout();
  const today = useToday();
  const listRef = useRef(null);
  const isSearch = Boolean(query);
  const rows = useMemo(
    () => (isSearch ? orderSearchResults(reservations, today) : reservations),
    [isSearch, reservations, today],
  );
  const page = usePagedRows(rows, isSearch ? 0 : findTodayIndex(rows, today));

  useLayoutEffect(() => {
    if (query) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [query]);

  const getTitle = useCallback(
    (reservation) => {
      const title = getSectionTitle(reservation, range, formatter);
      return isSearch && reservation.checkOut < today ? `Past · ${title}` : title;
    },
    [range, formatter, isSearch, today],
  );
  const [isScrolled, setIsScrolled] = useState(false);
  const [viewableTitle, setViewableTitle] = useState(null);
  const topTitle = (isScrolled && viewableTitle) || getTitle(page.rows[0]);

  function updateTopTitle({ viewableItems: [topRow] }) {
    if (topRow?.item) {
      setViewableTitle(getTitle(topRow.item));
    }
  }

  const renderRow = useCallback(
    ({ item }) => (
      <ReservationRow
        reservation={item}
        onPress={({ id }) => navigation.navigate('ReservationEdit', { reservationId: id })}
      />
    ),
    [navigation],
  );

  const renderSeparator = useCallback(
    ({ leadingItem, trailingItem }) =>
      getTitle(leadingItem) === getTitle(trailingItem) ? (
        <View style={styles.rowGap} />
      ) : (
        <SectionHeading title={getTitle(trailingItem)} style={styles.inlineHeading} />
      ),
    [getTitle],
  );

  return (
    <>
      <SectionHeading title={topTitle} style={{ marginHorizontal: gutter }} />
      <VirtualList
        ref={listRef}
        data={page.rows}
        keyExtractor={getReservationId}
        renderItem={renderRow}
        ItemSeparatorComponent={renderSeparator}
        maintainVisibleContentPosition={{ disabled: isSearch }}
        onStartReached={page.addEarlierRows}
        onStartReachedThreshold={PAGE_THRESHOLD_IN_SCREENS}
        onEndReached={page.addLaterRows}
        onEndReachedThreshold={PAGE_THRESHOLD_IN_SCREENS}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={updateTopTitle}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listStyle}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm },
  inlineHeading: { paddingTop: spacing.lg },
  rowGap: { height: spacing.sm },
});
