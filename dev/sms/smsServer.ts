import {once} from 'node:events';
import {createServer, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

const HOST = '127.0.0.1';

/** The form fields of one request: `api_key`, `to`, `msg` and, optionally, `sender_id`. */
type ReceivedSms = Record<string, string>;

interface LocalSmsServer {
  /** The value for `SMS_GATEWAY_URL`. */
  url: string;
  close(): Promise<void>;
}

interface SmsServerOptions {
  onMessage?(sms: ReceivedSms): void;
  /** Replaces the reply that accepts the message. */
  sendReply?(response: ServerResponse): void;
}

function sendAcceptance(response: ServerResponse): void {
  response.setHeader('content-type', 'application/json').end(JSON.stringify({error: 0}));
}

/** An HTTP SMS gateway on a free loopback port that delivers nothing. */
export async function startSmsServer({
  onMessage,
  sendReply = sendAcceptance,
}: SmsServerOptions = {}): Promise<LocalSmsServer> {
  const server = createServer(async (request, response) => {
    const fields = new URLSearchParams(await text(request));
    onMessage?.(Object.fromEntries(fields));
    sendReply(response);
  });
  await once(server.listen(0, HOST), 'listening');
  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}/sendsms`,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
