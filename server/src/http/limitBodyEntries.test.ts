import {createShopOnServer, sendRequest} from '../../../__tests__/support/server';
import {createFakeServer} from '../../../dev/fakeServer';

test.each([
  ['a million operations', Array(1_000_000).fill({})],
  ['a payload with 5,001 lines', [{id: 'a', payload: {lines: Array(5_001).fill({})}}]],
  ['300,000 nested values', [{id: 'a', payload: {lines: Array(100).fill(Array(3_000).fill(0))}}]],
])('refuses a push of %s before validating it', async (_description, operations) => {
  const owner = await createShopOnServer(await createFakeServer());

  expect(await sendRequest(owner, 'POST /sync/outbox', {operations})).toEqual({
    status: 413,
    body: {
      code: 'payload_too_large',
      message: 'body exceeds 5000 entries in a collection or 250000 in total',
    },
  });
});
