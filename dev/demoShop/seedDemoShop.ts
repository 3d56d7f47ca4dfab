import type {CatalogItem, DeviceRegistration, Membership, Role, Staff} from '@torit/domain';
import type {ApiClient} from '../../src/sync/apiClient';
import {buildNewBusiness, createRandomGenerator} from '../fixtures';
import {DEMO_LOGINS} from './logins';
import {buildOutbox, pushOutbox} from './outbox';
import type {DeviceName, PlanContext} from './plan';
import {planOperations} from './planOperations';
import {createClient, signIn, signInOnDevice, type DemoServer} from './sessions';
import {createPlanContext} from './shopSetup';
import {uploadPhotos} from './uploadPhotos';

/** The first creates the branch and stock that the others need. The last holds only the conflict. */
const DEVICE_SYNC_ORDER: DeviceName[] = ['mirpurCounter', 'uttaraCounter', 'ownerPhone'];

interface DemoShopOptions extends DemoServer {
  /** The end of the shop's history. */
  currentTime: Date;
  seed?: number;
}

/** Each member signs in on the device, because the server accepts no other author from it. */
async function createStaff(
  server: DemoServer,
  owner: Membership,
  ownerClient: ApiClient,
  registration: DeviceRegistration,
): Promise<Record<Role, string>> {
  async function createMember(role: Role): Promise<string> {
    const newStaff = {...DEMO_LOGINS[role], roles: [role]};
    const staff = await ownerClient.sendRequest<Staff>('POST', '/staff', newStaff);
    await signInOnDevice(server, owner.business, role, registration);
    return staff.id;
  }

  return {
    owner: owner.staff.id,
    cashier: await createMember('cashier'),
    stock_clerk: await createMember('stock_clerk'),
    service_desk: await createMember('service_desk'),
    buyer: await createMember('buyer'),
  };
}

async function uploadHistory(
  server: DemoServer,
  owner: Membership,
  context: PlanContext,
): Promise<void> {
  const {branchesByDevice, random} = context;
  const plannedOperations = planOperations(context);
  let staffIds: Record<Role, string> | undefined;
  for (const deviceName of DEVICE_SYNC_ORDER) {
    const registration = {deviceId: random.generateId(), branchId: branchesByDevice[deviceName].id};
    const {client, deviceNumber} = await signInOnDevice(
      server,
      owner.business,
      'owner',
      registration,
    );
    staffIds ??= await createStaff(server, owner, client, registration);
    const operations = plannedOperations.filter(operation => operation.deviceName === deviceName);
    const outbox = buildOutbox(operations, deviceNumber, staffIds, random);
    await pushOutbox(client, outbox, deviceName === 'ownerPhone' ? 'conflict' : 'applied');
    await uploadPhotos(client, operations);
    // Only a pull marks the device as synced, which the monthly export checks.
    await client.sendRequest('GET', '/sync/changes?cursor=0');
  }
}

/**
 * Creates "Nodi Gadgets" through the API, unless its owner already has it. The same `seed` and
 * `currentTime` give the same shop, apart from the ids that the server generates.
 */
export async function seedDemoShop({
  currentTime,
  seed = 1,
  ...server
}: DemoShopOptions): Promise<void> {
  const newBusiness = buildNewBusiness({ownerName: DEMO_LOGINS.owner.name});
  const {token, memberships} = await signIn(server, 'owner');
  if (memberships.some(({business}) => business.slug === newBusiness.slug)) {
    return;
  }
  const client = createClient(server, token);
  const {items} = await client.sendRequest<{items: CatalogItem[]}>('GET', '/catalog');
  const owner = await client.sendRequest<Membership>('POST', '/businesses', newBusiness);
  const context = createPlanContext(owner, items, createRandomGenerator(seed), currentTime);
  await uploadHistory(server, owner, context);
}
