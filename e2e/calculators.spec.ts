import type { Page } from "@playwright/test";
import { expect, expectAccessible, screenOf, tap, test } from "./support";

const TESTED = { pools: [{ tests: [{ fc: 1, ph: 8, ta: 80, ch: 300, cya: 40, tempC: 28 }] }] };

const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });
const answer = (page: Page) => page.getByRole("group", { name: "Calculated" });

async function openCalculator(page: Page, name: string) {
  await tap(page, /^(Calculators|Back$)/);
  await tap(page, new RegExp(`^${name}`));
}

test("the dose starts from the pool, follows each key, explains itself and can be logged", async ({
  page,
  openApp,
}) => {
  await openApp({ tier: "free", ...TESTED });
  await openCalculator(page, "Dose to a level");
  await expect(answer(page)).toContainText(/½ jug.*2\.04 L/);
  await expectAccessible(page);
  await tap(page, "Why?");
  await expect(page.getByRole("dialog")).toContainText(/3\.6.*56,780/);
  await tap(page, "Got it");

  await field(page, "Target").fill("99");
  await expect(page.getByRole("alert")).toHaveText("FC must be 0–50");
  await expect(answer(page)).toBeHidden();
  await field(page, "Target").fill("7,7");
  await expect(answer(page)).toContainText("1 jug");

  await tap(page, "Log it");
  await expect(field(page, "Amount")).toHaveValue("1");
  await tap(page, /^Save$/);
  await expect(field(page, "Level now")).toHaveValue("7.7");

  await page.getByRole("radio", { name: "pH" }).click();
  await expect(answer(page)).toContainText("Muriatic acid");
  await expect(page.getByRole("alert").filter({ hasText: "Wait until" })).toBeVisible();
  await field(page, "Level now").fill("7");
  await expect(answer(page)).toContainText(/Soda ash|Borax/);
});

test("effects, drain, salt cell, saturation and volume all answer offline", async ({ page, context, openApp }) => {
  await openApp(TESTED);
  await context.setOffline(true);

  await openCalculator(page, "Effects of adding");
  await field(page, "Amount").fill("0.5");
  await expect(page.getByRole("group", { name: "Effects" })).toContainText(/1\.0 to 4\.3 · OK.*\+3\.3 ppm/);
  await expectAccessible(page);

  await openCalculator(page, "Drain and refill");
  await expect(screenOf(page)).toContainText("No need to drain");
  await field(page, "Level now").fill("160");
  await expect(answer(page)).toContainText(/50% of the water.*round 1 of 2/);

  await openCalculator(page, "Salt cell setting");
  await field(page, "Cell’s rated output").fill("1.4");
  await expect(answer(page)).toContainText("55% for 8 hours");

  await openCalculator(page, "Saturation index");
  await field(page, "pH").fill("7.5");
  await expect(screenOf(page)).toContainText("Balanced");
  await field(page, "pH").fill("6.6");
  await expect(screenOf(page)).toContainText("Corrosive");
  await expectAccessible(page);

  await openCalculator(page, "Volume");
  for (const [name, feet] of Object.entries({ Length: "32", Width: "16", "Shallow end": "4" })) {
    await field(page, name).fill(feet);
  }
  await expect(screenOf(page)).toContainText("15,320 gal");
});

test("a hot tub gets a larger dose after a longer soak", async ({ page, openApp }) => {
  await openApp({ units: "metric", pools: [{ kind: "hottub", sanitizer: "bromine", volumeL: 1500 }] });
  await openCalculator(page, "After a soak");
  const millilitres = async () => Number(/(\d+) mL/.exec(await answer(page).innerText())?.[1]);
  const usual = await millilitres();
  await field(page, "Time in the tub").fill("40");
  await expect.poll(millilitres).toBeGreaterThan(1.8 * usual);
});
