import { randomUUID } from 'node:crypto';

import { AxiosError } from 'axios';

import { createAccountRegistry } from './accountRegistry.js';
import { toApiRecord } from './apiRecords.js';
import { ACCOUNT_ROUTES, ANONYMOUS_ROUTES } from './authRoutes.js';
import { RECORD_ROUTES } from './recordRoutes.js';
import { ErrorResponse } from './responses.js';
import { createSocketHub } from './socketHub.js';
import { decodeRecord } from '../../src/services/api/recordCodecs.js';

function matchRoute(routes, { method, path }) {
  for (const route of Object.keys(routes)) {
    const match = new RegExp(`^${route.replace(':id', '([^/]+)')}$`).exec(`${method} ${path}`);
    if (match) {
      return { route, id: match[1] };
    }
  }
  throw new ErrorResponse(404, 'not_found', 'Not found.');
}

/**
 * A fake of the API, which the contract suite keeps equal to the real one. Pass its `httpAdapter`
 * and `createWebSocket` as services. Its switches are plain properties:
 *
 * - `isOffline`: requests and new sockets fail.
 * - `delayMs`: each request waits this long.
 * - `rejection`: `{ status, code, message, fields }` is the response to every request but a GET.
 *
 * `listRecords`, `writeRecords` and `createBackup` act on the first account, with app records.
 */
export function createInMemoryServer({ getTime = () => Date.now() } = {}) {
  const registry = createAccountRegistry();
  const socketHub = createSocketHub({ registry, isOffline: () => server.isOffline });
  const routes = { ...ANONYMOUS_ROUTES, ...ACCOUNT_ROUTES, ...RECORD_ROUTES };

  async function routeRequest(request, accessToken) {
    if (server.rejection && request.method !== 'GET') {
      const { status, ...body } = server.rejection;
      return { status, body };
    }
    try {
      const { route, id } = matchRoute(routes, request);
      const account =
        route in ANONYMOUS_ROUTES ? null : registry.authenticateToken(accessToken, 'access');
      const serverTime = new Date(getTime()).toISOString();
      return await routes[route]({ ...request, id, account, server, registry, serverTime });
    } catch (error) {
      if (error instanceof ErrorResponse) {
        return error.response;
      }
      throw error;
    }
  }

  async function httpAdapter(config) {
    if (server.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, server.delayMs));
    }
    if (server.isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    server.requests.push(request);
    const accessToken = config.headers.Authorization?.replace('Bearer ', '');
    const { status, body = '', headers = {} } = await routeRequest(request, accessToken);
    socketHub.publishChanges();
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    return { status, headers, config, data };
  }

  const server = {
    isOffline: false,
    delayMs: 0,
    rejection: null,
    pageSize: 5_000,
    syncEpoch: randomUUID(),
    /** The `{ method, path, params, body }` of each request received. */
    requests: [],
    httpAdapter,
    createWebSocket: socketHub.createWebSocket,
    countSockets: socketHub.countSockets,
    closeSockets: socketHub.closeSockets,
    createAccount: registry.createAccount,
    expireAccessTokens: () => registry.revokeTokens(({ kind }) => kind === 'access'),
    revokeAllTokens: () => registry.revokeTokens(() => true),

    /**
     * Adds or replaces a `route` such as `'PUT /calendar-feeds/:id'`. `handleRequest` takes
     * `{ id, params, body }` and the replaced handler, and returns `{ status, body, headers }`.
     */
    setRoute(route, handleRequest) {
      const replacedHandler = routes[route];
      routes[route] = (request) => handleRequest(request, replacedHandler);
    },

    /** Includes tombstones. */
    listRecords: (entity) =>
      registry.accounts[0].database
        .listRecords(entity)
        .map((record) => decodeRecord(entity, record)),

    /** Merges `records` over the stored ones without any check, and notifies the devices. */
    writeRecords(entity, records) {
      const { id: ownerId, database } = registry.accounts[0];
      for (const record of records) {
        const storedRecord = database.getRecord(entity, record.id);
        database.writeRecord(entity, { ownerId, ...storedRecord, ...toApiRecord(record) });
      }
      socketHub.publishChanges();
    },

    /** Returns the function that restores the current records and changes the sync epoch. */
    createBackup() {
      const restoreDatabase = registry.accounts[0].database.createBackup();
      return function restoreBackup() {
        restoreDatabase();
        server.syncEpoch = randomUUID();
      };
    },
  };
  return server;
}
