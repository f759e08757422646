import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../../test/renderApp.jsx';
import { renderEditForm, waitForFormToClose } from '../../../../test/reservationForm.js';
import { SETTINGS_ID } from '../../../domain/entities.js';

const LOGO = {
  logoId: '0f8fad5b-d9cb-469f-a165-70867728950e',
  dataUri: 'data:image/png;base64,AA==',
};

test('the PDF goes to the share sheet under a readable name', async () => {
  const { services } = await renderEditForm();
  await pressControl('Share confirmation');

  await pressControl('Share as PDF');

  await waitFor(() =>
    expect(services.fileSharing.sharedFiles).toMatchObject([
      { fileName: 'Booking confirmation 2031-06-10.pdf', mimeType: 'application/pdf' },
    ]),
  );
});

describe('with unsaved changes in the form', () => {
  async function shareEditedReservation() {
    const app = await renderEditForm();
    await fillField('Nightly fee', '90');
    await pressControl('Share confirmation');
    await pressControl('Save and continue');
    return app;
  }

  test('the message has the changes', async () => {
    const { services } = await shareEditedReservation();

    await pressControl('Share as message');

    await waitFor(() => expect(services.fileSharing.sharedTexts[0]).toContain('Total: €270.00'));
  });

  test('the form closes afterwards without a question', async () => {
    await shareEditedReservation();

    await pressControl('Back');
    await pressControl('Close');

    await waitForFormToClose();
  });
});

test('a failure to create the PDF is shown', async () => {
  const pdfPrinter = { createPdf: () => Promise.reject(new Error('The print job failed.')) };
  await renderEditForm({}, { services: { pdfPrinter } });
  await pressControl('Share confirmation');

  await pressControl('Share as PDF');

  expect(await screen.findByText('The confirmation couldn’t be shared. Try again.')).toBeVisible();
});

test('a logo uploaded on another device is in an offline PDF', async () => {
  const { services, server } = await renderEditForm();
  server.setRoute('GET /settings/logo', () => ({ status: 200, body: LOGO }));
  await act(async () =>
    server.writeRecords('settings', [{ id: SETTINGS_ID, logoId: LOGO.logoId }]),
  );
  await waitFor(() => expect(server.requests.map(({ path }) => path)).toContain('/settings/logo'));
  server.isOffline = true;

  await pressControl('Share confirmation');
  await screen.findByLabelText('Property logo');
  await pressControl('Share as PDF');

  await waitFor(() => expect(services.pdfPrinter.htmlDocuments[0]).toContain(LOGO.dataUri));
});

test('a logo that cannot be downloaded does not prevent the PDF', async () => {
  await renderEditForm({}, { settings: { logoId: LOGO.logoId } });

  await pressControl('Share confirmation');

  expect(await screen.findByText(/^Your logo isn’t on this device yet/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share as PDF' })).toBeEnabled();
});
