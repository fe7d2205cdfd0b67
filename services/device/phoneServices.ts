import type { DeviceServices } from "../ports";
import { photoFiles } from "./photoFiles";
import { createPlatformSignIn } from "./platformSignIn";
import { createPush } from "./push";
import { runInBackground } from "./runInBackground";
import { secrets } from "./secrets";
import { shareFile } from "./shareFile";

/** The real services that only a phone has. */
export function phoneServices() {
  return {
    secrets,
    push: createPush(),
    shareFile,
    photoFiles,
    platformSignIn: createPlatformSignIn({
      ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    }),
    runInBackground,
  } satisfies Partial<DeviceServices>;
}
