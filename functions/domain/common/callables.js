// What the app and the back office need to call the server.
import { ErrorCode, ShopError } from './errors.js';

export const FUNCTIONS_REGION = 'asia-northeast3';

const CODES_BY_SDK_CODE = {
  'auth/network-request-failed': ErrorCode.OFFLINE,
  'auth/user-disabled': ErrorCode.ACCOUNT_DELETED,
  'auth/user-token-expired': ErrorCode.UNAUTHENTICATED,
  'functions/deadline-exceeded': ErrorCode.TIMEOUT,
  'functions/unauthenticated': ErrorCode.UNAUTHENTICATED,
  'permission-denied': ErrorCode.FORBIDDEN,
  unavailable: ErrorCode.OFFLINE,
};

/** Converts any error, including those of the Firebase client SDK, to a ShopError. */
export function toShopError(error) {
  if (error instanceof ShopError) return error;
  if (error?.details?.code) return new ShopError(error.details.code, error.details.details);
  const shopError = new ShopError(CODES_BY_SDK_CODE[error?.code] ?? ErrorCode.INTERNAL);
  shopError.cause = error;
  return shopError;
}
