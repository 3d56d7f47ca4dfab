import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, runInApp} from './appDriver';

export async function enterPin(pin: string) {
  await screen.findByLabelText('0 of 4 digits entered');
  for (const digit of pin) {
    // The sheet is rendered last, and the screen behind it can show the same digit.
    await runInApp(() => fireEvent.press(screen.getAllByText(digit).at(-1)));
  }
}

export function findActiveStaffButton(staffName: string) {
  return screen.findByRole('button', {name: `${staffName} is working. Switch person`});
}

/** Chooses `staffName` on the lock screen or in the open list of staff. */
export async function unlockAs(staffName: string, pin: string) {
  await pressButton(new RegExp(`${staffName}(?! is working)`));
  await enterPin(pin);
}

export function openStaffList() {
  return pressButton(/Switch person/);
}
