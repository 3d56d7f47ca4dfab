import type {InputBoxProps} from './InputBox';

/** The keyboard and autofill settings of each type of text field. */
export const INPUT_PRESETS = {
  text: {autoCapitalize: 'words', autoCorrect: false},
  note: {multiline: true, returnKeyType: 'default', submitBehavior: 'newline'},
  personName: {autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false},
  address: {autoCapitalize: 'words', autoComplete: 'street-address'},
  email: {inputMode: 'email', autoCapitalize: 'none', autoComplete: 'email', autoCorrect: false},
  phone: {inputMode: 'tel', autoComplete: 'tel'},
  oneTimeCode: {inputMode: 'numeric', autoComplete: 'one-time-code'},
  /** An identifier, such as a BIN or NID, which may be scanned. */
  digits: {inputMode: 'numeric'},
  integer: {inputMode: 'numeric', rejectsScans: true},
  decimal: {inputMode: 'decimal', selectTextOnFocus: true, rejectsScans: true},
  money: {inputMode: 'decimal', selectTextOnFocus: true, rejectsScans: true},
  /** A serial, transaction ID or branch code. */
  code: {autoCapitalize: 'characters', autoCorrect: false},
  /** A slug, QR payload or account id, which the keyboard must not alter. */
  literal: {autoCapitalize: 'none', autoCorrect: false},
  secret: {autoCapitalize: 'none', autoCorrect: false, secureTextEntry: true},
} satisfies Record<string, InputBoxProps>;

export type InputType = keyof typeof INPUT_PRESETS;
