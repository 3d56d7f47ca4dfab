import type {Language} from '@torit/domain';
import {memo, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  buildA4Page,
  buildSlipBlocks,
  type DocumentCopy,
  type DocumentFormat,
} from '../../../printing/documents/documentLayout';
import {MAX_CONTENT_WIDTH, SPACING} from '../../../theme';
import {A4Preview} from './A4Preview';
import {SlipPreview} from './SlipPreview';

interface DocumentPreviewProps extends DocumentCopy {
  format: DocumentFormat;
  language: Language;
}

/** Memoized, so that a change of print status does not build the document again. */
export const DocumentPreview = memo(
  ({format, language, ...copy}: DocumentPreviewProps): ReactNode => {
    const maxWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
    return (
      <View style={styles.container}>
        {format === 'a4' ? (
          <A4Preview page={buildA4Page(copy, language)} maxWidth={maxWidth} />
        ) : (
          <SlipPreview
            slip={{blocks: buildSlipBlocks(copy, language), paperWidth: format}}
            maxWidth={maxWidth}
          />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  container: {flex: 1, marginHorizontal: SPACING.lg},
});
