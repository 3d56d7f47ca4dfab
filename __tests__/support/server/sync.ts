import {
  generateId,
  PAYLOAD_VERSION,
  type ChangesPage,
  type OperationResult,
  type OutboxOp,
  type SalePayload,
  type TableName,
} from '@torit/domain';
import {
  buildBulkLine,
  buildBulkProduct,
  buildSalePayload,
  buildSerializedLine,
  buildSerializedProduct,
} from '../../../dev/fixtures';
import {callApi} from './apiClient';
import type {StaffClient} from './shops';
import {START_TIME} from './testServer';

export function buildOp(
  author: StaffClient,
  operationType: string,
  payload: unknown,
  overrides: Partial<OutboxOp> = {},
) {
  return {
    id: generateId(),
    operationType,
    payloadVersion: PAYLOAD_VERSION,
    payload,
    authorId: author.staff.id,
    createdAt: START_TIME,
    changedKeys: [],
    ...overrides,
  };
}

export async function pushOps(
  client: StaffClient,
  operations: unknown[],
): Promise<OperationResult[]> {
  const {results} = await callApi(client, 'POST /sync/outbox', {operations});
  return results;
}

export async function pushOp(
  client: StaffClient,
  operationType: string,
  payload: unknown,
  overrides?: Partial<OutboxOp>,
) {
  const [result] = await pushOps(client, [buildOp(client, operationType, payload, overrides)]);
  return result;
}

export function pullPage(client: StaffClient, cursor = 0): Promise<ChangesPage> {
  return callApi(client, `GET /sync/changes?cursor=${cursor}`);
}

/** Returns the rows of `tableName` on the first page of a pull. */
export async function pullRows(client: StaffClient, tableName: TableName) {
  const {changes} = await pullPage(client);
  return changes.find(change => change.tableName === tableName)?.rows ?? [];
}

/** Stocks 100 cables and the phones A1, A2 and A3, and returns builders of their sale payloads. */
export async function stockShop(owner: StaffClient) {
  const {branchId, business} = owner;
  const cable = buildBulkProduct();
  const phone = buildSerializedProduct();
  const units = ['A1', 'A2', 'A3'].map(serial => ({serial, secondarySerial: null}));
  await pushOps(owner, [
    buildOp(owner, 'product.create', cable),
    buildOp(owner, 'product.create', phone),
    buildOp(owner, 'stock.receiveBulk', {
      productId: cable.id,
      branchId,
      supplier: null,
      totalCostMinor: 3_000_00,
      pieceCount: 100,
    }),
    buildOp(owner, 'stock.receiveUnits', {
      productId: phone.id,
      branchId,
      supplier: null,
      unitCostMinor: 40_000_00,
      units,
    }),
  ]);
  return {
    cable,
    phone,
    buildCableSale: (overrides?: Partial<SalePayload>) =>
      buildSalePayload({branchId, lines: [buildBulkLine(cable)], ...overrides}),
    buildPhoneSale: (serial: string, overrides?: Partial<SalePayload>) =>
      buildSalePayload({
        branchId,
        lines: [buildSerializedLine(phone, business.id, serial)],
        ...overrides,
      }),
  };
}
