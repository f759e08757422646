import { act, screen } from '@testing-library/react-native';

import { fillField, openMenuEntry, pressControl, renderApp } from '../../../../test/renderApp.jsx';
import { expectServerRecords } from '../../../../test/reservationForm.js';
import { SETTINGS_ID } from '../../../domain/entities.js';
import { readLastOwner } from '../../../stores/sessionStore.js';
import { getOwnerStorageKey } from '../../../stores/storageKeys.js';

const LOGO = {
  logoId: '0f8fad5b-d9cb-469f-a165-70867728950e',
  dataUri: 'data:image/png;base64,AA==',
};
const IMAGE_FILE = { name: 'logo.png', size: 2048, formDataPart: 'image bytes' };

function addLogoRoutes(server) {
  function respondWithLogoId(logoId) {
    server.writeRecords('settings', [{ id: SETTINGS_ID, logoId }]);
    return { status: 200, body: { logoId } };
  }
  server.setRoute('GET /settings/logo', () => ({ status: 200, body: LOGO }));
  server.setRoute('PUT /settings/logo', () => respondWithLogoId(LOGO.logoId));
  server.setRoute('DELETE /settings/logo', () => respondWithLogoId(null));
}

async function renderProperty() {
  const app = await renderApp();
  addLogoRoutes(app.server);
  app.services.filePicker.image = IMAGE_FILE;
  await openMenuEntry('Settings');
  await pressControl(/^Name and logo/);
  return app;
}

test('the property name is saved trimmed', async () => {
  const { server } = await renderProperty();

  await fillField('Property name', ' Olive Grove ');
  await pressControl('Save');

  await expectServerRecords(server, 'settings', [{ propertyName: 'Olive Grove' }]);
});

test('an uploaded logo is shown', async () => {
  await renderProperty();

  await pressControl('Choose image');

  expect(await screen.findByLabelText('Property logo')).toHaveProp('source', { uri: LOGO.dataUri });
});

test('a corrupt stored logo is replaced by a download', async () => {
  const { services } = await renderProperty();
  const owner = await readLastOwner(services.storage);
  await services.storage.setItem(getOwnerStorageKey(owner.id, 'logo'), '{"logoId":');

  await pressControl('Choose image');

  expect(await screen.findByLabelText('Property logo')).toHaveProp('source', { uri: LOGO.dataUri });
});

test('a logo is removed after a confirmation', async () => {
  await renderProperty();
  await pressControl('Choose image');
  await screen.findByText('Logo saved');

  await pressControl('Remove');
  await pressControl('Remove logo');

  await screen.findByRole('button', { name: 'Choose image' });
  expect(screen.queryByLabelText('Property logo')).toBeNull();
});

test('a file over 10 MB is rejected without an upload', async () => {
  const { services, server } = await renderProperty();
  services.filePicker.image = { ...IMAGE_FILE, size: 10 * 1024 * 1024 + 1 };

  await pressControl('Choose image');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose an image of at most 10 MB.');
  expect(server.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
});

test('the server’s rejection is shown beside the logo', async () => {
  const { server } = await renderProperty();
  const message = 'Choose an image of at most 40 megapixels.';
  server.rejection = { status: 422, code: 'validation_failed', message };

  await pressControl('Choose image');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

test('offline, the logo cannot be changed and the screen says why', async () => {
  const { services } = await renderProperty();

  await act(async () => services.network.setOnline(false));

  expect(screen.getByText('Changing the logo needs a connection.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Choose image' })).toBeDisabled();
});
