import { screen } from '@testing-library/react-native';

import { buildReservation } from '../../../../test/builders.js';
import { fillField, pressControl } from '../../../../test/renderApp.jsx';
import { GARDEN_VILLA, renderEditForm, renderNewForm } from '../../../../test/reservationForm.js';
import { listContactLinks } from '../contactLinks.js';
import { listGuests, listMatchingGuests } from '../guestSuggestions.js';

describe('earlier guests', () => {
  const reservations = [
    { guestName: 'José Ruiz', guestPhone: '555 0100', guestEmail: 'jose@example.com' },
    { guestName: 'Ken Ito', checkIn: '2031-07-01', checkOut: '2031-07-02' },
    {
      guestName: 'José Ruiz',
      guestPhone: '555 0199',
      checkIn: '2031-08-01',
      checkOut: '2031-08-02',
    },
  ].map((fields) => buildReservation({ unitId: GARDEN_VILLA.id, ...fields }));

  test('appear once, with the latest phone and email', () => {
    expect(listMatchingGuests(listGuests(reservations), 'jose')).toMatchObject([
      { guestName: 'José Ruiz', guestPhone: '555 0199', guestEmail: 'jose@example.com' },
    ]);
  });

  test.each([
    ['it', ['Ken Ito']],
    ['to', []],
  ])('match "%s" only at the start of a word', (query, expectedNames) => {
    const guests = listMatchingGuests(listGuests(reservations), query);

    expect(guests.map(({ guestName }) => guestName)).toEqual(expectedNames);
  });

  test('fill in the name and the contact details', async () => {
    await renderNewForm({ reservations });
    await pressControl('More details');

    await fillField('Guest name', 'jos');
    await pressControl(/^José Ruiz/);

    expect(screen.getByLabelText('Guest name')).toHaveDisplayValue('José Ruiz');
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555 0199');
  });

  test('do not inherit the phone of a guest selected before', async () => {
    await renderNewForm({ reservations });
    await pressControl('More details');
    await fillField('Guest name', 'jos');
    await pressControl(/^José Ruiz/);

    await fillField('Guest name', 'ken');
    await pressControl(/^Ken Ito/);

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('');
  });
});

describe('contact actions', () => {
  test.each([
    [{ guestPhone: '+44 (0)20 7946-0000' }, ['tel:+442079460000', 'sms:+442079460000']],
    [{ guestPhone: '(020) 7946 0000' }, ['tel:02079460000', 'sms:02079460000']],
    [{ guestPhone: 'ask at the desk' }, []],
    [{ guestEmail: 'ana?cc=b@example.com' }, ['mailto:ana%3Fcc%3Db@example.com']],
  ])('for %j open %j', (fields, expectedUrls) => {
    expect(listContactLinks(buildReservation(fields)).map(({ url }) => url)).toEqual(expectedUrls);
  });

  test('call the guest with one tap', async () => {
    const { services } = await renderEditForm({ guestPhone: '+351 912 345 678' });

    await pressControl('Call guest');

    expect(services.links.openedUrls).toEqual(['tel:+351912345678']);
  });

  test('say so when the device has no app for them', async () => {
    const links = { openUrl: () => Promise.reject(new Error('No handler for mailto.')) };
    await renderEditForm({ guestEmail: 'marta@example.com' }, { services: { links } });

    await pressControl('Email guest');

    expect(await screen.findByText('This device has no app for that.')).toBeOnTheScreen();
  });
});
