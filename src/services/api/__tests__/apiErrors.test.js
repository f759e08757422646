import { ApiError, NetworkError, parseResponse } from '../apiErrors.js';

async function parseAsync(response) {
  return parseResponse({ headers: {}, ...response });
}

test('a 200 response gives its body', async () => {
  await expect(parseAsync({ status: 200, data: { id: 'a' } })).resolves.toEqual({ id: 'a' });
});

test('a 204 response gives null', async () => {
  await expect(parseAsync({ status: 204, data: '' })).resolves.toBeNull();
});

test('an error body becomes an ApiError with its fields', async () => {
  const data = { code: 'validation_failed', message: 'Check it.', fields: { name: 'Too long.' } };

  const result = parseAsync({ status: 422, data });

  await expect(result).rejects.toBeInstanceOf(ApiError);
  await expect(result).rejects.toMatchObject({ status: 422, ...data });
});

test('Retry-After is converted to milliseconds', async () => {
  const data = { code: 'rate_limited', message: 'Wait.' };

  await expect(
    parseAsync({ status: 429, data, headers: { 'retry-after': '42' } }),
  ).rejects.toMatchObject({ retryAfterMs: 42_000 });
});

test.each([
  [200, '<html>Hotel Wi-Fi</html>'],
  [403, '<html>Blocked</html>'],
  [404, { error: 'No such page' }],
  [502, ''],
])('status %i with a body that is not the API’s is a NetworkError', async (status, data) => {
  await expect(parseAsync({ status, data })).rejects.toBeInstanceOf(NetworkError);
});
