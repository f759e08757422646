/** Thrown by a route handler to respond with the API's error format. */
export class ErrorResponse extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.response = { status, body: { code, message, fields } };
  }
}

/** Throws a 422 if any value of `messagesByField` is a message rather than `false`. */
export function assertValidFields(messagesByField) {
  const entries = Object.entries(messagesByField).filter(([, message]) => message);
  if (entries.length > 0) {
    throw new ErrorResponse(422, 'validation_failed', entries[0][1], Object.fromEntries(entries));
  }
}
