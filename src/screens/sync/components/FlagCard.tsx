import {getSaleNumber} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Card, Column, ListRow, Notice, SubmitButton} from '../../../components';
import {useCommitOperationMutation} from '../../../features/operationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {joinDetails} from '../../../i18n/joinDetails';
import type {FlagReview} from '../../../services/flaggedOperation.service';
import {FlagSubject} from './FlagSubject';
import {OperationHeader} from './OperationHeader';

/** Opens the record that the flagged operation made, if it has a screen. */
function RecordLink({review: {flag, sale, emiPlanId}}: {review: FlagReview}): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useRootNavigation();
  const {operationType, referenceId} = flag;
  const renderLink = (label: string, onPress: () => void): ReactNode => (
    <Button variant="text" label={label} onPress={onPress} />
  );

  if (emiPlanId !== null) {
    return renderLink(t('sync.flag.openPlan'), () => navigate('EmiPlanDetail', {emiPlanId}));
  }
  if (referenceId === null || flag.reason === 'missing_reference') {
    return null;
  }
  switch (operationType) {
    case 'sale.create':
    case 'sale.void':
    case 'sale.return':
    case 'sale.addCustomer':
    case 'sale.changeUnit':
      return renderLink(t('sync.flag.openSale'), () =>
        navigate('SaleDetail', {saleId: referenceId}),
      );
    case 'sale.correctPayment':
    case 'credit.payOut':
      return sale
        ? renderLink(t('sync.flag.openSale'), () => navigate('SaleDetail', {saleId: sale.id}))
        : renderLink(t('sync.flag.openTradeIn'), () =>
            navigate('TradeInDetail', {tradeInId: referenceId}),
          );
    case 'stock.writeOffUnit':
    case 'stock.restockUnit':
      return renderLink(t('sync.flag.openUnit'), () =>
        navigate('UnitDetail', {stockUnitId: referenceId}),
      );
    case 'product.create':
    case 'product.update':
      return renderLink(t('sync.flag.openProduct'), () =>
        navigate('ProductDetail', {productId: referenceId}),
      );
    case 'rma.create':
    case 'rma.transition':
    case 'rma.setCharge':
    case 'rma.replacePieces':
      return renderLink(t('sync.flag.openClaim'), () =>
        navigate('ClaimDetail', {claimId: referenceId}),
      );
    case 'tradeIn.create':
      return renderLink(t('sync.flag.openTradeIn'), () =>
        navigate('TradeInDetail', {tradeInId: referenceId}),
      );
    default:
      return null;
  }
}

export function FlagCard({review}: {review: FlagReview}): ReactNode {
  const {flag, sale, payments} = review;
  const {t} = useTranslation();
  const {formatDateTime, formatMoney} = useFormatters();
  const [commitOperation] = useCommitOperationMutation();
  const reviewAction = useAsyncAction(() =>
    commitOperation({operationType: 'flag.review', payload: {id: flag.id}}).unwrap(),
  );

  return (
    <Card>
      <OperationHeader
        operationType={flag.operationType}
        subjectText={joinDetails(
          sale && getSaleNumber(sale),
          sale?.customerName,
          flag.items.length === 0 && flag.detail,
        )}
        authorId={flag.staffId}
        createdAt={flag.createdAt}
      />
      <Notice tone="warning" message={t(`sync.flag.reason.${flag.reason}`)} />
      <FlagSubject flag={flag} />
      <AppText size="small">{t(`sync.flag.nextStep.${flag.reason}`)}</AppText>
      <Column>
        {payments.map(payment => (
          <ListRow
            key={payment.id}
            title={joinDetails(t(`labels.paymentMethod.${payment.method}`), payment.trxId)}
            subtitle={formatDateTime(payment.createdAt)}
            trailing={<AppText isBold>{formatMoney(payment.amountMinor)}</AppText>}
          />
        ))}
        <RecordLink review={review} />
        <SubmitButton
          action={reviewAction}
          variant="secondary"
          icon="checkmark"
          label={t('sync.flag.markReviewed')}
        />
      </Column>
    </Card>
  );
}
