import { once } from 'node:events';
import path from 'node:path';

import { expect } from '@playwright/test';

import { test } from './support/fixtures.js';
import { spawnPython } from '../dev/server/python.js';

const CHECKS = [
  'not_a_server_error',
  'status_code_conformance',
  'content_type_conformance',
  'response_schema_conformance',
];

// No Celery worker runs, so generated feed and email addresses are stored but never contacted.
test('Schemathesis finds no 500 and no response outside the schema', async ({ proxies, owner }) => {
  const unit = await owner.saveUnit();
  const reservation = await owner.saveReservation({
    unitId: unit.id,
    checkIn: '2031-06-10',
    checkOut: '2031-06-13',
  });
  const args = [
    ...['-m', 'schemathesis.cli', 'run', 'openapi.yaml', '--url', proxies[0].apiUrl],
    ...['--header', `Authorization: Bearer ${owner.accessToken}`],
    ...['--checks', CHECKS.join(), '--max-examples', '50', '--seed', '1'],
  ];
  const environment = {
    // Playwright forces colour, which would print every frame of the progress bar.
    FORCE_COLOR: undefined,
    SCHEMATHESIS_HOOKS: path.resolve('faults/support/schemathesis_hooks.py'),
    STORED_UNIT_ID: unit.id,
    STORED_RESERVATION_ID: reservation.id,
  };

  const [exitCode] = await once(spawnPython(args, { environment, stdio: 'inherit' }), 'exit');

  expect(exitCode).toBe(0);
  const { reservations } = await owner.request('GET', '/sync');
  expect(reservations.length, 'generated bodies reach the database').toBeGreaterThan(1);
});
