import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import FilterButton from '../../../components/FilterButton.jsx';
import FirstSyncGate from '../../../components/FirstSyncGate.jsx';
import RangeFilter from '../../../components/RangeFilter.jsx';
import Screen from '../../../components/Screen.jsx';
import SplitLayout from '../../../components/SplitLayout.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { describeRange } from '../../../domain/dateRanges.js';
import { useFilterVisibility } from '../../../hooks/useFilterVisibility.js';
import { useHaptics } from '../../../hooks/useHaptics.js';
import { useSplitLayout } from '../../../hooks/useSplitLayout.js';
import { sizes } from '../../../styles/theme.js';
import DonutChart from '../components/DonutChart.jsx';
import RangeStepper from '../components/RangeStepper.jsx';
import UnitRevenueList from '../components/UnitRevenueList.jsx';
import { useRevenue } from '../hooks/useRevenue.js';
import { useRevenueRange } from '../hooks/useRevenueRange.js';

const PRESET_NAMES = ['thisMonth', 'lastMonth', 'thisYear'];
const MIN_CHART_SIZE = 170;
/** The chart's share of the window's height. */
const CHART_HEIGHT_RATIOS = { aboveList: 0.27, belowFilter: 0.6, besideList: 0.72 };

function useChartSize(isFilterVisible) {
  const { height } = useWindowDimensions();
  const { isSideBySide, summaryWidth } = useSplitLayout();
  const { aboveList, belowFilter, besideList } = CHART_HEIGHT_RATIOS;
  const sideBySideRatio = isFilterVisible ? belowFilter : besideList;
  const maxHeight = height * (isSideBySide ? sideBySideRatio : aboveList);
  const maxWidth = summaryWidth - 2 * sizes.touchTarget;
  return Math.floor(Math.min(maxWidth, Math.max(MIN_CHART_SIZE, maxHeight)));
}

export default function RevenueScreen() {
  const formatter = useFormatter();
  const playHaptic = useHaptics();
  const isMotionReduced = useReducedMotion();
  const filter = useFilterVisibility('revenue');
  const chartSize = useChartSize(filter.isVisible);
  const listRef = useRef(null);
  const [selectedKey, setSelectedKey] = useState();
  const [range, setRange] = useRevenueRange();
  const revenue = useRevenue(range);

  function toggleSelection(key) {
    playHaptic('selection');
    setSelectedKey(key === selectedKey ? undefined : key);
  }

  function selectSlice(key) {
    toggleSelection(key);
    if (key) {
      const index = revenue.entries.findIndex((entry) => entry.key === key);
      listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
    }
  }

  return (
    <Screen title="Revenue" actions={<FilterButton filter={filter} />}>
      <FirstSyncGate>
        <SplitLayout
          summary={
            <>
              {filter.isVisible && (
                <RangeFilter range={range} presetNames={PRESET_NAMES} onChange={setRange} />
              )}
              <RangeStepper range={range} onChange={setRange}>
                <DonutChart
                  size={chartSize}
                  entries={revenue.entries}
                  totalText={formatter.formatMoney(revenue.revenueCents)}
                  rangeText={describeRange(range, formatter)}
                  selectedKey={selectedKey}
                  onSelect={selectSlice}
                />
              </RangeStepper>
            </>
          }
        >
          <UnitRevenueList
            ref={listRef}
            revenue={revenue}
            selectedKey={selectedKey}
            onSelect={toggleSelection}
          />
        </SplitLayout>
      </FirstSyncGate>
    </Screen>
  );
}
