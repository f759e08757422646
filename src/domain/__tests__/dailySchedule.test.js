import { buildReservation } from '../../../test/builders.js';
import { buildDailySchedule } from '../dailySchedule.js';

const departure = buildReservation({ checkIn: '2031-06-07', checkOut: '2031-06-10' });

test('sorts reservations into departures, stayovers and arrivals', () => {
  const stayover = buildReservation({ checkIn: '2031-06-09', checkOut: '2031-06-11' });
  const arrival = buildReservation({ checkIn: '2031-06-10', checkOut: '2031-06-12' });

  expect(buildDailySchedule([departure, stayover, arrival], '2031-06-10')).toEqual({
    departures: [departure],
    stayovers: [stayover],
    arrivals: [arrival],
    turnovers: [],
  });
});

test('a departure and an arrival in one unit are a turnover', () => {
  const arrival = buildReservation({ unitId: departure.unitId, checkIn: '2031-06-10' });

  expect(buildDailySchedule([departure, arrival], '2031-06-10').turnovers).toEqual([
    { departure, arrival },
  ]);
});

test.each(['blocked', 'cancelled'])('a %s reservation is no arrival', (status) => {
  const reservation = buildReservation({ status, checkIn: '2031-06-10' });

  expect(buildDailySchedule([reservation], '2031-06-10').arrivals).toEqual([]);
});
