import { parseAmount, toDecimalString } from '../../domain/money.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** Covers a 10 MB upload on a slow mobile connection. */
const TIMEOUT_MS = 180_000;

function decodeAmount(text) {
  return text === null ? null : parseAmount(text);
}

function encodeAmount(cents) {
  return cents === null ? undefined : toDecimalString(cents);
}

function decodeRow({ total, nightlyFee, paid, ...fields }) {
  return {
    ...fields,
    totalCents: decodeAmount(total),
    nightlyFeeCents: decodeAmount(nightlyFee),
    paidCents: decodeAmount(paid),
  };
}

/** @returns {Schemas['ImportRowRequest']} */
function encodeRow({ totalCents, nightlyFeeCents, paidCents, ...fields }) {
  return {
    ...fields,
    total: encodeAmount(totalCents),
    nightlyFee: encodeAmount(nightlyFeeCents),
    paid: encodeAmount(paidCents),
  };
}

/**
 * Resolves with the preview of `file`, with the amounts of its rows in cents.
 * @param {Omit<Schemas['PreviewUploadRequest'], 'file'>} options
 */
export async function fetchPreview(apiClient, file, options, onUploadProgress) {
  const data = new FormData();
  data.append('file', file.formDataPart);
  for (const [name, value] of Object.entries(options)) {
    if (value !== undefined) {
      data.append(name, typeof value === 'string' ? value : JSON.stringify(value));
    }
  }
  /** @type {Schemas['Preview']} */
  const preview = await apiClient.request({
    method: 'POST',
    url: '/imports/preview',
    data,
    timeout: TIMEOUT_MS,
    onUploadProgress,
  });
  return { ...preview, rows: preview.rows.map(decodeRow) };
}

/** @returns {Promise<Schemas['ImportBatch']>} */
export function createImport(apiClient, { rows, ...fields }, onUploadProgress) {
  return apiClient.request({
    method: 'POST',
    url: '/imports',
    data: { ...fields, rows: rows.map(encodeRow) },
    timeout: TIMEOUT_MS,
    onUploadProgress,
  });
}

/** @returns {Promise<Schemas['ImportBatch'][]>} */
export function fetchRecentImports(apiClient, signal) {
  return apiClient.request({ url: '/imports', signal });
}

export function deleteImport(apiClient, importId) {
  return apiClient.request({ method: 'DELETE', url: `/imports/${importId}`, timeout: TIMEOUT_MS });
}
