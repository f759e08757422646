import { screen } from '@testing-library/react-native';

import { buildReservation } from '../../../../test/builders.js';
import { GARDEN_VILLA, renderEditForm, renderNewForm } from '../../../../test/reservationForm.js';

jest.mock('../../../domain/limits.js', () => ({
  ...jest.requireActual('../../../domain/limits.js'),
  MAX_RESERVATION_COUNT: 1,
}));

test('a new reservation past the limit is rejected before anything is typed', async () => {
  await renderNewForm({ reservations: [buildReservation({ unitId: GARDEN_VILLA.id })] });

  expect(await screen.findByRole('alert')).toHaveTextContent(/^An account holds up to 1 /);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an existing reservation stays editable at the limit', async () => {
  await renderEditForm();

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
