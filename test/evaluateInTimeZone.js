import { execFileSync } from 'node:child_process';
import path from 'node:path';

/**
 * Returns the JSON value of `expression`, in which `module` holds the exports of `modulePath`.
 * Runs in a child process because Jest cannot change the time zone of its own.
 */
export function evaluateInTimeZone({ timeZone, modulePath, expression }) {
  const script = `import * as module from './${modulePath}';
    console.log(JSON.stringify(await (${expression})));`;
  const output = execFileSync(
    process.execPath,
    ['--no-warnings', '--input-type=module', '--eval', script],
    { cwd: path.join(__dirname, '..'), env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
  );
  return JSON.parse(output);
}
