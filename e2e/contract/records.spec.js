import { randomUUID } from 'node:crypto';

import {
  CREATION_TIME,
  describeBothServers,
  EARLIER_TIME,
  expect,
  LATER_TIME,
  LATEST_TIME,
  test,
} from './fixtures.js';

function buildCommonFields(api) {
  return {
    id: expect.any(String),
    ownerId: api.session.owner.id,
    createdAt: CREATION_TIME,
    updatedAt: CREATION_TIME,
    deletedAt: null,
  };
}

function buildError(status, code) {
  return { status, body: { code, message: expect.any(String) } };
}

describeBothServers(() => {
  test('a new unit is 201 with the stored record', async ({ api }) => {
    expect(await api.putRecord('unit', { name: ' Loft ' })).toEqual({
      status: 201,
      body: {
        ...buildCommonFields(api),
        name: 'Loft',
        color: '#0f766e',
        sortOrder: 0,
        defaultNightlyFee: null,
        maxGuestCount: null,
      },
    });
  });

  test('a new reservation gets its nights and total from the server', async ({ api, unit }) => {
    const fields = { unitId: unit.id, priceAdjustment: '-0.50', nights: 9, total: '1.00' };

    expect((await api.putRecord('reservation', fields)).body).toEqual({
      ...buildCommonFields(api),
      unitId: unit.id,
      status: 'confirmed',
      checkIn: '2031-06-10',
      checkOut: '2031-06-13',
      nights: 3,
      guestName: 'Marta Silva',
      guestPhone: '',
      guestEmail: '',
      description: '',
      adults: 2,
      children: 0,
      nightlyFee: '80.00',
      priceAdjustment: '-0.50',
      total: '239.50',
      bookingSource: 'direct',
      notifyCheckIn: false,
      notifyCheckOut: false,
      calendarFeedId: null,
      hasConflict: false,
    });
  });

  test('a block stores no guest, fee or reminder', async ({ api, unit }) => {
    const fields = { unitId: unit.id, status: 'blocked', notifyCheckIn: true };

    const { body } = await api.putRecord('reservation', fields);

    expect(body).toMatchObject({ guestName: '', total: '0.00', notifyCheckIn: false });
  });

  test('a PUT that is not later changes nothing, before any check', async ({
    api,
    reservation,
  }) => {
    const response = await api.putRecord('reservation', { ...reservation, unitId: randomUUID() });

    expect(response).toEqual({ status: 200, body: reservation });
  });

  test('an omitted optional field keeps its value', async ({ api }) => {
    const { body: unit } = await api.putRecord('unit', { maxGuestCount: 4 });

    const response = await api.putRecord('unit', {
      id: unit.id,
      maxGuestCount: undefined,
      updatedAt: LATER_TIME,
    });

    expect(response).toMatchObject({
      status: 200,
      body: { maxGuestCount: 4, updatedAt: LATER_TIME },
    });
  });

  test('an overlap is 409 and names the guest', async ({ api, reservation: { unitId } }) => {
    const response = await api.putRecord('reservation', { unitId, checkIn: '2031-06-12' });

    expect(response).toMatchObject(buildError(409, 'reservation_overlap'));
    expect(response.body.message).toMatch(/^Overlaps with Marta Silva \(10/);
  });

  test('check-in on another guest’s check-out day is stored', async ({ api, reservation }) => {
    const fields = { unitId: reservation.unitId, checkIn: '2031-06-13', checkOut: '2031-06-15' };

    expect((await api.putRecord('reservation', fields)).status).toBe(201);
  });

  test('a cancelled reservation frees its nights', async ({ api, unit }) => {
    await api.putRecord('reservation', { unitId: unit.id, status: 'cancelled' });

    expect((await api.putRecord('reservation', { unitId: unit.id })).status).toBe(201);
  });

  for (const [fieldName, value] of [
    ['guestName', ' '],
    ['checkOut', '2031-06-10'],
    ['priceAdjustment', '-240.01'],
  ]) {
    test(`an invalid ${fieldName} is 422 with a message for that field`, async ({ api, unit }) => {
      const response = await api.putRecord('reservation', { unitId: unit.id, [fieldName]: value });

      expect(response).toMatchObject(buildError(422, 'validation_failed'));
      expect(response.body.fields).toEqual({ [fieldName]: expect.any(String) });
    });
  }

  test('a reservation in a deleted unit is 422', async ({ api, unit }) => {
    await api.deleteRecord('unit', unit.id);

    const response = await api.putRecord('reservation', { unitId: unit.id });

    expect(response).toMatchObject(buildError(422, 'unit_not_found'));
  });

  test('a unit name that differs only in case is 409', async ({ api, unit }) => {
    const response = await api.putRecord('unit', { name: unit.name.toUpperCase() });

    expect(response).toMatchObject(buildError(409, 'duplicate_unit_name'));
  });

  test('deleting a unit with reservations is 409', async ({ api, reservation }) => {
    const response = await api.deleteRecord('unit', reservation.unitId);

    expect(response).toMatchObject(buildError(409, 'unit_has_reservations'));
  });

  test('a DELETE returns a tombstone with all fields', async ({ api, reservation }) => {
    expect(await api.deleteRecord('reservation', reservation.id)).toEqual({
      status: 200,
      body: { ...reservation, updatedAt: LATER_TIME, deletedAt: LATER_TIME },
    });
  });

  test('a DELETE that is not later changes nothing', async ({ api, reservation }) => {
    const response = await api.deleteRecord('reservation', reservation.id, EARLIER_TIME);

    expect(response).toEqual({ status: 200, body: reservation });
  });

  test('a DELETE of an unknown id is 204', async ({ api }) => {
    expect((await api.deleteRecord('reservation', randomUUID())).status).toBe(204);
  });

  test('a later PUT restores a tombstone', async ({ api, reservation }) => {
    await api.deleteRecord('reservation', reservation.id);

    const response = await api.putRecord('reservation', { ...reservation, updatedAt: LATEST_TIME });

    expect(response).toMatchObject({ status: 200, body: { deletedAt: null } });
  });

  test('a payment is stored, also for a deleted reservation', async ({ api, reservation }) => {
    await api.deleteRecord('reservation', reservation.id);

    expect((await api.putRecord('payment', { reservationId: reservation.id })).body).toEqual({
      ...buildCommonFields(api),
      reservationId: reservation.id,
      amount: '50.00',
      paymentDate: '2031-06-01',
      paymentMethod: null,
    });
  });

  test('a payment for an unknown reservation is 422', async ({ api }) => {
    expect(await api.putRecord('payment')).toMatchObject(buildError(422, 'reservation_not_found'));
  });

  test('a settings PUT changes only its fields', async ({ api }) => {
    const response = await api.put('/settings', { theme: 'dark', updatedAt: EARLIER_TIME });

    expect(response).toMatchObject({ status: 200, body: { theme: 'dark', currency: 'EUR' } });
  });
});
