import {assertReleaseApiBaseUrl} from './releaseApiBaseUrl';

test.each(['https://api.example.com', 'https://example.com:8443/torit/'])('accepts %s', url => {
  expect(() => assertReleaseApiBaseUrl(url)).not.toThrow();
});

test.each([undefined, ''])('says where to set a missing value (%p)', url => {
  expect(() => assertReleaseApiBaseUrl(url)).toThrow('Set it in the environment or in .env.');
});

test.each([
  'http://api.example.com',
  'api.example.com',
  'https://',
  'https://example.com:port',
  'https://user:secret@example.com',
  'https://example.com?tenant=1',
  'https://example.com ',
])('rejects %p', url => {
  expect(() => assertReleaseApiBaseUrl(url)).toThrow('API_BASE_URL must be an https URL');
});
