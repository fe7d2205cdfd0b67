import type { Page } from "@playwright/test";
import { tap } from "./phone";

/** Taps a button that opens the camera or the library, and answers with a JPEG. */
export async function choosePhoto(page: Page, button: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, button)]);
  await chooser.setFiles({ name: "pool.jpg", mimeType: "image/jpeg", buffer });
}
