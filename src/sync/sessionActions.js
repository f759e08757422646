/** @typedef {import('../services/api/schema').components['schemas']} Schemas */

/** Returns the account operations. All but `signOut` throw `ApiError` or `NetworkError`. */
export function createSessionActions({ services, apiClient, sessionManager }) {
  async function authenticate(url, data) {
    /** @type {Schemas['Session']} */
    const session = await apiClient.requestAnonymously({ method: 'POST', url, data });
    await sessionManager.startSession(session);
  }

  function register({ email, password }) {
    const currency = services.locale.getLocale().currencyCode;
    return authenticate('/auth/register', { email, password, currency });
  }

  async function signOut() {
    const tokens = await services.tokenStorage.getTokens();
    await sessionManager.endSession();
    const data = { refreshToken: tokens?.refreshToken };
    // Signing out must work offline, so it neither waits for the revocation nor fails with it.
    apiClient.requestAnonymously({ method: 'POST', url: '/auth/logout', data }).catch(() => {});
  }

  async function requestPasswordReset({ email }) {
    const data = { email };
    await apiClient.requestAnonymously({ method: 'POST', url: '/auth/password-reset', data });
  }

  // The next two calls revoke every token, which a concurrent sync would take for an expiry.
  function changePassword({ password, newPassword }) {
    return sessionManager.runWithSyncPaused(async () => {
      const { accessToken, refreshToken } = await apiClient.request({
        method: 'POST',
        url: '/auth/password-change',
        data: { password, newPassword },
      });
      await services.tokenStorage.setTokens({ accessToken, refreshToken });
    });
  }

  function deleteAccount({ password }) {
    return sessionManager.runWithSyncPaused(async () => {
      const data = { password };
      await apiClient.request({ method: 'POST', url: '/auth/account-deletion', data });
      await sessionManager.endSession();
    });
  }

  return {
    signIn: ({ email, password }) => authenticate('/auth/login', { email, password }),
    register,
    signOut,
    requestPasswordReset,
    confirmPasswordReset: ({ email, code, newPassword }) =>
      authenticate('/auth/password-reset/confirm', { email, code, newPassword }),
    changePassword,
    deleteAccount,
  };
}
