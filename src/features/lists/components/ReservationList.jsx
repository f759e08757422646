import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import ReservationRow from '../../../components/ReservationRow.jsx';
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
/** The most rows that fit on a tablet without scrolling. */
const MAX_VISIBLE_ROW_COUNT = 15;
const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 15,
  minimumViewTime: 0,
  waitForInteraction: true,
};

const getReservationId = (reservation) => reservation.id;

/**
 * Returns the slice of `rows` around `anchorIndex`, which grows towards either end on request.
 * FlashList lays out every row of its `data` several times while it seeks `initialScrollIndex`.
 */
function usePagedRows(rows, anchorIndex) {
  const [earlierCount, setEarlierCount] = useState(INITIAL_PAGE_SIZE);
  const [laterCount, setLaterCount] = useState(INITIAL_PAGE_SIZE);
  const startIndex = Math.max(0, anchorIndex - earlierCount);
  const endIndex = Math.min(rows.length, anchorIndex + laterCount);
  return {
    rows: useMemo(() => rows.slice(startIndex, endIndex), [rows, startIndex, endIndex]),
    anchorIndex: anchorIndex - startIndex,
    addEarlierRows: () => setEarlierCount(earlierCount * PAGE_GROWTH_FACTOR),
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
  const { height } = useWindowDimensions();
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

  // A list that fits on screen never scrolls to its anchor, so the rows above it are visible.
  const mayFitOnScreen = reservations.length <= MAX_VISIBLE_ROW_COUNT;
  const getTitle = useCallback(
    (reservation) => {
      const title = getSectionTitle(reservation, range, formatter);
      return isSearch && reservation.checkOut < today ? `Past · ${title}` : title;
    },
    [range, formatter, isSearch, today],
  );
  const [scrolledHeading, setScrolledHeading] = useState(null);
  const initialTitle = getTitle(page.rows[mayFitOnScreen ? 0 : page.anchorIndex]);
  const topTitle =
    scrolledHeading && scrolledHeading.query === query ? scrolledHeading.title : initialTitle;

  function updateTopTitle({ viewableItems: [topRow] }) {
    if (topRow?.item) {
      setScrolledHeading({ query, title: getTitle(topRow.item) });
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
      <FlashList
        ref={listRef}
        data={page.rows}
        keyExtractor={getReservationId}
        renderItem={renderRow}
        ItemSeparatorComponent={renderSeparator}
        initialScrollIndex={page.anchorIndex}
        drawDistance={mayFitOnScreen ? 2 * height : undefined}
        maintainVisibleContentPosition={{ disabled: isSearch }}
        onStartReached={page.addEarlierRows}
        onStartReachedThreshold={PAGE_THRESHOLD_IN_SCREENS}
        onEndReached={page.addLaterRows}
        onEndReachedThreshold={PAGE_THRESHOLD_IN_SCREENS}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={updateTopTitle}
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
