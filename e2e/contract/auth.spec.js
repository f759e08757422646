import { describeBothServers, expect, test } from './fixtures.js';

const NEW_PASSWORD = 'another-long-password';

function buildFieldError(fieldName) {
  return {
    status: 422,
    body: { code: 'validation_failed', fields: { [fieldName]: expect.any(String) } },
  };
}

describeBothServers(() => {
  test('login ignores the case of the email', async ({ api }) => {
    const { email, password } = api.credentials;

    expect(await api.post('/auth/login', { email: email.toUpperCase(), password })).toEqual({
      status: 200,
      body: {
        accessToken: expect.any(String),
        refreshToken: expect.any(String),
        owner: { id: api.session.owner.id, email },
      },
    });
  });

  test('login with a wrong password is 401', async ({ api }) => {
    const response = await api.post('/auth/login', { ...api.credentials, password: 'wrong' });

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
  });

  test('a second registration of an email is 409', async ({ api }) => {
    const response = await api.post('/auth/register', api.credentials);

    expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_email' } });
  });

  test('registration with a short password is 422', async ({ api }) => {
    const response = await api.post('/auth/register', { email: 'a@example.com', password: 'x7!' });

    expect(response).toMatchObject(buildFieldError('password'));
  });

  test('refresh returns only an access token', async ({ api }) => {
    const response = await api.post('/auth/refresh', api.session);

    expect(response).toEqual({ status: 200, body: { accessToken: expect.any(String) } });
  });

  test('logout revokes the refresh token', async ({ api }) => {
    await api.post('/auth/logout', api.session);

    const response = await api.post('/auth/refresh', api.session);

    expect(response).toMatchObject({ status: 401, body: { code: 'not_authenticated' } });
  });

  test('a password change revokes the access token', async ({ api }) => {
    await api.post('/auth/password-change', { ...api.credentials, newPassword: NEW_PASSWORD });

    expect((await api.pullChanges()).status).toBe(401);
  });

  test('a reset request for an unknown email is 204', async ({ api }) => {
    expect((await api.post('/auth/password-reset', { email: 'b@example.com' })).status).toBe(204);
  });

  test('a reset code that was never issued is 422', async ({ api }) => {
    const body = { email: api.credentials.email, code: '000000', newPassword: NEW_PASSWORD };

    const response = await api.post('/auth/password-reset/confirm', body);

    expect(response).toMatchObject(buildFieldError('code'));
  });

  test('account deletion with a wrong password is 422', async ({ api }) => {
    const response = await api.post('/auth/account-deletion', { password: 'wrong' });

    expect(response).toMatchObject(buildFieldError('password'));
  });

  test('refresh after account deletion is account_deleted', async ({ api }) => {
    await api.post('/auth/account-deletion', api.credentials);

    const response = await api.post('/auth/refresh', api.session);

    expect(response).toMatchObject({ status: 401, body: { code: 'account_deleted' } });
  });
});
