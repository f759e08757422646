// Starts the API and Expo and seeds the sample guesthouse; with --server-only, the API alone.
import { spawn } from 'node:child_process';

import { SAMPLE_LOGIN } from '../sample/buildSampleGuesthouse.js';
import { seedSampleGuesthouse } from '../sample/seedSampleGuesthouse.js';
import { readFreePort } from '../server/ports.js';
import { DEFAULT_EXPO_PORT, linkChildProcess, startDevServer } from '../server/startDevServer.js';

async function startServerAndApp() {
  const expoPort = await readFreePort('EXPO_PORT', DEFAULT_EXPO_PORT);
  const apiPort = await startDevServer();
  const env = { ...process.env, EXPO_PUBLIC_API_PORT: apiPort };
  linkChildProcess(spawn('expo', ['start', 'dev', '--port', expoPort], { env, stdio: 'inherit' }));
  await seedSampleGuesthouse(`http://127.0.0.1:${apiPort}`);
  console.log(`
The sample guesthouse is ready.
  Browser:   http://localhost:${expoPort} (Alt+S shakes, Alt+R lists reminders)
  Phone:     scan Expo's QR code, on the same network
  Email:     ${SAMPLE_LOGIN.email}
  Password:  ${SAMPLE_LOGIN.password}
`);
}

try {
  await (process.argv.includes('--server-only') ? startDevServer() : startServerAndApp());
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
