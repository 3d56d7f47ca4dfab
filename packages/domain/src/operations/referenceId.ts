import type {Operation} from './registry';

/** Returns the id of the record that a flag or an approval of the operation links to. */
export function getReferenceId({operationType, payload}: Operation): string | null {
  switch (operationType) {
    case 'sale.void':
    case 'sale.return':
    case 'sale.addCustomer':
    case 'sale.changeUnit':
      return payload.saleId;
    case 'sale.correctPayment':
      return 'payout' in payload
        ? (payload.payout.saleId ?? payload.payout.referenceId)
        : payload.saleId;
    case 'credit.payOut':
      return payload.creditId;
    case 'stock.correctUnit':
    case 'stock.writeOffUnit':
    case 'stock.restockUnit':
      return payload.stockUnitId;
    default:
      return 'id' in payload ? payload.id : null;
  }
}
