import type {SmsGateway} from '../../server/src/messaging/smsGateway';
import {createCodeInbox} from '../mail/codeInbox';

interface MemorySmsGateway extends SmsGateway {
  /** Returns the latest code sent to `phone` (`01XXXXXXXXX`), or throws if there is none. */
  getSmsCode(phone: string): string;
  setSmsFailing(isFailing: boolean): void;
}

export function createMemorySmsGateway(): MemorySmsGateway {
  const inbox = createCodeInbox();
  let isSmsFailing = false;
  return {
    async sendSms({phone, text}) {
      if (isSmsFailing) {
        throw new Error('the SMS gateway is set to fail');
      }
      inbox.recordMessage(phone, text);
    },
    getSmsCode: inbox.getCode,
    setSmsFailing(isFailing) {
      isSmsFailing = isFailing;
    },
  };
}
