// Import this first. Each Expo library's own JavaScript then runs for real, over a native half that a test fills in.
const core = jest.requireMock("expo-modules-core");
const presetMockOf = core.requireOptionalNativeModule;
const modules = new Map();

export function nativeModule(name: string, members = {}) {
  if (!modules.has(name)) modules.set(name, presetMockOf(name) ?? new core.NativeModule());
  return Object.assign(modules.get(name), members);
}

core.requireNativeModule = (name: string) => (name === "ExpoGo" ? null : nativeModule(name));
core.requireOptionalNativeModule = (name: string) => presetMockOf(name) && nativeModule(name);

/** A native function that records its calls. */
export const answering = (answer?: unknown) => jest.fn(async () => answer);

export const GRANTED = { status: "granted", granted: true, canAskAgain: true };
export const REFUSED = { status: "denied", granted: false, canAskAgain: false };

/** Gives the notifications that are waiting, by id. */
export function fakeScheduler() {
  const pending = new Map();
  nativeModule("ExpoNotificationScheduler", {
    scheduleNotificationAsync: async (identifier, content, trigger) =>
      pending.set(identifier, { identifier, content, trigger }),
    cancelScheduledNotificationAsync: async (identifier) => pending.delete(identifier),
    getAllScheduledNotificationsAsync: async () => [...pending.values()],
  });
  return pending;
}

/** Gives each stored value with its options, by key. */
export function fakeKeychain() {
  const keychain = new Map();
  nativeModule("ExpoSecureStore", {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock, this device only",
    setValueWithKeyAsync: async (value, key, options) => keychain.set(key, { value, ...options }),
    getValueWithKeyAsync: async (key) => keychain.get(key)?.value ?? null,
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  });
  return keychain;
}

const { createHash, randomFillSync, randomUUID } = jest.requireActual("node:crypto");
jest.requireActual("expo-crypto");
nativeModule("ExpoCrypto", {
  randomUUID,
  getRandomValues: randomFillSync,
  digestStringAsync: async (algorithm, text, { encoding }) => createHash(algorithm).update(text).digest(encoding),
});
