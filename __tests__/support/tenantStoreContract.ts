import {
  createConflict,
  generateId,
  TABLE_NAMES,
  type OutboxOp,
  type TenantStore,
} from '@torit/domain';
import {createMemoryTables, createMemoryTenantStore} from '../../dev/fakeServer/memoryTenantStore';
import {
  buildBranch,
  buildClosePayload,
  buildCustomer,
  buildNewBusiness,
  createShopInStore,
} from '../../dev/fixtures';
import {buildBusinessRow} from '../../server/src/shop/createBusiness';
import {buildIssueFlags} from '../../server/src/sync/buildFlags';

/** Calls `callback` with a store that has no rows and belongs to `businessId`. */
type RunWithEmptyStore = (
  businessId: string,
  callback: (store: TenantStore) => Promise<void>,
) => Promise<void>;

/** A sold unit references its sale. */
const INSERTION_ORDER = new Set(['businesses', 'sales', ...TABLE_NAMES] as const);

/** Returns a shop whose in-memory `tables` all have rows, most of them written by the handlers. */
async function buildSampleShop() {
  const tables = createMemoryTables();
  const shop = await createShopInStore(createMemoryTenantStore(tables));
  const {store, businessId, staffId, currentTime: createdAt} = shop;
  await store.insertRows('businesses', [
    buildBusinessRow(businessId, buildNewBusiness({slug: businessId}), createdAt),
  ]);
  await store.insertRows('staff', [
    {
      id: staffId,
      name: 'তানিয়া',
      email: 'tania@example.com',
      roles: ['cashier', 'buyer'],
      active: true,
    },
  ]);
  const operation = {
    operationType: 'drawer.closeDay',
    payload: buildClosePayload(shop.branchId),
  } as const;
  const outboxOp = {...operation, id: generateId(), authorId: staffId, createdAt} as OutboxOp;
  await shop.runOperation(operation.operationType, operation.payload);
  await store.insertRows(
    'flaggedOperations',
    buildIssueFlags(outboxOp, operation, createConflict('missing_reference')),
  );
  await store.insertRows('approvals', [
    {
      id: generateId(),
      operationType: 'sale.void',
      referenceId: null,
      staffId,
      approverId: staffId,
      createdAt,
    },
  ]);
  shop.currentTime = '2027-01-07T18:30:00.120Z';
  await shop.runOperation('emiTenure.save', {months: 3, markupPct: 7.25});
  const emiSale = await shop.sellPhoneOnEmi('A1');
  await shop.collectFirstInstalment(emiSale.saleId);
  await shop.openClaim('A1', emiSale.saleId, {photoIds: [generateId()]});
  const walletSale = await shop.sellPhoneByWallet('A2', '0012345678');
  await shop.returnFirstLine(walletSale.saleId);
  await shop.buyUsedPhone('U1');
  const otherBranch = buildBranch({code: 'BR2'});
  await shop.runOperation('branch.create', otherBranch);
  await shop.runOperation('stock.transfer', {
    sourceBranchId: shop.branchId,
    targetBranchId: otherBranch.id,
    units: [],
    quantities: [{productId: shop.cable.id, pieceCount: 1}],
  });
  await shop.runOperation('product.update', {id: shop.cable.id, changes: {priceMinor: 60_00}});
  await shop.runOperation('drawer.closeDay', {
    id: generateId(),
    branchId: shop.branchId,
    previousCloseId: null,
    isRecount: false,
    openingMinor: 0,
    expectedMinor: 0,
    saleCount: 0,
    countedMinor: 0,
    retainedMinor: 0,
    note: null,
  });
  return {shop, tables};
}

export function describeTenantStoreContract(
  storeName: string,
  runWithEmptyStore: RunWithEmptyStore,
) {
  describe(`${storeName} as a TenantStore`, () => {
    let sample: Awaited<ReturnType<typeof buildSampleShop>>;

    beforeEach(async () => {
      sample = await buildSampleShop();
    });

    function runWithSampleRows(callback: (store: TenantStore) => Promise<void>) {
      return runWithEmptyStore(sample.shop.businessId, async store => {
        for (const tableName of INSERTION_ORDER) {
          await store.insertRows(tableName, [...sample.tables[tableName].values()]);
        }
        await callback(store);
      });
    }

    test.each(TABLE_NAMES)('returns a row of %s exactly as inserted', tableName =>
      runWithSampleRows(async store => {
        const [row] = sample.tables[tableName].values();

        expect(await store.getRow(tableName, row.id)).toEqual(row);
      }),
    );

    test('returns null for an unknown id', () =>
      runWithSampleRows(async store => {
        expect(await store.getRow('products', generateId())).toBeNull();
      }));

    test('finds every row whose column equals the value', () =>
      runWithSampleRows(async store => {
        const units = await store.findRows('stockUnits', 'productId', sample.shop.phone.id);

        expect(units.map(unit => unit.serial).sort()).toEqual(['A1', 'A2', 'U1']);
      }));

    test('finds the rows of several text values', () =>
      runWithSampleRows(async store => {
        const units = await store.findRowsByValues('stockUnits', 'serial', ['A1', 'U1', '",A2']);

        expect(units.map(unit => unit.serial).sort()).toEqual(['A1', 'U1']);
      }));

    test('finds every row that shares one of several ids', () =>
      runWithSampleRows(async store => {
        const productIds = [sample.shop.phone.id, generateId()];

        expect(await store.findRowsByValues('stockUnits', 'productId', productIds)).toHaveLength(3);
      }));

    test.each([
      ['A1', true],
      ['a1', false],
      ['A%', false],
      ["' or ''='", false],
    ])('hasRow for serial %s returns %s', (serial, expected) =>
      runWithSampleRows(async store => {
        expect(await store.hasRow('stockUnits', 'serial', serial)).toBe(expected);
      }),
    );

    test.each([
      {brand: null},
      {nameEn: 'O\'Neil "Pro" \\ 📱'},
      {priceMinor: 99_99_99_999_99, vatRatePct: 0.07},
      {photoUrls: ['/catalog/images/phone.png']},
      {isArchived: true},
    ])('updates only the fields of %j', changes =>
      runWithSampleRows(async store => {
        const {phone} = sample.shop;

        await store.updateRow('products', phone.id, changes);

        expect(await store.getRow('products', phone.id)).toEqual({...phone, ...changes});
      }),
    );

    test('keeps the order of the keys of specs', () =>
      runWithSampleRows(async store => {
        const {id} = sample.shop.phone;

        await store.updateRow('products', id, {
          specs: {Processor: 'A16', OS: 'iOS', Battery: '3,349 mAh'},
        });

        const product = await store.getRow('products', id);
        expect(Object.keys(product?.specs ?? {})).toEqual(['Processor', 'OS', 'Battery']);
      }));

    test('creates no row when updating an unknown id', () =>
      runWithSampleRows(async store => {
        const id = generateId();

        await store.updateRow('customers', id, {name: 'Rafi'});

        expect(await store.hasRow('customers', 'id', id)).toBe(false);
      }));

    test('accepts an empty insert', async () => {
      await expect(
        runWithSampleRows(store => store.insertRows('customers', [])),
      ).resolves.toBeUndefined();
    });

    test('throws when an inserted id exists', () =>
      runWithSampleRows(async store => {
        const duplicate = buildCustomer({id: sample.shop.customer.id});

        await expect(store.insertRows('customers', [duplicate])).rejects.toBeDefined();
      }));
  });
}
