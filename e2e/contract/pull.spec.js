import { describeBothServers, expect, test } from './fixtures.js';
import { SETTINGS_DEFAULTS } from '../../src/domain/settings.js';
import { decodeRecord } from '../../src/services/api/recordCodecs.js';
import { toApiRecord } from '../../test/server/apiRecords.js';

/** Returns a list that receives each message of a new socket, and `{ closeCode }` at its end. */
function collectSocketEvents(api, accessToken) {
  const events = [];
  const socket = api.openSocket();
  socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
  socket.onmessage = ({ data }) => events.push(JSON.parse(data));
  socket.onclose = ({ code }) => events.push({ closeCode: code });
  return { events, socket };
}

describeBothServers(() => {
  test('a new account pulls only the app’s default settings', async ({ api }) => {
    expect((await api.pullChanges()).body).toEqual({
      units: [],
      reservations: [],
      payments: [],
      calendarFeeds: [],
      settings: expect.objectContaining({ ...SETTINGS_DEFAULTS, currency: 'EUR' }),
      cursor: expect.any(String),
      hasMore: false,
      serverTime: expect.any(String),
      syncEpoch: expect.any(String),
    });
  });

  test('a pull returns the records as their PUT did', async ({ api, unit, reservation }) => {
    const { body } = await api.pullChanges();

    expect([body.units, body.reservations]).toEqual([[unit], [reservation]]);
  });

  test('the app decodes every field of a reservation', ({ reservation }) => {
    expect(toApiRecord(decodeRecord('reservation', reservation))).toEqual(reservation);
  });

  test('the cursor selects by arrival, not by updatedAt', async ({ api, unit }) => {
    const { cursor } = (await api.pullChanges()).body;
    await api.putRecord('reservation', { unitId: unit.id, updatedAt: '2001-01-01T00:00:00.000Z' });

    expect((await api.pullChanges(cursor)).body).toMatchObject({
      units: [],
      reservations: [{ guestName: 'Marta Silva' }],
      settings: null,
    });
  });

  test('a pull includes tombstones', async ({ api, reservation }) => {
    const { body: tombstone } = await api.deleteRecord('reservation', reservation.id);

    expect((await api.pullChanges()).body.reservations).toEqual([tombstone]);
  });

  test('a malformed cursor is 422', async ({ api }) => {
    expect((await api.pullChanges('yesterday')).status).toBe(422);
  });

  test('the socket sends the pull’s cursor at first and after a write', async ({ api }) => {
    const { events, socket } = collectSocketEvents(api, api.session.accessToken);
    const pullNotification = async () => ({ cursor: (await api.pullChanges()).body.cursor });
    const firstNotification = await pullNotification();
    await expect.poll(() => events).toEqual([firstNotification]);

    await api.putRecord('unit');

    await expect.poll(() => events).toEqual([firstNotification, await pullNotification()]);
    socket.close();
  });

  test('the socket closes with 4401 for an invalid token', async ({ api }) => {
    const { events } = collectSocketEvents(api, 'invalid');

    await expect.poll(() => events).toEqual([{ closeCode: 4401 }]);
  });
});
