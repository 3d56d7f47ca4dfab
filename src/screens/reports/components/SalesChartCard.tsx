import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-chart-kit/v2';
import {AppText, Card, Row} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {buildSalesChart} from '../../../reports/salesChart';
import type {DailyTotals} from '../../../reports/salesTotals';
import {FONT_FAMILIES, SPACING, TEXT_SIZES, useTheme} from '../../../theme';

const CHART_HEIGHT = 180;

export function SalesChartCard({month, days}: {month: string; days: DailyTotals[]}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDigits} = useFormatters();
  const [width, setWidth] = useState(0);
  const {unit, bars} = buildSalesChart(month, days);
  return (
    <Card>
      <Row isWrapping style={styles.header}>
        <AppText role="heading" isBold>
          {t('reports.salesByDay')}
        </AppText>
        <AppText size="small" color="textSecondary">
          {t(`reports.chartUnit.${unit}`)}
        </AppText>
      </Row>
      <View style={styles.chart} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <BarChart
            data={bars}
            xKey="dayOfMonth"
            yKey="gross"
            width={width}
            height={CHART_HEIGHT}
            barRadius={2}
            barWidthRatio={0.85}
            formatXLabel={dayOfMonth => formatDigits(String(dayOfMonth))}
            formatYLabel={formatDigits}
            accessibilityLabel={t('reports.chartLabel')}
            theme={{
              background: colors.surface,
              plotBackground: colors.surface,
              grid: colors.disabledFill,
              axis: colors.disabledFill,
              text: colors.textPrimary,
              mutedText: colors.textSecondary,
              series: [colors.accentText],
              typography: {
                fontFamily: FONT_FAMILIES.regular,
                axisLabelSize: TEXT_SIZES.caption.fontSize,
              },
            }}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {justifyContent: 'space-between', columnGap: SPACING.md},
  // The chart pads itself, so it overlaps the card's padding.
  chart: {height: CHART_HEIGHT, margin: -SPACING.md},
});
