import { act, renderHook, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { buildPayment, buildReservation, buildUnit } from '../../../test/builders.js';
import { createSignedInServices } from '../../../test/createSignedInServices.js';
import { ServicesProvider } from '../../contexts/ServicesContext.jsx';
import { SyncProvider } from '../../contexts/SyncContext.jsx';
import { useRecordActions } from '../useRecordActions.js';
import {
  useIsRecordingPayments,
  usePayments,
  useReservation,
  useReservations,
  useRetainedCents,
  useSettings,
  useUnits,
} from '../useRecords.js';
import { useSyncStatus } from '../useSyncStatus.js';

const unit = buildUnit();
const reservation = buildReservation({ unitId: unit.id });
const cancelledReservation = buildReservation({ unitId: unit.id, status: 'cancelled' });

async function renderDataHooks({ payments } = {}) {
  const { services, server } = await createSignedInServices({
    units: [unit],
    reservations: [reservation, cancelledReservation],
    payments,
  });
  const useDataHooks = jest.fn(function useDataHooks() {
    return {
      units: useUnits(),
      reservations: useReservations(),
      reservation: useReservation(reservation.id),
      payments: usePayments(reservation.id),
      isRecordingPayments: useIsRecordingPayments(),
      retainedCents: useRetainedCents([cancelledReservation]),
      settings: useSettings(),
      status: useSyncStatus(),
      actions: useRecordActions(),
    };
  });
  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>
      <SyncProvider>{children}</SyncProvider>
    </ServicesProvider>
  );
  const { result } = renderHook(useDataHooks, { wrapper });
  await waitFor(() => expect(result.current).not.toBeNull());
  await act(result.current.actions.syncNow);
  return { result, server, services, countRenders: () => useDataHooks.mock.calls.length };
}

test('a change from another device reaches the hooks', async () => {
  const { result, server } = await renderDataHooks();

  server.writeRecords('reservation', [{ id: reservation.id, guestName: 'Ken Ito' }]);

  await waitFor(() => expect(result.current.reservation.guestName).toBe('Ken Ito'));
});

test('useReservation returns undefined for a deleted reservation', async () => {
  const { result } = await renderDataHooks();

  await act(() => result.current.actions.deleteReservation(reservation.id));

  expect(result.current.reservation).toBeUndefined();
});

test('an empty pull re-renders nothing', async () => {
  const { result, countRenders } = await renderDataHooks();
  const renderCount = countRenders();

  await act(result.current.actions.syncNow);

  expect(countRenders()).toBe(renderCount);
});

describe('a new payment', () => {
  test.each([
    ['usePayments', reservation, { payments: [{ amountCents: 5000 }] }],
    ['useIsRecordingPayments', reservation, { isRecordingPayments: true }],
    ['useRetainedCents', cancelledReservation, { retainedCents: 5000 }],
  ])('updates %s', async (_hookName, { id }, expectedValues) => {
    const { result, server } = await renderDataHooks();

    server.writeRecords('payment', [buildPayment({ reservationId: id, amountCents: 5000 })]);

    await waitFor(() => expect(result.current).toMatchObject(expectedValues));
  });

  test('of another reservation re-renders nothing', async () => {
    const { result, server, countRenders } = await renderDataHooks({ payments: [buildPayment()] });
    const renderCount = countRenders();

    server.writeRecords('payment', [buildPayment()]);
    await act(result.current.actions.syncNow);

    expect(countRenders()).toBe(renderCount);
  });
});

test('usePayments follows a corrected amount', async () => {
  const payment = buildPayment({ reservationId: reservation.id, amountCents: 5000 });
  const { result, server } = await renderDataHooks({ payments: [payment] });

  server.writeRecords('payment', [{ id: payment.id, amountCents: 6000 }]);

  await waitFor(() => expect(result.current.payments).toMatchObject([{ amountCents: 6000 }]));
});

test('useSyncStatus counts the edits that wait while offline', async () => {
  const { result, services } = await renderDataHooks();
  act(() => services.network.setOnline(false));

  await act(() => result.current.actions.updateSettings({ theme: 'dark' }));

  expect(result.current.status).toEqual({
    isOnline: false,
    isServerReachable: true,
    isSyncing: false,
    hasCompletedFirstSync: true,
    pendingCount: 1,
    rejectedCount: 0,
  });
});

test('an edit that loses to another device shows a toast', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  const { result, server, services } = await renderDataHooks();
  act(() => services.network.setOnline(false));
  await act(() => result.current.actions.saveUnit({ id: unit.id, name: 'Loft' }));
  server.writeRecords('unit', [{ id: unit.id, name: 'Attic', updatedAt: '2100-01-01T00:00:00Z' }]);

  act(() => services.network.setOnline(true));

  await waitFor(() => expect(showToast).toHaveBeenCalledTimes(1));
  expect(showToast.mock.calls[0][0].text1).toBe('Changed on another device');
});
