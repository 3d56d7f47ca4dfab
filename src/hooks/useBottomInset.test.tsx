import {act, renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard, Platform} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {useBottomInset} from './useBottomInset';

const INSETS = {top: 24, right: 0, bottom: 16, left: 0};

function renderBottomInset() {
  const wrapper = props => <SafeAreaInsetsContext value={INSETS} {...props} />;
  return renderHook(useBottomInset, {wrapper}).result;
}

function emitKeyboardEvent(eventName, height = 0) {
  act(() => DeviceEventEmitter.emit(eventName, {endCoordinates: {height}}));
}

beforeEach(() => {
  if (Keyboard.isVisible()) {
    emitKeyboardEvent('keyboardDidHide');
  }
});

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  ['ios', 260],
  ['android', 276],
])('on %s, covers %d dp for a keyboard of 260 dp', (systemName, expectedInset) => {
  jest.replaceProperty(Platform, 'OS', systemName);
  const inset = renderBottomInset();

  emitKeyboardEvent('keyboardDidShow', 260);

  expect(inset.current).toBe(expectedInset);
});

test('covers a keyboard that was open before the mount', () => {
  emitKeyboardEvent('keyboardDidShow', 260);

  expect(renderBottomInset().current).toBe(260);
});

test('covers only the system bar after the keyboard closes', () => {
  const inset = renderBottomInset();
  emitKeyboardEvent('keyboardDidShow', 260);

  emitKeyboardEvent('keyboardDidHide');

  expect(inset.current).toBe(16);
});
