import {memo, useMemo, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, StyleSheet, Text, View, type LayoutChangeEvent} from 'react-native';
import {IconButton} from '../../../components';
import {
  A4_CELL_PADDING_POINTS,
  A4_LINE_HEIGHT,
  A4_SECTION_GAP_POINTS,
  type A4Cell,
  type A4Page,
  type A4Row,
  type A4Section,
} from '../../../printing/a4/a4Page';
import {A4_PAGE} from '../../../printing/html';
import {FONT_FAMILIES, SPACING} from '../../../theme';
import {usePreviewWidth} from '../usePreviewWidth';
import {INK_COLOR, PAPER_COLOR, PAPER_EDGE_COLOR} from './paper';

/** Makes the table's text legible. */
const ZOOMED_DP_PER_POINT = 1.4;

function PreviewCell({cell, dpPerPoint}: {cell: A4Cell; dpPerPoint: number}): ReactNode {
  const fontSize = cell.fontSizePoints * dpPerPoint;
  const padding = A4_CELL_PADDING_POINTS * dpPerPoint;
  return (
    <View
      style={[
        {width: `${cell.widthPct}%`},
        cell.hasBorder
          ? [styles.borderedCell, {padding: padding - StyleSheet.hairlineWidth}]
          : {paddingHorizontal: padding},
      ]}>
      <Text
        allowFontScaling={false}
        style={{
          color: INK_COLOR,
          fontFamily: cell.isBold ? FONT_FAMILIES.bold : FONT_FAMILIES.regular,
          fontSize,
          lineHeight: fontSize * A4_LINE_HEIGHT,
          textAlign: cell.alignment,
        }}>
        {cell.text}
      </Text>
    </View>
  );
}

interface PreviewRowProps {
  cells: A4Row;
  isLastOfSection: boolean;
  dpPerPoint: number;
}

const PreviewRow = memo(({cells, isLastOfSection, dpPerPoint}: PreviewRowProps): ReactNode => (
  <View
    accessible
    style={[styles.row, isLastOfSection && {paddingBottom: A4_SECTION_GAP_POINTS * dpPerPoint}]}>
    {cells.map((cell, cellIndex) => (
      <PreviewCell key={cellIndex} cell={cell} dpPerPoint={dpPerPoint} />
    ))}
  </View>
));

function listPreviewRows(sections: A4Section[]): Omit<PreviewRowProps, 'dpPerPoint'>[] {
  return sections.flatMap(({headerRows = [], rows}) =>
    [...headerRows, ...rows].map(cells => ({cells, isLastOfSection: cells === rows.at(-1)})),
  );
}

interface SheetProps {
  page: A4Page;
  dpPerPoint: number;
  /** Scrolls to the table of goods, because the top left corner of the page is blank. */
  opensOnTable: boolean;
}

function A4Sheet({page, dpPerPoint, opensOnTable}: SheetProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const listRef = useRef<FlatList>(null);
  const margin = A4_PAGE.marginPoints * dpPerPoint;
  const [headingRows, remainingRows] = useMemo(() => {
    const tableIndex = page.findIndex(section => section.headerRows);
    return [page.slice(0, tableIndex), page.slice(tableIndex)].map(listPreviewRows);
  }, [page]);

  function scrollToTable({nativeEvent}: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({x: margin});
    listRef.current?.scrollToOffset({offset: margin + nativeEvent.layout.height});
  }

  return (
    <ScrollView ref={scrollViewRef} horizontal>
      <FlatList
        ref={listRef}
        data={remainingRows}
        initialNumToRender={20}
        windowSize={3}
        style={{width: A4_PAGE.pageWidthPoints * dpPerPoint}}
        contentContainerStyle={[
          styles.paper,
          {minHeight: A4_PAGE.pageHeightPoints * dpPerPoint, padding: margin},
        ]}
        ListHeaderComponent={
          <View onLayout={opensOnTable ? scrollToTable : undefined}>
            {headingRows.map((row, rowIndex) => (
              <PreviewRow key={rowIndex} {...row} dpPerPoint={dpPerPoint} />
            ))}
          </View>
        }
        renderItem={({item}) => <PreviewRow {...item} dpPerPoint={dpPerPoint} />}
      />
    </ScrollView>
  );
}

/** Shows `page` without page breaks, fitted to the screen or zoomed in. */
export function A4Preview({page}: {page: A4Page}): ReactNode {
  const maxWidth = usePreviewWidth();
  const {t} = useTranslation();
  const [isZoomed, setIsZoomed] = useState(false);
  const dpPerPoint = isZoomed ? ZOOMED_DP_PER_POINT : maxWidth / A4_PAGE.pageWidthPoints;
  return (
    <>
      <A4Sheet key={dpPerPoint} page={page} dpPerPoint={dpPerPoint} opensOnTable={isZoomed} />
      <View style={isZoomed ? styles.zoomedButton : styles.zoomButton}>
        <IconButton
          variant="tinted"
          icon={isZoomed ? 'contract-outline' : 'expand-outline'}
          label={t(isZoomed ? 'receipt.zoomOut' : 'receipt.zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  paper: {borderWidth: 1, borderColor: PAPER_EDGE_COLOR, backgroundColor: PAPER_COLOR},
  row: {flexDirection: 'row'},
  borderedCell: {borderWidth: StyleSheet.hairlineWidth, borderColor: PAPER_EDGE_COLOR},
  zoomButton: {position: 'absolute', top: SPACING.sm, left: SPACING.sm},
  // At the right, where it covers no description.
  zoomedButton: {position: 'absolute', top: SPACING.sm, right: SPACING.sm},
});
