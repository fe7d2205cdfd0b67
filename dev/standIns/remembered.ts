import { createObservable } from "@/services/observable";

/** A stand-in's state. In a browser it survives a reload, as the real thing would. */
export function remembered<State extends object>(name: string, initial: State) {
  const key = `halfjug.dev.${name}`;
  const storage: Storage | undefined = globalThis.localStorage;
  const { get, set, subscribe } = createObservable<State>({ ...initial, ...JSON.parse(storage?.getItem(key) ?? "{}") });
  subscribe((state) => storage?.setItem(key, JSON.stringify(state)));
  return { get, subscribe, update: (change: Partial<State>) => set({ ...get(), ...change }) };
}
