const NO_VALUES: readonly never[] = [];

/** A map from a key to a list of values. */
export class MultiMap<Value> {
  private readonly valuesByKey = new Map<string, Value[]>();

  getValues(key: string): readonly Value[] {
    return this.valuesByKey.get(key) ?? NO_VALUES;
  }

  listKeys(): string[] {
    return [...this.valuesByKey.keys()];
  }

  addValue(key: string, value: Value): void {
    const values = this.valuesByKey.get(key);
    if (values) {
      values.push(value);
    } else {
      this.valuesByKey.set(key, [value]);
    }
  }

  removeValue(key: string, value: Value): void {
    const values = this.valuesByKey.get(key) ?? [];
    const index = values.indexOf(value);
    if (index >= 0) {
      values.splice(index, 1);
    }
  }
}
