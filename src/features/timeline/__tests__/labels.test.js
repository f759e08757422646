import { buildFormatter, buildReservation } from '../../../../test/builders.js';
import { describeBar, getInitials } from '../labels.js';

test.each([
  [{}, 'Marta Silva, Loft, 10 to 13 June, 3 nights'],
  [{ status: 'tentative' }, 'Marta Silva, Loft, 10 to 13 June, 3 nights, tentative'],
  [{ status: 'blocked' }, 'Blocked, Loft, 10 to 13 June, 3 nights'],
  [{ status: 'blocked', description: 'Roof' }, 'Roof, Loft, 10 to 13 June, 3 nights, blocked'],
])('a bar with %j reads "%s"', (fields, expectedLabel) => {
  const bar = { reservation: buildReservation(fields), unitName: 'Loft', hasConflict: false };

  expect(describeBar(bar, buildFormatter())).toBe(expectedLabel);
});

test.each([
  ['Marta Silva', 'MS'],
  ['Ken', 'K'],
  ['Ana  María de Souza', 'AM'],
  ['𠮷田 花', '𠮷花'],
])('the initials of %s are %s', (title, expectedInitials) => {
  expect(getInitials(title)).toBe(expectedInitials);
});
