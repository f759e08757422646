import { environmentManager } from '@tanstack/react-query';
import { WebSocket } from 'ws';

import { createFakeServices } from './fakes/createFakeServices.js';
import { createSyncEngine } from '../src/sync/syncEngine.js';

// Without a `window`, react-query assumes server-side rendering and does not poll.
environmentManager.setIsServer(() => false);

/**
 * Returns the app's sync engine and its `services`, running in Node against the real server at
 * `apiUrl`.
 */
export function createNodeDevice(apiUrl) {
  const services = createFakeServices({
    config: { apiUrl },
    httpAdapter: 'http',
    createWebSocket: (url) => new WebSocket(url),
  });
  return { ...createSyncEngine(services), services };
}
