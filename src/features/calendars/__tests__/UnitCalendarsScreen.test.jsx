import { act, screen } from '@testing-library/react-native';

import { buildUnit } from '../../../../test/builders.js';
import { fillField, openMenuEntry, pressControl, renderApp } from '../../../../test/renderApp.jsx';

const FEED_URL = 'https://calendar.test/feed.ics';
const PUBLISHED_CALENDAR = {
  destination: 'vrbo',
  url: 'https://api.test/calendars/token.ics',
  lastRequestedAt: null,
};

const unit = buildUnit({ name: 'Loft' });
const feed = {
  id: 'feed-1',
  unitId: unit.id,
  host: 'calendar.test',
  bookingSource: 'airbnb',
  failingSince: null,
  errorMessage: '',
  lastSuccessAt: null,
  isRefreshing: false,
  updatedAt: '2020-01-01T00:00:00.000Z',
  deletedAt: null,
};

async function openUnitCalendars({ calendarFeeds = [], publishedCalendars = [] } = {}) {
  const { server, services } = await renderApp({ units: [unit], calendarFeeds });
  const calendars = { calendarFeeds, publishedCalendars };
  server.setRoute('GET /units/:id/calendars', () => ({ status: 200, body: calendars }));
  await openMenuEntry('Calendar sync');
  await pressControl('Loft');

  /** Makes `route` succeed and apply `changes` to the unit's calendars; returns its handler. */
  function acceptRequest(route, changes) {
    const handleRequest = jest.fn(() => {
      Object.assign(calendars, changes);
      return { status: 204 };
    });
    server.setRoute(route, ({ id, body, params }) => handleRequest({ id, body, params }));
    return handleRequest;
  }
  return { server, services, acceptRequest };
}

describe('connecting a feed', () => {
  test('sends the pasted URL and shows the first poll', async () => {
    const { services, acceptRequest } = await openUnitCalendars();
    const handlePut = acceptRequest('PUT /calendar-feeds/:id', {
      calendarFeeds: [{ ...feed, isRefreshing: true }],
    });
    services.clipboard.text = ` ${FEED_URL}\n`;

    await pressControl('Connect a calendar');
    await pressControl('Paste');
    await pressControl('Connect');

    expect(await screen.findByText('Checking…')).toBeOnTheScreen();
    expect(handlePut.mock.calls).toMatchObject([[{ body: { unitId: unit.id, url: FEED_URL } }]]);
  });

  test('shows the steps of the selected platform', async () => {
    await openUnitCalendars();

    await pressControl('Connect a calendar');
    await pressControl('Booking.com', 'radio');

    expect(screen.getByText(/^In the Booking.com extranet/)).toBeOnTheScreen();
  });

  test('rejects text that is not a URL', async () => {
    await openUnitCalendars();

    await pressControl('Connect a calendar');
    await fillField('Calendar address', 'my listing');
    await pressControl('Connect');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Paste the whole address/);
  });

  test('shows a rejection and keeps the URL', async () => {
    const { server } = await openUnitCalendars();
    server.rejection = { status: 422, code: 'limit_exceeded', message: 'Too many calendars.' };

    await pressControl('Connect a calendar');
    await fillField('Calendar address', FEED_URL);
    await pressControl('Connect');

    expect(await screen.findByRole('alert')).toHaveTextContent('Too many calendars.');
    expect(screen.getByLabelText('Calendar address')).toHaveDisplayValue(FEED_URL);
  });
});

describe('a connected feed', () => {
  test('shows its error until a refresh succeeds', async () => {
    const failure = { failingSince: new Date().toISOString(), errorMessage: 'It timed out.' };
    const { acceptRequest } = await openUnitCalendars({ calendarFeeds: [{ ...feed, ...failure }] });
    acceptRequest('POST /calendar-feeds/:id/refresh', {
      calendarFeeds: [{ ...feed, lastSuccessAt: new Date().toISOString() }],
    });
    expect(await screen.findByRole('alert')).toHaveTextContent('It timed out.');

    await pressControl('Check Airbnb now');

    expect(await screen.findByText(/^Checked /)).toBeOnTheScreen();
    expect(screen.queryByText('It timed out.')).not.toBeOnTheScreen();
  });

  test('keeps its id when its URL changes', async () => {
    const { acceptRequest } = await openUnitCalendars({ calendarFeeds: [feed] });
    const handlePut = acceptRequest('PUT /calendar-feeds/:id');

    await pressControl('Change address of Airbnb');
    await fillField('Calendar address', FEED_URL);
    await pressControl('Connect');

    await screen.findByText('Bring in bookings from');
    expect(handlePut.mock.calls).toMatchObject([[{ id: 'feed-1' }]]);
  });

  test('keeps its reservations by default when it is disconnected', async () => {
    const { acceptRequest } = await openUnitCalendars({ calendarFeeds: [feed] });
    const handleDelete = acceptRequest('DELETE /calendar-feeds/:id', { calendarFeeds: [] });

    await pressControl('Disconnect Airbnb');
    await pressControl('Disconnect calendar');

    expect(await screen.findByText('No calendar connected')).toBeOnTheScreen();
    expect(handleDelete.mock.calls).toMatchObject([[{ params: { deleteUpcoming: false } }]]);
  });

  test('is read-only offline', async () => {
    const { services } = await openUnitCalendars({ calendarFeeds: [feed] });
    await screen.findByText('Nothing received yet');

    await act(async () => services.network.setOnline(false));

    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Disconnect Airbnb' })).toBeDisabled();
  });
});

describe('publishing', () => {
  test('creates a URL to copy', async () => {
    const { services, acceptRequest } = await openUnitCalendars();
    acceptRequest('PUT /units/:id/published-calendars/vrbo', {
      publishedCalendars: [PUBLISHED_CALENDAR],
    });

    await pressControl(/^Vrbo/);
    await pressControl('Create address');
    await pressControl('Copy');

    expect(services.clipboard.text).toBe('https://api.test/calendars/token.ics');
  });

  test('revokes the URL after a confirmation', async () => {
    const { acceptRequest } = await openUnitCalendars({ publishedCalendars: [PUBLISHED_CALENDAR] });
    acceptRequest('DELETE /units/:id/published-calendars/vrbo', { publishedCalendars: [] });

    await pressControl(/^Vrbo/);
    await pressControl('Stop sharing');
    await pressControl('Stop');

    expect(await screen.findByRole('button', { name: 'Create address' })).toBeOnTheScreen();
  });
});
