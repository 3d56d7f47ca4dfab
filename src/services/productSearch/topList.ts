interface Row<Value> {
  value: Value;
  penalty: number;
  sortKey: string;
}

/** Keeps the `limit` values with the lowest penalty and then sort key, without sorting them all. */
export class TopList<Value> {
  private readonly rows: Row<Value>[] = [];
  private readonly rowsBySortKey = new Map<string, Row<Value>>();
  /** A value with a higher penalty cannot enter the list. */
  maxPenalty = Infinity;

  constructor(private readonly limit: number) {}

  canAccept(penalty: number, sortKey: string): boolean {
    return penalty === this.maxPenalty
      ? sortKey < this.rows[this.limit - 1].sortKey
      : penalty < this.maxPenalty;
  }

  /** Of the values with one `sortKey`, only that with the lowest penalty is kept. */
  addValue(value: Value, penalty: number, sortKey: string): void {
    const {rows, limit} = this;
    if (!this.canAccept(penalty, sortKey)) {
      return;
    }
    const replacedRow = this.rowsBySortKey.get(sortKey) ?? rows[limit - 1];
    if (replacedRow) {
      if (replacedRow.penalty < penalty) {
        return;
      }
      rows.splice(rows.lastIndexOf(replacedRow), 1);
      this.rowsBySortKey.delete(replacedRow.sortKey);
    }
    const row = {value, penalty, sortKey};
    rows.splice(this.findInsertionIndex(row), 0, row);
    this.rowsBySortKey.set(sortKey, row);
    this.maxPenalty = rows[limit - 1]?.penalty ?? Infinity;
  }

  listValues(): Value[] {
    return this.rows.map(row => row.value);
  }

  private findInsertionIndex({penalty, sortKey}: Row<Value>): number {
    let startIndex = 0;
    let endIndex = this.rows.length;
    while (startIndex < endIndex) {
      const middleIndex = (startIndex + endIndex) >> 1;
      const row = this.rows[middleIndex];
      if (penalty === row.penalty ? sortKey < row.sortKey : penalty < row.penalty) {
        endIndex = middleIndex;
      } else {
        startIndex = middleIndex + 1;
      }
    }
    return startIndex;
  }
}
