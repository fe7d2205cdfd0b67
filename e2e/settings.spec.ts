import { DAY_MS } from "@/engine";
import { currentStep, enterTest, expect, expectAccessible, openTab, screenOf, tap, test } from "./support";

const choose = (page, name) => page.getByRole("radio", { name }).click();

async function flipInDevPanel(page, name) {
  await tap(page, "Dev panel");
  await page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
  await tap(page, "Close");
}

test("changing units offline measures the plan afresh, and reaches the server later", async ({
  page,
  context,
  openApp,
}) => {
  const owner = await openApp();
  await context.setOffline(true);
  await enterTest(page, { fc: 5, ph: "8.0", ta: 80, cya: 40 });
  await expect(currentStep(page)).toContainText("fl oz");
  await tap(page, "Back");

  await openTab(page, "Settings");
  await choose(page, "Metric");
  await openTab(page, "Today");
  await expect(screenOf(page)).toContainText(/\d m?L of acid/);

  await context.setOffline(false);
  await expect.poll(async () => (await owner.get("/account")).body.units).toBe("metric");
});

test("the dark appearance survives a restart", async ({ page, openApp }) => {
  await openApp();
  await openTab(page, "Settings");
  await tap(page, "Appearance");
  await choose(page, "Dark");
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();

  await page.reload();
  await openTab(page, "Settings");
  await expect(screenOf(page)).toHaveCSS("background-color", "rgb(6, 18, 24)");
  await expectAccessible(page);
  await tap(page, "Privacy");
  await expect(screenOf(page)).toContainText("Your pool data is never sold.");
  await expectAccessible(page);
});

test("the trial counts down, and ends with no connection", async ({ page, context, openApp, moveClockTo }) => {
  await openApp();
  await context.setOffline(true);
  await openTab(page, "Settings");
  await expect(screenOf(page)).toContainText("30 days left");
  await moveClockTo(Date.now() + 29.5 * DAY_MS);
  await expect(screenOf(page)).toContainText("1 day left");
  await moveClockTo(Date.now() + 30 * DAY_MS);
  await expect(screenOf(page)).toContainText(/Subscription\s*Free/);
});

test("Plus is bought, canceled and left to lapse", async ({ page, openApp }) => {
  const owner = await openApp({ tier: "free" });
  await openTab(page, "Settings");
  await tap(page, "See Plus");
  await tap(page, "Restore purchase");
  await expect(page.getByText("The store has no subscription to restore.")).toBeVisible();
  await expectAccessible(page);

  await choose(page, /a month/);
  await tap(page, "Get Plus");
  await tap(page, "Done");
  await expect(screenOf(page)).toContainText("Renews on");
  expect((await owner.get("/account")).body.tier).toBe("paid");

  await flipInDevPanel(page, "Cancel");
  await expect(screenOf(page)).toContainText("Ends on");
  await flipInDevPanel(page, "Lapse");
  await expect(screenOf(page)).toContainText(/Subscription\s*Free/);
});

test("a purchase that fails says so, and can be tried again", async ({ page, context, openApp }) => {
  await openApp({ tier: "free" });
  await openTab(page, "Settings");
  await tap(page, "See Plus");
  await choose(page, /a year/);

  await context.setOffline(true);
  await tap(page, "Get Plus");
  await expect(page.getByText("Check your connection and try again.")).toBeVisible();
  await context.setOffline(false);
  await tap(page, "Get Plus");
  await expect(screenOf(page)).toContainText("You have Plus");
});

test("a second browser tab says where the app is open", async ({ context, openApp }) => {
  await openApp();
  const secondTab = await context.newPage();
  await secondTab.goto("/");
  await expect(screenOf(secondTab)).toContainText("Halfjug is open in another tab");
});
