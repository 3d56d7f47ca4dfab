export interface OneTimeCode {
  /** The hash of the email address or seller that the code verifies. */
  subjectHash: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: string;
}

/** A token that proves an email address and is not yet bound to a business. */
export interface SignInToken {
  id: string;
  tokenHash: string;
  email: string;
  expiresAt: string;
}

/** The short-lived records that belong to no business. Each method is atomic. */
export interface SignInStore {
  /** Replaces any code with the same `subjectHash`. */
  upsertCode(code: OneTimeCode): Promise<void>;
  /** Increments `attemptCount` and returns the updated code. */
  incrementCodeAttempts(subjectHash: string): Promise<OneTimeCode | null>;
  /** Returns whether this call deleted a code. */
  deleteCode(subjectHash: string): Promise<boolean>;

  insertSignInToken(token: SignInToken): Promise<void>;
  getSignInToken(tokenHash: string): Promise<SignInToken | null>;
  deleteSignInTokens(columnName: 'tokenHash' | 'email', value: string): Promise<void>;

  /**
   * Returns the count including this request. A counter that is absent or has expired at
   * `currentTime` restarts at 1 and lasts until `expiresAt`.
   */
  incrementRequestCount(keyHash: string, currentTime: string, expiresAt: string): Promise<number>;

  /** Deletes the codes, tokens and counters that expired before `cutoffTime`. */
  deleteExpiredRecords(cutoffTime: string): Promise<void>;
}
