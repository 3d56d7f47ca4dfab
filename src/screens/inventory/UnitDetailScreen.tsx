import {RESTOCK_SOURCE_STATUSES, WRITE_OFF_SOURCE_STATUSES} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, QueryScreen, Row, Screen} from '../../components';
import {useHasRole} from '../../context/ShopProfileContext';
import {useGetUnitDetailQuery} from '../../features/inventoryApi';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {RootScreenProps} from '../../navigation/types';
import type {UnitDetail} from '../../services/unitDetail.service';
import {RestockSheet} from './components/RestockSheet';
import {
  UnitClaimCard,
  UnitReturnCard,
  UnitSaleCard,
  UnitTradeInCard,
} from './components/UnitRecordCards';
import {UnitSummaryCard} from './components/UnitSummaryCard';
import {UnitTimeline} from './components/UnitTimeline';
import {WriteOffSheet} from './components/WriteOffSheet';

function UnitDetailView({detail}: {detail: UnitDetail}): ReactNode {
  const {unit} = detail;
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const isStockClerk = useHasRole('stock_clerk');
  const isServiceDesk = useHasRole('service_desk');
  const [openSheet, setOpenSheet] = useState<'writeOff' | 'restock' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const canWriteOff = isStockClerk && WRITE_OFF_SOURCE_STATUSES.includes(unit.status);
  const canRestock = isStockClerk && RESTOCK_SOURCE_STATUSES.includes(unit.status);
  const canOpenClaim = isServiceDesk && unit.status === 'sold';

  const actions = (canWriteOff || canRestock || canOpenClaim) && (
    <Row gap="sm">
      {canWriteOff && (
        <Button
          isFlexible
          variant="secondaryDanger"
          label={t('inventory.writeOffUnit.title')}
          onPress={() => setOpenSheet('writeOff')}
        />
      )}
      {canRestock && (
        <Button
          isFlexible
          variant="secondary"
          label={t('inventory.restockUnit.title')}
          onPress={() => setOpenSheet('restock')}
        />
      )}
      {canOpenClaim && (
        <Button
          isFlexible
          label={t('warranty.newClaim')}
          onPress={() => navigation.navigate('ClaimIntake', {serial: unit.serial})}
        />
      )}
    </Row>
  );

  return (
    <Screen
      title={t('inventory.unit.title')}
      headerActions={
        isStockClerk &&
        unit.status === 'in_stock' && (
          <Button
            variant="text"
            icon="create-outline"
            label={t('inventory.correctUnit.action')}
            onPress={() => navigation.navigate('UnitForm', {stockUnitId: unit.id})}
          />
        )
      }
      footer={actions}>
      <UnitSummaryCard detail={detail} />
      {detail.sales.map(sale => (
        <UnitSaleCard key={sale.id} sale={sale} />
      ))}
      {detail.claims.map(claim => (
        <UnitClaimCard key={claim.id} claim={claim} />
      ))}
      {detail.creditNotes.map(creditNote => (
        <UnitReturnCard key={creditNote.id} creditNote={creditNote} />
      ))}
      {detail.tradeIns.map(tradeIn => (
        <UnitTradeInCard key={tradeIn.id} tradeIn={tradeIn} />
      ))}
      <UnitTimeline detail={detail} />
      {openSheet === 'writeOff' && <WriteOffSheet unit={unit} onClose={closeSheet} />}
      {openSheet === 'restock' && <RestockSheet detail={detail} onClose={closeSheet} />}
    </Screen>
  );
}

export function UnitDetailScreen({route}: RootScreenProps<'UnitDetail'>): ReactNode {
  const {t} = useTranslation();
  const query = useGetUnitDetailQuery(route.params.stockUnitId);
  return (
    <QueryScreen query={query} title={t('inventory.unit.title')}>
      {detail => <UnitDetailView detail={detail} />}
    </QueryScreen>
  );
}
