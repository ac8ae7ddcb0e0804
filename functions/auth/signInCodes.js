// Issues and checks sign-in codes. The code and its destination are stored only as keyed hashes.
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { readDocument } from '../core/documents.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import {
  DAY_MS,
  ErrorCode,
  isEmailDestination,
  MINUTE_MS,
  ShopError,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from '../domain/index.js';
import { buildCodeMessage } from './codeMessages.js';

const MAX_CODE_ATTEMPTS = 5;

const CALLER_LIMIT = { name: 'codesPerCaller', maxCount: 60, windowMs: 10 * MINUTE_MS };
const DESTINATION_LIMIT = { name: 'codesPerDestination', maxCount: 5, windowMs: 10 * MINUTE_MS };
const DAILY_DESTINATION_LIMIT = { name: 'dailyCodes', maxCount: 30, windowMs: DAY_MS };
const CHECK_LIMIT = { name: 'codeChecks', maxCount: 300, windowMs: 10 * MINUTE_MS };

function computeKeyedHash({ keys }, text) {
  return createHmac('sha256', keys.signInCode).update(text).digest('hex');
}

function hashCode(context, destination, code) {
  return computeKeyedHash(context, `code:${destination}:${code}`);
}

function getCodeRef(context, destination) {
  const codeId = computeKeyedHash(context, `destination:${destination}`);
  return context.db.collection('signInCodes').doc(codeId);
}

async function deliverMessage({ mail, sms, logger }, destination, { subject, text }) {
  try {
    if (isEmailDestination(destination)) await mail.sendMail({ to: destination, subject, text });
    else await sms.sendSms({ to: destination, text });
  } catch (error) {
    // An SMTP refusal quotes the recipient, which must stay out of the log.
    const cause = error.message.replaceAll(destination, '[destination]');
    logger.error('Sign-in code delivery failed', { cause });
    throw new ShopError(ErrorCode.DELIVERY_FAILED);
  }
}

/** Replaces any earlier code. It reads no account, so it cannot reveal whether one exists. */
export async function sendSignInCode(context, caller, { destination, language }) {
  if (!isEmailDestination(destination) && !context.sms) {
    throw new ShopError(ErrorCode.NOT_CONFIGURED);
  }
  await enforceRateLimit(context, CALLER_LIMIT, caller.ipAddress);
  await enforceRateLimit(context, DESTINATION_LIMIT, destination);
  await enforceRateLimit(context, DAILY_DESTINATION_LIMIT, destination);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await getCodeRef(context, destination).set({
    codeHash: hashCode(context, destination, code),
    attemptsLeft: MAX_CODE_ATTEMPTS,
    expireAt: Timestamp.fromMillis(context.getNow() + SIGN_IN_CODE_LIFETIME_MS),
  });
  await deliverMessage(context, destination, buildCodeMessage(code, language));
  return {};
}

/** Uses up the code, or throws CODE_WRONG or CODE_EXPIRED. */
export async function consumeSignInCode(context, caller, { destination, code }) {
  await enforceRateLimit(context, CHECK_LIMIT, caller.ipAddress);
  const codeRef = getCodeRef(context, destination);
  const submittedHash = Buffer.from(hashCode(context, destination, code));

  // The result is returned only after the attempt is committed, so parallel guesses all count.
  const errorCode = await context.db.runTransaction(async (transaction) => {
    const storedCode = await readDocument(codeRef, transaction);
    if (!storedCode || context.getNow() >= storedCode.expireAt.toMillis()) {
      return ErrorCode.CODE_EXPIRED;
    }
    const isMatch = timingSafeEqual(Buffer.from(storedCode.codeHash), submittedHash);
    const attemptsLeft = storedCode.attemptsLeft - 1;
    if (!isMatch && attemptsLeft > 0) {
      transaction.update(codeRef, { attemptsLeft });
      return ErrorCode.CODE_WRONG;
    }
    transaction.delete(codeRef);
    return isMatch ? null : ErrorCode.CODE_EXPIRED;
  });
  if (errorCode) throw new ShopError(errorCode);
}
