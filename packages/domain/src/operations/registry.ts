import {z} from 'zod';
import type {Role} from '../entities/shop';
import {payOutCreditOperation} from './credits';
import type {OperationContext, OperationDefinition} from './definition';
import {closeDayOperation, moveCashOperation} from './drawerOperations';
import {OperationRejectedError, type OperationOutcome} from './outcome';
import {getReferenceId} from './referenceId';
import {addSaleCustomerOperation} from './sales/addSaleCustomer';
import {changeSaleUnitOperation} from './sales/changeSaleUnit';
import {correctCollectionOperation} from './sales/correctCollection';
import {correctPaymentOperation} from './sales/correctPayment';
import {createCollectionOperation} from './sales/createCollection';
import {createSaleOperation} from './sales/createSale';
import {reconcilePaymentsOperation} from './sales/paymentOperations';
import {resolveSaleOperation} from './sales/resolveSale';
import {returnSaleOperation} from './sales/returnSale';
import {reverseCollectionOperation} from './sales/reverseCollection';
import {voidSaleOperation} from './sales/voidSale';
import {createClaimOperation, replacePiecesOperation} from './service/createClaim';
import {setChargeOperation} from './service/repairCharges';
import {createTradeInOperation} from './service/tradeInOperations';
import {transitionClaimOperation} from './service/transitionClaim';
import {createBranchOperation, updateBranchOperation} from './shop/branchOperations';
import {reviewFlagOperation, updateBusinessOperation} from './shop/businessOperations';
import {createCustomerOperation, updateCustomerOperation} from './shop/customerOperations';
import {archiveEmiTenureOperation, saveEmiTenureOperation} from './shop/emiTenureOperations';
import {correctUnitOperation} from './stock/correctUnit';
import {importProductsOperation} from './stock/importProducts';
import {createProductOperation, updateProductOperation} from './stock/productOperations';
import {
  adjustBulkOperation,
  receiveBulkOperation,
  receiveUnitsOperation,
  restockUnitOperation,
  writeOffUnitOperation,
} from './stock/stockOperations';
import {transferStockOperation} from './stock/transferStock';

/**
 * The app and the server sync only while theirs are equal. Increment it once in a release that
 * changes a payload or a synced row.
 */
export const PAYLOAD_VERSION = 2;

const OPERATION_DEFINITIONS = {
  'business.update': updateBusinessOperation,
  'flag.review': reviewFlagOperation,
  'branch.create': createBranchOperation,
  'branch.update': updateBranchOperation,
  'customer.create': createCustomerOperation,
  'customer.update': updateCustomerOperation,
  'emiTenure.save': saveEmiTenureOperation,
  'emiTenure.archive': archiveEmiTenureOperation,
  'product.create': createProductOperation,
  'product.update': updateProductOperation,
  'product.import': importProductsOperation,
  'stock.receiveUnits': receiveUnitsOperation,
  'stock.receiveBulk': receiveBulkOperation,
  'stock.adjustBulk': adjustBulkOperation,
  'stock.transfer': transferStockOperation,
  'stock.correctUnit': correctUnitOperation,
  'stock.writeOffUnit': writeOffUnitOperation,
  'stock.restockUnit': restockUnitOperation,
  'sale.create': createSaleOperation,
  'sale.void': voidSaleOperation,
  'sale.resolve': resolveSaleOperation,
  'sale.correctPayment': correctPaymentOperation,
  'sale.addCustomer': addSaleCustomerOperation,
  'sale.changeUnit': changeSaleUnitOperation,
  'sale.return': returnSaleOperation,
  'collection.create': createCollectionOperation,
  'collection.correct': correctCollectionOperation,
  'collection.reverse': reverseCollectionOperation,
  'credit.payOut': payOutCreditOperation,
  'payment.reconcile': reconcilePaymentsOperation,
  'drawer.moveCash': moveCashOperation,
  'drawer.closeDay': closeDayOperation,
  'rma.create': createClaimOperation,
  'rma.transition': transitionClaimOperation,
  'rma.setCharge': setChargeOperation,
  'rma.replacePieces': replacePiecesOperation,
  'tradeIn.create': createTradeInOperation,
};

export type OperationType = keyof typeof OPERATION_DEFINITIONS;

export type OperationPayload<Type extends OperationType> = z.output<
  (typeof OPERATION_DEFINITIONS)[Type]['payloadSchema']
>;

/** An operation type with its payload. Checking `operationType` narrows `payload`. */
export type Operation = {
  [Type in OperationType]: {operationType: Type; payload: OperationPayload<Type>};
}[OperationType];

export const OPERATION_TYPES = Object.keys(OPERATION_DEFINITIONS) as OperationType[];

export function isOperationType(value: string): value is OperationType {
  return OPERATION_TYPES.some(operationType => operationType === value);
}

function getDefinition(operationType: OperationType): OperationDefinition {
  return OPERATION_DEFINITIONS[operationType];
}

/** Returns the role that the author needs, which an owner's approval can lower. */
export function getRequiredRole(operationType: OperationType, {isApproved = false} = {}): Role {
  const definition = getDefinition(operationType);
  return isApproved && definition.requiredRole === 'owner'
    ? (definition.roleWithApproval ?? 'owner')
    : definition.requiredRole;
}

/** Returns whether the server rejects the operation unless a current owner's token proves it. */
export function requiresVerifiedOwner(operationType: OperationType): boolean {
  const definition = getDefinition(operationType);
  return definition.requiredRole === 'owner' && !definition.movesMoneyOrGoods;
}

/** Returns whether an author who is no owner needs an owner's PIN for the operation. */
export async function requiresApproval(
  context: OperationContext,
  {operationType, payload}: Operation,
): Promise<boolean> {
  const definition = getDefinition(operationType);
  return (
    definition.requiredRole === 'owner' ||
    (definition.requiresApproval?.(context, payload) ?? false)
  );
}

/** Validates and normalizes `payload`, or throws `OperationRejectedError`. */
export function parseOperation({
  operationType,
  payload,
}: {
  operationType: string;
  payload: unknown;
}): Operation {
  if (!isOperationType(operationType)) {
    throw new OperationRejectedError(
      'invalid_operation',
      `operationType ${operationType} is unknown`,
    );
  }
  const result = OPERATION_DEFINITIONS[operationType].payloadSchema.safeParse(payload);
  if (!result.success) {
    throw new OperationRejectedError(
      'invalid_operation',
      `payload of ${operationType} is invalid: ${z.prettifyError(result.error)}`,
    );
  }
  return {operationType, payload: result.data} as Operation;
}

/** Runs the handler of a parsed operation. The caller owns the transaction and the role check. */
export async function applyOperation(
  context: OperationContext,
  operation: Operation,
): Promise<OperationOutcome> {
  const {store, operationId, authorId, approverId, createdAt} = context;
  const {operationType, payload} = operation;
  if (approverId) {
    const referenceId = getReferenceId(operation);
    await store.insertRows('approvals', [
      {id: operationId, operationType, referenceId, staffId: authorId, approverId, createdAt},
    ]);
  }
  return getDefinition(operationType).applyPayload(context, payload);
}
