import {StyleSheet, type TextStyle} from 'react-native';

/** Builds one style for each of `tokens`, so that a render selects a style instead of allocating it. */
export function createStyleVariants<Name extends string, Token, Style extends TextStyle>(
  tokens: Record<Name, Token>,
  buildStyle: (token: Token) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Token>(tokens).map(([name, token]) => [name, buildStyle(token)]);
  return StyleSheet.create(Object.fromEntries(entries));
}
