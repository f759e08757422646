import { once } from 'node:events';

import { expect } from '@playwright/test';

import { runPostgresProgram } from './postgres.js';

// A write updates the owner's cursor last. This mode blocks that update, but not the row lock.
const LOCK_STATEMENTS = "BEGIN; LOCK TABLE accounts_owner IN SHARE MODE; SELECT 'locked';\n";
const PAUSED_WRITE_QUERY =
  "SELECT count(*) FROM pg_locks WHERE NOT granted AND relation = 'accounts_owner'::regclass AND mode = 'RowExclusiveLock'";

/** Makes the next write stop between the insert of its record and its commit. */
export async function pauseWrites(databaseUrl) {
  const psqlArgs = ['--no-psqlrc', '--quiet', '--tuples-only', '--dbname', databaseUrl];
  const lockSession = runPostgresProgram('psql', psqlArgs);
  lockSession.child.stdin.write(LOCK_STATEMENTS);
  await once(lockSession.child.stdout, 'data');

  async function countPausedWrites() {
    const { stdout } = await runPostgresProgram('psql', [...psqlArgs, '-c', PAUSED_WRITE_QUERY]);
    return Number(stdout);
  }

  return {
    waitForPausedWrite: () => expect.poll(countPausedWrites).toBe(1),
    async resumeWrites() {
      lockSession.child.stdin.end();
      await lockSession;
    },
  };
}
