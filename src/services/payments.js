// Paying, with an idempotency key that outlives a restart.
import { ErrorCode, ShopError } from '@showcart/domain';
import { readStoredValue, writeStoredValue } from './deviceStorage';
import { createRandomId } from './ids';

const IDEMPOTENCY_STORAGE_KEY = 'personal:idempotencyKey';

// No response arrived, so the order may or may not exist.
const UNKNOWN_OUTCOME_CODES = [ErrorCode.TIMEOUT, ErrorCode.INTERNAL];

function retireIdempotencyKey() {
  return writeStoredValue(IDEMPOTENCY_STORAGE_KEY, null);
}

async function sendPayRequest(backend, request) {
  const idempotencyKey = (await readStoredValue(IDEMPOTENCY_STORAGE_KEY)) ?? createRandomId();
  await writeStoredValue(IDEMPOTENCY_STORAGE_KEY, idempotencyKey);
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
    // The key belongs to an earlier order, perhaps acknowledged on another device. A new key is
    // safe: the server refuses it for as long as that order's outcome is unseen.
    await retireIdempotencyKey();
    return sendPayRequest(backend, request);
  }
}

/** Records that the shopper saw the order's final outcome, which allows the next payment. */
export async function acknowledgeOrder(backend, orderId) {
  await retireIdempotencyKey();
  await backend.callFunction('acknowledgeOrder', { orderId });
}
