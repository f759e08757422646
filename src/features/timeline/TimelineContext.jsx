import { createContext, use, useEffect, useRef, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';

import { useUnitColumnWidth } from './hooks/useUnitColumnWidth.js';
import { getPeriodRange } from './timelineRange.js';
import { createViewport } from './viewport.js';
import { useToday } from '../../contexts/LocaleContext.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { useSettings } from '../../hooks/useRecords.js';

/** The toolbar, summary strip, date header and tab bar. It applies until the first layout. */
const ESTIMATED_CONTROLS_HEIGHT = 220;

const TimelineContext = createContext(null);

const INITIAL_STATE = {
  highlightedReservationId: null,
  /** During a drag on the grid: the results of `findDragOrigin` and `planDrag`. */
  dragOrigin: null,
  dragPlan: null,
  /** During a drag of a unit card: `{ units, fromIndex, toIndex }`, with the units at its start. */
  unitDrag: null,
  /** The scroll offset at the start of the latest drag. */
  dragStartOffset: null,
};

/** A change of `period` returns to today, and a change of `today` keeps the visible dates. */
function usePeriodRange(viewport, period, today) {
  const appliedRef = useRef({ period, today });
  useEffect(() => {
    const applied = appliedRef.current;
    appliedRef.current = { period, today };
    if (period !== applied.period || today !== applied.today) {
      viewport.setPeriodRange(getPeriodRange(period, today));
    }
    if (period !== applied.period) {
      viewport.showToday(today);
    }
  }, [viewport, period, today]);
}

/** Holds scroll and drag state in a store, so that a change renders only its subscribers. */
export function TimelineProvider({ children }) {
  const today = useToday();
  const { timelinePeriod } = useSettings();
  const isMotionEnabled = !useReducedMotion();
  const dragTranslation = useSharedValue({ x: 0, y: 0 });
  const estimatedSize = {
    width: useLayout().safeWidth - useUnitColumnWidth(),
    height: useWindowDimensions().height - ESTIMATED_CONTROLS_HEIGHT,
  };

  const [timeline] = useState(() => {
    const store = createStore(() => ({ ...INITIAL_STATE, isMotionEnabled }));
    const periodRange = getPeriodRange(timelinePeriod, today);
    const viewport = createViewport(store, { periodRange, date: today, size: estimatedSize });
    const scrollX = new Animated.Value(viewport.initialOffset.x);
    return { store, viewport, scrollX, dragTranslation };
  });
  usePeriodRange(timeline.viewport, timelinePeriod, today);

  return <TimelineContext value={timeline}>{children}</TimelineContext>;
}

/** Returns `{ store, viewport, scrollX, dragTranslation }`, whose identities never change. */
export function useTimeline() {
  return use(TimelineContext);
}

export function useTimelineState(selector) {
  return useStore(useTimeline().store, selector);
}
