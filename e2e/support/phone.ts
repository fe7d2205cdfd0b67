import { readFile } from "node:fs/promises";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import type { PushReminder } from "@/services/ports";

export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

export const tap = (page: Page, name: string | RegExp) => page.getByRole("button", { name }).click();

/** Fails on whatever axe rates serious or critical. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect(serious.flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`))).toEqual([]);
}

/** What the Push stand-in holds. */
export const notificationsOn = (page: Page): Promise<{ scheduled: PushReminder[]; shown: PushReminder[] }> =>
  page.evaluate(() => ({ scheduled: [], shown: [], ...JSON.parse(localStorage.getItem("halfjug.dev.push") ?? "{}") }));

/** Call it before the app opens. */
export const refusePermissions = (page: Page, switches: { refuseCamera?: true; refuseNotifications?: true }) =>
  page.addInitScript((json) => localStorage.setItem("halfjug.dev.switches", json), JSON.stringify(switches));

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });

export const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });

export const heading = (page, name) => page.getByRole("heading", { name });

export const shown = (page: Page, text: string | RegExp) => page.getByRole("main").getByText(text, { exact: true });

export async function download(page: Page, name: string) {
  const [file] = await Promise.all([page.waitForEvent("download"), tap(page, name)]);
  return readFile(await file.path(), "utf8");
}
