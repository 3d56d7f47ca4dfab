import {render, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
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
