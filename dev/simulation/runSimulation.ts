import {randomBytes} from 'node:crypto';
import {
  createFakeDevice,
  createShopOnDevice,
  stockBulkProduct,
  stockSerializedProduct,
} from '../devices';
import {buildBranch, buildCustomer, createRandomGenerator} from '../fixtures';
import {checkBalances} from './balanceRecord';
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
import type {ServerCluster} from './servers';
import {createSimulatedDevice, type SimulatedDevice} from './simulatedDevice';
import {checkCounts, checkSerials, checkTransfers} from './stockInvariants';
import {readTables, type Tables} from './tables';

const STEP_COUNT = 200;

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
  await stockBulkProduct(setupDevice, 10, {id: random.generateId()});
  await stockSerializedProduct(setupDevice, ['A1', 'A2', 'A3', 'A4'], {id: random.generateId()});
  await setupDevice.syncNow();

  const staffEmail = `staff-${email}`;
  await setupDevice.session.apiClient.sendRequest('POST', '/staff', {
    name: 'Karim Hossain',
    email: staffEmail,
    roles: ['cashier', 'stock_clerk', 'service_desk', 'buyer'],
  });

  const devices: SimulatedDevice[] = [];
  for (const branchId of [firstBranchId, firstBranchId, secondBranch.id]) {
    devices.push(await createSimulatedDevice(context, {email, staffEmail, branchId}));
  }
  return {businessId, devices};
}

/** The first round pushes every outbox, and the second pulls what the other devices pushed. */
async function syncAndReadTables(devices: SimulatedDevice[]): Promise<Tables[]> {
  for (const device of devices) {
    await device.syncWithoutFaults();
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
  };
  const {businessId, devices} = await setUpShop(context);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await context.random.pickItem(devices).runStep();
  }
  const deviceTables = await syncAndReadTables(devices);
  const serverTables = await cluster.instances[0].store.readSnapshot(businessId, readTables);
  return {
    violations: [
      ...checkResults(context),
      ...checkSales(serverTables, context.confirmedSaleTotals),
      ...checkLedger(serverTables.payments, context),
      ...checkBalances(serverTables, context),
      ...(await checkCloses(serverTables, await devices[0].syncWithoutFaults())),
      ...checkAuthors(serverTables),
      ...checkSeries(serverTables),
      ...checkUnits(serverTables),
      ...checkBulkStock(serverTables),
      ...checkCounts(serverTables),
      ...checkTransfers(serverTables),
      ...checkSerials(serverTables),
      ...checkReturns(serverTables),
      ...checkCredits(serverTables),
      ...checkConvergence(serverTables, deviceTables),
    ],
    events: [...context.events, ...listResultEvents(context)],
  };
}
