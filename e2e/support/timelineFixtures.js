import { test as baseTest, expect } from './fixtures.js';
import { createTimelinePage } from '../pages/timelinePage.js';

export { expect };

/** The timeline opens on 8 to 14 June. */
const NOW = new Date('2031-06-10T10:00:00Z');

export const test = baseTest.extend({
  /** Each of `reservations` is `[unitName, guestName, checkIn, checkOut]`. */
  async openTimeline({ openApp, owner }, provide) {
    await provide(
      async ({ unitNames = ['Garden Villa', 'Loft'], reservations = [], ...options } = {}) => {
        const units = await Promise.all(unitNames.map((name) => owner.saveUnit({ name })));
        for (const [unitName, guestName, checkIn, checkOut] of reservations) {
          const unitId = units.find(({ name }) => name === unitName).id;
          await owner.saveReservation({ unitId, guestName, checkIn, checkOut });
        }
        const device = await openApp({ now: NOW, ...options });
        const timeline = createTimelinePage(device);
        await expect(timeline.getDayHeader('2031-06-10')).toBeInViewport();

        async function readStoredPlacement(guestName) {
          const records = await owner.listRecords('reservations');
          const { unitId, checkIn, checkOut } = records.find(
            (record) => record.guestName === guestName,
          );
          return [units.find(({ id }) => id === unitId).name, checkIn, checkOut];
        }

        async function dragCell(source, target) {
          const sourcePoint = await timeline.getCellPoint(...source);
          await device.touch.holdAndDrag(sourcePoint, await timeline.getCellPoint(...target));
        }

        const listSounds = () =>
          device.page.evaluate(() => globalThis.stayline.services.sounds.playedKinds);
        return { ...device, timeline, dragCell, listSounds, readStoredPlacement };
      },
    );
  },
});
