import {
  generateId,
  type CatalogItem,
  type DeviceRegistration,
  type Membership,
  type Role,
  type Staff,
} from '@torit/domain';
import type {ApiClient} from '../../src/sync/apiClient';
import {buildNewBusiness, createRandomGenerator} from '../fixtures';
import {DEMO_LOGINS} from './logins';
import {buildOutbox, uploadOutbox} from './outbox';
import type {DeviceName, PlanContext} from './plan';
import {planOperations} from './planOperations';
import {createClient, signInAsRole, registerDemoDevice, type DemoServer} from './sessions';
import {createPlanContext} from './shopSetup';
import {uploadPhotos} from './uploadPhotos';

/** The first creates the branch and stock that the others need. The last holds only the conflict. */
const DEVICE_SYNC_ORDER: DeviceName[] = ['mirpurCounter', 'uttaraCounter', 'ownerPhone'];

/** The owner has this name until the last request of the seed, so it marks an interrupted one. */
const INCOMPLETE_SEED_OWNER_NAME = 'Incomplete demo shop';

interface DemoShopOptions extends DemoServer {
  /** The end of the shop's history. */
  currentTime: Date;
  seed?: number;
}

interface DemoStaff {
  idsByRole: Record<Role, string>;
  /** Of everyone but the owner. */
  tokens: string[];
}

/** Each member signs in on the device, because the server accepts no other author from it. */
async function createStaff(
  server: DemoServer,
  owner: Membership,
  ownerClient: ApiClient,
  registration: DeviceRegistration,
): Promise<DemoStaff> {
  const tokens: string[] = [];

  async function createMember(role: Role): Promise<string> {
    const newStaff = {...DEMO_LOGINS[role], roles: [role]};
    const staff = await ownerClient.sendRequest<Staff>('POST', '/staff', newStaff);
    const {token} = await registerDemoDevice(server, owner.business, role, registration);
    tokens.push(token);
    return staff.id;
  }

  const idsByRole = {
    owner: owner.staff.id,
    cashier: await createMember('cashier'),
    stock_clerk: await createMember('stock_clerk'),
    service_desk: await createMember('service_desk'),
    buyer: await createMember('buyer'),
  };
  return {idsByRole, tokens};
}

/** Returns the owner's client of each device. */
async function uploadHistory(
  server: DemoServer,
  owner: Membership,
  context: PlanContext,
): Promise<ApiClient[]> {
  const {branchesByDevice, random} = context;
  const plannedOperations = planOperations(context);
  const clients: ApiClient[] = [];
  let staff: DemoStaff | undefined;
  for (const deviceName of DEVICE_SYNC_ORDER) {
    const registration = {deviceId: random.generateId(), branchId: branchesByDevice[deviceName].id};
    const {token, client, deviceNumber} = await registerDemoDevice(
      server,
      owner.business,
      'owner',
      registration,
    );
    staff ??= await createStaff(server, owner, client, registration);
    const operations = plannedOperations.filter(operation => operation.deviceName === deviceName);
    const outbox = buildOutbox(operations, deviceNumber, staff.idsByRole, random);
    const pushClient = createClient(server, token, owner.business, staff.tokens);
    await uploadOutbox(pushClient, outbox, deviceName === 'ownerPhone' ? 'conflict' : 'applied');
    await uploadPhotos(client, operations);
    // Only a pull marks the device as synced, which the monthly export checks.
    await client.sendRequest('GET', '/sync/changes?cursor=0');
    clients.push(client);
  }
  return clients;
}

async function deleteShop(server: DemoServer, {business, branches}: Membership): Promise<void> {
  const registration = {deviceId: generateId(), branchId: branches[0].id};
  const {client} = await registerDemoDevice(server, business, 'owner', registration);
  await client.sendRequest('DELETE', '/account');
}

/**
 * Creates "Nodi Gadgets" through the API, unless its owner already has it. A shop that an
 * interrupted call left incomplete is replaced. The same `seed` and `currentTime` give the same
 * shop, apart from the ids that the server generates.
 */
export async function seedDemoShop({
  currentTime,
  seed = 1,
  ...server
}: DemoShopOptions): Promise<void> {
  const newBusiness = buildNewBusiness({ownerName: INCOMPLETE_SEED_OWNER_NAME});
  const {memberships} = await signInAsRole(server, 'owner');
  const membership = memberships.find(({business}) => business.slug === newBusiness.slug);
  if (membership?.staff.name === INCOMPLETE_SEED_OWNER_NAME) {
    await deleteShop(server, membership);
  } else if (membership) {
    return;
  }
  // Deleting a shop revokes the tokens of its staff, so this needs a new one.
  const client = createClient(server, (await signInAsRole(server, 'owner')).token);
  const {items} = await client.sendRequest<{items: CatalogItem[]}>('GET', '/catalog');
  const owner = await client.sendRequest<Membership>('POST', '/businesses', newBusiness);
  const context = createPlanContext(owner, items, createRandomGenerator(seed), currentTime);
  const [ownerClient] = await uploadHistory(server, owner, context);
  await ownerClient.sendRequest('PATCH', `/staff/${owner.staff.id}`, {
    name: DEMO_LOGINS.owner.name,
  });
}
