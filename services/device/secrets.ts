import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { SecretStore } from "../ports";

// A background sync reads the session while the phone is locked.
const KEYCHAIN = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  get: (key) => getItemAsync(key, KEYCHAIN),
  set: (key, value) => setItemAsync(key, value, KEYCHAIN),
  remove: (key) => deleteItemAsync(key, KEYCHAIN),
};
