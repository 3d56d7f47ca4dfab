import {parseConfig} from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://torit@db.example.com/torit',
  SMTP_URL: 'smtps://mail.example.com',
  DATA_ENCRYPTION_KEY: Buffer.alloc(32, 1).toString('base64'),
};

test('listens on loopback port 3000 by default', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({HOST: '127.0.0.1', PORT: 3000});
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://db.example.com/torit'],
  ['SMTP_URL', undefined],
  ['SMTP_URL', 'mail.example.com'],
  ['DATA_ENCRYPTION_KEY', undefined],
  ['DATA_ENCRYPTION_KEY', ''],
  ['DATA_ENCRYPTION_KEY', 'c2hvcnQ='],
  ['SMS_GATEWAY_URL', 'http://sms.example.com/send'],
  ['SMS_GATEWAY_URL', 'sms'],
  ['PORT', '70000'],
])('refuses %s with value %j', (variableName, value) => {
  expect(() => parseConfig({...ENVIRONMENT, [variableName]: value})).toThrow(`${variableName}: `);
});
