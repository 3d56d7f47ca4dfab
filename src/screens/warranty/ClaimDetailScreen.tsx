import {isClaimOpen} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Divider, ListRow, QueryView, Screen} from '../../components';
import {PhotoGallery} from '../../components/photos';
import {useGetClaimRecordQuery} from '../../features/warrantyApi';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {RootScreenProps} from '../../navigation/types';
import type {SlipType} from '../../services/slips/registry';
import {findReplacementTime} from '../../services/slips/replacementSlip';
import {findWarrantySource, type ClaimRecord} from '../../services/rmaClaim.service';
import {ChargeCard} from './components/ChargeCard';
import {ClaimActions} from './components/ClaimActions';
import {ClaimedItemRow} from './components/ClaimedItemRow';
import {ClaimHistory} from './components/ClaimHistory';
import {ClaimStatusBadge} from './components/ClaimStatusBadge';
import {CoverageBadge} from './components/CoverageBadge';
import {CustomerRows, SaleRows} from './components/SaleRows';

function ClaimCards({record}: {record: ClaimRecord}): ReactNode {
  const {claim, unit, sale, replacementUnit} = record;
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const hasCharge = claim.isPaidRepair || claim.chargeMinor !== null;
  const openSlip = (documentType: SlipType): void =>
    navigation.navigate('Slip', {documentType, documentId: claim.id});
  const openUnit = (stockUnitId: string): void => navigation.navigate('UnitDetail', {stockUnitId});
  return (
    <>
      <Card isList>
        <ClaimedItemRow summary={record} onPress={unit ? () => openUnit(unit.id) : undefined}>
          <ClaimStatusBadge status={claim.status} />
          <CoverageBadge isPaidRepair={claim.isPaidRepair} />
        </ClaimedItemRow>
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
        {findReplacementTime(record) !== null && (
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
      {hasCharge && <ChargeCard record={record} />}
      <Card title={t('warranty.fault')}>
        <AppText>{claim.fault}</AppText>
        {claim.photoIds.length > 0 && <PhotoGallery photoIds={claim.photoIds} />}
      </Card>
      <Card isList title={t('warranty.detail.history')}>
        <ClaimHistory history={claim.history} />
      </Card>
      {sale && (
        <Card title={t('warranty.sale.title')}>
          <SaleRows sale={sale} warrantySource={findWarrantySource(record)} />
        </Card>
      )}
      {claim.saleId === null && (
        <Card title={t('warranty.outside.title')}>
          <CustomerRows contact={claim} />
        </Card>
      )}
      {/* A fault that the warranty does not cover, such as water damage, can also be charged. */}
      {!hasCharge && isClaimOpen(claim) && <ChargeCard record={record} />}
    </>
  );
}

export function ClaimDetailScreen({route}: RootScreenProps<'ClaimDetail'>): ReactNode {
  const {t} = useTranslation();
  const query = useGetClaimRecordQuery(route.params.claimId);
  const {data} = query;
  const isOpen = data !== undefined && isClaimOpen(data.claim);
  return (
    <Screen
      title={t('warranty.detail.title')}
      // The key closes an open sheet once the status changes, here or on another device.
      footer={isOpen && <ClaimActions key={data.claim.status} record={data} />}>
      <QueryView query={query}>{record => <ClaimCards record={record} />}</QueryView>
    </Screen>
  );
}
