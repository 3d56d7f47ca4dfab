import {
  getSaleNumber,
  isCollectionReversed,
  listCollectionPayments,
  requireRow,
  sumBy,
  type Sale,
} from '@torit/domain';
import {createSqliteTenantStore} from '../../database/sqliteTenantStore';
import {joinDetails} from '../../i18n/joinDetails';
import {buildSaleNumberField} from '../../printing/documents/documentText';
import {createRowBlock} from '../../printing/documents/slipBlocks';
import {
  createCenteredBlock,
  createTextBlock,
  DIVIDER_BLOCK,
  type SlipBlock,
} from '../../printing/slip/slip';
import {getBalanceAtTime} from '../customerDetail.service';
import type {SlipDefinition} from './slipDefinition';

/** The customer's proof of a payment towards dues or instalments, with what they owed after it. */
export const collectionSlip: SlipDefinition = {
  screenTitleKey: 'emi.slip.title',
  allowedRoles: ['cashier'],
  tableNames: ['payments', 'sales', 'emiPlans', 'instalments', 'customers', 'staff'],
  async loadContent(orm, collectionId) {
    const store = createSqliteTenantStore(orm);
    const payments = await listCollectionPayments(store, collectionId);
    const sales: Sale[] = [];
    for (const saleId of payments.flatMap(payment => payment.saleId ?? [])) {
      sales.push(await requireRow(store, 'sales', saleId));
    }
    const customerId = sales.at(0)?.customerId;
    if (!customerId) {
      throw new RangeError(`collection ${collectionId} has no sale with a customer`);
    }
    const [{branchId, staffId, method, trxId, createdAt}] = payments;
    const customer = await requireRow(store, 'customers', customerId);
    const balanceMinor = await getBalanceAtTime(orm, customer.id, createdAt);
    const staff = staffId === null ? null : await store.getRow('staff', staffId);
    const isReversed = await isCollectionReversed(store, collectionId);
    return {
      branchId,
      identifier: getSaleNumber(sales[0]),
      buildBlocks(locale) {
        const {t, formatMoney, formatNumericDateTime, formatPhone} = locale;
        const marks: SlipBlock[] = isReversed
          ? [{type: 'mark', text: t('documents.voidMark')}]
          : [];
        return [
          createCenteredBlock(t('emi.slip.title'), 'strong'),
          ...marks,
          DIVIDER_BLOCK,
          createRowBlock({label: t('history.time'), value: formatNumericDateTime(createdAt)}),
          ...(staff ? [createRowBlock({label: t('emi.slip.receivedBy'), value: staff.name})] : []),
          ...sales.map(sale => createRowBlock(buildSaleNumberField(sale, locale))),
          createTextBlock(
            joinDetails(customer.name, customer.phone && formatPhone(customer.phone)),
          ),
          DIVIDER_BLOCK,
          createRowBlock(
            {
              label: t('emi.slip.received'),
              value: formatMoney(sumBy(payments, payment => payment.amountMinor)),
            },
            'strong',
          ),
          createRowBlock({
            label: t('emi.slip.method'),
            value: joinDetails(t(`labels.paymentMethod.${method}`), trxId),
          }),
          DIVIDER_BLOCK,
          createRowBlock(
            {label: t('emi.slip.balance'), value: formatMoney(balanceMinor)},
            'strong',
          ),
        ];
      },
    };
  },
};
