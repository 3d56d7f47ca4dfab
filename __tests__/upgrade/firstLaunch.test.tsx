import {screen} from '@testing-library/react-native';
import {launchApp} from '../support/appDriver';
import {restoreReleasedDevice} from '../support/releasedDevice';

test("an offline phone opens on Home with the day's gross", async () => {
  const device = await restoreReleasedDevice('ownerDevice');
  device.setConnected(false);

  await launchApp(device);

  expect(await screen.findByText('৳23,150.00')).toBeOnTheScreen();
});
