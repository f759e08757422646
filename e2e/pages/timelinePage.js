import { expect } from '@playwright/test';

import { pressCalendarDate } from './reservationFormPage.js';
import { addDays, countNights } from '../../src/domain/dates.js';
import { DAY_WIDTH } from '../../src/features/timeline/geometry.js';

export const BAR_SELECTOR = '[data-testid="timeline-dates"] [role="button"]';
const DAY_ID_PREFIX = 'day-';
const BAR_END_INSET = 5;

/** Runs in the page. Resolves after three frames without a change of the scroll offset. */
async function waitForScrollEnd(scrollView) {
  for (let idleFrameCount = 0; idleFrameCount < 3;) {
    const { scrollLeft } = scrollView;
    await new Promise(requestAnimationFrame);
    idleFrameCount = scrollView.scrollLeft === scrollLeft ? idleFrameCount + 1 : 0;
  }
}

/** Locates and touches the timeline of a device from `openApp`. Dates are `YYYY-MM-DD`. */
export function createTimelinePage({ page, touch }) {
  const dateScrollView = page.getByTestId('timeline-dates');
  const rowScrollView = page.getByTestId('timeline-rows');
  const unitCards = page.getByTestId('unit-cards').getByRole('button');
  const dayHeaders = page.getByTestId(new RegExp(`^${DAY_ID_PREFIX}\\d`));
  const monthTitle = page.getByRole('button', { name: 'Go to date' });

  const getDayHeader = (date) => page.getByTestId(`${DAY_ID_PREFIX}${date}`);
  const getUnitCard = (name) => unitCards.filter({ has: page.getByText(name, { exact: true }) });
  /** `name` is any part of a label such as "Marta Silva, Garden Villa, 7 to 11 June, 4 nights". */
  const getBar = (name) => dateScrollView.getByRole('button', { name });

  async function readDate(dayHeader) {
    return (await dayHeader.getAttribute('data-testid')).slice(DAY_ID_PREFIX.length);
  }

  async function scrollBy(deltaX) {
    await dateScrollView.evaluate((scrollView, left) => scrollView.scrollBy({ left }), deltaX);
    await dateScrollView.evaluate(waitForScrollEnd);
  }

  async function getDateX(date) {
    await dateScrollView.waitFor();
    await dateScrollView.evaluate(waitForScrollEnd);
    const mountedDate = await readDate(dayHeaders.first());
    const { x } = await getDayHeader(mountedDate).boundingBox();
    return x + countNights(mountedDate, date) * DAY_WIDTH;
  }

  /** Scrolls `date` to the second column unless it is already visible. It must be in the range. */
  async function scrollToDate(date) {
    const dateX = await getDateX(date);
    const { x, width } = await dateScrollView.boundingBox();
    if (dateX < x || dateX + DAY_WIDTH / 2 >= x + width) {
      await scrollBy(dateX - x - DAY_WIDTH);
    }
    await expect(getDayHeader(date)).toBeInViewport();
  }

  async function getCellPoint(unitName, date) {
    await scrollToDate(date);
    await getUnitCard(unitName).scrollIntoViewIfNeeded();
    const { y, height } = await getUnitCard(unitName).boundingBox();
    return { x: (await getDateX(date)) + DAY_WIDTH / 2, y: y + height / 2 };
  }

  return {
    dateScrollView,
    rowScrollView,
    monthTitle,
    /** In row order: `expect(unitCards).toContainText(['Loft', 'Cabin'])`. */
    unitCards,
    dragStatus: page.getByTestId('drag-status'),
    getBar,
    getCellPoint,
    getDayHeader,
    getUnitCard,
    scrollBy,
    scrollToDate,

    tapCell: async (unitName, date) => touch.tap(await getCellPoint(unitName, date)),
    tapBar: (name) => getBar(name).tap(),
    tapUnitCard: (name) => getUnitCard(name).tap(),
    dragUnitOnto: (name, targetName) =>
      touch.holdAndDrag(getUnitCard(name), getUnitCard(targetName)),

    async swipeUnitRight(name) {
      await getUnitCard(name).waitFor();
      const { x, y, width, height } = await getUnitCard(name).boundingBox();
      await touch.drag({ x: x + 16, y: y + height / 2 }, { x: x + width, y: y + height / 2 });
    },

    /** Returns the point at which a hold resizes a bar. `side` is `start` or `end`. */
    async getBarEndPoint(name, side) {
      const { x, y, width, height } = await getBar(name).boundingBox();
      return {
        x: side === 'start' ? x + BAR_END_INSET : x + width - BAR_END_INSET,
        y: y + height / 2,
      };
    },

    /** Returns the dates of the first and last cell that a bar covers on screen. */
    async readBarNights(name) {
      const { x, width } = await getBar(name).boundingBox();
      const mountedDate = await readDate(dayHeaders.first());
      const firstNight = addDays(
        mountedDate,
        Math.round((x - (await getDateX(mountedDate))) / DAY_WIDTH),
      );
      return { firstNight, lastNight: addDays(firstNight, Math.round(width / DAY_WIDTH) - 1) };
    },

    /** Scrolls to both ends, and returns the first and last date of the timeline. */
    async readRange() {
      await dateScrollView.waitFor();
      await dateScrollView.evaluate(waitForScrollEnd);
      const scrollWidth = await dateScrollView.evaluate((scrollView) => scrollView.scrollWidth);
      await scrollBy(-scrollWidth);
      const start = await readDate(dayHeaders.first());
      await scrollBy(scrollWidth);
      return { start, end: await readDate(dayHeaders.last()) };
    },

    async goToDate(date) {
      await monthTitle.click();
      await pressCalendarDate(page.getByRole('dialog', { name: 'Go to date' }), date);
    },
  };
}
