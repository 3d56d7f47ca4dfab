import {z} from 'zod';
import {isLoopbackUrl} from './messaging/loopback';
import {ENCRYPTION_KEY_BYTE_COUNT} from './security/dataCipher';

const environmentSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z.url({protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL'}),
  DATA_ENCRYPTION_KEY: z
    .base64('must be base64; generate it with `openssl rand -base64 32`')
    .transform(text => Buffer.from(text, 'base64'))
    .refine(
      key => key.length === ENCRYPTION_KEY_BYTE_COUNT,
      `must decode to ${ENCRYPTION_KEY_BYTE_COUNT} bytes`,
    ),
  MAIL_FROM: z.email('must be an email address').optional(),
  SMS_GATEWAY_URL: z
    .url({protocol: /^https?$/, error: 'must be an https:// URL', abort: true})
    .refine(url => url.startsWith('https:') || isLoopbackUrl(url), 'must be an https:// URL')
    .optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().positive().optional(),
});

type Config = z.output<typeof environmentSchema>;

/** Throws an error that names each invalid variable, without its value. An empty variable is unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const {data, error} = environmentSchema.safeParse(Object.fromEntries(variables));
  if (error) {
    const issueMessages = error.issues.map(issue => `  ${issue.path.join()}: ${issue.message}`);
    throw new Error(['Invalid configuration:', ...issueMessages].join('\n'));
  }
  return data;
}
