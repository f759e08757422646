import { act } from '@testing-library/react-native';

import { buildUnit } from '../../../../test/builders.js';
import { buildPreviewBody } from '../../../../test/importBuilders.js';
import { openMenuEntry, pressControl, renderApp } from '../../../../test/renderApp.jsx';
import { DOUBLE_TAP_MS } from '../../../components/DoubleTapGuard.jsx';

export const UNIT = buildUnit();
export const BATCH = {
  id: 'import-1',
  fileName: 'Bookings.csv',
  createdAt: '2020-06-01T12:00:00.000Z',
  reservationCount: 1,
  duplicateCount: 0,
};

/**
 * Opens Import for an owner with `UNIT`. `getPreview(formData)` returns the fields for
 * `buildPreviewBody`, or the `{ code, message }` of a 422 response.
 */
export async function renderImport({
  getPreview = () => ({}),
  recentBatches = [],
  ...appOptions
} = {}) {
  const { server, services } = await renderApp({
    units: [UNIT],
    settings: { currency: 'EUR' },
    ...appOptions,
  });
  services.filePicker.spreadsheet = { name: 'Bookings.csv', size: 300, formDataPart: 'content' };
  server.setRoute('GET /imports', () => ({ status: 200, body: recentBatches }));
  server.setRoute('POST /imports', () => ({ status: 201, body: BATCH }));
  server.setRoute('DELETE /imports/:id', () => ({ status: 204 }));
  server.setRoute('POST /imports/preview', ({ body }) => {
    const result = getPreview(body);
    return result.code
      ? { status: 422, body: result }
      : { status: 200, body: buildPreviewBody(result) };
  });
  await openMenuEntry('Import');

  const listRequestBodies = (route) =>
    server.requests
      .filter(({ method, path }) => `${method} ${path}` === route)
      .map(({ body }) => body);
  return { server, services, listRequestBodies };
}

export async function pressContinue() {
  await pressControl('Continue');
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_MS));
}

export async function openReview() {
  await pressControl('Choose a file');
  await pressContinue();
  await pressContinue();
}
