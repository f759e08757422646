import { screen } from '@testing-library/react-native';

import { createFakeScheduler } from '../../../../test/fakes/createFakeScheduler.js';
import { pressControl } from '../../../../test/renderApp.jsx';
import { expectServerRecords, renderEditForm } from '../../../../test/reservationForm.js';

test('each toggle is saved on its own', async () => {
  const { server } = await renderEditForm();

  await pressControl(/^Remind on check-out/, 'switch');
  await pressControl('Save');

  await expectServerRecords(server, 'reservation', [
    { notifyCheckIn: false, notifyCheckOut: true },
  ]);
});

test('permission is requested on the first toggle only', async () => {
  const scheduler = createFakeScheduler({ permission: 'undetermined' });
  await renderEditForm({}, { services: { scheduler } });
  expect(scheduler.permissionRequestCount).toBe(0);

  await pressControl(/^Remind on check-in/, 'switch');
  await pressControl(/^Remind on check-out/, 'switch');

  expect(scheduler.permissionRequestCount).toBe(1);
});

test('a denied permission shows a link to the system settings', async () => {
  const scheduler = createFakeScheduler({ permission: 'denied' });
  const { services } = await renderEditForm({}, { services: { scheduler } });

  await pressControl('Open settings');

  expect(screen.getByText('Notifications are off in system settings')).toBeVisible();
  expect(services.links.systemSettingsOpenCount).toBe(1);
});

test('a cancelled reservation has no toggles', async () => {
  await renderEditForm({ status: 'cancelled' });

  expect(screen.queryByRole('switch')).toBeNull();
});
