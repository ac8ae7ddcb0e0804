// The secure-token endpoint of Firebase Authentication's REST API.
import { ErrorCode, SECOND_MS, ShopError } from '@showcart/domain';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

const CODES_BY_REFUSAL = {
  INVALID_REFRESH_TOKEN: ErrorCode.UNAUTHENTICATED,
  TOKEN_EXPIRED: ErrorCode.UNAUTHENTICATED,
  USER_DISABLED: ErrorCode.ACCOUNT_DELETED,
  USER_NOT_FOUND: ErrorCode.ACCOUNT_DELETED,
};

async function postForm(url, body) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  try {
    return await fetch(url, { method: 'POST', headers, body, signal: controller.signal });
  } catch {
    throw new ShopError(controller.signal.aborted ? ErrorCode.TIMEOUT : ErrorCode.OFFLINE);
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves to an ID token, or rejects with a ShopError. */
export async function exchangeRefreshToken(tokenUrl, refreshToken) {
  const body = `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`;
  const response = await postForm(tokenUrl, body);
  const { id_token: idToken, error } = await response.json();
  if (!response.ok) throw new ShopError(CODES_BY_REFUSAL[error?.message] ?? ErrorCode.INTERNAL);
  return idToken;
}
