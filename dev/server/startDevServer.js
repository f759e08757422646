import { readFreePort, waitForPort } from './ports.js';
import { getDatabaseUrl, prepareDatabase, spawnPython } from './python.js';

export const DEFAULT_EXPO_PORT = '8081';

/** Makes this process and `child` exit together. */
export function linkChildProcess(child) {
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => child.kill());
  // A signal's default action skips the `exit` listeners.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
}

/** Serves the API with development settings on all interfaces, and resolves with its port. */
export async function startDevServer() {
  const apiPort = await readFreePort('API_PORT', '8000');
  const expoPort = process.env.EXPO_PORT ?? DEFAULT_EXPO_PORT;
  const environment = {
    DJANGO_SETTINGS_MODULE: 'config.settings.development',
    DATABASE_URL: getDatabaseUrl(),
    CORS_ALLOWED_ORIGINS:
      process.env.CORS_ALLOWED_ORIGINS ?? `http://localhost:${expoPort},http://127.0.0.1:${expoPort}`,
  };
  await prepareDatabase(environment);

  const args = [
    ...['-m', 'uvicorn', 'config.asgi:application', '--lifespan', 'off', '--reload'],
    ...['--host', '0.0.0.0', '--port', apiPort, '--log-level', 'warning'],
  ];
  const child = spawnPython(args, { environment, stdio: ['ignore', 'inherit', 'inherit'] });
  linkChildProcess(child);
  await waitForPort(apiPort, child);
  console.log(`The API is listening on http://localhost:${apiPort}`);
  return apiPort;
}
