import {createTransport} from 'nodemailer';
import {isLoopbackUrl} from './loopback';

const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

/** Requires TLS unless the host of `smtpUrl` is a loopback address. */
export function createSmtpMailer(
  smtpUrl: string,
  fromAddress = `no-reply@${new URL(smtpUrl).hostname}`,
): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !isLoopbackUrl(smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({...message, from: {name: 'Torit', address: fromAddress}});
    },
  };
}
