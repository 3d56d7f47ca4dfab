import {NEXT_CLAIM_STATUSES} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Divider, ListRow, QueryView, Screen} from '../../components';
import {PhotoGallery} from '../../components/photos';
import {useGetClaimRecordQuery} from '../../features/warrantyApi';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {RootScreenProps} from '../../navigation/types';
import type {SlipType} from '../../services/slips/registry';
import type {ClaimRecord} from '../../services/rmaClaim.service';
import {UnitRow} from '../../components/stock/UnitRow';
import {ClaimActions} from './components/ClaimActions';
import {ClaimHistory} from './components/ClaimHistory';
import {ClaimStatusBadge} from './components/ClaimStatusBadge';
import {CoverageBadge} from './components/CoverageBadge';
import {SaleRows} from './components/SaleRows';

function ClaimCards({claim, unit, product, sale, replacementUnit}: ClaimRecord): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const coveredUnit = [unit, replacementUnit].find(item => item?.currentSaleId === claim.saleId);
  const openSlip = (documentType: SlipType): void =>
    navigation.navigate('Slip', {documentType, documentId: claim.id});
  const openUnit = (stockUnitId: string): void => navigation.navigate('UnitDetail', {stockUnitId});
  return (
    <>
      <Card isList>
        <UnitRow unit={unit} product={product} onPress={() => openUnit(claim.stockUnitId)}>
          <ClaimStatusBadge status={claim.status} />
          <CoverageBadge isPaidRepair={claim.isPaidRepair} />
        </UnitRow>
        <Divider />
        {replacementUnit && (
          <>
            <ListRow
              icon="swap-horizontal-outline"
              title={t('warranty.replacement.title')}
              subtitle={replacementUnit.serial}
              onPress={() => openUnit(replacementUnit.id)}
            />
            <Divider />
          </>
        )}
        <ListRow
          icon="print-outline"
          title={t('warranty.detail.claimSlip')}
          onPress={() => openSlip('claimSlip')}
        />
        {replacementUnit && (
          <>
            <Divider />
            <ListRow
              icon="print-outline"
              title={t('receipt.titles.replacementSlip')}
              onPress={() => openSlip('replacementSlip')}
            />
          </>
        )}
      </Card>
      <Card title={t('warranty.fault')}>
        <AppText>{claim.fault}</AppText>
        {claim.photoIds.length > 0 && <PhotoGallery photoIds={claim.photoIds} />}
      </Card>
      <Card isList title={t('warranty.detail.history')}>
        <ClaimHistory history={claim.history} />
      </Card>
      {sale && (
        <Card title={t('warranty.sale.title')}>
          <SaleRows sale={sale} coveredUnit={coveredUnit} />
        </Card>
      )}
    </>
  );
}

export function ClaimDetailScreen({route}: RootScreenProps<'ClaimDetail'>): ReactNode {
  const {t} = useTranslation();
  const query = useGetClaimRecordQuery(route.params.claimId);
  const {data} = query;
  const isOpen = data !== undefined && NEXT_CLAIM_STATUSES[data.claim.status].length > 0;
  return (
    <Screen
      title={t('warranty.detail.title')}
      // The key closes an open sheet once the status changes, here or on another device.
      footer={
        isOpen && <ClaimActions key={data.claim.status} claim={data.claim} unit={data.unit} />
      }>
      <QueryView query={query}>{record => <ClaimCards {...record} />}</QueryView>
    </Screen>
  );
}
