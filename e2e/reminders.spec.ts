import { expect, expectAccessible, notificationsOn, openTab, refusePermissions, screenOf, tap, test } from "./support";

/** In the phone's zone, on a day next June. */
const june = (day: number, time: string) => `${new Date().getFullYear() + 1}-06-0${day}T${time}`;
const instant = (localTime: string) => new Date(`${localTime}-07:00`).toISOString();

const soonestScheduled = async (page) => (await notificationsOn(page)).scheduled.map(({ at }) => at).sort()[0];

async function openReminders(page) {
  await openTab(page, "Settings");
  await tap(page, "Reminders");
}

test("a repeating chore notifies, is ticked on Today, and comes round again", async ({
  page,
  context,
  openApp,
  moveClockTo,
}) => {
  await openApp();
  await context.setOffline(true);
  await openReminders(page);
  await tap(page, "Add a reminder");
  await tap(page, "Save reminder");
  await expect(page.getByText("Say what the chore is")).toBeVisible();
  await page.getByRole("textbox", { name: "Name" }).fill("Rinse the filter");
  await page.getByRole("radio", { name: "Every 3 days" }).click();
  await page.getByLabel("Next due").fill(june(1, "09:00"));
  await expectAccessible(page);
  await tap(page, "Save reminder");
  await expect.poll(() => soonestScheduled(page)).toBe(instant(june(1, "09:00")));

  await tap(page, "Back");
  await openTab(page, "Today");
  await moveClockTo(instant(june(2, "10:00")));
  await expect.poll(async () => (await notificationsOn(page)).shown).toMatchObject([{ title: "Rinse the filter" }]);
  await page.getByRole("checkbox", { name: "Rinse the filter" }).click();
  await expect.poll(() => soonestScheduled(page)).toBe(instant(june(5, "09:00")));
  await openTab(page, "History");
  await expect(screenOf(page)).toContainText("Rinse the filter");
});

test("quiet hours hold the notification but not the due time, and deleting cancels it", async ({ page, openApp }) => {
  await openApp({ pools: [{ reminders: [{ text: "Close the cover", dueAt: instant(june(1, "23:30")) }] }] });
  await expect.poll(() => soonestScheduled(page)).toBe(instant(june(2, "07:00")));

  await openReminders(page);
  await page.getByLabel("Until", { exact: true }).fill("08:15");
  await expect.poll(() => soonestScheduled(page)).toBe(instant(june(2, "08:15")));
  await expectAccessible(page);
  await page.getByRole("checkbox", { name: "Quiet hours" }).click();
  await expect.poll(() => soonestScheduled(page)).toBe(instant(june(1, "23:30")));

  await tap(page, /Close the cover.*11:30 PM/);
  await tap(page, "Delete reminder");
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(screenOf(page)).toContainText("No reminders yet");
  await expect.poll(() => soonestScheduled(page)).toBeUndefined();
});

test("with notifications refused, reminders show in the app only", async ({ page, openApp }) => {
  await refusePermissions(page, { refuseNotifications: true });
  await openApp({ pools: [{ reminders: [{ text: "Empty the baskets", repeatDays: 1 }] }] });
  await expect(page.getByRole("checkbox", { name: "Empty the baskets" })).toBeVisible();
  await openReminders(page);
  await expect(screenOf(page)).toContainText("allow notifications for Halfjug");
  expect(await notificationsOn(page)).toMatchObject({ scheduled: [], shown: [] });
});

test("a warning notifies after a sync, and a tap opens its pool", async ({ page, openApp, moveClockTo }) => {
  await openApp({ pools: [{}, { name: "Lake house", lat: 44.98, lon: -93.27 }] });
  // Early tomorrow afternoon on the phone, which is outside quiet hours.
  await moveClockTo(new Date().setUTCHours(24 + 21));
  await openTab(page, "Settings");
  await tap(page, "Dev panel");
  await tap(page, "Heavy rain");
  await tap(page, "Open Lake house: Heavy rain tomorrow");
  await expect(screenOf(page)).toContainText(/Lake house.*How’s the water\?.*Heavy rain tomorrow/);

  await page.reload();
  await expect(screenOf(page)).toContainText("Heavy rain tomorrow");
  expect((await notificationsOn(page)).shown.filter(({ title }) => title.startsWith("Lake house"))).toHaveLength(1);
});
