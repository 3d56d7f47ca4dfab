/** The latest one-time code that each email address or phone number received. */
interface CodeInbox {
  recordMessage(recipient: string, text: string): void;
  /** Throws if `recipient` has received no code. */
  getCode(recipient: string): string;
}

export function findCode(text: string): string | null {
  return /\b\d{6}\b/.exec(text)?.[0] ?? null;
}

export function createCodeInbox(): CodeInbox {
  const codesByRecipient = new Map<string, string | null>();
  return {
    recordMessage(recipient, text) {
      codesByRecipient.set(recipient, findCode(text));
    },
    getCode(recipient) {
      const code = codesByRecipient.get(recipient);
      if (!code) {
        throw new Error(`recipient ${recipient} has received no code`);
      }
      return code;
    },
  };
}
