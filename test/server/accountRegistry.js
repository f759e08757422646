import { randomUUID } from 'node:crypto';

import { createOwnerDatabase } from './ownerDatabase.js';
import { ErrorResponse } from './responses.js';
import { SETTINGS_ID } from '../../src/domain/entities.js';
import { SETTINGS_DEFAULTS } from '../../src/domain/settings.js';

const UNIX_EPOCH = new Date(0).toISOString();

/** Holds the accounts and their tokens. A token's `kind` is `access` or `refresh`. */
export function createAccountRegistry() {
  const accounts = [];
  const grantsByToken = new Map();

  function createAccount({ email, password, currency = SETTINGS_DEFAULTS.currency }) {
    const database = createOwnerDatabase();
    const account = { id: randomUUID(), email: email.toLowerCase(), password, database };
    database.writeRecord('settings', {
      ...SETTINGS_DEFAULTS,
      currency,
      id: SETTINGS_ID,
      ownerId: account.id,
      createdAt: UNIX_EPOCH,
      updatedAt: UNIX_EPOCH,
      deletedAt: null,
    });
    accounts.push(account);
    return account;
  }

  function issueToken(account, kind) {
    const token = `${kind}-token-${grantsByToken.size + 1}`;
    grantsByToken.set(token, { token, account, kind, isRevoked: false });
    return token;
  }

  function authenticateToken(token, kind) {
    const grant = grantsByToken.get(token);
    if (grant?.account.isDeleted) {
      throw new ErrorResponse(401, 'account_deleted', 'This account was deleted.');
    }
    if (grant?.kind !== kind || grant.isRevoked) {
      throw new ErrorResponse(401, 'not_authenticated', 'Sign in again to continue.');
    }
    return grant.account;
  }

  return {
    accounts,
    createAccount,
    findAccount: (email) =>
      accounts.find((account) => account.email === email.toLowerCase() && !account.isDeleted),
    issueToken,
    authenticateToken,
    revokeTokens(isMatch) {
      [...grantsByToken.values()].filter(isMatch).forEach((grant) => (grant.isRevoked = true));
    },
  };
}
