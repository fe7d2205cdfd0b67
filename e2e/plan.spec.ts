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
