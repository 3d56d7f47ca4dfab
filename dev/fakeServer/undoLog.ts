/** Gives writes to maps the rollback of a transaction. */
export interface UndoLog {
  /** An undefined `value` deletes the entry. */
  setEntry<Value>(map: Map<string, Value>, key: string, value: Value | undefined): void;
  /** Reverts the `setEntry` calls of `callback` if it throws. Calls may nest. */
  runAtomically<Result>(callback: () => Promise<Result>): Promise<Result>;
}

function writeEntry<Value>(map: Map<string, Value>, key: string, value: Value | undefined): void {
  if (value === undefined) {
    map.delete(key);
  } else {
    map.set(key, value);
  }
}

export function createUndoLog(): UndoLog {
  const undoSteps: (() => void)[] = [];
  return {
    setEntry(map, key, value) {
      const previousValue = map.get(key);
      undoSteps.push(() => writeEntry(map, key, previousValue));
      writeEntry(map, key, value);
    },
    async runAtomically(callback) {
      const firstStepIndex = undoSteps.length;
      try {
        return await callback();
      } catch (error) {
        for (const undoWrite of undoSteps.splice(firstStepIndex).reverse()) {
          undoWrite();
        }
        throw error;
      }
    },
  };
}
