import { create as createAxios, isAxiosError, isCancel } from 'axios';

import { isUnauthorizedError, NetworkError, parseResponse } from './apiErrors.js';

const DEFAULT_TIMEOUT_MS = 20_000;

/**
 * Returns `request` and `requestAnonymously`, which take an axios request config, resolve with the
 * response body and throw `ApiError` or `NetworkError`. `onSessionExpired(error)` is called when
 * the API rejects the stored refresh token.
 */
export function createApiClient({ apiUrl, httpAdapter, tokenStorage, onSessionExpired }) {
  const http = createAxios({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
  });
  http.interceptors.response.use(parseResponse, (error) => {
    throw isAxiosError(error) && !isCancel(error) ? new NetworkError() : error;
  });

  let activeRefresh = null;

  function requestAnonymously(config) {
    return http.request(config);
  }

  async function requestWithStoredToken(config) {
    const tokens = await tokenStorage.getTokens();
    const authorization = tokens && { Authorization: `Bearer ${tokens.accessToken}` };
    return http.request({ ...config, headers: { ...config.headers, ...authorization } });
  }

  /** False after a sign-out or sign-in that happened while the refresh request was in flight. */
  async function isStoredRefreshToken(refreshToken) {
    return (await tokenStorage.getTokens())?.refreshToken === refreshToken;
  }

  async function refreshAccessToken(refreshToken) {
    try {
      const body = await http.post('/auth/refresh', { refreshToken });
      if (!body?.accessToken) {
        throw new NetworkError();
      }
      if (await isStoredRefreshToken(refreshToken)) {
        await tokenStorage.setTokens({ accessToken: body.accessToken, refreshToken });
      }
    } catch (error) {
      if (isUnauthorizedError(error) && (await isStoredRefreshToken(refreshToken))) {
        await onSessionExpired(error);
      }
      throw error;
    }
  }

  async function request(config) {
    try {
      return await requestWithStoredToken(config);
    } catch (error) {
      const tokens = isUnauthorizedError(error) ? await tokenStorage.getTokens() : null;
      if (!tokens) {
        throw error;
      }
      activeRefresh ??= refreshAccessToken(tokens.refreshToken).finally(() => {
        activeRefresh = null;
      });
      await activeRefresh;
      return requestWithStoredToken(config);
    }
  }

  return { request, requestAnonymously };
}
