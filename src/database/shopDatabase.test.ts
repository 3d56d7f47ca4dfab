import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {openMigratedDatabase} from '../../__tests__/support/deviceDatabase';
import {buildBranch, buildCustomer} from '../../dev/fixtures';
import {IDLE_TIMEOUT_MS, runWithIdleTimeout} from './idleTimeout';
import {branches, customers} from './schema';
import {isDatabaseClosedError} from './shopDatabase';

let database;

beforeEach(async () => {
  database = await openMigratedDatabase();
});

async function insertCustomer(orm) {
  await orm.insert(customers).values(buildCustomer());
}

function runFailingTransaction() {
  return database.runTransaction(async orm => {
    await insertCustomer(orm);
    await yieldToEventLoop();
    throw new Error('task failed');
  });
}

describe('runTransaction', () => {
  test('commits when task resolves', async () => {
    await database.runTransaction(insertCustomer);

    expect(await database.orm.$count(customers)).toBe(1);
  });

  test('rolls back when task throws', async () => {
    await expect(runFailingTransaction()).rejects.toThrow('task failed');

    expect(await database.orm.$count(customers)).toBe(0);
  });

  test('hides uncommitted rows from a concurrent read', async () => {
    let concurrentRead;

    await Promise.allSettled([
      database.runTransaction(async orm => {
        await insertCustomer(orm);
        concurrentRead = database.orm.select().from(customers).all();
        await yieldToEventLoop();
        throw new Error('task failed');
      }),
    ]);

    expect(await concurrentRead).toEqual([]);
  });

  test('does not roll back a concurrent write', async () => {
    await Promise.allSettled([runFailingTransaction(), insertCustomer(database.orm)]);

    expect(await database.orm.$count(customers)).toBe(1);
  });

  test('finishes before closeDatabase closes the connection', async () => {
    const transaction = database.runTransaction(insertCustomer);

    await database.closeDatabase();

    await expect(transaction).resolves.toBeUndefined();
  });
});

describe('the idle timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Returns the error of a transaction that awaits `runNested` between two inserts. */
  async function runDeadlockedTransaction(runNested) {
    const error = database
      .runTransaction(async orm => {
        await insertCustomer(orm);
        await runNested();
        await insertCustomer(orm);
      })
      .catch(reason => reason);
    await jest.advanceTimersByTimeAsync(2 * IDLE_TIMEOUT_MS);
    return error;
  }

  test.each([
    ['database.orm', () => database.orm.$count(branches)],
    ['another transaction', () => database.runTransaction(orm => orm.$count(branches))],
  ])('fails a transaction that awaits %s', async (_description, runNested) => {
    const error = await runDeadlockedTransaction(runNested);

    expect(error.message).toContain('must use its orm parameter');
  });

  test('keeps no write that the task made before or after it', async () => {
    await runDeadlockedTransaction(() => database.orm.$count(branches));

    expect(await database.orm.$count(customers)).toBe(0);
  });

  test('does not apply to readSnapshot', async () => {
    const rowCount = database.readSnapshot(async orm => {
      await new Promise(resolve => setTimeout(resolve, 10 * IDLE_TIMEOUT_MS));
      return orm.$count(branches);
    });
    await jest.advanceTimersByTimeAsync(10 * IDLE_TIMEOUT_MS);

    expect(await rowCount).toBe(0);
  });

  test('does not limit the duration of a statement', async () => {
    const executeSlowStatement = () =>
      new Promise(resolve => setTimeout(() => resolve([[1]]), 10 * IDLE_TIMEOUT_MS));

    const rows = runWithIdleTimeout(executeSlowStatement, execute => execute('SELECT 1', []));
    await jest.advanceTimersByTimeAsync(10 * IDLE_TIMEOUT_MS);

    expect(await rows).toEqual([[1]]);
  });
});

test.each([
  ['statement', () => insertCustomer(database.orm)],
  ['transaction', () => database.runTransaction(insertCustomer)],
])('refuses a %s after closeDatabase', async (_description, runWrite) => {
  await database.closeDatabase();

  expect(await runWrite().catch(isDatabaseClosedError)).toBe(true);
});

describe('subscribeToChanges', () => {
  let listener;
  let unsubscribe;

  beforeEach(() => {
    listener = jest.fn();
    unsubscribe = database.subscribeToChanges(listener);
  });

  test('reports the tables of a transaction once', async () => {
    await database.runTransaction(async orm => {
      await insertCustomer(orm);
      await insertCustomer(orm);
      await orm.insert(branches).values(buildBranch());
    });

    expect(listener.mock.calls).toEqual([[['customers', 'branches']]]);
  });

  test.each([
    ['insert', insertCustomer],
    ['update', orm => orm.update(customers).set({name: 'Rafi'})],
    ['delete', orm => orm.delete(customers)],
  ])('reports a single %s', async (_statementType, runStatement) => {
    await runStatement(database.orm);

    expect(listener.mock.calls).toEqual([[['customers']]]);
  });

  test('does not report a read', async () => {
    await database.orm.select().from(customers);

    expect(listener).not.toHaveBeenCalled();
  });

  test('does not report a rollback', async () => {
    await expect(runFailingTransaction()).rejects.toThrow('task failed');
    await database.orm.select().from(customers);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribe', async () => {
    unsubscribe();

    await insertCustomer(database.orm);

    expect(listener).not.toHaveBeenCalled();
  });

  test('does not fail a committed transaction when listener throws', async () => {
    listener.mockImplementation(() => {
      throw new Error('listener failed');
    });

    await expect(database.runTransaction(insertCustomer)).resolves.toBeUndefined();
  });
});
