import {calculateReduction, isVatRegistered, type SaleLine, type StockUnit} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, Column, DetailRow, Divider, Row} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import type {SaleDetail} from '../../../services/saleHistory.service';
import {LineWarrantyActions} from '../../warranty/components/LineWarrantyActions';
import {SaleLineSummary} from './SaleLineSummary';

function SaleLineItem({line, heldUnits}: {line: SaleLine; heldUnits: StockUnit[]}): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  return (
    <Column gap="xs">
      <SaleLineSummary line={line} heldUnits={heldUnits} />
      <Row gap="xs" isWrapping>
        {line.warrantyUntil !== null && (
          <Badge
            tone="neutral"
            icon="shield-checkmark-outline"
            label={t('history.warrantyUntil', {date: formatDate(line.warrantyUntil)})}
          />
        )}
        {line.isUsed && <Badge tone="warning" label={t('labels.used')} />}
        {line.returnedQty > 0 && (
          <Badge tone="accent" label={t('history.returnedQty', {qty: line.returnedQty})} />
        )}
      </Row>
      <LineWarrantyActions line={line} />
    </Column>
  );
}

export function SaleLinesCard({detail: {sale, lines, heldUnits}}: {detail: SaleDetail}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {listValueMinor} = calculateReduction({lines, discountMinor: sale.discountMinor});
  return (
    <Card>
      {lines.map(line => (
        <SaleLineItem key={line.id} line={line} heldUnits={heldUnits} />
      ))}
      <Divider />
      <Column gap="xs">
        {listValueMinor !== sale.subtotalMinor && (
          <DetailRow
            label={t('checkout.reduction.listValue')}
            value={formatMoney(listValueMinor)}
          />
        )}
        {sale.discountMinor > 0 && (
          <>
            <DetailRow label={t('history.subtotal')} value={formatMoney(sale.subtotalMinor)} />
            <DetailRow label={t('history.discount')} value={formatMoney(-sale.discountMinor)} />
          </>
        )}
        {isVatRegistered(sale.seller) && (
          <DetailRow label={t('history.vatIncluded')} value={formatMoney(sale.vatMinor)} />
        )}
        <DetailRow isEmphasized label={t('history.total')} value={formatMoney(sale.totalMinor)} />
      </Column>
    </Card>
  );
}
