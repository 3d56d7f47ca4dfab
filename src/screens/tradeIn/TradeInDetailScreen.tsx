import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, DetailRow, QueryView, Screen} from '../../components';
import {OpenCredits} from '../../components/payments/OpenCredits';
import {PhotoGallery} from '../../components/photos';
import {useHasRole} from '../../context/ShopProfileContext';
import {useGetTradeInRecordQuery} from '../../features/tradeInApi';
import {useFormatters} from '../../hooks/useFormatters';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {RootScreenProps} from '../../navigation/types';
import type {TradeInRecord} from '../../services/tradeIn.service';
import {UnitBadges} from '../../components/stock/UnitBadges';
import {UnitRow} from '../../components/stock/UnitRow';
import {CorrectionListCard} from '../history/components/CorrectionListCard';
import {CorrectPayoutRow} from '../history/components/CorrectPayoutRow';
import {useCorrectablePayouts} from '../history/useCorrectablePayouts';
import {SellerCard} from './components/SellerCard';

function DeviceCard({tradeIn, unit, product}: TradeInRecord): ReactNode {
  const navigation = useRootNavigation();
  const canOpenUnit = useHasRole('stock_clerk', 'service_desk');
  const openUnit = (): void =>
    navigation.navigate('UnitDetail', {stockUnitId: tradeIn.stockUnitId});
  return (
    <Card isList>
      <UnitRow unit={unit} product={product} onPress={canOpenUnit ? openUnit : undefined}>
        {unit && <UnitBadges unit={unit} />}
      </UnitRow>
    </Card>
  );
}

function PurchaseCard({tradeIn, buyer}: TradeInRecord): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime, formatMoney} = useFormatters();
  const {resalePriceMinor} = tradeIn;
  const resaleWarrantyMonths = tradeIn.resaleWarrantyMonths ?? 0;
  return (
    <Card title={t('tradeIn.detail.purchase')}>
      <DetailRow label={t('tradeIn.price.paid')} value={formatMoney(tradeIn.priceMinor)} />
      <DetailRow
        label={t('tradeIn.price.payoutMethod')}
        value={t(`labels.paymentMethod.${tradeIn.payoutMethod}`)}
      />
      {resalePriceMinor !== null && (
        <DetailRow label={t('tradeIn.price.resalePrice')} value={formatMoney(resalePriceMinor)} />
      )}
      {resaleWarrantyMonths > 0 && (
        <DetailRow
          label={t('tradeIn.detail.resaleWarranty')}
          value={t('common.monthCount', {count: resaleWarrantyMonths})}
        />
      )}
      <DetailRow label={t('tradeIn.detail.boughtOn')} value={formatDateTime(tradeIn.createdAt)} />
      {buyer && <DetailRow label={t('tradeIn.detail.boughtBy')} value={buyer.name} />}
    </Card>
  );
}

function PayoutActionsCard({ledger}: TradeInRecord): ReactNode {
  const {t} = useTranslation();
  const payouts = useCorrectablePayouts(ledger);
  if (payouts.length === 0) {
    return null;
  }
  return (
    <Card isList title={t('history.correct.title')}>
      {payouts.map(payout => (
        <CorrectPayoutRow key={payout.id} payout={payout} />
      ))}
    </Card>
  );
}

export function TradeInDetailScreen({route}: RootScreenProps<'TradeInDetail'>): ReactNode {
  const {t} = useTranslation();
  const query = useGetTradeInRecordQuery(route.params.tradeInId);
  return (
    <Screen title={t('tradeIn.title')}>
      <QueryView query={query}>
        {record => (
          <>
            <OpenCredits creditIds={[record.tradeIn.id]} />
            <DeviceCard {...record} />
            <Card title={t(`tradeIn.grades.${record.tradeIn.grade}.title`)}>
              <AppText color="textSecondary">
                {t(`tradeIn.grades.${record.tradeIn.grade}.description`)}
              </AppText>
              <PhotoGallery photoIds={record.tradeIn.photoIds} />
            </Card>
            <SellerCard tradeIn={record.tradeIn} />
            <PurchaseCard {...record} />
            <PayoutActionsCard {...record} />
            <CorrectionListCard ledger={record.ledger} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
