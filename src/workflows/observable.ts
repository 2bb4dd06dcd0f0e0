/** A value that React can follow with `useSyncExternalStore`. */
export interface Observable<Value> {
  getValue(): Value;
  /** Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> & { setValue(value: Value): void } {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
