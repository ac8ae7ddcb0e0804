// Paying, with an idempotency key that outlives a restart.
import { ErrorCode, HOUR_MS, ShopError } from '@showcart/domain';
import { readStoredValue, writeStoredValue } from './deviceStorage';
import { createRandomId } from './ids';

const IDEMPOTENCY_STORAGE_KEY = 'personal:idempotencyKey';

// A key whose order was acknowledged on another device must not replay it for a later purchase.
// Expiry is safe, because the server refuses any new key while an outcome is unseen.
const IDEMPOTENCY_KEY_LIFETIME_MS = HOUR_MS;

// No response arrived, so the order may or may not exist.
const UNKNOWN_OUTCOME_CODES = [ErrorCode.TIMEOUT, ErrorCode.INTERNAL];

function retireIdempotencyKey() {
  return writeStoredValue(IDEMPOTENCY_STORAGE_KEY, null);
}

async function storeIdempotencyKey() {
  const stored = await readStoredValue(IDEMPOTENCY_STORAGE_KEY);
  const isReusable = stored !== null && Date.now() - stored.usedAt < IDEMPOTENCY_KEY_LIFETIME_MS;
  const key = isReusable ? stored.key : createRandomId();
  await writeStoredValue(IDEMPOTENCY_STORAGE_KEY, { key, usedAt: Date.now() });
  return key;
}

async function sendPayRequest(backend, request) {
  const idempotencyKey = await storeIdempotencyKey();
  try {
    return await backend.callFunction('verifyPinAndPay', { ...request, idempotencyKey });
  } catch (error) {
    if (!UNKNOWN_OUTCOME_CODES.includes(error.code)) throw error;
    throw new ShopError(ErrorCode.TIMEOUT, { reason: 'payment' });
  }
}

/** Resolves to `{ orderId, status }`. */
export async function payOrder(backend, request) {
  try {
    return await sendPayRequest(backend, request);
  } catch (error) {
    if (error.code !== ErrorCode.IDEMPOTENCY_CONFLICT) throw error;
    // The key belongs to an earlier order. If that one is unseen, the answer is ORDER_PENDING.
    await retireIdempotencyKey();
    return sendPayRequest(backend, request);
  }
}

/** Records that the shopper saw the order's final outcome, which allows the next payment. */
export async function acknowledgeOrder(backend, orderId) {
  await retireIdempotencyKey();
  await backend.callFunction('acknowledgeOrder', { orderId });
}
