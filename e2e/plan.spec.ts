import { HOUR_MS } from "@/engine";
import {
  currentStep,
  enterTest,
  expect,
  expectAccessible,
  finishStep,
  lastTested,
  minutesOn,
  notificationsOn,
  readingField,
  screenOf,
  tap,
  test,
  typeInto,
  typeReadings,
  waterStatus,
} from "./support";

test("check 2: FC 1 at CYA 40 takes half a jug, two taps from Today", async ({ page, openApp }) => {
  await openApp({ pools: [lastTested({ cya: 40 })] });
  await tap(page, "Enter numbers");
  await expect(readingField(page, "fc")).toBeFocused();
  await page.keyboard.type("1");
  await tap(page, "Save and see my plan");
  await expect(currentStep(page)).toContainText(/½ jug.*Liquid chlorine.*2\.04 L/);
  await expect(page.getByRole("group", { name: "Chlorine from 1.0 to 4.6" })).toBeVisible();
  await expectAccessible(page);
});

test("check 3: acid is step 1 with a 30-minute wait, and chlorine is step 2", async ({ page, openApp }) => {
  await openApp({ pools: [lastTested({ cya: 40 })] });
  await enterTest(page, { fc: 1, ph: "8.0" });
  await expect(screenOf(page)).toContainText(/Step 1.*Muriatic acid.*Must be bought.*Wait 30 min2Liquid chlorine/);
});

test("check 4: Why? fills the formula with the owner’s numbers", async ({ page, openApp }) => {
  await openApp({ pools: [lastTested({ cya: 40 })] });
  await enterTest(page, { fc: 1, ph: "8.0" });
  await tap(page, "Liquid chlorine: Why ½ jug?");
  for (const figure of ["3.6 ppm", "56,780 L", "10", "= 2.04 L"]) {
    await expect(page.getByRole("dialog").getByText(figure, { exact: true })).toBeVisible();
  }
  await expectAccessible(page);
});

test("check 5: the last step sets a retest 4 hours later", async ({ page, openApp, moveClockTo }) => {
  const owner = await openApp({ pools: [lastTested({ cya: 40 })] });
  await enterTest(page, { fc: 1, ph: "8.0" });
  await finishStep(page, "Muriatic acid");
  await moveClockTo(await minutesOn(page, 30));
  await finishStep(page, "Liquid chlorine");
  await expect(screenOf(page)).toContainText(/2 of 2 done.*Test againDue/s);
  await expect(async () => {
    const { reminders, logEntries } = (await owner.pull()).records;
    const { dueAt } = reminders.find(({ kind }) => kind === "retest");
    const { at } = logEntries.find(({ productType }) => productType === "liquid_chlorine");
    expect(Date.parse(dueAt) - Date.parse(at)).toBe(4 * HOUR_MS);
  }).toPass();
});

test("check 12: pH 12 blocks Save and shows the range", async ({ page, openApp }) => {
  await openApp();
  await tap(page, "Enter numbers");
  await typeReadings(page, { ph: 12 });
  await tap(page, "Save and see my plan");
  await expect(page.getByText("pH must be 6.0–9.0")).toBeVisible();
  await tap(page, "Close");
  await tap(page, "Discard");
  await expect(waterStatus(page)).toContainText("No test yet");
});

test("double taps count once, and a wait notifies, survives a reload and ends by itself", async ({
  page,
  openApp,
  moveClockTo,
}) => {
  const owner = await openApp({ pools: [lastTested({ cya: 40 })] });
  await tap(page, "Enter numbers");
  await typeReadings(page, { fc: 1, ph: 8 });
  await page.getByRole("button", { name: "Save and see my plan" }).dblclick();
  await page.getByRole("button", { name: "Done" }).dblclick();
  await expect(page.getByRole("timer")).toContainText(/(30|29):\d\d/);
  await expect.poll(async () => JSON.stringify((await notificationsOn(page)).scheduled)).toContain("Next: ½ jug");

  await moveClockTo(await minutesOn(page, 11));
  await page.reload();
  await tap(page, /Let the acid mix in Until .*, then ½ jug of chlorine/);
  await expect(page.getByRole("timer")).toContainText(/1[5-8]:\d\d/);
  await expectAccessible(page);

  await expect.poll(async () => (await owner.pull()).records.logEntries).toHaveLength(1);
  const { tests, logEntries } = (await owner.pull()).records;
  expect(tests).toHaveLength(2);
  await moveClockTo(Date.parse(logEntries[0].at) + HOUR_MS / 2 - 3000);
  await expect(currentStep(page)).toContainText(/Step 2 · pour now.*Liquid chlorine/);
});

test("going on early takes a confirmation, and a step can be changed, undone or skipped", async ({ page, openApp }) => {
  await openApp({ pools: [lastTested({ cya: 40, ta: 80 })] });
  await enterTest(page, { fc: 1, ph: 8 });
  await finishStep(page, "Muriatic acid");
  await tap(page, "Go on early");
  await expect(page.getByRole("dialog")).toContainText("toxic gas");
  await tap(page, "Keep waiting");
  await expect(currentStep(page)).toBeHidden();
  await tap(page, "Go on early");
  await tap(page, "Go on anyway");

  await tap(page, "Change amount");
  await typeInto(page, "Amount", "0,25");
  await tap(page, "Log this amount");
  await expect(screenOf(page)).toContainText(/2 of 3 done.*Liquid chlorine · ¼ jug/);
  await tap(page, "Undo");
  await expect(screenOf(page)).toContainText("1 of 2 done");
  await tap(page, "Undo");
  await tap(page, "Skip this step");
  await expect(currentStep(page)).toContainText(/Step 2.*½ jug/);
});

test("with no CYA known, the plan says so and offers ways on", async ({ page, openApp }) => {
  await openApp();
  await expect(waterStatus(page)).toContainText("No test yet");
  await enterTest(page, { fc: 0, ph: 7.5 });
  await expect(screenOf(page)).toContainText(/Don’t swim just yet.*Test CYA first/);
  await tap(page, "Enter the test");
  await expect(readingField(page, "cya")).toBeFocused();
  await tap(page, "Close");
  await tap(page, "Use the dose calculator");
  await expect(page).toHaveURL(/Calculator/);
  await tap(page, "Back");
  await tap(page, "None was ever added");
  await tap(page, "Record CYA 0");
  await expect(screenOf(page)).toContainText(/Liquid chlorine.*Stabilizer/);
});

test("Today leads to the plan, until its test is too old to dose from", async ({ page, openApp, moveClockTo }) => {
  await openApp({ pools: [{ tests: [{ fc: 1, ph: 7.5, cya: 40 }] }] });
  await expect(waterStatus(page)).toContainText(/Act nowDon’t swim just yet.*1\.0Chlorine · low/);
  await expectAccessible(page);
  await tap(page, /Your plan · step 1 of 1 ½ jug of chlorine/);
  await expect(currentStep(page)).toBeVisible();
  await moveClockTo(await minutesOn(page, 24 * 60));
  await expect(screenOf(page)).toContainText("too old to dose from");
  await expect(screenOf(page)).not.toContainText("jug");
});

test("a read-only pool shows its plan, but takes nothing new", async ({ page, openApp }) => {
  await openApp({ tier: "free", pools: [{}, { name: "Cabin", tests: [{ fc: 1, ph: 7.5, cya: 40 }] }] });
  await tap(page, "Switch pool");
  await page.getByRole("radio", { name: "Cabin" }).click();
  const controls = page.getByRole("button", { name: /^(Enter numbers|Done|Skip this step|Start the rescue)$/ });
  for (const screen of ["Your plan", "Algae rescue"]) {
    await expect(screenOf(page)).toContainText("Upgrade to edit");
    await expect(controls).toHaveCount(0);
    await tap(page, screen);
    await expect(screenOf(page)).toContainText(/Upgrade to edit.*(Step 1|Green water)/);
    await expect(controls).toHaveCount(0);
    await tap(page, "Back");
  }
});
