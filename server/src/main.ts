import {parseConfig} from './config';
import {createSmtpMailer} from './messaging/mailer';
import {createHttpSmsGateway} from './messaging/smsGateway';
import {startServer} from './startServer';

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await startServer({
    databaseUrl: config.DATABASE_URL,
    databasePoolSize: config.DATABASE_POOL_SIZE,
    host: config.HOST,
    port: config.PORT,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    smsGateway: config.SMS_GATEWAY_URL ? createHttpSmsGateway(config.SMS_GATEWAY_URL) : null,
    clock: {getCurrentTime: () => new Date()},
    encryptionKey: config.DATA_ENCRYPTION_KEY,
    trustedProxies: config.TRUSTED_PROXIES,
    logStream: process.stdout,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close().catch(exitWithError));
  }
}

function exitWithError(error: unknown): never {
  console.error(error);
  process.exit(1);
}

runServer().catch(exitWithError);
