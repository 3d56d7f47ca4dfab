import {inspect} from 'node:util';
import {startSmsServer} from '../../../dev/sms';
import {createHttpSmsGateway} from './smsGateway';

const MESSAGE = {
  apiKey: 'secret-key',
  senderId: 'NODI',
  phone: '01812345678',
  text: 'কোড: 123456 &to=1',
};
let smsServer;

afterEach(() => smsServer.close());

test('posts the message as a form', async () => {
  const messages = [];
  smsServer = await startSmsServer({onMessage: sms => messages.push(sms)});

  await createHttpSmsGateway(smsServer.url).sendSms(MESSAGE);

  expect(messages).toEqual([
    {api_key: 'secret-key', to: '8801812345678', msg: 'কোড: 123456 &to=1', sender_id: 'NODI'},
  ]);
});

test('omits sender_id when senderId is null', async () => {
  const messages = [];
  smsServer = await startSmsServer({onMessage: sms => messages.push(sms)});

  await createHttpSmsGateway(smsServer.url).sendSms({...MESSAGE, senderId: null});

  expect(Object.keys(messages[0])).toEqual(['api_key', 'to', 'msg']);
});

test.each([
  [200, '{"error": 405, "msg": "secret-key is invalid"}', 'HTTP 200 with error 405'],
  [200, 'secret-key', 'HTTP 200 with error null'],
  [500, '{"error": 0}', 'HTTP 500 with error 0'],
])('fails without the API key on status %i with body %s', async (status, body, expectedMessage) => {
  smsServer = await startSmsServer({sendReply: response => response.writeHead(status).end(body)});

  const errorText = await createHttpSmsGateway(smsServer.url).sendSms(MESSAGE).catch(inspect);

  expect(errorText).toContain(expectedMessage);
  expect(errorText).not.toContain('secret-key');
});

test('does not follow a redirect', async () => {
  const onMessage = jest.fn();
  smsServer = await startSmsServer({
    onMessage,
    sendReply: response => response.writeHead(307, {location: '/other'}).end(),
  });

  await expect(createHttpSmsGateway(smsServer.url).sendSms(MESSAGE)).rejects.toMatchObject({
    message: 'fetch failed',
  });
  expect(onMessage).toHaveBeenCalledTimes(1);
});

test('times out when the gateway does not reply', async () => {
  smsServer = await startSmsServer({sendReply: () => {}});

  await expect(createHttpSmsGateway(smsServer.url, 200).sendSms(MESSAGE)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});
