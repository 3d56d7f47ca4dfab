import {verifyEmail} from '../../dev/devices';
import {createFakeServer} from '../../dev/fakeServer';
import {DEFAULT_RATE_LIMITS} from '../../server/src/security/rateLimits';
import {deleteCredentials} from '../../src/session/credentials';
import {restoreReleasedDevice} from '../support/releasedDevice';
import {setUpUpgradedServer} from '../support/releasedServer';
import {sendRequest} from '../support/server';

const RELEASED_OWNER_EMAIL = 'owner@example.com';

const getServer = setUpUpgradedServer();

test("a stranger's requests do not block a phone that signed out with the released app", async () => {
  const server = await createFakeServer({
    store: getServer().store,
    rateLimits: {...DEFAULT_RATE_LIMITS, codeRequestsPerEmail: 1},
  });
  const device = await restoreReleasedDevice('ownerDevice', server);
  await deleteCredentials(device.platform);
  await sendRequest({server}, 'POST /auth/otp/request', {email: RELEASED_OWNER_EMAIL});

  const {memberships} = await verifyEmail(device, RELEASED_OWNER_EMAIL).finally(server.close);

  expect(memberships).toMatchObject([{staff: {roles: ['owner']}}]);
});
