import {spawn} from 'node:child_process';
import {createSmtpMailer} from '../server/src/messaging/mailer';
import {createHttpSmsGateway} from '../server/src/messaging/smsGateway';
import {DEMO_LOGINS, seedDemoShop} from './demoShop';
import {startSmtpServer} from './mail';
import {createDatabaseIfMissing, getDevDatabaseUrl, startApiServer} from './postgres';
import {VITE_CONFIG_PATH} from './preview/buildPreview';
import {startSmsServer} from './sms';

const API_PORT = Number(process.env.PORT ?? 3000);
const METRO_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);

/** Starts the API with the demo shop and returns its URL. */
async function startBackend(): Promise<string> {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  let isSeeding = true;
  const smtpServer = await startSmtpServer({
    onMessage({to, code}) {
      if (!isSeeding) {
        console.log(`Sign-in code for ${to}: ${code}`);
      }
    },
  });
  const smsServer = await startSmsServer({
    onMessage: ({to, msg}) => console.log(`SMS to ${to}: ${msg}`),
  });
  const {baseUrl} = await startApiServer({
    databaseUrl,
    port: API_PORT,
    mailer: createSmtpMailer(smtpServer.url),
    smsGateway: createHttpSmsGateway(smsServer.url),
  });
  await seedDemoShop({
    baseUrl,
    sendHttpRequest: fetch,
    readSignInCode: email => smtpServer.waitForCode(email),
    currentTime: new Date(),
  });
  isSeeding = false;
  return baseUrl;
}

/** Starts Vite, which forwards `/api` to `apiUrl`, and returns the preview's URL. */
async function startPreview(apiUrl: string): Promise<string | undefined> {
  const {createServer} = await import('vite');
  const viteServer = await createServer({
    configFile: VITE_CONFIG_PATH,
    clearScreen: false,
    server: {
      proxy: {'/api/': {target: apiUrl, rewrite: requestPath => requestPath.slice('/api'.length)}},
    },
  });
  await viteServer.listen();
  return viteServer.resolvedUrls?.local[0];
}

function startMetro(): void {
  const metroProcess = spawn(
    process.execPath,
    ['node_modules/react-native/cli.js', 'start', '--no-interactive', '--port', String(METRO_PORT)],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  process.on('exit', () => metroProcess.kill());
}

async function main(): Promise<void> {
  const apiUrl = await startBackend();
  const previewUrl = await startPreview(apiUrl);
  startMetro();

  console.log(
    `\nPreview  ${previewUrl}\nAPI      ${apiUrl}\nMetro    http://localhost:${METRO_PORT}`,
  );
  console.log(
    '\nSign in with a demo email, or with any other to create a shop. Codes appear here.',
  );
  for (const [role, {email}] of Object.entries(DEMO_LOGINS)) {
    console.log(`  ${role.padEnd(14)}${email}`);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
