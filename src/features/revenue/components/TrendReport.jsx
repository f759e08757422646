import MonthlyRevenueChart from './MonthlyRevenueChart.jsx';
import MonthlyRevenueTable from './MonthlyRevenueTable.jsx';
import SourceBreakdown from './SourceBreakdown.jsx';
import TrendFigures from './TrendFigures.jsx';
import Notice from '../../../components/Notice.jsx';
import Section from '../../../components/Section.jsx';
import { useFormatter, useToday } from '../../../contexts/LocaleContext.jsx';
import { getMonth } from '../../../domain/dates.js';

/** Compares `trend` with `previousTrend`, both from `calculateTrend`. */
export default function TrendReport({ trend, previousTrend }) {
  const { formatCount } = useFormatter();
  // Future months are still filling, so a percentage against a finished year would mislead.
  const hasFutureMonths = getMonth(trend.range.end) > getMonth(useToday());
  const unpricedText = formatCount(trend.unpricedReservationCount, 'reservation');

  return (
    <>
      <MonthlyRevenueChart trend={trend} previousTrend={previousTrend} />
      <Section title={hasFutureMonths ? 'Booked so far' : 'Against the year before'}>
        <TrendFigures trend={trend} previousTrend={previousTrend} showsChange={!hasFutureMonths} />
        {trend.unpricedReservationCount > 0 && (
          <Notice
            tone="warning"
            message={`The averages leave out ${unpricedText} with no price.`}
          />
        )}
      </Section>
      {trend.revenueBySource.length > 0 && (
        <Section title="Revenue by source">
          <SourceBreakdown entries={trend.revenueBySource} />
        </Section>
      )}
      <Section title="Month by month">
        <MonthlyRevenueTable trend={trend} previousTrend={previousTrend} />
      </Section>
    </>
  );
}
