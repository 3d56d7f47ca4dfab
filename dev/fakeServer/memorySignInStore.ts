import type {OneTimeCode, SignInStore, SignInToken} from '../../server/src/store/signInStore';

function deleteWhere<Value>(map: Map<string, Value>, isMatch: (value: Value) => boolean): void {
  for (const [key, value] of map) {
    if (isMatch(value)) {
      map.delete(key);
    }
  }
}

export function createMemorySignInStore(): SignInStore {
  const codes = new Map<string, OneTimeCode>();
  const tokens = new Map<string, SignInToken>();
  const counters = new Map<string, {requestCount: number; expiresAt: string}>();
  return {
    async upsertCode(code) {
      codes.set(code.subjectHash, code);
    },
    async incrementCodeAttempts(subjectHash) {
      const code = codes.get(subjectHash);
      if (code) {
        codes.set(subjectHash, {...code, attemptCount: code.attemptCount + 1});
      }
      return codes.get(subjectHash) ?? null;
    },
    async deleteCode(subjectHash) {
      return codes.delete(subjectHash);
    },
    async insertSignInToken(token) {
      tokens.set(token.tokenHash, token);
    },
    async getSignInToken(tokenHash) {
      return tokens.get(tokenHash) ?? null;
    },
    async deleteSignInTokens(columnName, value) {
      deleteWhere(tokens, token => token[columnName] === value);
    },
    async incrementRequestCount(keyHash, currentTime, expiresAt) {
      const storedCounter = counters.get(keyHash);
      const counter =
        storedCounter && storedCounter.expiresAt > currentTime
          ? storedCounter
          : {requestCount: 0, expiresAt};
      counter.requestCount += 1;
      counters.set(keyHash, counter);
      return counter.requestCount;
    },
    async deleteExpiredRecords(cutoffTime) {
      for (const records of [codes, tokens, counters]) {
        deleteWhere<{expiresAt: string}>(records, record => record.expiresAt < cutoffTime);
      }
    },
  };
}
