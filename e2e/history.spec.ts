import type { Page } from "@playwright/test";
import {
  currentStep,
  enterTest,
  expect,
  expectAccessible,
  hoursAgo,
  openTab,
  readingField,
  screenOf,
  tap,
  test,
} from "./support";

const BALANCED = { ph: 7.5, ta: 80, ch: 300, cya: 40 };

const row = (page: Page, name: string | RegExp) => page.getByRole("button", { name });
const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });
const chart = (page: Page) => page.getByRole("slider");
const choose = (page: Page, group: string, name: string) =>
  page.getByRole("radiogroup", { name: group }).getByRole("radio", { name, exact: true }).click();

async function startEntry(page: Page, kind: string) {
  await openTab(page, "History");
  await tap(page, /^Add$/);
  await choose(page, "Kind", kind);
}

test("the chart shows a zero, reads a tapped point, and changes reading and period", async ({ page, openApp }) => {
  const tests = [
    { fc: 6, takenAt: hoursAgo(200 * 24) },
    { fc: 5, ...BALANCED, takenAt: hoursAgo(20 * 24) },
    { fc: 0, ph: 7.6 },
  ];
  await openApp({ pools: [{ tests }] });
  await openTab(page, "History");
  await expect(chart(page)).toHaveAccessibleName("Free chlorine chart. In range 3–10 · target 4.6");
  await expect(chart(page)).toHaveAttribute("aria-valuetext", /^0\.0 ppm, Low/);
  await expect(chart(page)).toContainText("Low 0.0");
  await expectAccessible(page);

  await chart(page).click({ position: { x: 100, y: 70 } });
  await expect(chart(page)).toHaveAttribute("aria-valuetext", /^5\.0 ppm, OK/);
  await choose(page, "Period", "All");
  await expect(chart(page)).toHaveAttribute("aria-valuemax", "3");

  await tap(page, /^Free chlorine$/);
  await choose(page, "Reading", "Stabilizer (CYA)");
  await expect(chart(page)).toHaveAttribute("aria-valuemax", "1");
  await choose(page, "Period", "7 days");
  await expect(screenOf(page)).toContainText("There is no stabilizer reading in this period.");

  await row(page, /Test · act now/).click();
  await expect(readingField(page, "fc")).toHaveValue("0");
});

test("a long history scrolls to its first entry, and filters by kind", async ({ page, openApp }) => {
  const logEntries = Array.from({ length: 130 }, (_, index) => ({ text: `Note ${index}.`, at: hoursAgo(9 * index) }));
  await openApp({ pools: [{ logEntries, tests: [{ fc: 4, takenAt: hoursAgo(2000) }] }] });
  await openTab(page, "History");
  await choose(page, "Show", "Tests");
  await expect(row(page, /^Test/)).toBeVisible();
  await expect(row(page, "Note 0.")).toBeHidden();
  await choose(page, "Show", "Chores");
  await expect(screenOf(page)).toContainText("No chores yet");

  await choose(page, "Show", "All");
  await row(page, "Note 0.").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(row(page, /^Test/)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await expect(row(page, "Note 129.")).toBeVisible();
});

test("a note is added, moved to another day and deleted, offline", async ({ page, context, openApp }) => {
  await openApp();
  await context.setOffline(true);
  await startEntry(page, "Note");
  await tap(page, /^Save$/);
  await expect(page.getByRole("alert")).toHaveText("Write a note or add a photo");
  await expectAccessible(page);

  await field(page, "Note").fill("<b>Frog</b> in the skimmer");
  await tap(page, /^Close$/);
  await tap(page, "Keep editing");
  await page.getByRole("button", { name: /^Save$/ }).dblclick();
  await row(page, "<b>Frog</b> in the skimmer").click();

  await page.getByLabel("When").fill("2025-07-31T20:00");
  await tap(page, /^Save$/);
  await expect(page.getByRole("heading", { name: "Jul 31, 2025" })).toBeVisible();
  await row(page, /Frog.*8:00 PM/).click();
  await tap(page, "Delete entry");
  await tap(page, /^Delete$/);
  await expect(screenOf(page)).toContainText("Nothing logged yet");
});

test("a chemical logged by hand changes the plan, and so does correcting it", async ({ page, openApp }) => {
  await openApp();
  await enterTest(page, { fc: 0, ...BALANCED });
  await expect(currentStep(page)).toContainText("¾ jug");
  await tap(page, /^Back$/);

  await startEntry(page, "Chemical");
  await tap(page, /Liquid chlorine.*Change/);
  await page.getByRole("radio", { name: "Cal-hypo" }).click();
  await expect(field(page, "Strength on the label")).toHaveValue("65");
  await field(page, "Amount").fill("1");
  await tap(page, /^Save$/);
  await expect(row(page, "1 lb cal-hypo")).toBeVisible();
  await openTab(page, "Today");
  await expect(screenOf(page)).not.toContainText("jug");

  await openTab(page, "History");
  await row(page, "1 lb cal-hypo").click();
  await field(page, "Amount").fill("0,25");
  await tap(page, /^Save$/);
  await expect(row(page, "4 oz cal-hypo")).toBeVisible();
  await openTab(page, "Today");
  await tap(page, /Your plan/);
  await expect(screenOf(page)).toContainText("½ jug");
});

test("a fresh fill is logged as all of the water", async ({ page, openApp }) => {
  const owner = await openApp({ pools: [{ kind: "hottub", sanitizer: "bromine", volumeL: 1500 }] });
  await startEntry(page, "Drain");
  await choose(page, "Common shares", "Fresh fill");
  await tap(page, /^Save$/);
  await expect(row(page, /Fresh fill.*All the water/)).toBeVisible();
  await expect.poll(async () => (await owner.pull()).records.logEntries).toMatchObject([{ drainShare: 1 }]);
});

test("the checklist keeps its ticks through a restart, and logs one chore", async ({ page, openApp }) => {
  await openApp();
  await tap(page, /^Checklist/);
  await expect(screenOf(page)).toContainText("0 of 6 done");
  for (const task of await page.getByRole("checkbox").all()) await task.click();
  await expect(screenOf(page)).toContainText("Logged in History");
  await expectAccessible(page);

  await page.goto("/");
  await tap(page, /^Checklist/);
  await page.getByRole("checkbox", { name: "Skim the surface" }).click();
  await expect(screenOf(page)).toContainText("5 of 6 done");
  await page.getByRole("checkbox", { name: "Skim the surface" }).click();
  await tap(page, /^Back$/);
  await openTab(page, "History");
  await expect(row(page, "Daily checklist")).toHaveCount(1);
});

test("a pool that the free tier can't edit stays readable", async ({ page, openApp }) => {
  const text = `${"The liner has a small tear by the steps. ".repeat(4)}Patch it in May.`;
  const owner = await openApp({
    tier: "paid",
    pools: [{}, { name: "Cottage", tests: [{ fc: 4 }], logEntries: [{ text }] }],
  });
  await tap(page, "Switch pool");
  await page.getByRole("dialog").getByText("Cottage").click();
  await expect(screenOf(page)).toContainText("Cottage");
  await owner.post("/dev/login", { email: owner.user.email, tier: "free" });
  await page.goto("/");

  await openTab(page, "History");
  await expect(row(page, "Upgrade to edit")).toBeVisible();
  await expect(row(page, /^Add$/)).toBeHidden();
  await expect(chart(page)).toBeVisible();
  await row(page, "The liner").click();
  await expect(screenOf(page)).toContainText(text);
  await expect(row(page, /^(Save|Delete entry)$/)).toBeHidden();
  await tap(page, "Upgrade to edit");
  await expect(page.getByRole("heading", { name: "Halfjug Plus" })).toBeVisible();
});
