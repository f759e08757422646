import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildReservation, buildUnit } from '../../../../test/builders.js';
import { pressControl, renderApp } from '../../../../test/renderApp.jsx';
import { setSystemTime } from '../../../../test/setSystemTime.js';

const villa = buildUnit({ name: 'Garden Villa', sortOrder: 0 });
const loft = buildUnit({ name: 'Loft', sortOrder: 1 });
const marta = buildReservation({ unitId: villa.id, checkIn: '2031-06-10', checkOut: '2031-06-13' });
const ken = buildReservation({ unitId: loft.id, guestName: 'Ken Ito' });

beforeEach(() => setSystemTime('2031-06-10T09:00'));

function renderTimeline(options) {
  return renderApp({ units: [villa, loft], reservations: [marta], ...options });
}

const findButton = (name) => screen.findByRole('button', { name });

async function runAccessibilityAction(name, actionName) {
  fireEvent(await findButton(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('the summary strip counts today and sums the month', async () => {
  const departure = buildReservation({
    unitId: loft.id,
    checkIn: '2031-06-08',
    checkOut: '2031-06-10',
  });
  await renderTimeline({ reservations: [marta, departure] });

  for (const name of ['1 arriving', '1 leaving', '1 free tonight', '€400 in June']) {
    expect(await findButton(name)).toBeOnTheScreen();
  }
});

test('a unit card shows the indicators that are switched on', async () => {
  await renderTimeline({ settings: { indicatorRate: false, indicatorOccupied: true } });

  expect(await findButton('Garden Villa, 27 free, 3 booked')).toBeOnTheScreen();
});

test('a cancelled reservation has no bar', async () => {
  await renderTimeline({ reservations: [marta, { ...ken, status: 'cancelled' }] });
  await findButton(/^Marta Silva/);

  expect(screen.queryByText('Ken Ito')).toBeNull();
});

test('both bars of a conflict are marked', async () => {
  await renderTimeline({ reservations: [marta, { ...ken, unitId: villa.id, hasConflict: true }] });

  expect(await screen.findAllByRole('button', { name: /3 nights, double booked$/ })).toHaveLength(
    2,
  );
});

test('the gesture hint can be dismissed', async () => {
  await renderTimeline();

  await pressControl('Got it');

  expect(screen.queryByText('Pull down to jump to today')).toBeNull();
});

describe('with a screen reader', () => {
  test('a unit moves up', async () => {
    await renderTimeline();

    await runAccessibilityAction(/^Loft/, 'moveUp');

    const unitCards = within(screen.getByTestId('unit-cards'));
    await waitFor(() => expect(unitCards.getAllByRole('button')[0]).toHaveAccessibleName(/^Loft/));
  });

  test('two reservations swap units', async () => {
    await renderTimeline({ reservations: [marta, ken] });

    await runAccessibilityAction(/^Marta Silva/, 'reassign');
    await pressControl(/Loft/, 'radio');
    await pressControl('Swap');

    expect(await findButton(/^Marta Silva, Loft/)).toBeOnTheScreen();
    expect(await findButton(/^Ken Ito, Garden Villa/)).toBeOnTheScreen();
  });
});

describe('Screenshot', () => {
  async function captureJune(configureServices) {
    const { services } = await renderTimeline();
    configureServices?.(services);
    await pressControl('Screenshot');
    fireEvent.press(await screen.findByLabelText('June 2031'));
    fireEvent(screen.getByTestId('month-image', { includeHiddenElements: true }), 'layout');
    return services;
  }

  test('saves the image to Photos', async () => {
    const { photoLibrary } = await captureJune();

    expect(await screen.findByText('June 2031 saved to Photos')).toBeOnTheScreen();
    expect(photoLibrary.savedUris).toEqual(['file:///cache/capture.png']);
  });

  test('shares the image when the photo permission is denied', async () => {
    const { fileSharing } = await captureJune(({ photoLibrary }) => {
      photoLibrary.permission = 'denied';
    });

    await waitFor(() =>
      expect(fileSharing.sharedFiles).toMatchObject([{ fileName: 'stayline-2031-06.png' }]),
    );
  });

  test('reports a failed capture', async () => {
    await captureJune(({ viewCapture }) => {
      jest.spyOn(viewCapture, 'captureView').mockRejectedValue(new Error('Out of memory'));
    });

    expect(
      await screen.findByText('The image couldn’t be saved. Please try again.'),
    ).toBeOnTheScreen();
  });
});
