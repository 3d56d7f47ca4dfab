import {z} from 'zod';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface SmsMessage {
  apiKey: string;
  /** Null sends from the gateway's own number. The gateway refuses an id that it has not approved. */
  senderId: string | null;
  /** In the form `01XXXXXXXXX`. */
  phone: string;
  text: string;
}

export interface SmsGateway {
  /** Throws unless the gateway accepts the message. The error never contains `apiKey`. */
  sendSms(message: SmsMessage): Promise<void>;
}

const replySchema = z.object({error: z.number()});

/** A reply may echo the API key, and a JSON syntax error quotes its input, so only the code is kept. */
async function readErrorCode(response: Response): Promise<number | null> {
  const body: unknown = await response.json().catch(() => null);
  return replySchema.safeParse(body).data?.error ?? null;
}

/** Follows the `sendsms` API of Alpha SMS (sms.net.bd). */
export function createHttpSmsGateway(
  gatewayUrl: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): SmsGateway {
  return {
    async sendSms({apiKey, senderId, phone, text}) {
      const response = await fetch(gatewayUrl, {
        method: 'POST',
        body: new URLSearchParams({
          api_key: apiKey,
          to: `88${phone}`,
          msg: text,
          ...(senderId !== null && {sender_id: senderId}),
        }),
        // Following a redirect would send the API key to another address.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      // A failure can arrive with HTTP 200.
      const errorCode = await readErrorCode(response);
      if (!response.ok || errorCode !== 0) {
        throw new Error(`SMS gateway returned HTTP ${response.status} with error ${errorCode}`);
      }
    },
  };
}
