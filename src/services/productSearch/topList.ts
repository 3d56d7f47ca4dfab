/** Keeps the `limit` values with the lowest penalty and then sort key, without sorting them all. */
export class TopList<Value> {
  private readonly rows: {value: Value; penalty: number; sortKey: string}[] = [];
  /** A value with a higher penalty cannot enter the list. */
  maxPenalty = Infinity;

  constructor(private readonly limit: number) {}

  addValue(value: Value, penalty: number, sortKey: string): void {
    const {rows, limit} = this;
    let startIndex = 0;
    let endIndex = rows.length;
    // A binary search that starts at the last row, because most values rank after it.
    for (let index = endIndex - 1; startIndex < endIndex; index = (startIndex + endIndex) >> 1) {
      const row = rows[index];
      if (penalty === row.penalty ? sortKey < row.sortKey : penalty < row.penalty) {
        endIndex = index;
      } else {
        startIndex = index + 1;
      }
    }
    if (startIndex < limit) {
      rows.splice(startIndex, 0, {value, penalty, sortKey});
      if (rows.length >= limit) {
        rows.length = limit;
        this.maxPenalty = rows[limit - 1].penalty;
      }
    }
  }

  listValues(): Value[] {
    return this.rows.map(row => row.value);
  }
}
