import type {Language} from '@torit/domain';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {FakeDevice} from '../../dev/devices';
import {App} from '../../src/App';
import {SessionController} from '../../src/features/sessionController';
import {saveDisplayPreferences} from '../../src/services/preferences.service';
import {observeQueries, takeMissingTagMessages} from './providedTags';

const PHONE_METRICS = {
  frame: {x: 0, y: 0, width: 360, height: 640},
  insets: {top: 24, right: 0, bottom: 16, left: 0},
};

type Name = string | RegExp;

afterEach(() => {
  const messages = takeMissingTagMessages();
  if (messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
});

/** Runs `action`, such as a change of connectivity, and lets the app process its effects. */
export async function runInApp(action: () => unknown) {
  await act(async () => {
    await action();
  });
}

/** Launches the whole app with the device's stored preferences. Unmounting it ends the process. */
export async function launchApp(
  device: FakeDevice,
  sessionController = new SessionController(device.platform),
) {
  observeQueries(device);
  render(
    <App
      platform={device.platform}
      sessionController={sessionController}
      initialMetrics={PHONE_METRICS}
    />,
  );
  await screen.findAllByRole(/^(button|tab)$/);
}

export async function renderApp(device: FakeDevice, language: Language = 'en') {
  await saveDisplayPreferences(device.platform, {language, themeMode: 'light'});
  await launchApp(device);
}

export async function restartApp(device: FakeDevice) {
  await runInApp(() => screen.unmount());
  await launchApp(device);
}

/** Waits until the element is shown and enabled, then presses it. */
export async function pressElement(role: string, name: Name) {
  const element = await screen.findByRole(role, {name, disabled: false});
  await runInApp(() => {
    fireEvent.press(element);
  });
}

export function pressButton(name: Name) {
  return pressElement('button', name);
}

export function selectOption(name: Name) {
  return pressElement('radio', name);
}

export function openTab(name: Name) {
  return pressElement('tab', name);
}

export async function fillField(label: Name, text: string) {
  const field = await screen.findByLabelText(label);
  await runInApp(() => {
    fireEvent.changeText(field, text);
  });
}

/** Presses the keyboard's return key. */
export async function submitField(label: Name) {
  const field = await screen.findByLabelText(label);
  await runInApp(() => {
    fireEvent(field, 'submitEditing', {nativeEvent: {text: field.props.value}});
  });
}

export async function requestCode(device: FakeDevice, email: string) {
  await fillField('Email', email);
  await pressButton('Send code');
  await screen.findByLabelText('Code');
  return device.server.getSignInCode(email);
}

export async function signInWithEmail(device: FakeDevice, email: string) {
  await fillField('Code', await requestCode(device, email));
  await pressButton('Sign in');
}

export async function fillBusinessForm(overrides: Record<string, string> = {}) {
  const valuesByLabel = {
    'Shop name': 'Nodi Gadgets',
    'Shop handle': 'nodi-gadgets',
    'Your name': 'Nusrat Jahan',
    BIN: '000123456-0101',
    TIN: '123456789012',
    'Branch name': 'Mirpur',
    'Branch address': 'Mirpur 10, Dhaka',
    ...overrides,
  };
  for (const [label, text] of Object.entries(valuesByLabel)) {
    await fillField(label, text);
  }
}
