/** A map from keys to counts, in order of first occurrence. */
export class Counter<Key> extends Map<Key, number> {
  getCount(key: Key): number {
    return this.get(key) ?? 0;
  }

  /** Returns the new count. */
  increment(key: Key, amount = 1): number {
    const count = this.getCount(key) + amount;
    this.set(key, count);
    return count;
  }
}

export function countValues<Value>(values: Iterable<Value>): Counter<Value> {
  const counter = new Counter<Value>();
  for (const value of values) counter.increment(value);
  return counter;
}
