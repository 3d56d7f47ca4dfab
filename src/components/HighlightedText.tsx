import type {ReactNode} from 'react';
import {StyleSheet, Text} from 'react-native';
import {splitMatchedText} from '../services/productSearch/words';
import {FONT_FAMILIES} from '../theme';

interface HighlightedTextProps {
  text: string;
  /** Those of a search result. */
  matchedWords: string[];
}

/** Shows the matched words in bold. It goes inside an `AppText`, whose size and colour it keeps. */
export function HighlightedText({text, matchedWords}: HighlightedTextProps): ReactNode {
  return splitMatchedText(text, matchedWords).map((segment, index) =>
    segment.isMatched ? (
      <Text key={index} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create({
  match: {fontFamily: FONT_FAMILIES.bold},
});
