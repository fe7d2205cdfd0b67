import { exportWebApp } from "./webApp";

/** REUSE_BUNDLE=1 skips the export, for when only the tests have changed. */
export default function globalSetup() {
  if (!process.env.REUSE_BUNDLE) exportWebApp();
}
