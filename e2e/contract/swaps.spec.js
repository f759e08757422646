import { describeBothServers, expect, LATER_TIME, LATEST_TIME, test } from './fixtures.js';

/** Books the nights of `first` in a second unit, and returns the call that swaps the two. */
async function prepareSwap(api, first, secondFields) {
  const { body: loft } = await api.putRecord('unit', { name: 'Loft' });
  const { body: second } = await api.putRecord('reservation', { unitId: loft.id, ...secondFields });
  const reservations = [
    { id: first.id, unitId: second.unitId },
    { id: second.id, unitId: first.unitId },
  ];
  const sendSwap = () => api.post('/reservation-swaps', { reservations, updatedAt: LATER_TIME });
  return { second, sendSwap };
}

describeBothServers(() => {
  test('a swap that is sent twice exchanges the units once', async ({ api, reservation }) => {
    const { second, sendSwap } = await prepareSwap(api, reservation);
    await sendSwap();

    expect((await sendSwap()).body.reservations).toEqual([
      { ...reservation, unitId: second.unitId, updatedAt: LATER_TIME },
      { ...second, unitId: reservation.unitId, updatedAt: LATER_TIME },
    ]);
  });

  test('a swap older than one of its reservations moves neither', async ({ api, reservation }) => {
    const { second, sendSwap } = await prepareSwap(api, reservation, { updatedAt: LATEST_TIME });

    expect(await sendSwap()).toEqual({
      status: 200,
      body: { reservations: [reservation, second] },
    });
  });

  test('a swap onto a third reservation is 409', async ({ api, reservation }) => {
    const { sendSwap } = await prepareSwap(api, reservation, { checkOut: '2031-06-15' });
    const nights = { checkIn: '2031-06-14', checkOut: '2031-06-16' };
    await api.putRecord('reservation', { unitId: reservation.unitId, ...nights });

    expect(await sendSwap()).toMatchObject({ status: 409, body: { code: 'reservation_overlap' } });
  });

  test('a swap with a deleted reservation is 422', async ({ api, reservation }) => {
    const { second, sendSwap } = await prepareSwap(api, reservation);
    await api.deleteRecord('reservation', second.id);

    expect(await sendSwap()).toMatchObject({
      status: 422,
      body: { code: 'reservation_not_found' },
    });
  });
});
