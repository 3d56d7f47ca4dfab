import {Semaphore} from 'async-mutex';

interface KeyedSemaphore {
  runExclusive<Result>(key: string, task: () => Promise<Result>): Promise<Result>;
  /** Counts the running and the waiting tasks. */
  countTasks(key: string): number;
}

/** Runs at most `permitCount` tasks of one key at a time, in order of arrival. */
export function createKeyedSemaphore(permitCount: number): KeyedSemaphore {
  const entries = new Map<string, {semaphore: Semaphore; taskCount: number}>();
  return {
    countTasks: key => entries.get(key)?.taskCount ?? 0,
    async runExclusive(key, task) {
      const entry = entries.get(key) ?? {semaphore: new Semaphore(permitCount), taskCount: 0};
      entries.set(key, entry);
      entry.taskCount += 1;
      try {
        return await entry.semaphore.runExclusive(task);
      } finally {
        entry.taskCount -= 1;
        if (entry.taskCount === 0) {
          entries.delete(key);
        }
      }
    },
  };
}
