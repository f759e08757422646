import { buildReservation, buildUnit } from '../../../test/builders.js';
import { listFreeUnits, listNearbyOffers } from '../availability.js';

const villa = buildUnit({ name: 'Villa', maxGuestCount: 4 });
const room = buildUnit({ name: 'Room', maxGuestCount: null });
const villaReservation = buildReservation({ checkIn: '2031-06-13', checkOut: '2031-06-20' });
const query = {
  units: [villa, room],
  reservationsByUnitId: new Map([[villa.id, [villaReservation]]]),
  checkIn: '2031-06-10',
  checkOut: '2031-06-14',
};

describe('listFreeUnits', () => {
  test('omits a unit with a taken night', () => {
    expect(listFreeUnits(query)).toEqual([room]);
  });

  test('includes a unit whose next guest arrives on the check-out day', () => {
    expect(listFreeUnits({ ...query, checkOut: '2031-06-13' })).toEqual([villa, room]);
  });

  test('omits a unit that is too small', () => {
    expect(listFreeUnits({ ...query, checkOut: '2031-06-13', guestCount: 5 })).toEqual([room]);
  });

  test('ignores the reservation that is being edited', () => {
    expect(listFreeUnits({ ...query, id: villaReservation.id })).toEqual([villa, room]);
  });
});

describe('listNearbyOffers', () => {
  test('offers the nearest dates on which a taken unit is free', () => {
    expect(listNearbyOffers({ ...query, today: '2031-06-01' })).toEqual([
      { unit: villa, checkIn: '2031-06-09', checkOut: '2031-06-13', dayOffset: -1 },
    ]);
  });

  test('offers no check-in before today', () => {
    expect(listNearbyOffers({ ...query, today: '2031-06-10' })).toEqual([]);
  });
});
