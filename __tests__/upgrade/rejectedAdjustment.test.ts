import {PAYLOAD_VERSION} from '@torit/domain';
import {openDeviceSession} from '../../dev/devices';
import {retryRejectedOperations} from '../../src/services/rejectedOperation.service';
import {RELEASED_IDS, restoreReleasedDevice} from '../support/releasedDevice';
import {setUpUpgradedServer} from '../support/releasedServer';
import {listRejectedOperations} from '../support/stockedShop';

const {charger} = RELEASED_IDS.products;
/** The fixture's queued adjustment of 18 chargers by -1, and its movement. */
const OPERATION_ID = '01a2f311-c291-72d4-8eac-0247a4649c07';
const MOVEMENT_ID = '01a2f311-c291-8d59-9785-f408f08162cc';

/** What the released app writes when the server rejects the adjustment. */
const REJECTION_STATEMENTS = [
  `INSERT INTO rejected_operations SELECT queue_index, id, operation_type, payload_version, payload, author_id, created_at, changed_keys, 'processing_failed', NULL FROM outbox WHERE id = '${OPERATION_ID}'`,
  `DELETE FROM outbox WHERE id = '${OPERATION_ID}'`,
];
/** What its next pull writes. */
const PULL_STATEMENTS = [
  `DELETE FROM stock_movements WHERE id = '${MOVEMENT_ID}'`,
  `UPDATE bulk_stocks SET qty = 18 WHERE product_id = '${charger}'`,
];

const getServer = setUpUpgradedServer();

async function openDeviceAfter(statements: string[]) {
  const device = await restoreReleasedDevice('ownerDevice', getServer(), sql =>
    [sql.trim(), ...statements].join('\n'),
  );
  return openDeviceSession(device);
}

test('a rejected adjustment of 18 pieces by -1 becomes a rejected count of 17', async () => {
  const device = await openDeviceAfter([...REJECTION_STATEMENTS, ...PULL_STATEMENTS]);

  const operations = await listRejectedOperations(device);

  expect(operations.find(({id}) => id === OPERATION_ID)).toMatchObject({
    reason: 'processing_failed',
    payloadVersion: PAYLOAD_VERSION,
    payload: {productId: charger, countedPieceCount: 17, reason: 'Stock count'},
  });
});

test('a retry of the converted count syncs with the same difference', async () => {
  const device = await openDeviceAfter([...REJECTION_STATEMENTS, ...PULL_STATEMENTS]);

  await retryRejectedOperations(device.session, {operationId: OPERATION_ID});
  await device.syncNow();

  expect(await device.listRows('stockMovements')).toContainEqual(
    expect.objectContaining({id: MOVEMENT_ID, countedPieceCount: 17, pieceDelta: -1}),
  );
});

test('the count excludes its own movement, which no pull has deleted yet', async () => {
  const device = await openDeviceAfter(REJECTION_STATEMENTS);

  const operations = await listRejectedOperations(device);

  expect(operations.find(({id}) => id === OPERATION_ID).payload.countedPieceCount).toBe(17);
});
