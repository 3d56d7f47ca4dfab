import {
  getSaleNumber,
  sumBy,
  sumTenderPayments,
  type Operation,
  type ProductNames,
  type RmaClaim,
  type TenantStore,
} from '@torit/domain';

/** What an operation concerned, in terms that the owner can recognize. */
export interface OperationSubject {
  documentNo?: string;
  /** Of a customer, seller or branch, or the note of a cash movement. */
  name?: string | null;
  products?: ProductNames[];
  serials?: string[];
  pieceCount?: number;
  monthCount?: number;
  amountMinor?: number;
}

async function describeSale(store: TenantStore, saleId: string): Promise<OperationSubject> {
  const sale = await store.getRow('sales', saleId);
  return sale ? {documentNo: getSaleNumber(sale), name: sale.customerName} : {};
}

async function describeProduct(store: TenantStore, productId: string): Promise<OperationSubject> {
  const product = await store.getRow('products', productId);
  return {products: product ? [product] : []};
}

async function describeUnit(store: TenantStore, stockUnitId: string): Promise<OperationSubject> {
  const unit = await store.getRow('stockUnits', stockUnitId);
  return unit ? {...(await describeProduct(store, unit.productId)), serials: [unit.serial]} : {};
}

async function describeClaim(
  store: TenantStore,
  claim: Partial<RmaClaim>,
): Promise<OperationSubject> {
  if (claim.stockUnitId) {
    return describeUnit(store, claim.stockUnitId);
  }
  const line = claim.saleLineId ? await store.getRow('saleLines', claim.saleLineId) : null;
  return line ? {products: [line], pieceCount: claim.pieceCount} : {name: claim.deviceName};
}

async function describePlan(store: TenantStore, emiPlanId: string): Promise<OperationSubject> {
  const emiPlan = await store.getRow('emiPlans', emiPlanId);
  return emiPlan ? describeSale(store, emiPlan.saleId) : {};
}

/** The rows that a rejected operation created no longer exist, so they are read from `payload`. */
export async function getOperationSubject(
  store: TenantStore,
  {operationType, payload}: Operation,
): Promise<OperationSubject> {
  switch (operationType) {
    case 'sale.create':
      return {
        documentNo: payload.provisionalNo,
        name: payload.customer?.name,
        products: payload.lines,
        serials: payload.lines.flatMap(line => line.serial ?? []),
        amountMinor: sumBy(payload.payments, payment => payment.amountMinor),
      };
    case 'credit.payOut':
      return {amountMinor: payload.amountMinor};
    case 'sale.correctPayment': {
      if (!('payout' in payload)) {
        return describeSale(store, payload.saleId);
      }
      const {saleId, referenceId} = payload.payout;
      if (saleId) {
        return describeSale(store, saleId);
      }
      const tradeIn = referenceId ? await store.getRow('tradeIns', referenceId) : null;
      return tradeIn ? describeUnit(store, tradeIn.stockUnitId) : {};
    }
    case 'sale.resolve':
    case 'sale.addCustomer':
    case 'sale.changeUnit':
      return describeSale(store, payload.saleId);
    case 'sale.void':
      return {
        ...(await describeSale(store, payload.saleId)),
        amountMinor: sumTenderPayments(payload.payments),
      };
    case 'sale.return':
      return {
        ...(await describeSale(store, payload.saleId)),
        amountMinor: sumBy(payload.refunds, refund => refund.amountMinor),
      };
    case 'collection.create':
      return {
        ...(await describePlan(store, payload.emiPlanIds[0])),
        amountMinor: payload.amountMinor,
      };
    case 'collection.correct':
    case 'collection.reverse': {
      const [payment] = await store.findRows('payments', 'collectionId', payload.id);
      return payment?.saleId ? describeSale(store, payment.saleId) : {};
    }
    case 'drawer.moveCash':
      return {name: payload.note, amountMinor: payload.amountMinor};
    case 'drawer.closeDay':
      return {amountMinor: payload.countedMinor};
    case 'product.create':
      return {products: [payload]};
    case 'product.update':
      return describeProduct(store, payload.id);
    case 'stock.receiveUnits':
      return {
        ...(await describeProduct(store, payload.productId)),
        serials: payload.units.map(unit => unit.serial),
      };
    case 'stock.receiveBulk':
      return {...(await describeProduct(store, payload.productId)), pieceCount: payload.pieceCount};
    case 'stock.adjustBulk':
      return {
        ...(await describeProduct(store, payload.productId)),
        pieceCount: payload.countedPieceCount,
      };
    case 'stock.transfer':
      return {
        name: (await store.getRow('branches', payload.targetBranchId))?.name,
        products: await store.getRows(
          'products',
          payload.quantities.map(({productId}) => productId),
        ),
        serials: payload.units.map(unit => unit.serial),
      };
    case 'stock.correctUnit':
    case 'stock.writeOffUnit':
    case 'stock.restockUnit':
      return describeUnit(store, payload.stockUnitId);
    case 'rma.create':
    case 'rma.replacePieces':
      return describeClaim(store, payload);
    case 'rma.setCharge':
    case 'rma.transition': {
      const claim = await store.getRow('rmaClaims', payload.id);
      return claim ? describeClaim(store, claim) : {};
    }
    case 'tradeIn.create':
      return {name: payload.sellerName, serials: [payload.serial], amountMinor: payload.priceMinor};
    case 'branch.create':
    case 'customer.create':
      return {name: payload.name};
    case 'branch.update':
      return {name: (await store.getRow('branches', payload.id))?.name};
    case 'customer.update':
      return {name: (await store.getRow('customers', payload.id))?.name};
    case 'emiTenure.save':
      return {monthCount: payload.months};
    case 'emiTenure.archive':
      return {monthCount: (await store.getRow('emiTenures', payload.id))?.months};
    case 'business.update':
    case 'flag.review':
    case 'product.import':
    case 'payment.reconcile':
      return {};
  }
}
