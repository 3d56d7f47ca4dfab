import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {createShopOnServer, pushOp, stockShop} from '../../__tests__/support/server';
import {startSmtpServer} from '../../dev/mail';
import {createEmptyTestDatabase} from '../../dev/postgres';

let database;
let smtpServer;
let serverProcess;

beforeAll(async () => {
  database = await createEmptyTestDatabase();
  smtpServer = await startSmtpServer();
});
afterEach(() => serverProcess.kill('SIGKILL'));
afterAll(() => Promise.all([database.drop(), smtpServer.close()]));

function spawnServer(overrides) {
  serverProcess = spawn(process.execPath, ['--import', 'tsx', path.join(__dirname, 'main.ts')], {
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      SMTP_URL: smtpServer.url,
      DATA_ENCRYPTION_KEY: Buffer.alloc(32, 1).toString('base64'),
      HOST: '127.0.0.1',
      PORT: '0',
      ...overrides,
    },
  });
}

async function waitForBaseUrl() {
  const [line] = await once(createInterface(serverProcess.stdout), 'line');
  return JSON.parse(line).msg.replace('Server listening at ', '');
}

test('refuses to start without its secrets and names them', async () => {
  spawnServer({DATABASE_URL: '', SMTP_URL: '', DATA_ENCRYPTION_KEY: ''});

  const [errorOutput, [exitCode]] = await Promise.all([
    text(serverProcess.stderr),
    once(serverProcess, 'exit'),
  ]);

  expect(exitCode).toBe(1);
  expect(errorOutput).toMatch(/DATABASE_URL.*SMTP_URL.*DATA_ENCRYPTION_KEY/s);
});

test('migrates an empty database and serves a sign-in and a sale', async () => {
  spawnServer();
  const server = {
    baseUrl: await waitForBaseUrl(),
    sendHttpRequest: fetch,
    getSignInCode: smtpServer.waitForCode,
  };
  const owner = await createShopOnServer(server);
  const {buildPhoneSale} = await stockShop(owner);

  const result = await pushOp(owner, 'sale.create', buildPhoneSale('A1'));

  expect(result.documentNo).toBe('BR1-2026-27-000001');
});

test('exits with code 0 on SIGTERM', async () => {
  spawnServer();
  await fetch(`${await waitForBaseUrl()}/health`);

  serverProcess.kill('SIGTERM');

  expect(await once(serverProcess, 'exit')).toEqual([0, null]);
});
