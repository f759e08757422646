import { randomUUID } from 'node:crypto';

import { create as createAxios } from 'axios';
import { WebSocket } from 'ws';

import { encodeEditableFields } from '../../src/services/api/recordCodecs.js';
import { buildPayment, buildReservation, buildUnit } from '../../test/builders.js';
import { createInMemoryServer } from '../../test/server/createInMemoryServer.js';
import { test as baseTest } from '../support/fixtures.js';

export { expect } from '../support/fixtures.js';

export const EARLIER_TIME = '2031-05-01T09:00:00.000Z';
export const CREATION_TIME = '2031-05-01T10:00:00.000Z';
export const LATER_TIME = '2031-05-01T11:00:00.000Z';
export const LATEST_TIME = '2031-05-01T12:00:00.000Z';

const RECORD_BUILDERS = { unit: buildUnit, reservation: buildReservation, payment: buildPayment };
const NETWORK_TRANSPORT = { httpAdapter: 'http', createWebSocket: (url) => new WebSocket(url) };

/** Registers an owner. Each request resolves with `{ status, body }`, also for an error status. */
async function createContractClient(apiUrl, { httpAdapter, createWebSocket }) {
  const http = createAxios({ baseURL: apiUrl, adapter: httpAdapter, validateStatus: null });
  const credentials = { email: `${randomUUID()}@example.com`, password: 'correct-horse-battery' };
  const { data: session } = await http.post('/auth/register', { ...credentials, currency: 'EUR' });
  const headers = { Authorization: `Bearer ${session.accessToken}` };

  async function request(config) {
    const { status, data } = await http.request({ ...config, headers });
    return { status, body: data };
  }

  const client = {
    credentials,
    session,
    post: (url, data) => request({ method: 'POST', url, data }),
    put: (url, data) => request({ method: 'PUT', url, data }),
    pullChanges: (since) => request({ url: '/sync', params: { since } }),
    openSocket: () => createWebSocket(`${apiUrl.replace('http', 'ws')}/ws/sync`),
    /** Sends a valid record of `entity`, with `fields` (in the API's format) laid over it. */
    putRecord: (entity, { id = randomUUID(), ...fields } = {}) =>
      client.put(`/${entity}s/${id}`, {
        ...encodeEditableFields(entity, RECORD_BUILDERS[entity]()),
        createdAt: CREATION_TIME,
        updatedAt: CREATION_TIME,
        ...fields,
      }),
    deleteRecord: (entity, id, updatedAt = LATER_TIME) =>
      request({ method: 'DELETE', url: `/${entity}s/${id}`, params: { updatedAt } }),
  };
  return client;
}

export const test = baseTest.extend({
  serverKind: ['real', { option: true }],
  async api({ serverKind, server }, provide) {
    const transport = serverKind === 'real' ? NETWORK_TRANSPORT : createInMemoryServer();
    await provide(await createContractClient(server.apiUrl, transport));
  },
  unit: async ({ api }, provide) => provide((await api.putRecord('unit')).body),
  /** Marta Silva, in `unit`, from 10 to 13 June 2031. */
  reservation: async ({ api, unit }, provide) =>
    provide((await api.putRecord('reservation', { unitId: unit.id })).body),
});

/** Declares the same tests for the in-memory server and the real one, so that they cannot drift. */
export function describeBothServers(declareTests) {
  for (const serverKind of ['in-memory', 'real']) {
    test.describe(`${serverKind} server`, () => {
      test.use({ serverKind });
      declareTests();
    });
  }
}
