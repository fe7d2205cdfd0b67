import { expect, type Page } from "@playwright/test";
import { button, field, openTab, tap } from "./phone";

export const notesOnServer = async (owner) => (await owner.pull()).records.logEntries.map(({ text }) => text);

export async function writeNote(page: Page, text: string) {
  await openTab(page, "History");
  await tap(page, /^Add$/);
  await field(page, "Note").fill(text);
  await tap(page, /^Save$/);
  await expect(button(page, text)).toBeVisible();
}
