import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {setUpSignedOutDevice} from '../../__tests__/support/fakeShop';
import {PlatformContext} from '../context/PlatformContext';
import {PreferencesProvider} from '../context/PreferencesContext';
import {FormScrollView} from './FormScrollView';
import {TextField} from './TextField';

let device;
let offsets;

function Form({errorMessage}) {
  return (
    <PlatformContext value={device.platform}>
      <PreferencesProvider>
        <FormScrollView>
          <TextField label="Name" errorMessage={errorMessage} />
        </FormScrollView>
      </PreferencesProvider>
    </PlatformContext>
  );
}

function setViewportHeight(height) {
  fireEvent(screen.getByLabelText('Name'), 'layout', {nativeEvent: {layout: {height}}});
}

function focusInput(inputTop) {
  const measureLayout = (_ancestor, onSuccess) => onSuccess(0, inputTop, 320, 48);
  // fireEvent stops at the first handler, whereas a phone's event bubbles up to the form.
  for (const element of [screen.getByLabelText('Name'), screen.getByText('Name')]) {
    fireEvent(element, 'focus', {target: {measureLayout}});
  }
}

beforeEach(async () => {
  ({device} = await setUpSignedOutDevice());
  render(<Form />);
  await screen.findByLabelText('Name');
  offsets = [];
  screen.UNSAFE_getByType(ScrollView).instance.scrollTo = ({y}) => offsets.push(y);
});

test.each([
  ['scrolls to an input that the keyboard covers', 400, [180]],
  ['does not scroll for an input above the keyboard', 100, []],
])('%s', (_name, inputTop, expectedOffsets) => {
  setViewportHeight(560);
  focusInput(inputTop);

  setViewportHeight(300);

  expect(offsets).toEqual(expectedOffsets);
});

test('scrolls to the error of an input that is focused at the bottom edge', () => {
  setViewportHeight(560);
  focusInput(512);

  screen.rerender(<Form errorMessage="This is required" />);

  expect(offsets).toEqual([32]);
});
