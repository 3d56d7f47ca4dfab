import {EventEmitter, once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import {findCode} from './codeInbox';

const HOST = '127.0.0.1';
const CODE_TIMEOUT_MS = 30_000;

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  code: string | null;
}

interface LocalSmtpServer {
  /** The value for `SMTP_URL`. */
  url: string;
  /** Returns the latest code sent to `email` that no earlier call returned, waiting for one if needed. */
  waitForCode(email: string): Promise<string>;
  close(): Promise<void>;
}

interface SmtpServerOptions {
  /** The default, 0, selects a free port. */
  port?: number;
  onMessage?(mail: ReceivedMail): void;
}

/** Accepts mail on the loopback interface and delivers none of it. */
export async function startSmtpServer({
  port = 0,
  onMessage,
}: SmtpServerOptions = {}): Promise<LocalSmtpServer> {
  const unreadCodes = new Map<string, string | null>();
  const events = new EventEmitter().setMaxListeners(0);

  async function receiveMail(stream: NodeJS.ReadableStream, to: string): Promise<void> {
    const {subject = '', text = ''} = await PostalMime.parse(await buffer(stream));
    const code = findCode(text);
    unreadCodes.set(to, code);
    onMessage?.({to, subject, text, code});
    events.emit('mail');
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      receiveMail(stream, session.envelope.rcptTo[0].address).then(() => callback(), callback);
    },
  });
  smtpServer.on('error', error => console.error(`SMTP server error: ${error.message}`));
  const socketServer = smtpServer.listen(port, HOST);
  await once(socketServer, 'listening');

  return {
    url: `smtp://${HOST}:${(socketServer.address() as AddressInfo).port}`,
    async waitForCode(email) {
      const signal = AbortSignal.timeout(CODE_TIMEOUT_MS);
      let code = unreadCodes.get(email);
      while (!code) {
        await once(events, 'mail', {signal});
        code = unreadCodes.get(email);
      }
      unreadCodes.delete(email);
      return code;
    },
    close: () => new Promise(resolve => smtpServer.close(() => resolve())),
  };
}
