import {createMemoryMailer} from '../../dev/mail';
import {createEmptyTestDatabase, startApiServer} from '../../dev/postgres';

let database;

beforeAll(async () => {
  database = await createEmptyTestDatabase();
});
afterAll(() => database.drop());

test('refuses to start with another encryption key than at the first start', async () => {
  const options = {databaseUrl: database.url, mailer: createMemoryMailer()};
  await (await startApiServer(options)).close();

  const secondStart = startApiServer({...options, encryptionKey: Buffer.alloc(32, 2)});

  await expect(secondStart).rejects.toThrow('DATA_ENCRYPTION_KEY is not the key');
});

test('finishes a request in progress at shutdown and closes its connection', async () => {
  let closing;
  const mailer = {
    async sendMail() {
      closing = apiServer.close();
      await new Promise(resolve => setTimeout(resolve, 100));
    },
  };
  const apiServer = await startApiServer({databaseUrl: database.url, mailer});

  const response = await fetch(`${apiServer.baseUrl}/auth/otp/request`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({email: 'nadia@example.com'}),
  });
  await closing;

  expect([response.status, response.headers.get('connection')]).toEqual([204, 'close']);
});
