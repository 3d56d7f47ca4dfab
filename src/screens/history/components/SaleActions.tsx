import {findVoidRejectionReason, getReturnableQty} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Row} from '../../../components';
import {useDhakaDate} from '../../../hooks/useDhakaDate';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {SaleDetail} from '../../../services/saleHistory.service';
import {VoidSaleSheet} from './VoidSaleSheet';

export function SaleActions({detail: {sale, lines}}: {detail: SaleDetail}): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const currentDate = useDhakaDate();
  const [isVoidOpen, setIsVoidOpen] = useState(false);
  const canVoid = findVoidRejectionReason(sale, lines, currentDate) === null;
  const canReturn = !sale.voided && lines.some(line => getReturnableQty(line) > 0);

  return (
    <>
      {(canVoid || canReturn) && (
        <Row gap="sm">
          {canVoid && (
            <Button
              isFlexible
              variant="secondaryDanger"
              icon="ban-outline"
              label={t('history.void.open')}
              onPress={() => setIsVoidOpen(true)}
            />
          )}
          {canReturn && (
            <Button
              isFlexible
              variant="secondary"
              icon="arrow-undo-outline"
              label={t('history.return.title')}
              onPress={() => navigation.navigate('SaleReturn', {saleId: sale.id})}
            />
          )}
        </Row>
      )}
      <Button
        icon="print-outline"
        label={t('history.reprint')}
        onPress={() => navigation.navigate('Receipt', {saleId: sale.id})}
      />
      {isVoidOpen && <VoidSaleSheet saleId={sale.id} onClose={() => setIsVoidOpen(false)} />}
    </>
  );
}
