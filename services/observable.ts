import type { Unsubscribe } from "./ports";

export interface Events<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

/** A value that tells of its changes, in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> extends Events<Value> {
  get(): Value;
}

export function createEvents<Event>(): Events<Event> & { emit(event: Event): void } {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createObservable<Value>(value: Value): Observable<Value> & { set(value: Value): void } {
  const { emit, subscribe } = createEvents<Value>();
  return { get: () => value, set: (next) => emit((value = next)), subscribe };
}
