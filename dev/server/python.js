import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';

// Relative to the repository root, which is the working directory of every npm script.
const SERVER_DIRECTORY = path.resolve('server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const DATABASE_SCRIPT_PATH = path.resolve('dev/server/database.py');

export function getDatabaseUrl() {
  return process.env.DATABASE_URL ?? 'postgresql:///stayline';
}

/** Starts the Python of the server's virtual environment, in `server/`. */
export function spawnPython(args, { environment, stdio }) {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error('server/.venv does not exist. Run "poetry -C server install".');
  }
  const env = { ...process.env, ...environment };
  return spawn(PYTHON_PATH, args, { cwd: SERVER_DIRECTORY, env, stdio });
}

/** Resolves with the standard output, or rejects with the standard error after a failure. */
export async function runPython(args, { environment, input } = {}) {
  const child = spawnPython(args, { environment });
  child.stdin.end(input);
  const [output, errorOutput, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  if (exitCode !== 0) throw new Error(errorOutput.trim());
  return output;
}

/** Creates the database of `environment.DATABASE_URL` if it is missing, and migrates it. */
export async function prepareDatabase(environment) {
  await runPython([DATABASE_SCRIPT_PATH, 'create'], { environment });
  await runPython(['manage.py', 'migrate', '--skip-checks'], { environment });
}

export async function dropDatabase(environment) {
  await runPython([DATABASE_SCRIPT_PATH, 'drop'], { environment });
}
