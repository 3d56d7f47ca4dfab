import {callApi} from '../../../__tests__/support/server';
import {createFakeServer} from '../../../dev/fakeServer';
import {startSmtpServer} from '../../../dev/mail';
import {createSmtpMailer} from './mailer';

const EMAIL = 'nadia@example.com';

test.each([
  ['en', 'Your Torit sign-in code'],
  ['bn', 'তড়িৎ সাইন-ইন কোড'],
])('sends the code over SMTP in language %s', async (language, subject) => {
  const messages = [];
  const smtpServer = await startSmtpServer({onMessage: mail => messages.push(mail)});
  const server = await createFakeServer({mailer: createSmtpMailer(smtpServer.url)});

  await callApi({server}, 'POST /auth/otp/request', {email: EMAIL, language}).finally(
    smtpServer.close,
  );

  expect(messages).toMatchObject([{to: EMAIL, subject, code: expect.stringMatching(/^\d{6}$/)}]);
});

test('reports mail_failed when the SMTP server refuses the message', async () => {
  const smtpServer = await startSmtpServer({
    onMessage() {
      throw new Error('mailbox is full');
    },
  });
  const server = await createFakeServer({mailer: createSmtpMailer(smtpServer.url)});

  const request = callApi({server}, 'POST /auth/otp/request', {email: EMAIL}).finally(
    smtpServer.close,
  );

  await expect(request).rejects.toThrow('502 mail_failed');
});
