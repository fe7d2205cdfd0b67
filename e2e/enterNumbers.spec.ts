import {
  currentStep,
  expect,
  expectAccessible,
  hoursAgo,
  openTab,
  readingField,
  saveReadings,
  screenOf,
  tap,
  test,
  typeInto,
  typeReadings,
  waterStatus,
  type Owner,
} from "./support";

const SAVE = "Save and see my plan";

const newestTest = (owner: Owner) => async () =>
  (await owner.pull()).records.tests.sort((a, b) => a.takenAt.localeCompare(b.takenAt)).at(-1);

test("on a small phone, Save and a refusal are in view, and nothing typed is lost", async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp();
  await tap(page, "Enter numbers");
  // What a keyboard leaves of a small phone.
  await page.setViewportSize({ width: 320, height: 320 });
  await expect(page.getByRole("button", { name: SAVE })).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 320, height: 568 });
  await tap(page, SAVE);
  await expect(page.getByText("Enter at least one reading")).toBeVisible();

  await typeReadings(page, { fc: 1, ph: 12, tempC: 82 });
  await tap(page, SAVE);
  await expect(page.getByText("pH must be 6.0–9.0")).toBeInViewport();
  await expectAccessible(page);
  await tap(page, "Close");
  await tap(page, "Keep editing");
  await expect(readingField(page, "fc")).toHaveValue("1");
});

test("gray numbers are saved only when kept, and total chlorine is remembered", async ({ page, openApp }) => {
  const owner = await openApp({ pools: [{ tests: [{ takenAt: hoursAgo(73), fc: 3.2, ph: 7.8, ta: 80, cya: 40 }] }] });
  await tap(page, "Enter numbers");
  await expect(screenOf(page)).toContainText("Was 3.2, 3 days ago");
  await expect(readingField(page, "salt")).toBeHidden();
  await readingField(page, "ta").click();
  await tap(page, "Same");
  await tap(page, "Enter total instead");
  await typeInto(page, "Total chlorine", "5,5");
  await saveReadings(page, { fc: 5, ph: " 7,5 " });
  await expect(screenOf(page)).toContainText("Nothing to add");
  await expect.poll(newestTest(owner)).toMatchObject({ fc: 5, cc: 0.5, ph: 7.5, ta: 80, cya: null });

  await tap(page, "Back");
  await tap(page, "Enter numbers");
  await expect(page.getByRole("textbox", { name: "Total chlorine" })).toBeVisible();
});

test("a likely slip is asked about before it is saved", async ({ page, openApp }) => {
  const pools = [{ sanitizer: "salt" as const, tests: [{ takenAt: hoursAgo(24), salt: 3200 }] }];
  const owner = await openApp({ units: "metric", pools });
  await tap(page, "Enter numbers");
  await typeReadings(page, { salt: 0 });
  await tap(page, SAVE);
  await expect(page.getByRole("dialog")).toContainText("Is 0 right?");
  await tap(page, "Let me fix it");

  await typeReadings(page, { salt: "3.0", tempC: 82 });
  await tap(page, SAVE);
  await expect(page.getByRole("dialog")).toContainText("3.0 g/L is 3,000 ppm");
  await tap(page, "Yes, save 3,000 ppm");
  await expect(page.getByRole("dialog")).toContainText("Did you mean 82 °F?");
  await tap(page, "Yes, save 28 °C");
  await expect.poll(newestTest(owner)).toMatchObject({ salt: 3000, tempC: expect.closeTo(27.78) });
});

test("a test can be corrected, backdated or deleted, and the status and plan follow", async ({ page, openApp }) => {
  await openApp({
    pools: [
      {
        tests: [
          { takenAt: hoursAgo(2), fc: 1, ph: 7.5, cya: 40 },
          { fc: 15, ph: 7.6 },
        ],
      },
    ],
  });
  async function afterEditing(edit: () => Promise<void>) {
    await openTab(page, "History");
    await tap(page, /Test.*7\.6/);
    await edit();
    await openTab(page, "Today");
    return waterStatus(page);
  }

  const corrected = await afterEditing(async () => {
    await typeReadings(page, { fc: 5 });
    await tap(page, "Save changes");
  });
  await expect(corrected).toContainText("Good to swim");

  const backdated = await afterEditing(async () => {
    await tap(page, "Time of test");
    await page.getByLabel("Tested at").fill("2099-01-01T09:00");
    await expect(page.getByRole("dialog")).toContainText("can’t be in the future");
    await page.getByLabel("Tested at").fill(hoursAgo(72).slice(0, 16));
    await tap(page, "Use this time");
    await tap(page, "Save changes");
  });
  await expect(backdated).toContainText("Chlorine is too low");

  await afterEditing(async () => {
    await tap(page, "Delete test");
    await tap(page, /^Delete$/);
    await expect(page.getByRole("button", { name: /^Test ·/ })).toHaveCount(1);
  });
  await tap(page, "Your plan");
  await expect(currentStep(page)).toContainText("½ jug");
});
