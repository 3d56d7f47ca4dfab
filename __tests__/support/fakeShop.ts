import {createFakeDevice, createShopOnDevice} from '../../dev/devices';
import {createFakeClock} from '../../dev/fakes/fakeClock';
import {createFakeServer} from '../../dev/fakeServer';

/** Returns a signed-out device with an empty fake server. Both clocks are at `DEFAULT_TIMESTAMP`. */
export async function setUpSignedOutDevice(serverOptions = {}) {
  const serverClock = createFakeClock();
  const server = await createFakeServer({clock: serverClock, ...serverOptions});
  const device = createFakeDevice(server);
  /** Sets both clocks, so that the device's stays correct. */
  function setTime(timestamp: string) {
    serverClock.setTime(timestamp);
    device.clock.setTime(timestamp);
  }
  return {server, serverClock, device, setTime};
}

/** Returns the owner's device in a new, empty shop: Nodi Gadgets, with the branch Mirpur (BR1). */
export async function setUpShop(serverOptions = {}) {
  const {device, ...serverControls} = await setUpSignedOutDevice(serverOptions);
  return {...serverControls, device: await createShopOnDevice(device)};
}
