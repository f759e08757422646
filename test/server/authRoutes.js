import { assertValidFields, ErrorResponse } from './responses.js';

const PASSWORD_RESET_CODE = '123456';
const MIN_PASSWORD_LENGTH = 8;

function createSession(registry, account, status = 200) {
  const body = {
    accessToken: registry.issueToken(account, 'access'),
    refreshToken: registry.issueToken(account, 'refresh'),
    owner: { id: account.id, email: account.email },
  };
  return { status, body };
}

function assertStrongPassword(body, fieldName) {
  const isTooShort = body[fieldName].length < MIN_PASSWORD_LENGTH;
  assertValidFields({ [fieldName]: isTooShort && 'Use at least 8 characters.' });
}

function assertCurrentPassword(account, body) {
  assertValidFields({ password: body.password !== account.password && 'Wrong password.' });
}

function replacePassword(registry, account, body) {
  assertStrongPassword(body, 'newPassword');
  Object.assign(account, { password: body.newPassword, resetCode: null });
  registry.revokeTokens((grant) => grant.account === account);
  return createSession(registry, account);
}

export const ANONYMOUS_ROUTES = {
  'POST /auth/register'({ registry, body }) {
    assertStrongPassword(body, 'password');
    if (registry.findAccount(body.email)) {
      const message = 'An account with this email already exists.';
      throw new ErrorResponse(409, 'duplicate_email', message, { email: message });
    }
    return createSession(registry, registry.createAccount(body), 201);
  },
  'POST /auth/login'({ registry, body }) {
    const account = registry.findAccount(body.email);
    if (account?.password !== body.password) {
      throw new ErrorResponse(401, 'invalid_credentials', 'Wrong email or password.');
    }
    return createSession(registry, account);
  },
  'POST /auth/refresh'({ registry, body }) {
    const account = registry.authenticateToken(body.refreshToken, 'refresh');
    return { status: 200, body: { accessToken: registry.issueToken(account, 'access') } };
  },
  'POST /auth/logout'({ registry, body }) {
    registry.revokeTokens(({ token }) => token === body.refreshToken);
    return { status: 204 };
  },
  'POST /auth/password-reset'({ registry, body }) {
    const account = registry.findAccount(body.email);
    if (account) {
      account.resetCode = PASSWORD_RESET_CODE;
    }
    return { status: 204 };
  },
  'POST /auth/password-reset/confirm'({ registry, body }) {
    const account = registry.findAccount(body.email);
    const isWrongCode = account?.resetCode !== body.code;
    assertValidFields({ code: isWrongCode && 'This code is wrong or has expired.' });
    return replacePassword(registry, account, body);
  },
};

export const ACCOUNT_ROUTES = {
  'POST /auth/password-change'({ registry, account, body }) {
    assertCurrentPassword(account, body);
    return replacePassword(registry, account, body);
  },
  'POST /auth/account-deletion'({ account, body }) {
    assertCurrentPassword(account, body);
    account.isDeleted = true;
    return { status: 204 };
  },
};
