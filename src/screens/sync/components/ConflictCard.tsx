import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Card, Column, Notice, SaleRow, SubmitButton} from '../../../components';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {SaleConflict} from '../../../services/saleConflict.service';
import type {SaleSummary} from '../../../services/saleHistory.service';
import {VoidSaleSheet} from '../../history/components/VoidSaleSheet';
import {useResolveSale} from '../useResolveSale';

function LabelledSaleRow({label, sale}: {label: string; sale: SaleSummary}): ReactNode {
  return (
    <Column>
      <AppText size="caption" isBold color="accentText">
        {label} · {sale.seller.staffName}
      </AppText>
      <SaleRow sale={sale} isDateShown />
    </Column>
  );
}

export function ConflictCard({conflict}: {conflict: SaleConflict}): ReactNode {
  const {sale, conflictingLines, conflictingPayments, otherSales} = conflict;
  const {t} = useTranslation();
  const {formatProductName} = useFormatters();
  const navigation = useRootNavigation();
  const resolveSale = useResolveSale(sale.id);
  const [isVoidOpen, setIsVoidOpen] = useState(false);
  const acceptAction = useAsyncAction(() =>
    resolveSale({unitReplacements: [], trxIdCorrections: []}),
  );
  const needsCorrection = conflictingLines.length > 0 || conflictingPayments.length > 0;

  return (
    <Card>
      {sale.conflictReason === 'missing_reference' && (
        <Notice tone="warning" message={t('sync.conflict.missingReference')} />
      )}
      {conflictingLines.map(line => (
        <Notice
          key={line.id}
          tone="warning"
          message={t('sync.conflict.unitUnavailable', {
            productName: formatProductName(line),
            serial: line.serial ?? '',
          })}
        />
      ))}
      {conflictingPayments.map(({id, method, trxId}) => (
        <Notice
          key={id}
          tone="warning"
          message={t('sync.conflict.trxIdUsed', {
            method: t(`labels.paymentMethod.${method}`),
            trxId: trxId ?? '',
          })}
        />
      ))}
      <LabelledSaleRow label={t('sync.conflict.thisSale')} sale={sale} />
      {otherSales.map(otherSale => (
        <LabelledSaleRow key={otherSale.id} label={t('sync.conflict.otherSale')} sale={otherSale} />
      ))}
      {otherSales.length > 0 && (
        <AppText size="small" color="textSecondary">
          {t('history.correct.otherSaleHint')}
        </AppText>
      )}
      <Column gap="sm">
        {needsCorrection ? (
          <Button
            variant="secondary"
            label={t(
              conflictingLines.length > 0
                ? 'sync.conflict.chooseUnit'
                : 'sync.conflict.correctTrxId',
            )}
            onPress={() => navigation.navigate('ResolveConflict', {saleId: sale.id})}
          />
        ) : (
          <SubmitButton
            action={acceptAction}
            variant="secondary"
            label={t('sync.conflict.accept')}
          />
        )}
        {sale.lines.some(line => line.returnedQty > 0) ? (
          <Button
            variant="secondaryDanger"
            label={t('sync.conflict.returnRest')}
            onPress={() => navigation.navigate('SaleReturn', {saleId: sale.id})}
          />
        ) : (
          <Button
            variant="secondaryDanger"
            label={t('sync.conflict.void')}
            onPress={() => setIsVoidOpen(true)}
          />
        )}
      </Column>
      {isVoidOpen && <VoidSaleSheet saleId={sale.id} onClose={() => setIsVoidOpen(false)} />}
    </Card>
  );
}
