import {generateId} from '@torit/domain';
import {openMigratedDatabase} from '../../__tests__/support/deviceDatabase';
import {appendToOutbox, readNextBatch} from './outbox';

let orm;

beforeEach(async () => {
  ({orm} = await openMigratedDatabase());
});

function appendOperation(overrides) {
  return appendToOutbox(orm, {
    id: generateId(),
    operationType: 'sale.create',
    payloadVersion: 1,
    payload: {},
    authorId: generateId(),
    createdAt: '2027-01-07T06:00:00.000Z',
    changedKeys: [],
    ...overrides,
  });
}

describe('readNextBatch', () => {
  test('returns the oldest maxOperationCount operations in order', async () => {
    for (const payload of ['first', 'second', 'third']) {
      await appendOperation({payload});
    }

    expect(await readNextBatch(orm, 2)).toMatchObject([{payload: 'first'}, {payload: 'second'}]);
  });

  test.each([
    [100_000, 3],
    [400_000, 1],
  ])('with payloads of %i Bengali letters returns %i', async (letterCount, expectedCount) => {
    for (const payload of Array(4).fill('ক'.repeat(letterCount))) {
      await appendOperation({payload});
    }

    expect(await readNextBatch(orm, 100)).toHaveLength(expectedCount);
  });
});

test('appendToOutbox refuses more changedKeys than the server accepts', async () => {
  const changedKeys = Array(2_001).fill({tableName: 'sales', rowId: generateId()});

  await expect(appendOperation({changedKeys})).rejects.toMatchObject({reason: 'invalid_operation'});
});
