import {fireEvent, render, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {AppModal} from './AppModal';

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  ['ios', 1],
  ['android', 2],
])('on %s, two nested modals present %d native modals', (systemName, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', systemName);

  render(
    <AppModal onClose={jest.fn()}>
      <AppModal onClose={jest.fn()} />
    </AppModal>,
  );

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(expectedCount);
});

test('on iOS, an overlay that mounts with its parent mounts again once the parent is shown', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  render(
    <AppModal onClose={jest.fn()}>
      <AppModal onClose={jest.fn()} />
    </AppModal>,
  );
  const initialOverlay = screen.UNSAFE_getByType(FullWindowOverlay);

  fireEvent(screen.UNSAFE_getByType(Modal), 'show');

  expect(screen.UNSAFE_getByType(FullWindowOverlay) === initialOverlay).toBe(false);
});
