import {randomBytes} from 'node:crypto';
import {
  createFakeDevice,
  createShopOnDevice,
  stockBulkProduct,
  stockSerializedProduct,
} from '../devices';
import {buildBranch, buildCustomer, buildServiceProduct, createRandomGenerator} from '../fixtures';
import {checkBalances} from './balanceRecord';
import {checkRepairCharges, checkReplacedPieces} from './claimInvariants';
import {checkCloses} from './closeInvariant';
import type {SimulationContext} from './context';
import {
  checkAuthors,
  checkBulkStock,
  checkConvergence,
  checkCredits,
  checkResults,
  checkReturns,
  checkSales,
  checkSeries,
  checkUnits,
} from './invariants';
import {checkLedger} from './moneyRecord';
import {
  checkJournal,
  checkShownNumbers,
  createRestoreStep,
  listLossEvents,
  sortResults,
} from './restores';
import type {ServerCluster} from './servers';
import {createSimulatedDevice, type SimulatedDevice} from './simulatedDevice';
import {checkCounts, checkSerials, checkStockTypes, checkTransfers} from './stockInvariants';
import {readTables, type Tables} from './tables';

const STEP_COUNT = 200;
/** One round each to notice a restore, to collect the reports, to sign in again and to push. */
const RECOVERY_ROUND_COUNT = 4;

export interface SimulationReport {
  /** Empty if the run passed. */
  violations: string[];
  /** Equal for every run of one seed. */
  events: string[];
}

/** Creates a shop with two devices in its first branch and one in its second. */
async function setUpShop(
  context: SimulationContext,
): Promise<{businessId: string; devices: SimulatedDevice[]}> {
  const {cluster, random} = context;
  // Not seeded, so that one cluster can run a seed twice.
  const slug = `shop-${randomBytes(8).toString('hex')}`;
  const email = `${slug}@example.com`;
  const setupDevice = await createShopOnDevice(
    createFakeDevice({...cluster.instances[0], getSignInCode: cluster.mailer.getSignInCode}),
    {slug, email},
  );
  const {businessId, branchId: firstBranchId} = setupDevice.session;
  const secondBranch = buildBranch({name: 'Uttara', code: 'BR2'});
  await setupDevice.commitOperation('branch.create', secondBranch);
  await setupDevice.commitOperation('customer.create', buildCustomer({id: random.generateId()}));
  await setupDevice.commitOperation(
    'product.create',
    buildServiceProduct({id: random.generateId()}),
  );
  await stockBulkProduct(setupDevice, 10, {id: random.generateId()});
  await stockSerializedProduct(setupDevice, ['A1', 'A2', 'A3', 'A4'], {id: random.generateId()});
  await setupDevice.syncNow();

  const staffEmail = `staff-${email}`;
  await setupDevice.session.apiClient.sendRequest('POST', '/staff', {
    name: 'Karim Hossain',
    email: staffEmail,
    roles: ['cashier', 'stock_clerk', 'service_desk', 'buyer'],
  });
  // Otherwise a recovery would wait for this device.
  await setupDevice.session.apiClient.sendRequest('PATCH', '/devices/1', {status: 'retired'});

  const devices: SimulatedDevice[] = [];
  for (const branchId of [firstBranchId, firstBranchId, secondBranch.id]) {
    devices.push(await createSimulatedDevice(context, {email, staffEmail, branchId}));
  }
  return {businessId, devices};
}

/** The last round pulls what the other devices pushed in the earlier ones. */
async function syncAndReadTables(devices: SimulatedDevice[]): Promise<Tables[]> {
  for (let roundIndex = 0; roundIndex < RECOVERY_ROUND_COUNT; roundIndex += 1) {
    for (const device of devices) {
      await device.endFaults();
    }
  }
  const deviceTables: Tables[] = [];
  for (const device of devices) {
    deviceTables.push(await readTables(await device.syncWithoutFaults()));
  }
  return deviceTables;
}

/** Returns one event per distinct result of an operation, and one per repeated result. */
function listResultEvents({serverResults}: SimulationContext): string[] {
  const seenKeys = new Set<string>();
  const events = serverResults.map(result => {
    const event =
      result.status === 'applied'
        ? 'result: applied'
        : `result: ${result.status} ${result.operationType} ${result.reason}`;
    const key = `${result.operationId} ${event}`;
    const isRepeated = seenKeys.has(key);
    seenKeys.add(key);
    return isRepeated ? 'result: repeated for a resent operation' : event;
  });
  return events.sort();
}

export async function runSimulation(
  cluster: ServerCluster,
  seed: number,
): Promise<SimulationReport> {
  const context: SimulationContext = {
    cluster,
    random: createRandomGenerator(seed),
    events: [],
    confirmedSaleTotals: new Map(),
    moneyRecord: new Map(),
    serverResults: [],
    restores: [],
  };
  const {businessId, devices} = await setUpShop(context);
  // A recovery pauses syncing, so odd seeds have none and interleave more operations.
  const runRestoreStep =
    seed % 2 === 0 ? await createRestoreStep(context, businessId, devices) : null;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await context.random.pickItem(devices).runStep();
    await runRestoreStep?.();
  }
  const deviceTables = await syncAndReadTables(devices);
  const {store} = cluster.instances[0];
  const serverTables = await store.readSnapshot(businessId, readTables);
  const journal = await store.readSnapshot(businessId, transaction =>
    transaction.listRows('journalEntries'),
  );
  sortResults(context, journal);
  return {
    violations: [
      ...checkResults(context),
      ...checkJournal(journal, serverTables, context),
      ...checkShownNumbers(serverTables, context),
      ...checkSales(serverTables, context.confirmedSaleTotals),
      ...checkLedger(serverTables.payments, context),
      ...checkBalances(serverTables, context),
      ...(await checkCloses(serverTables, await devices[0].syncWithoutFaults())),
      ...checkAuthors(serverTables, context),
      ...checkSeries(serverTables),
      ...checkUnits(serverTables),
      ...checkBulkStock(serverTables),
      ...checkCounts(serverTables),
      ...checkTransfers(serverTables),
      ...checkSerials(serverTables),
      ...checkStockTypes(serverTables),
      ...checkReturns(serverTables),
      ...checkCredits(serverTables),
      ...checkRepairCharges(serverTables),
      ...checkReplacedPieces(serverTables),
      ...checkConvergence(serverTables, deviceTables),
    ],
    events: [...context.events, ...listResultEvents(context), ...listLossEvents(serverTables)],
  };
}
