// The steps before every callable's handler: authorisation, then input validation.
import { ValidationError } from 'yup';
import { ErrorCode, ShopError } from '../domain/index.js';
import { readDocument } from './documents.js';
import { assertActiveUser, getUserRef } from './users.js';

/**
 * Access levels:
 * - "public": anyone; `caller.userId` may be null.
 * - "signedIn": a valid token. The handler must call assertActiveUser on its own read.
 * - "shopper": an active account, loaded into `caller.user`.
 * - "operator": an `operators` document, read on each call so that revocation is immediate.
 */
async function authorizeCaller({ db }, access, { auth, ipAddress }) {
  const caller = { userId: auth?.uid ?? null, token: auth?.token ?? null, ipAddress };
  if (access === 'public') return caller;
  if (!caller.userId) throw new ShopError(ErrorCode.UNAUTHENTICATED);

  switch (access) {
    case 'signedIn':
      return caller;
    case 'shopper': {
      const user = await readDocument(getUserRef(db, caller.userId));
      assertActiveUser(user);
      return { ...caller, user };
    }
    case 'operator': {
      const operator = await readDocument(db.collection('operators').doc(caller.userId));
      if (!operator) throw new ShopError(ErrorCode.FORBIDDEN);
      return { ...caller, operator };
    }
    default:
      throw new Error(`Unknown callable access level: ${access}`);
  }
}

/** Casts `data` with a yup schema. The error names the field and never its value. */
export function validateInput(schema, data) {
  try {
    return schema.validateSync(data ?? {}, { stripUnknown: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new ShopError(ErrorCode.INVALID_INPUT, { path: error.path, rule: error.type });
  }
}

export async function invokeCallable(context, callable, request) {
  const caller = await authorizeCaller(context, callable.access, request);
  const input = validateInput(callable.schema, request.data);
  return callable.handle(context, caller, input);
}
