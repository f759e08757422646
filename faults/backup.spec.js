import { expect } from '@playwright/test';

import { expectConvergence } from './support/devices.js';
import { test } from './support/fixtures.js';
import { runPostgresProgram } from './support/postgres.js';
import { runPython } from '../dev/server/python.js';

async function createBackup({ DATABASE_URL }) {
  const backupPath = test.info().outputPath('stayline.dump');
  await runPostgresProgram('pg_dump', ['--format=custom', '--file', backupPath, DATABASE_URL]);
  return backupPath;
}

/** Follows the steps of docs/deployment.md. */
async function restoreBackup({ postgres, environment, webProcesses }, backupPath) {
  await Promise.all(webProcesses.map((webProcess) => webProcess.kill()));
  await runPostgresProgram('pg_restore', [
    ...['--clean', '--if-exists', '--create', '--exit-on-error'],
    ...['--dbname', postgres.getUrl('postgres'), backupPath],
  ]);
  await runPython(['manage.py', 'migrate'], { environment });
  await runPython(['manage.py', 'rotate_sync_epoch'], { environment });
  await Promise.all(webProcesses.map((webProcess) => webProcess.start()));
}

test('edits made after a backup need attention and can be sent again', async ({
  postgres,
  environment,
  webProcesses,
  owner,
  devices,
}) => {
  const [device] = devices;
  const [edited] = await device.saveReservations(3);
  await expectConvergence({ owner, devices, reservationCount: 3 });
  const backupPath = await createBackup(environment);
  await device.recordActions.saveReservation({ id: edited.id, guestName: 'Ken Ito' });
  const [added] = await device.saveReservations(1);
  await expectConvergence({ owner, devices, reservationCount: 4 });

  await test.step('devices return to the backup and list their newer records', async () => {
    await restoreBackup({ postgres, environment, webProcesses }, backupPath);

    await expectConvergence({ owner, devices, reservationCount: 3 });
    const rejectedIds = device.listRejections().map(({ recordId }) => recordId);
    expect(new Set(rejectedIds)).toEqual(new Set([edited.id, added.id]));
  });

  await test.step('saving those records stores them again', async () => {
    for (const { record } of device.listRejections()) {
      await device.recordActions.saveReservation(record);
    }

    await expectConvergence({ owner, devices, reservationCount: 4 });
    expect(await owner.listRecords('reservations')).toContainEqual(
      expect.objectContaining({ id: edited.id, guestName: 'Ken Ito' }),
    );
  });
});
