import type { Device } from "@/contexts/DeviceContext";
import { IDENTITY_PROVIDERS } from "@/records/api";
import { devApi } from "../devApi";
import { BrowserDateTimeField } from "./BrowserDateTimeField";
import { browserPhotoFiles } from "./browserPhotoFiles";
import { createFakePush } from "./fakePush";
import { switches } from "./switches";

/** Stand-ins for what only a phone has. */
export function browserServices() {
  // The time and permissions change while an app is away, so a switch counts as coming back.
  switches.subscribe(() => document.dispatchEvent(new Event("visibilitychange", { bubbles: true })));

  return {
    secrets: {
      get: async (key) => localStorage.getItem(key),
      set: async (key, value) => localStorage.setItem(key, value),
      remove: async (key) => localStorage.removeItem(key),
    },
    push: createFakePush(),
    async shareFile({ name, mimeType, text }) {
      const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      Object.assign(document.createElement("a"), { href, download: name }).click();
    },
    photoFiles: browserPhotoFiles,
    platformSignIn: {
      providers: async () => [...IDENTITY_PROVIDERS],
      async signIn(provider) {
        const nonce = crypto.randomUUID();
        const { data } = await devApi.post<{ idToken: string }>("/dev/identity-token", { provider, nonce });
        return { provider, nonce, idToken: data.idToken };
      },
    },
    // A closed tab runs nothing.
    runInBackground() {},
    DateTimeField: BrowserDateTimeField,
  } satisfies Partial<Device>;
}
