import { CHLORINE_JUG, expect, expectAccessible, hoursAgo, notificationsOn, tap, test } from "./support";

test("a storm shows on Today with its credit, notifies once, and goes when the forecast clears", async ({
  page,
  api,
  openApp,
}) => {
  await openApp();
  await api.post("/dev/weather", { rainMm: [0, 45] });
  await page.reload();
  await expect(page.getByText("Heavy rain tomorrow", { exact: true })).toBeVisible();
  await expect(page.getByRole("main").getByText(/About 1\.8 in of rain .* test after it stops/)).toBeVisible();
  await expect(page.getByRole("link", { name: "Weather data by Open-Meteo.com" })).toBeVisible();
  await expectAccessible(page);

  await api.post("/dev/weather", { rainMm: [0, 60] });
  await page.reload();
  await expect(page.getByRole("main").getByText(/About 2\.4 in/)).toBeVisible();
  const { scheduled, shown } = await notificationsOn(page);
  expect([...scheduled, ...shown].map(({ title }) => title)).toEqual([expect.stringContaining("Backyard: Heavy rain")]);

  await api.post("/dev/weather", { maxTempC: [37, 38, 39] });
  await page.reload();
  await expect(page.getByText("Heat wave today", { exact: true })).toBeVisible();
  await expect(page.getByText("Heavy rain tomorrow", { exact: true })).toBeHidden();
});

test("the weekly report sums up a week, and pages back to earlier ones", async ({ page, openApp }) => {
  const halfJug = { kind: "chemical", productType: CHLORINE_JUG.type, strengthPct: 10, amount: 1.893 } as const;
  const tests = [
    { takenAt: hoursAgo(24 * 9), fc: 5, cya: 40 },
    { takenAt: hoursAgo(48), fc: 1, ph: 7.5 },
    { takenAt: hoursAgo(2), fc: 4.5, ph: 7.6 },
  ];
  await openApp({ pools: [{ tests, logEntries: [47, 24].map((hours) => ({ ...halfJug, at: hoursAgo(hours) })) }] });
  await tap(page, "Weekly report");

  for (const words of ["3 of 4", "1.0–4.5 ppm · low once", "It rose from 1.0 to 4.5 ppm over the week.", "1 jug"]) {
    await expect(page.getByText(words, { exact: true })).toBeVisible();
  }
  await expect(page.getByRole("slider", { name: "Free chlorine chart" })).toBeVisible();
  await expectAccessible(page);

  await tap(page, "Earlier week");
  await expect(page.getByText("1 test · 0 additions · 0 chores")).toBeVisible();
  await expect(page.getByRole("button", { name: "Earlier week" })).toBeDisabled();
});

test("a pool with no tests has an empty report that leads to a test", async ({ page, openApp }) => {
  await openApp();
  await tap(page, "Weekly report");
  await expect(page.getByText("Test the water, and this report fills in.")).toBeVisible();
  await tap(page, "Enter numbers");
  await expect(page.getByRole("heading", { name: "Enter numbers" })).toBeVisible();
});

test("a free owner is offered Plus in place of the report", async ({ page, openApp }) => {
  await openApp({ tier: "free" });
  await tap(page, "Weekly report");
  await expect(page.getByText("Weekly reports come with Plus")).toBeVisible();
});
