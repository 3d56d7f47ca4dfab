import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView, TextInput} from 'react-native';
import {FormScrollView} from './FormScrollView';

test.each([
  ['scrolls to an input that the keyboard covers', 400, [180]],
  ['does not scroll for an input above the keyboard', 100, []],
])('%s', (_name, inputTop, expectedOffsets) => {
  render(
    <FormScrollView>
      <TextInput aria-label="Name" />
    </FormScrollView>,
  );
  const input = screen.getByLabelText('Name');
  const offsets = [];
  screen.UNSAFE_getByType(ScrollView).instance.scrollTo = ({y}) => offsets.push(y);
  const measureLayout = (_ancestor, onSuccess) => onSuccess(0, inputTop, 320, 48);
  fireEvent(input, 'layout', {nativeEvent: {layout: {height: 560}}});
  fireEvent(input, 'focus', {target: {measureLayout}});

  fireEvent(input, 'layout', {nativeEvent: {layout: {height: 300}}});

  expect(offsets).toEqual(expectedOffsets);
});
