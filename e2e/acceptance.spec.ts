import { parse } from "papaparse";
import { WATER, garden, photoOf } from "@/__tests__/support/drawnPhotos";
import { HOUR_MS } from "@/engine";
import {
  TUB,
  answerUpToProducts,
  askBob,
  askElsewhere,
  button,
  choosePhoto,
  currentStep,
  download,
  enterTest,
  expect,
  expectAccessible,
  expectOnServer,
  finishSetup,
  finishStep,
  heading,
  hoursAgo,
  lastTested,
  minutesOn,
  notesOnServer,
  openTab,
  poolCard,
  questionField,
  readingField,
  screenOf,
  shown,
  tap,
  tapOnCard,
  test,
  typeReadings,
  waterStatus,
  writeNote,
} from "./support";

// The twelve things that every release must do.

test("1. Setup from empty ends on Today with no test yet, offline too", async ({ page, context, openApp }) => {
  const owner = await openApp({ pools: [] });
  await context.setOffline(true);
  await answerUpToProducts(page, { volume: "15 000", postcode: " 78701 " });
  await expectAccessible(page);
  await finishSetup(page);
  await expect(page.getByText("Backyard · 15,000 gal")).toBeVisible();
  await expect(page.getByText("No test yet", { exact: true })).toBeVisible();

  await context.setOffline(false);
  await expectOnServer(owner, {
    pools: [{ volumeL: 56_781, sanitizer: "liquid", postcode: "78701", country: "US" }],
    products: [{ type: "liquid_chlorine", strengthPct: 10, containerSize: 1, containerUnit: "gal" }],
  });
});

test("2. FC 1 at CYA 40 takes half a jug, two taps from Today", async ({ page, openApp }) => {
  await openApp({ pools: [lastTested({ cya: 40 })] });
  await tap(page, "Enter numbers");
  await expect(readingField(page, "fc")).toBeFocused();
  await page.keyboard.type("1");
  await tap(page, "Save and see my plan");
  await expect(currentStep(page)).toContainText(/½ jug.*Liquid chlorine.*2\.04 L/);
  await expect(page.getByRole("group", { name: "Chlorine from 1.0 to 4.6" })).toBeVisible();
  await expectAccessible(page);
});

test("3. acid is step 1 with a 30-minute wait, and chlorine is step 2", async ({ page, openApp }) => {
  await openApp({ pools: [lastTested({ cya: 40 })] });
  await enterTest(page, { fc: 1, ph: "8.0" });
  await expect(screenOf(page)).toContainText(/Step 1.*Muriatic acid.*Must be bought.*Wait 30 min2Liquid chlorine/);
});

test("4. Why? fills the formula with the owner’s numbers", async ({ page, openApp }) => {
  await openApp({ pools: [lastTested({ cya: 40 })] });
  await enterTest(page, { fc: 1, ph: "8.0" });
  await tap(page, "Liquid chlorine: Why ½ jug?");
  for (const figure of ["3.6 ppm", "56,780 L", "10", "= 2.04 L"]) {
    await expect(page.getByRole("dialog").getByText(figure, { exact: true })).toBeVisible();
  }
  await expectAccessible(page);
});

test("5. the last step sets a retest 4 hours later", async ({ page, openApp, moveClockTo }) => {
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

test("6. a test and a note logged offline reach the server within a minute, and then a second phone", async ({
  page,
  context,
  openApp,
  openSecondPhone,
}) => {
  const owner = await openApp();
  await context.setOffline(true);
  await enterTest(page, { fc: "2.5" });
  await tap(page, "Back");
  await writeNote(page, "Frog in the skimmer");
  await expect(button(page, "Chlorine 2.5")).toBeVisible();
  await openTab(page, "Settings");
  await tap(page, "Sync Offline");
  await expect(page.getByRole("dialog")).toContainText("Saved on this phone. Will sync when online.");
  await expectAccessible(page);
  expect(await notesOnServer(owner)).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByText("Everything on this phone is in your account.")).toBeVisible({ timeout: 60_000 });
  expect(await notesOnServer(owner)).toEqual(["Frog in the skimmer"]);
  expect((await owner.pull()).records.tests).toMatchObject([{ fc: 2.5 }]);

  const second = await openSecondPhone(owner);
  await openTab(second, "History");
  await expect(button(second, "Frog in the skimmer")).toBeVisible();
  await writeNote(second, "Frog set free");
  await expect.poll(() => notesOnServer(owner)).toHaveLength(2);
  await tap(page, "Sync now");
  await tap(page, "Close");
  await openTab(page, "History");
  await expect(button(page, "Frog set free")).toBeVisible();
});

test("7. at the free limit the input is disabled and Plus is offered, until the next month", async ({
  page,
  openApp,
  moveClockTo,
}) => {
  await askElsewhere(page, await openApp({ tier: "free" }), 5);
  await expect(shown(page, "0 of 5 left this month")).toBeVisible();
  await expect(questionField(page)).toBeDisabled();
  await expect(page.getByRole("button", { name: /Upgrade/ })).toBeVisible();
  await expect(page.getByRole("button", { name: "First aid" })).toBeEnabled();
  await expectAccessible(page);

  await moveClockTo(hoursAgo(-32 * 24));
  await expect(shown(page, "5 of 5 left this month")).toBeVisible();
  await expect(page.getByRole("button", { name: /Upgrade/ })).toBeHidden();
  await askBob(page, "What is pH?");
  await expect(shown(page, "4 of 5 left this month")).toBeVisible();
});

test("8. a free owner who adds a second pool is offered Plus, and no pool is made", async ({ page, openApp }) => {
  await openApp({ tier: "free" });
  await openTab(page, "Pools");
  await tap(page, "Add pool");
  await expect(page.getByRole("heading", { name: "Halfjug Plus" })).toBeVisible();
  await tap(page, "Close");
  await expect(page.getByText("1 pool", { exact: true })).toBeVisible();
});

test("9. after a lapse both pools keep their history, and the second is read-only", async ({ page, openApp }) => {
  const pools = [{ name: "Backyard" }, TUB].map((pool) => ({ ...pool, logEntries: [{ text: `Filled ${pool.name}` }] }));
  const owner = await openApp({ tier: "paid", pools });
  await owner.post("/dev/subscription", { activeUntil: hoursAgo(1) });
  await page.reload();

  for (const { name } of pools) {
    await tapOnCard(page, name, name);
    await expect(page.getByRole("tab", { name: "Today", selected: true })).toBeVisible();
    await openTab(page, "History");
    await expect(page.getByText(`Filled ${name}`)).toBeVisible();
  }

  await openTab(page, "Pools");
  await expect(poolCard(page, TUB.name)).toContainText("Upgrade to edit");
  await expect(poolCard(page, "Backyard")).not.toContainText("Upgrade to edit");
  await tap(page, "Details");
  await expect(page.getByRole("button", { name: /^Delete/ })).toBeVisible();
  await expect(page.getByRole("button", { name: "Volume" })).toBeHidden();
});

test("10. a green photo offers the algae rescue, with a target of 16 ppm at CYA 40", async ({ page, openApp }) => {
  await openApp({ pools: [{ tests: [{ fc: 1, cya: 40 }] }] });
  await tap(page, "Photo");
  await expect(page.getByText("Fill the frame with water")).toBeVisible();
  await choosePhoto(page, "Take a photo", await photoOf(garden(WATER.green)));

  await expect(heading(page, "Looks green")).toBeVisible();
  await expect(page.getByText(/^\d+% sure$/)).toBeVisible();
  await expect(page.getByText("Raise chlorine to 16 ppm")).toBeVisible();
  await expectAccessible(page);
  await tap(page, "Open the algae rescue");
  await expect(heading(page, "Algae rescue")).toBeVisible();
});

test("11. an account with three tests exports three test rows, offline too", async ({ page, context, openApp }) => {
  await openApp({ pools: [{ tests: [5, 3, 0].map((fc) => ({ fc, takenAt: hoursAgo(fc + 1) })) }] });
  await context.setOffline(true);
  await openTab(page, "Settings");
  await tap(page, "Export");
  const rows = parse(await download(page, "Share CSV"), { header: true }).data.filter((row) => row.Record === "test");
  expect(rows.map((row) => row["Free chlorine FC (ppm)"])).toEqual(["5", "3", "0"]);
  expect(JSON.parse(await download(page, "Share JSON")).records.tests).toHaveLength(3);
  await expectAccessible(page);
});

test("12. pH 12 blocks Save and shows the range", async ({ page, openApp }) => {
  await openApp();
  await tap(page, "Enter numbers");
  await typeReadings(page, { ph: 12 });
  await tap(page, "Save and see my plan");
  await expect(page.getByText("pH must be 6.0–9.0")).toBeVisible();
  await tap(page, "Close");
  await tap(page, "Discard");
  await expect(waterStatus(page)).toContainText("No test yet");
});
