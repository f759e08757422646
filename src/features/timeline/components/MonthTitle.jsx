import { PixelRatio, StyleSheet } from 'react-native';

import GridText from './GridText.jsx';
import DateSheet from '../../../components/calendar/DateSheet.jsx';
import Icon from '../../../components/Icon.jsx';
import Touchable from '../../../components/Touchable.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { SHORT_MONTH_NAMES } from '../../../domain/dateFormatter.js';
import { getFirstDate, splitDate } from '../../../domain/dates.js';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { sizes, spacing } from '../../../styles/theme.js';
import { useFocusMonth } from '../hooks/useFocusMonth.js';
import { useTimeline, useTimelineState } from '../TimelineContext.jsx';

/** The width of "September 2031" at the default text size, and of the rest of the toolbar. */
const FULL_TITLE_WIDTH = 150;
const CONTROLS_WIDTH = 216;

function GoToDateSheet({ onClose }) {
  const { viewport } = useTimeline();
  const focusDate = useTimelineState((state) => state.focusDate);
  return (
    <DateSheet
      isVisible
      title="Go to date"
      value={focusDate}
      onChange={viewport.showDate}
      onClose={onClose}
    />
  );
}

/** Names the month in view, and opens "Go to date". */
export default function MonthTitle() {
  const month = useFocusMonth();
  const fullTitle = useFormatter().formatMonth(month);
  const isNarrow =
    useLayout().safeWidth < CONTROLS_WIDTH + FULL_TITLE_WIDTH * PixelRatio.getFontScale();
  const sheet = useDisclosure();
  const { year, monthIndex } = splitDate(getFirstDate(month));
  return (
    <>
      <Touchable aria-label={`${fullTitle}, Go to date`} onPress={sheet.open} style={styles.button}>
        <GridText variant="title" color="onPrimary" style={styles.title}>
          {isNarrow ? `${SHORT_MONTH_NAMES[monthIndex]} ${year}` : fullTitle}
        </GridText>
        <Icon name="chevron-down" size={16} color="onPrimary" />
      </Touchable>
      {sheet.isVisible && <GoToDateSheet onClose={sheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    height: sizes.touchTarget,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
