import { expect, type Page } from "@playwright/test";
import type { Owner } from "./owners";
import { tap } from "./phone";

export const choose = (page: Page, group: string, option: string | RegExp) =>
  page.getByRole("radiogroup", { name: group }).getByRole("radio", { name: option, exact: true }).click();

export const typeInto = (page: Page, name: string, text: string) => page.getByRole("textbox", { name }).fill(text);

/** In the words on the screen. What is left out is Backyard's: 15,000 US gal of plaster pool on liquid chlorine. */
export interface SetupAnswers {
  name?: string;
  type?: "Pool" | "Hot tub";
  surface?: "Plaster" | "Vinyl" | "Fiberglass" | "Other";
  volume?: string;
  unit?: "US gal" | "UK gal" | "Liters";
  sanitizer?: "Liquid chlorine" | "Tablets" | "Salt" | "Bromine";
  saltCell?: string;
  pumpHours?: string;
  postcode?: string;
}

/** Answers Setup's first four questions, which leaves it on the products. */
export async function answerUpToProducts(page: Page, answers: SetupAnswers = {}) {
  const { name = "Backyard", type = "Pool", surface = "Plaster", volume = "15,000", unit = "US gal" } = answers;
  const { sanitizer = "Liquid chlorine", saltCell, pumpHours = "", postcode = "" } = answers;
  await typeInto(page, "Name", name);
  await choose(page, "Type", type);
  await choose(page, "Surface", surface);
  await tap(page, "Next");

  await choose(page, "Unit", unit);
  await typeInto(page, "Volume", volume);
  await tap(page, "Next");

  await choose(page, "Sanitizer", new RegExp(`^${sanitizer}`));
  if (saltCell) await choose(page, "Salt cell", saltCell);
  await typeInto(page, "Pump time", pumpHours);
  await tap(page, "Next");

  await typeInto(page, "postcode or town", postcode);
  await tap(page, "Next");
  await expect(page.getByRole("heading", { name: "What do you have?" })).toBeVisible();
}

/** Puts a product on the shelf as it is usually sold, and leaves its details open. */
export async function addProduct(page: Page, name: string) {
  const tick = page.getByRole("checkbox", { name });
  if (await tick.isVisible()) return tick.click();
  await tap(page, "Add another product");
  await page.getByRole("dialog").getByRole("button", { name }).click();
}

export async function finishSetup(page: Page) {
  await tap(page, /^Finish with/);
  await expect(page.getByRole("tab", { name: "Today", selected: true })).toBeVisible();
}

/** From Setup's first question to Today. The sanitizer's main product is on the shelf besides `products`. */
export async function completeSetup(page: Page, answers: SetupAnswers & { products?: string[] } = {}) {
  await answerUpToProducts(page, answers);
  for (const name of answers.products ?? []) await addProduct(page, name);
  await finishSetup(page);
}

/** Waits until the owner's records on the server, by kind, match. */
export const expectOnServer = (owner: Owner, records: Record<string, object[]>) =>
  expect.poll(async () => (await owner.pull()).records).toMatchObject(records);
