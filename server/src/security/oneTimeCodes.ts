import {randomInt} from 'node:crypto';
import {ApiError} from '@torit/domain';
import {getTimestamp, type ServerContext} from '../serverContext';

const CODE_LIFETIME_MS = 10 * 60 * 1000;
const MAX_ATTEMPT_COUNT = 5;
/** An expired code stays this long, so that a late attempt gets `code_expired`. */
const EXPIRED_RECORD_RETENTION_MS = 24 * 60 * 60 * 1000;

/** Sends a random six-digit code. It replaces the earlier code of `subject` unless `sendCode` throws. */
export async function issueCode(
  {store, cipher, clock}: ServerContext,
  subject: string,
  sendCode: (code: string) => Promise<void>,
): Promise<void> {
  await store.deleteExpiredRecords(getTimestamp(clock, -EXPIRED_RECORD_RETENTION_MS));
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await sendCode(code);
  await store.upsertCode({
    subjectHash: cipher.hashSecret(subject),
    codeHash: cipher.hashSecret(`${subject}/${code}`),
    attemptCount: 0,
    expiresAt: getTimestamp(clock, CODE_LIFETIME_MS),
  });
}

/** Deletes the code of `subject` if it equals `code`, or throws `code_invalid` or `code_expired`. */
export async function consumeCode(
  {store, cipher, clock}: ServerContext,
  subject: string,
  code: string,
): Promise<void> {
  const subjectHash = cipher.hashSecret(subject);
  const storedCode = await store.incrementCodeAttempts(subjectHash);
  if (
    storedCode &&
    (storedCode.attemptCount > MAX_ATTEMPT_COUNT || storedCode.expiresAt <= getTimestamp(clock))
  ) {
    throw new ApiError(
      'code_expired',
      `code has expired or had ${MAX_ATTEMPT_COUNT} failed attempts`,
    );
  }
  const isMatch = storedCode?.codeHash === cipher.hashSecret(`${subject}/${code}`);
  // Of two concurrent requests with the right code, only one deletes it.
  if (!isMatch || !(await store.deleteCode(subjectHash))) {
    throw new ApiError('code_invalid', 'code is wrong or already used');
  }
}
