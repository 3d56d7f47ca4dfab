import type {SqliteConnection} from '../platform/storage';

export const IDLE_TIMEOUT_MS = 3_000;

type StatementExecutor = SqliteConnection['executeStatement'];

/**
 * Runs the `task` of a transaction, and rejects once it has run no statement for `IDLE_TIMEOUT_MS`.
 * Such a task is deadlocked: it awaits a statement that is queued behind its own transaction.
 * Hermes has no async context with which to recognize that statement itself.
 */
export async function runWithIdleTimeout<Result>(
  executeStatement: StatementExecutor,
  task: (executeTaskStatement: StatementExecutor) => Promise<Result>,
): Promise<Result> {
  let startedCount = 0;
  let finishedCount = 0;
  let hasEnded = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  const executeTaskStatement: StatementExecutor = async (sql, parameters) => {
    if (hasEnded) {
      throw new Error('the orm of a transaction was used after the transaction ended');
    }
    startedCount += 1;
    try {
      return await executeStatement(sql, parameters);
    } finally {
      finishedCount += 1;
    }
  };

  async function rejectWhenIdle(): Promise<never> {
    let previousFinishedCount: number;
    do {
      previousFinishedCount = finishedCount;
      await new Promise<void>(resolve => {
        timeoutId = setTimeout(resolve, IDLE_TIMEOUT_MS);
      });
    } while (!hasEnded && startedCount > previousFinishedCount);
    throw new Error(
      `a transaction ran no statement for ${IDLE_TIMEOUT_MS} ms; its task must use its orm parameter, not database.orm or runTransaction`,
    );
  }

  try {
    return await Promise.race([task(executeTaskStatement), rejectWhenIdle()]);
  } finally {
    hasEnded = true;
    clearTimeout(timeoutId);
  }
}
