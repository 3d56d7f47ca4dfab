import {CASH_MOVEMENT_TYPES, type CashMovementType} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ListCard, QueryView, Row, Screen} from '../../components';
import {useShopProfile} from '../../context/ShopProfileContext';
import {useGetOpenDrawerQuery} from '../../features/drawerApi';
import {useAuthorshipFormatter} from '../../hooks/useAuthorshipFormatter';
import {useDhakaDate} from '../../hooks/useDhakaDate';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {OpenDrawer} from '../../services/drawer.service';
import {CashMovementsCard} from './components/CashMovementsCard';
import {CashMovementSheet} from './components/CashMovementSheet';
import {ExpectedCashCard} from './components/ExpectedCashCard';

function DrawerContents({drawer}: {drawer: OpenDrawer}): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const formatAuthorship = useAuthorshipFormatter();
  const {latestClose, movements} = drawer;
  return (
    <>
      <ExpectedCashCard activity={drawer} openingMinor={latestClose?.retainedMinor ?? null} />
      {movements.length > 0 && <CashMovementsCard movements={movements} />}
      {latestClose && (
        <ListCard
          icon="receipt-outline"
          title={t('drawer.latestClose')}
          subtitle={formatAuthorship(latestClose)}
          onPress={() =>
            navigation.navigate('Slip', {documentType: 'dayCloseSlip', documentId: latestClose.id})
          }
        />
      )}
    </>
  );
}

export function CashDrawerScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {branch} = useShopProfile();
  const drawerQuery = useGetOpenDrawerQuery({isRecount: false, date: useDhakaDate()});
  const [movementType, setMovementType] = useState<CashMovementType | null>(null);

  return (
    <Screen
      title={t('drawer.title')}
      subtitle={branch.name}
      footer={
        <Button label={t('drawer.closeDay')} onPress={() => navigation.navigate('CloseDay')} />
      }>
      <Row gap="sm">
        {CASH_MOVEMENT_TYPES.map(paymentType => (
          <Button
            key={paymentType}
            variant="secondary"
            icon={paymentType === 'cash_in' ? 'add' : 'remove'}
            label={t(`ledger.row.${paymentType}`)}
            isFlexible
            onPress={() => setMovementType(paymentType)}
          />
        ))}
      </Row>
      <QueryView query={drawerQuery}>{drawer => <DrawerContents drawer={drawer} />}</QueryView>
      {movementType && (
        <CashMovementSheet paymentType={movementType} onClose={() => setMovementType(null)} />
      )}
    </Screen>
  );
}
