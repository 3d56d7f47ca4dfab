import {getPiecesPerUnit, scaleAmount, sumBy, type Product} from '@torit/domain';
import {SALES_DAY_COUNT} from './dailySales';
import {
  getShopTime,
  planAtMirpur,
  type PlanContext,
  type PlannedOperation,
  type PlannedSale,
} from './plan';
import {generateSerial} from './products';
import {OPENING_DAYS_AGO} from './shopSetup';

const LATEST_DELIVERY_DAYS_AGO = 5;
const DELIVERY_HOUR = 9;

export function planUnitReceipt(
  product: Product,
  branchId: string,
  serials: string[],
  createdAt: Date,
): PlannedOperation {
  return planAtMirpur('stock_clerk', createdAt, {
    operationType: 'stock.receiveUnits',
    payload: {
      productId: product.id,
      branchId,
      supplier: 'Meghna Distribution',
      unitCostMinor: product.costMinor,
      units: serials.map(serial => ({serial, secondarySerial: null})),
    },
  });
}

function planBulkReceipt(
  product: Product,
  branchId: string,
  pieceCount: number,
  createdAt: Date,
): PlannedOperation {
  const piecesPerUnit = getPiecesPerUnit(product, product.sellUnit);
  return planAtMirpur('stock_clerk', createdAt, {
    operationType: 'stock.receiveBulk',
    payload: {
      productId: product.id,
      branchId,
      supplier: 'Hatirpool Accessories',
      totalCostMinor: scaleAmount(product.costMinor, pieceCount, piecesPerUnit),
      pieceCount,
    },
  });
}

/** Receives exactly what `sales` take from the branch. */
function planSoldStock(
  {products}: PlanContext,
  branchId: string,
  sales: PlannedSale[],
  createdAt: Date,
): PlannedOperation[] {
  const soldLines = sales
    .filter(sale => sale.payload.branchId === branchId)
    .flatMap(sale => sale.payload.lines);
  return products.flatMap(({product}) => {
    const lines = soldLines.filter(line => line.productId === product.id);
    if (lines.length === 0 || product.isService) {
      return [];
    }
    const serials = new Set(lines.flatMap(line => line.serial ?? []));
    const pieceCount = sumBy(lines, line => line.qty * line.piecesPerUnit);
    return product.serialized
      ? planUnitReceipt(product, branchId, [...serials], createdAt)
      : planBulkReceipt(product, branchId, pieceCount, createdAt);
  });
}

function planUnsoldStock(
  context: PlanContext,
  branchId: string,
  stockFraction: number,
): PlannedOperation[] {
  const createdAt = getShopTime(context, LATEST_DELIVERY_DAYS_AGO, DELIVERY_HOUR);
  return context.products
    .filter(({stockCount}) => stockCount > 0)
    .map(({product, stockCount}) => {
      const pieceCount = Math.ceil(stockCount * stockFraction);
      if (!product.serialized) {
        return planBulkReceipt(product, branchId, pieceCount, createdAt);
      }
      const serials = Array.from({length: pieceCount}, () =>
        generateSerial(context.random, product),
      );
      return planUnitReceipt(product, branchId, serials, createdAt);
    });
}

/** Deliveries are derived from the sales, so the remaining stock does not depend on the seed. */
export function planDeliveries(context: PlanContext, sales: PlannedSale[]): PlannedOperation[] {
  const {mirpurCounter: mirpur, uttaraCounter: uttara} = context.branchesByDevice;
  const firstDeliveryTime = getShopTime(context, OPENING_DAYS_AGO, DELIVERY_HOUR);
  const secondDeliveryTime = getShopTime(context, SALES_DAY_COUNT, DELIVERY_HOUR);
  const olderSales = sales.filter(sale => sale.createdAt <= secondDeliveryTime);
  const recentSales = sales.filter(sale => sale.createdAt > secondDeliveryTime);
  return [mirpur, uttara].flatMap(branch => [
    ...planSoldStock(context, branch.id, olderSales, firstDeliveryTime),
    ...planSoldStock(context, branch.id, recentSales, secondDeliveryTime),
    ...planUnsoldStock(context, branch.id, branch === mirpur ? 1 : 0.5),
  ]);
}
