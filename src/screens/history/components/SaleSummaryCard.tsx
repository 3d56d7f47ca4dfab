import {getSaleNumber} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Column, DetailRow, ListRow, Row, SaleBadges} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {SaleDetail} from '../../../services/saleHistory.service';

export function SaleSummaryCard({detail: {sale, lines}}: {detail: SaleDetail}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime, formatMoney, formatPhone} = useFormatters();
  const navigation = useRootNavigation();
  const {customerId} = sale;
  const customerLink = customerId !== null && (
    <ListRow
      title={t('customers.openPage')}
      onPress={() => navigation.navigate('CustomerDetail', {customerId}, {pop: true})}
    />
  );
  return (
    <Card footer={customerLink}>
      <Column>
        <AppText selectable isBold color="textSecondary">
          {getSaleNumber(sale)}
        </AppText>
        <AppText size="display" isBold>
          {formatMoney(sale.totalMinor)}
        </AppText>
        <Row gap="xs" isWrapping>
          <SaleBadges sale={{...sale, lines}} />
        </Row>
      </Column>
      <Column gap="xs">
        {sale.voidReason !== null && (
          <DetailRow
            label={t('history.voidReason')}
            value={sale.voidReason}
            valueColor="errorText"
          />
        )}
        <DetailRow label={t('history.time')} value={formatDateTime(sale.createdAt)} />
        <DetailRow label={t('history.branch')} value={sale.seller.branchName} />
        <DetailRow label={t('history.soldBy')} value={sale.seller.staffName} />
        <DetailRow
          label={t('history.customer')}
          value={sale.customerName ?? t('common.walkInCustomer')}
        />
        {sale.customerPhone !== null && (
          <DetailRow label={t('history.phone')} value={formatPhone(sale.customerPhone)} />
        )}
        {sale.receiptNo !== null && (
          <DetailRow label={t('history.provisionalNo')} value={sale.provisionalNo} />
        )}
      </Column>
    </Card>
  );
}
