import { act, screen } from '@testing-library/react-native';

import { BATCH, openReview, pressContinue, renderImport, UNIT } from './renderImport.js';
import { buildReservation, buildUnit } from '../../../../test/builders.js';
import { fillField, pressControl } from '../../../../test/renderApp.jsx';

const FREE_TIER = { config: { isPremiumIncluded: false } };
const TWO_NEW_UNITS = { rows: [{ unitName: 'Loft' }, { unitName: 'Shed' }] };

describe('importing', () => {
  test('sends only the new rows, with their new unit', async () => {
    const { listRequestBodies } = await renderImport({
      reservations: [buildReservation({ unitId: UNIT.id })],
      getPreview: () => ({ rows: [{}, { unitName: 'Loft', total: '500.00' }] }),
    });
    await openReview();

    await pressControl('Import 1 reservation');

    await screen.findByText('1 reservation imported');
    const [{ units, rows }] = listRequestBodies('POST /imports');
    expect(units).toMatchObject([{ name: 'Loft' }]);
    expect(rows).toMatchObject([{ rowNumber: 3, unitId: units[0].id, total: '500.00' }]);
  });

  test('moves an overlapping row to a unit that the owner adds', async () => {
    await renderImport({ getPreview: () => ({ rows: [{}, { guestName: 'Ken Ito' }] }) });
    await openReview();
    await pressControl('1 overlapping', 'radio');

    await pressControl('Choose another unit');
    await fillField('New unit', 'Loft');
    await pressControl('Add unit');

    expect(await screen.findByRole('button', { name: 'Import 2 reservations' })).toBeEnabled();
  });

  test('goes back one step at a time', async () => {
    await renderImport();
    await openReview();

    await pressControl('Back');

    expect(screen.getByText('Match your units')).toBeOnTheScreen();
  });

  test('shows progress until the server responds', async () => {
    const { server } = await renderImport();
    let sendResponse;
    const responsePromise = new Promise((resolve) => (sendResponse = resolve));
    server.setRoute('POST /imports', () => responsePromise);
    await openReview();

    await pressControl('Import 1 reservation');

    expect(await screen.findByRole('progressbar', { name: 'Sending the rows' })).toBeOnTheScreen();
    sendResponse({ status: 201, body: BATCH });
    await screen.findByText('1 reservation imported');
  });

  test('retries with the same request', async () => {
    const { server, listRequestBodies } = await renderImport();
    await openReview();
    server.rejection = { status: 503, code: 'service_unavailable', message: 'Unavailable.' };
    await pressControl('Import 1 reservation');
    await screen.findByText('The import didn’t finish');
    server.rejection = null;

    await pressControl('Try again');

    await screen.findByText('1 reservation imported');
    const [firstBody, secondBody] = listRequestBodies('POST /imports');
    expect(secondBody).toEqual(firstBody);
  });

  test('updates the review after the server finds an overlap', async () => {
    const { server } = await renderImport();
    await openReview();
    server.setRoute('POST /imports', () => {
      server.writeRecords('reservation', [buildReservation({ unitId: UNIT.id, guestName: 'Ken' })]);
      return { status: 409, body: { code: 'reservation_overlap', message: 'Row 2 overlaps.' } };
    });

    await pressControl('Import 1 reservation');
    await pressControl('Back to the review');

    expect(await screen.findByRole('radio', { name: '1 overlapping' })).toBeChecked();
  });

  test('keeps the review but cannot import while offline', async () => {
    const { services } = await renderImport();
    await openReview();

    await act(() => services.network.setOnline(false));

    expect(screen.getByRole('button', { name: 'Import 1 reservation' })).toBeDisabled();
  });

  test('undoes a recent import after confirmation', async () => {
    const { listRequestBodies } = await renderImport({ recentBatches: [BATCH] });

    await pressControl('Undo import of Bookings.csv');
    await pressControl('Delete');

    await screen.findByText('Import undone');
    expect(listRequestBodies('DELETE /imports/import-1')).toHaveLength(1);
  });
});

describe('importing on the free tier', () => {
  test('adds a third unit only after a purchase', async () => {
    const { listRequestBodies } = await renderImport({
      services: FREE_TIER,
      getPreview: () => TWO_NEW_UNITS,
    });
    await openReview();
    await pressControl('Upgrade and import');
    expect(listRequestBodies('POST /imports')).toEqual([]);

    await pressControl(/^Buy for/);

    await screen.findByText(/imported$/);
    expect(listRequestBodies('POST /imports')[0].units).toHaveLength(2);
  });

  test('needs no purchase once the third unit is left out', async () => {
    await renderImport({ services: FREE_TIER, getPreview: () => TWO_NEW_UNITS });
    await pressControl('Choose a file');
    await pressContinue();

    await pressControl('Shed, 1 row, new unit Shed');
    await pressControl('Leave these rows out');
    await pressContinue();

    expect(screen.getByRole('button', { name: 'Import 1 reservation' })).toBeEnabled();
  });

  test('needs no purchase for units that exist', async () => {
    const units = [UNIT, buildUnit({ name: 'Loft' }), buildUnit({ name: 'Shed' })];
    await renderImport({ units, services: FREE_TIER, getPreview: () => TWO_NEW_UNITS });

    await openReview();

    expect(screen.getByRole('button', { name: 'Import 2 reservations' })).toBeEnabled();
  });
});

test('a double tap on Continue stops at the review', async () => {
  await renderImport();
  await pressControl('Choose a file');
  await pressContinue();

  await pressControl('Continue');
  await pressControl('Import 1 reservation');

  expect(screen.getByRole('button', { name: 'Import 1 reservation' })).toBeOnTheScreen();
});
