import {createFakeDevice, createShopOnDevice} from '../../dev/devices';
import {createFakeClock} from '../../dev/fakes/fakeClock';
import {createFakeServer} from '../../dev/fakeServer';

/** Returns a signed-out device with an empty fake server. Both clocks are at `DEFAULT_TIMESTAMP`. */
export async function setUpSignedOutDevice(serverOptions = {}) {
  const serverClock = createFakeClock();
  const server = await createFakeServer({clock: serverClock, ...serverOptions});
  return {server, serverClock, device: createFakeDevice(server)};
}

/** Returns the owner's device in a new, empty shop: Nodi Gadgets, with the branch Mirpur (BR1). */
export async function setUpShop(serverOptions = {}) {
  const {device, ...serverControls} = await setUpSignedOutDevice(serverOptions);
  return {...serverControls, device: await createShopOnDevice(device)};
}
