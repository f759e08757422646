/** An error response of the API. `message` and the values of `fields` are in the owner's words. */
export class ApiError extends Error {
  constructor({ status, code, message, fields = {}, retryAfterMs = 0 }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.retryAfterMs = retryAfterMs;
  }
}

/** The API did not respond. `status` is set when a proxy or a Wi-Fi portal responded instead. */
export class NetworkError extends Error {
  constructor(status = null) {
    super('Can’t reach Stayline. Check your connection and try again.');
    this.name = 'NetworkError';
    this.status = status;
  }
}

/** Returns the body of a successful axios `response` (`null` for 204), or throws its error. */
export function parseResponse({ status, data, headers }) {
  if (status === 204) {
    return null;
  }
  if (typeof data !== 'object' || data === null) {
    throw new NetworkError(status);
  }
  if (status >= 200 && status < 300) {
    return data;
  }
  if (typeof data.code !== 'string' || typeof data.message !== 'string') {
    throw new NetworkError(status);
  }
  throw new ApiError({
    status,
    code: data.code,
    message: data.message,
    fields: data.fields,
    retryAfterMs: (Number(headers['retry-after']) || 0) * 1000,
  });
}

export function isUnauthorizedError(error) {
  return error instanceof ApiError && error.status === 401;
}
