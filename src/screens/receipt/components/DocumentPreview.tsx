import type {Language} from '@torit/domain';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  buildA4Page,
  buildSlipBlocks,
  type DocumentCopy,
  type DocumentFormat,
} from '../../../printing/documents/documentLayout';
import {SPACING} from '../../../theme';
import {A4Preview} from './A4Preview';
import {SlipPreview} from './SlipPreview';

interface DocumentPreviewProps extends DocumentCopy {
  format: DocumentFormat;
  language: Language;
}

/** Memoized, so that a change of print status does not build the document again. */
export const DocumentPreview = memo(
  ({format, language, ...copy}: DocumentPreviewProps): ReactNode => (
    <View style={styles.container}>
      {format === 'a4' ? (
        <A4Preview page={buildA4Page(copy, language)} />
      ) : (
        <SlipPreview slip={{blocks: buildSlipBlocks(copy, language), paperWidth: format}} />
      )}
    </View>
  ),
);

const styles = StyleSheet.create({
  container: {flex: 1, marginHorizontal: SPACING.lg},
});
