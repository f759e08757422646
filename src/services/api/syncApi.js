import { NetworkError } from './apiErrors.js';
import { decodeRecord, encodeEditableFields } from './recordCodecs.js';
import { ENTITIES } from '../../domain/entities.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** A full page is about 400 kB compressed, which must also complete on a slow connection. */
const PULL_TIMEOUT_MS = 60_000;

const COLLECTION_NAMES = {
  unit: 'units',
  calendarFeed: 'calendarFeeds',
  reservation: 'reservations',
  payment: 'payments',
};

function buildMutationRequest({ type, entity, record, otherRecord }) {
  const { createdAt, updatedAt } = record;
  if (type === 'swap') {
    const reservations = [record, otherRecord].map(({ id, unitId }) => ({ id, unitId }));
    return { method: 'POST', url: '/reservation-swaps', data: { reservations, updatedAt } };
  }
  const url = entity === 'settings' ? '/settings' : `/${COLLECTION_NAMES[entity]}/${record.id}`;
  return type === 'delete'
    ? { method: 'DELETE', url, params: { updatedAt } }
    : {
        method: 'PUT',
        url,
        data: { ...encodeEditableFields(entity, record), createdAt, updatedAt },
      };
}

/** Resolves with the records that the server holds after `mutation`: none for an unknown id. */
export async function sendMutation(apiClient, mutation, signal) {
  const body = await apiClient.request({ ...buildMutationRequest(mutation), signal });
  if (mutation.type === 'delete' && body === null) {
    return [];
  }
  const apiRecords = mutation.type === 'swap' ? body?.reservations : [body];
  if (!apiRecords?.every((apiRecord) => apiRecord?.updatedAt)) {
    throw new NetworkError();
  }
  return apiRecords.map((apiRecord) => decodeRecord(mutation.entity, apiRecord));
}

function listPageRecords(page, entity) {
  if (entity === 'settings') {
    return page.settings ? [page.settings] : [];
  }
  return page[COLLECTION_NAMES[entity]] ?? [];
}

/** Resolves with one page of `{ entity, id, record }` changes after `cursor` (`null` for all). */
export async function fetchChangePage(apiClient, cursor, signal) {
  /** @type {Schemas['PullPage']} */
  const page = await apiClient.request({
    url: '/sync',
    params: { since: cursor },
    timeout: PULL_TIMEOUT_MS,
    signal,
  });
  if (typeof page?.cursor !== 'string') {
    throw new NetworkError();
  }
  const changes = ENTITIES.flatMap((entity) =>
    listPageRecords(page, entity).map((apiRecord) => {
      const record = decodeRecord(entity, apiRecord);
      return { entity, id: record.id, record };
    }),
  );
  const { hasMore, serverTime, syncEpoch } = page;
  return { changes, cursor: page.cursor, hasMore, serverTime, syncEpoch };
}
