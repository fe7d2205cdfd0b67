import {
  choose,
  completeSetup,
  currentStep,
  enterTest,
  expect,
  expectAccessible,
  finishStep,
  minutesOn,
  openTab,
  saveReadings,
  screenOf,
  tap,
  test as base,
  waterStatus,
} from "./support";

const HOUR = 60;
const DAY = 24 * HOUR;

// Each journey starts at Setup, with a new owner who has just lost their signal.
const test = base.extend({
  setUpOffline: ({ page, context, openApp }, provide) =>
    provide(async (answers, units) => {
      await openApp({ pools: [], units });
      await context.setOffline(true);
      await completeSetup(page, answers);
    }),
  pass: ({ page, moveClockTo }, provide) => provide(async (minutes) => moveClockTo(await minutesOn(page, minutes))),
});

test("a liquid-chlorine pool’s week", async ({ page, setUpOffline, pass }) => {
  await setUpOffline({ products: ["Muriatic acid"] });
  await enterTest(page, { fc: 1, ph: 8, ta: 80, ch: 300, cya: 40 });
  await finishStep(page, /cupsMuriatic acidYour 1 gal jug/);
  await pass(30);
  await finishStep(page, "½ jugLiquid chlorine");
  await tap(page, "Back");
  await expect(waterStatus(page)).toContainText("still mixing in");

  await pass(4 * HOUR);
  await expect(waterStatus(page)).toContainText("Test before you swim");
  await tap(page, "Retest the water");
  await saveReadings(page, { fc: 4.5, ph: 7.5 });
  await expect(screenOf(page)).toContainText(/Nothing to add.*Top up/);
  await tap(page, "Back");
  await expect(waterStatus(page)).toContainText("Good to swim");
  await expect(screenOf(page)).not.toContainText("Retest the water");

  await pass(2 * DAY);
  await expect(waterStatus(page)).toContainText("likely too low");
  await enterTest(page, { fc: 1.5, ph: 7.6 });
  await expect(screenOf(page)).toContainText("Your water loses about 1.5 ppm a day");
  await finishStep(page, "½ jug");
  await tap(page, "Back");

  await pass(4 * DAY);
  await enterTest(page, { fc: 0, ph: 7.7 });
  await finishStep(page, /¾ jug.*2\.61 L/);
  await tap(page, "Back");
  await openTab(page, "History");
  await page.getByRole("radio", { name: "Added" }).click();
  await expect(page.getByRole("button", { name: /from your plan/ })).toHaveCount(4);
});

test("a tablet pool’s stabilizer creeps up to a drain", async ({ page, setUpOffline, pass }) => {
  await setUpOffline({ sanitizer: "Tablets", surface: "Vinyl" });
  await enterTest(page, { fc: 6, ph: 7.5, ta: 100, ch: 300, cya: 50 });
  await expect(screenOf(page)).toContainText(/Tablets keep adding stabilizer.*limit of 100/);
  await finishStep(page, /slow feed4 tablets.*for 7 days/);
  await tap(page, "Back");

  await pass(7 * DAY);
  await tap(page, "check the tablets");
  await saveReadings(page, { fc: 7, ph: 7.4, cya: 60 });
  await finishStep(page, "Chlorine tablets");
  await tap(page, "Back");

  await pass(45 * DAY);
  await enterTest(page, { fc: 4, ph: 7.4, ta: 90, cya: 110 });
  await expect(currentStep(page)).toContainText(/liner.*Use the dose calculator/);
  await expect(screenOf(page)).not.toContainText(/Liquid chlorine|Chlorine tablets/);
  for (const round of [1, 2, 3]) await finishStep(page, `29% of the waterDrain and refill, round ${round} of 3`);
  await pass(2 * HOUR);
  await tap(page, "Enter the test");
  await saveReadings(page, { fc: 1, ph: 7.5, ta: 90, cya: 40 });
  await expect(currentStep(page)).toContainText(/½ jugLiquid chlorine.*Must be bought/);
});

test("a salt pool’s spring opening", async ({ page, setUpOffline, pass }) => {
  await setUpOffline({ sanitizer: "Salt", saltCell: "Pentair IC40", pumpHours: "8" });
  await enterTest(page, { fc: 0, ph: 8, ta: 70, ch: 280, cya: 30, salt: "2,200", tempC: 54 });
  await expect(screenOf(page)).toContainText("Too cold for the salt cell");
  for (const step of [/Muriatic acid/, /Liquid chlorine/, /3 bagsPool salt/, /lbStabilizer/]) {
    await finishStep(page, step);
    await expect(page.getByRole("timer")).toBeVisible();
    await pass(HOUR);
  }
  await tap(page, "Back");

  await pass(DAY);
  await tap(page, "Test salt");
  await saveReadings(page, { fc: 8, ph: 7.4, salt: 3200, cya: 40 });
  await expect(screenOf(page)).toContainText("Stabilizer is still dissolving");
  await expect(screenOf(page)).not.toContainText(/lb|bags/);
  await tap(page, "Back");

  await pass(6 * DAY);
  await tap(page, "Test stabilizer");
  await saveReadings(page, { fc: 5, ph: 7.5, cya: 70, tempC: 70 });
  await finishStep(page, /\d+% for 8 hoursSet the salt cell/);
  await expect(screenOf(page)).toContainText("All doneGood to swim");
});

test("a metric bromine tub from a fresh fill", async ({ page, setUpOffline, pass }) => {
  const tub = { name: "Tub", type: "Hot tub", surface: "Other", volume: "1 500", unit: "Liters", sanitizer: "Bromine" };
  await setUpOffline({ ...tub, products: ["Sodium bromide", "Liquid chlorine"] }, "metric");
  await openTab(page, "History");
  await tap(page, /^Add$/);
  await choose(page, "Kind", "Drain");
  await choose(page, "Common shares", "Fresh fill");
  await tap(page, "Save");
  await openTab(page, "Today");

  await pass(HOUR);
  await tap(page, "Enter numbers");
  await expect(screenOf(page)).toContainText("°C");
  await expect(screenOf(page)).not.toContainText(/Stabilizer|chlorine/);
  await saveReadings(page, { br: 0, ph: "7,6", ta: 80, ch: 150, tempC: 38 });
  for (const step of [/\d gSodium bromide/, /27 mLLiquid chlorine/, /1 tabletBromine tablets/]) {
    await finishStep(page, step);
    await pass(30);
  }
  await tap(page, "Back");

  await pass(4 * HOUR);
  await enterTest(page, { br: 4, ph: "7,5" });
  await expect(screenOf(page)).toContainText(/Nothing to addGood to soak.*After each soak.*Change the water around/);
});

test("a rescue from green to finish, with one failed night", async ({ page, setUpOffline, pass }) => {
  async function testFromRescue(readings) {
    await tap(page, "Enter a test");
    await saveReadings(page, readings);
  }
  async function overnight(morning) {
    await pass(12 * HOUR);
    await tap(page, "Start the overnight test");
    await expect(currentStep(page)).toContainText("Test after sunset");
    await testFromRescue({ fc: 16 });
    await expect(currentStep(page)).toContainText(/Test before sunrise.*16\.0 ppm/);
    await pass(9 * HOUR);
    await testFromRescue(morning);
  }

  await setUpOffline();
  await tap(page, "Algae rescue");
  await tap(page, "Start the rescue");
  await finishStep(page, "Brush walls and floor");
  await testFromRescue({ fc: 1, ph: 7.2, cya: 40 });
  await finishStep(page, /2¼ jugs.*From 1\.0 to 16 ppm8\.52 L/s);
  await expect(currentStep(page)).toContainText("Hold at 16 ppm");
  await tap(page, "Back");

  await pass(12 * HOUR);
  await expect(waterStatus(page)).toContainText("An algae rescue is running");
  await tap(page, "Retest the water");
  await saveReadings(page, { fc: 9 });
  await finishStep(page, /Stage 3.*1 jug/);

  await overnight({ fc: 12 });
  await expect(screenOf(page)).toContainText(/Stage 3 of 5.*fell 4\.0 ppm overnight/);
  await finishStep(page, "½ jug");
  await overnight({ fc: 15.5 });

  const finish = page.getByRole("button", { name: "Finish rescue" });
  await page.getByRole("checkbox", { name: "The water is clear" }).click();
  await expect(finish).toBeDisabled();
  await expectAccessible(page);
  await testFromRescue({ cc: 0.5 });
  await finish.click();
  await expect(screenOf(page)).toContainText(/Chlorine is too high.*Let chlorine fall/);
});
