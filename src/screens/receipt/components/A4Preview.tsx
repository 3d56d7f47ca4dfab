import {memo, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, StyleSheet, Text, View} from 'react-native';
import {IconButton} from '../../../components';
import {
  A4_CELL_PADDING_POINTS,
  A4_LINE_HEIGHT,
  A4_SECTION_GAP_POINTS,
  type A4Cell,
  type A4Page,
  type A4Row,
} from '../../../printing/a4/a4Page';
import {A4_PAGE} from '../../../printing/html';
import {FONT_FAMILIES, SPACING} from '../../../theme';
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

/** Shows `page` without page breaks, fitted to `maxWidth` or zoomed in. */
export function A4Preview({page, maxWidth}: {page: A4Page; maxWidth: number}): ReactNode {
  const {t} = useTranslation();
  const [isZoomed, setIsZoomed] = useState(false);
  const dpPerPoint = isZoomed ? ZOOMED_DP_PER_POINT : maxWidth / A4_PAGE.pageWidthPoints;
  const previewRows = useMemo(
    () =>
      page.flatMap(({headerRows = [], rows}) =>
        [...headerRows, ...rows].map(cells => ({cells, isLastOfSection: cells === rows.at(-1)})),
      ),
    [page],
  );
  return (
    <>
      <ScrollView horizontal>
        <FlatList
          data={previewRows}
          initialNumToRender={30}
          windowSize={3}
          style={{width: A4_PAGE.pageWidthPoints * dpPerPoint}}
          contentContainerStyle={[
            styles.paper,
            {
              minHeight: A4_PAGE.pageHeightPoints * dpPerPoint,
              padding: A4_PAGE.marginPoints * dpPerPoint,
            },
          ]}
          renderItem={({item}) => <PreviewRow {...item} dpPerPoint={dpPerPoint} />}
        />
      </ScrollView>
      <View style={styles.zoomButton}>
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
});
