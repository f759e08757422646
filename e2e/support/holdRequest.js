/**
 * Holds the next request to `url`. Returns `releaseRequest(methodName)`, which waits for that
 * request and calls a method of its route, such as `continue` or `abort`.
 */
export async function holdRequest(page, url) {
  let resolveRoute;
  const routePromise = new Promise((resolve) => (resolveRoute = resolve));
  await page.route(url, (route) => resolveRoute(route), { times: 1 });
  return async (methodName) => (await routePromise)[methodName]();
}
