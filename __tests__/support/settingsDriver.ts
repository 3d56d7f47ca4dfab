import type {FakeDevice} from '../../dev/devices';
import {pressButton, renderApp} from './appDriver';

/** Launches the app, opens Settings and presses each of `buttonNames` in turn. */
export async function openSettings(device: FakeDevice, ...buttonNames: (string | RegExp)[]) {
  await renderApp(device);
  for (const buttonName of ['Settings', ...buttonNames]) {
    await pressButton(buttonName);
  }
}
