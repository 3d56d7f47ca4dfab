// Each card links to its record only for a role that can open it.
import {
  getCreditNoteNumber,
  getSaleNumber,
  type CreditNote,
  type RmaClaim,
  type Sale,
  type TradeIn,
} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, Divider, ListRow} from '../../../components';
import {useHasRole} from '../../../context/ShopProfileContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {joinDetails} from '../../../i18n/joinDetails';
import {ClaimHistory} from '../../warranty/components/ClaimHistory';
import {CoverageBadge} from '../../warranty/components/CoverageBadge';

export function UnitSaleCard({sale}: {sale: Sale}): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatPhone} = useFormatters();
  const {navigate} = useRootNavigation();
  const canOpen = useHasRole('cashier');
  return (
    <Card isList title={t('inventory.unit.sale')}>
      <ListRow
        icon="receipt-outline"
        title={getSaleNumber(sale)}
        subtitle={joinDetails(
          formatDate(sale.saleDate),
          sale.customerName ?? t('common.walkInCustomer'),
          sale.customerPhone && formatPhone(sale.customerPhone),
        )}
        onPress={canOpen ? () => navigate('SaleDetail', {saleId: sale.id}) : undefined}>
        {sale.voided && <Badge tone="error" label={t('labels.voided')} />}
      </ListRow>
    </Card>
  );
}

export function UnitClaimCard({claim}: {claim: RmaClaim}): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useRootNavigation();
  const canOpen = useHasRole('service_desk');
  return (
    <Card isList title={t('inventory.unit.claim')}>
      <ListRow
        title={claim.fault}
        onPress={canOpen ? () => navigate('ClaimDetail', {claimId: claim.id}) : undefined}>
        <CoverageBadge isPaidRepair={claim.isPaidRepair} />
      </ListRow>
      <Divider />
      <ClaimHistory history={claim.history} />
    </Card>
  );
}

export function UnitReturnCard({creditNote}: {creditNote: CreditNote}): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {navigate} = useRootNavigation();
  const canOpen = useHasRole('cashier');
  return (
    <Card isList title={t('inventory.unit.return')}>
      <ListRow
        icon="arrow-undo-outline"
        iconTone="warning"
        title={getCreditNoteNumber(creditNote)}
        subtitle={joinDetails(formatDate(creditNote.issueDate), creditNote.reason)}
        onPress={canOpen ? () => navigate('CreditNote', {creditNoteId: creditNote.id}) : undefined}
      />
    </Card>
  );
}

export function UnitTradeInCard({tradeIn}: {tradeIn: TradeIn}): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {navigate} = useRootNavigation();
  const isBuyer = useHasRole('buyer');
  return (
    <Card isList title={t('inventory.unit.tradeIn')}>
      <ListRow
        icon="repeat-outline"
        title={t('inventory.unit.grade', {grade: tradeIn.grade})}
        subtitle={joinDetails(formatDate(tradeIn.tradeInDate), isBuyer ? tradeIn.sellerName : null)}
        onPress={isBuyer ? () => navigate('TradeInDetail', {tradeInId: tradeIn.id}) : undefined}
      />
    </Card>
  );
}
