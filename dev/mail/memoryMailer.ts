import type {Mailer} from '../../server/src/messaging/mailer';
import {createCodeInbox} from './codeInbox';

export interface MemoryMailer extends Mailer {
  /** Returns the latest code sent to `email`, or throws if there is none. */
  getSignInCode(email: string): string;
}

export function createMemoryMailer(): MemoryMailer {
  const inbox = createCodeInbox();
  return {
    async sendMail({to, text}) {
      inbox.recordMessage(to, text);
    },
    getSignInCode: inbox.getCode,
  };
}
