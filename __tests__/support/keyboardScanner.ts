import {fireEvent, screen} from '@testing-library/react-native';
import {runInApp} from './appDriver';

/** Replaces the selected text of a field with `text`, one key every `intervalMs`, then sends Enter. */
export async function sendKeys(label: string, text: string, intervalMs: number) {
  const field = await screen.findByLabelText(label);
  for (const [index, key] of [...text].entries()) {
    const nativeEvent = {text: index === 0 ? key : field.props.value + key};
    await runInApp(() => {
      fireEvent(field, 'change', {nativeEvent, timeStamp: index * intervalMs});
      fireEvent.changeText(field, nativeEvent.text);
    });
  }
  const submitEvent = {nativeEvent: {text: field.props.value}, timeStamp: text.length * intervalMs};
  await runInApp(() => fireEvent(field, 'submitEditing', submitEvent));
}

/** Scans `codes` into a field that is never cleared between them, as happens on Android. */
export async function scanWithoutClearing(label: string, codes: string[]) {
  const field = await screen.findByLabelText(label);
  let nativeText = '';
  await runInApp(() => {
    for (const code of codes) {
      for (const key of code) {
        nativeText += key;
        fireEvent.changeText(field, nativeText);
      }
      fireEvent(field, 'submitEditing', {nativeEvent: {text: nativeText}});
    }
  });
}
