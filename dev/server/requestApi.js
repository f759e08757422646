/** Resolves with the parsed body. The error of a failed response has its `status` and `body`. */
export async function requestApi({ apiUrl, accessToken }, method, path, data) {
  const response = await fetch(apiUrl + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: JSON.stringify(data),
  });
  const body = await response.text();
  if (!response.ok) {
    const error = new Error(`${method} ${path} returned ${response.status}: ${body}`);
    throw Object.assign(error, { status: response.status, body });
  }
  return body ? JSON.parse(body) : null;
}
