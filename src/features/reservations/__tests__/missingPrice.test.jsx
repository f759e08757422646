import { screen } from '@testing-library/react-native';

import { buildPayment } from '../../../../test/builders.js';
import { fillField, pressControl } from '../../../../test/renderApp.jsx';
import { renderEditForm } from '../../../../test/reservationForm.js';

describe('a platform’s reservation with a payment and no price', () => {
  beforeEach(async () => {
    const payments = [buildPayment({ amountCents: 5000 })];
    await renderEditForm({ bookingSource: 'airbnb', nightlyFeeCents: 0 }, { payments });
    await pressControl('More details');
  });

  test('does not show as overpaid', () => {
    expect(screen.queryAllByText(/Overpaid/)).toHaveLength(0);
  });

  test('shows its balance once it has a fee', async () => {
    await fillField('Nightly fee', '80');

    expect(screen.getByText('Balance due €190.00')).toBeVisible();
  });
});
