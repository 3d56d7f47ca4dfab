import {getReturnableQty, type RmaClaim, type SaleLine, type StockUnit} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Column, Row, Stepper, SwitchRow} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {LineClaimNotices, OpenClaimNotices} from './OpenClaimNotices';
import {SaleLineSummary} from './SaleLineSummary';

/** What the customer brings back of one line. A `qty` of 0 leaves the line out. */
export interface LineReturn {
  qty: number;
  isFaulty: boolean;
}

interface ReturnLineCardProps {
  line: SaleLine;
  heldUnits: StockUnit[];
  openClaims: RmaClaim[];
  isQtyEditable: boolean;
  value: LineReturn;
  onChange(value: LineReturn): void;
}

export function ReturnLineCard({
  line,
  heldUnits,
  openClaims,
  isQtyEditable,
  value,
  onChange,
}: ReturnLineCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatProductName} = useFormatters();
  const returnableQty = getReturnableQty(line);
  return (
    <Card>
      <SaleLineSummary line={line} heldUnits={heldUnits} />
      {isQtyEditable && (
        <Row gap="sm">
          <Column isFlexible>
            <AppText>{t('history.return.qty')}</AppText>
            <AppText size="small" color="textSecondary">
              {t('history.return.maxQty', {qty: returnableQty})}
            </AppText>
          </Column>
          <Stepper
            label={line.serial ?? formatProductName(line)}
            minimum={0}
            value={value.qty}
            onChange={qty => onChange({...value, qty})}
          />
        </Row>
      )}
      {value.qty > 0 && !line.isService && (
        <SwitchRow
          label={t('history.return.faulty')}
          hint={t('history.return.faultyHint')}
          value={value.isFaulty}
          onChange={isFaulty => onChange({...value, isFaulty})}
        />
      )}
      {value.qty > 0 && (
        <OpenClaimNotices
          units={heldUnits.filter(unit => unit.currentSaleLineId === line.id)}
          openClaims={openClaims}
          isFaulty={value.isFaulty}
        />
      )}
      {value.qty > 0 && (
        <LineClaimNotices line={line} refundedQty={value.qty} openClaims={openClaims} />
      )}
    </Card>
  );
}
