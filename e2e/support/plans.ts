import { expect, type Page } from "@playwright/test";
import { MINUTE_MS, readingLabel, type ReadingKey, type Readings } from "@/engine";
import { tap } from "./phone";
import { hoursAgo, type PoolSeed } from "./pools";

export type TypedReadings = Partial<Record<ReadingKey, number | string>>;

/** A pool with one test, from two days ago. */
export const lastTested = (readings: Readings): PoolSeed => ({ tests: [{ takenAt: hoursAgo(48), ...readings }] });

export const readingField = (page: Page, reading: ReadingKey) =>
  page.getByRole("textbox", { name: readingLabel(reading), exact: true });

/** The screen in front. Those under it stay in the page. */
export const screenOf = (page: Page) => page.getByRole("main");

export const waterStatus = (page: Page) => page.getByRole("group", { name: "Water status" });

/** The open card of a plan or a rescue. */
export const currentStep = (page: Page) => page.getByRole("group", { name: /^(Step|Stage) \d/ });

export async function typeReadings(page: Page, readings: TypedReadings) {
  for (const [reading, typed] of Object.entries(readings)) {
    await readingField(page, reading as ReadingKey).fill(String(typed));
  }
}

/** From the open form to its plan. */
export async function saveReadings(page: Page, readings: TypedReadings) {
  await typeReadings(page, readings);
  await tap(page, "Save and see my plan");
  await expect(page.getByRole("heading", { name: /^(Your plan|Algae rescue)$/ })).toBeVisible();
}

/** From Today to the plan. */
export async function enterTest(page: Page, readings: TypedReadings) {
  await tap(page, "Enter numbers");
  await saveReadings(page, readings);
}

/** Marks the current step done, having checked that it is the expected one. */
export async function finishStep(page: Page, words: string | RegExp) {
  await expect(currentStep(page)).toContainText(words);
  // Without its buttons, which change as soon as one is busy.
  const [shown] = `${await currentStep(page).textContent()}`.split("Why?");
  await tap(page, /^Done$/);
  await expect(currentStep(page).filter({ hasText: shown })).toBeHidden();
}

/** The time on the phone, some minutes from now. */
export const minutesOn = async (page: Page, minutes: number) =>
  (await page.evaluate(() => Date.now())) + minutes * MINUTE_MS;
