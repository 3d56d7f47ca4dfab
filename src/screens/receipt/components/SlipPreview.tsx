import {useMemo, type ReactNode} from 'react';
import {FlatList, Image, StyleSheet, View} from 'react-native';
import {QueryView} from '../../../components';
import {selectDataAndError} from '../../../features/api';
import {useRenderSlipPreviewQuery} from '../../../features/documentApi';
import {getSlipText, SLIP_WIDTH_DOTS, type Slip} from '../../../printing/slip/slip';
import type {RenderedStrip} from '../../../printing/slip/slipRaster';
import {SPACING} from '../../../theme';
import {usePreviewWidth} from '../usePreviewWidth';
import {PAPER_COLOR, PAPER_EDGE_COLOR} from './paper';
import {PreviewPlaceholder} from './PreviewPlaceholder';

/** Gives the slip's body text about the size of the app's. */
const MAX_DP_PER_DOT = 0.625;
const PAPER_MARGIN = SPACING.md;

interface StripListProps {
  slip: Slip;
  strips: RenderedStrip[];
  /** False inside a screen that scrolls. */
  isScrollable?: boolean;
}

function StripList({slip, strips, isScrollable}: StripListProps): ReactNode {
  const maxWidth = usePreviewWidth();
  const slipText = useMemo(() => getSlipText(slip.blocks), [slip]);
  const widthDots = SLIP_WIDTH_DOTS[slip.paperWidth];
  const dpPerDot = Math.min(MAX_DP_PER_DOT, (maxWidth - 2 * PAPER_MARGIN) / widthDots);
  return (
    <FlatList
      data={strips}
      scrollEnabled={isScrollable}
      initialNumToRender={4}
      windowSize={5}
      contentContainerStyle={styles.paper}
      renderItem={({item: strip, index}) => (
        // The first strip carries the text of the whole slip for screen readers.
        <View {...(index === 0 && {accessible: true, role: 'img', 'aria-label': slipText})}>
          <Image
            source={{uri: strip.imageUri}}
            fadeDuration={0}
            resizeMode="stretch"
            style={{width: widthDots * dpPerDot, height: strip.heightDots * dpPerDot}}
          />
        </View>
      )}
    />
  );
}

/** Shows the dots that the printer receives. */
export function SlipPreview({
  slip,
  isScrollable = true,
}: Omit<StripListProps, 'strips'>): ReactNode {
  const previewQuery = useRenderSlipPreviewQuery(slip, {selectFromResult: selectDataAndError});
  return (
    <QueryView query={previewQuery} placeholder={<PreviewPlaceholder />}>
      {preview => <StripList {...preview} isScrollable={isScrollable} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    padding: PAPER_MARGIN - 1,
    borderWidth: 1,
    borderColor: PAPER_EDGE_COLOR,
    backgroundColor: PAPER_COLOR,
  },
});
