import type { Page } from "@playwright/test";
import {
  button,
  createOwner,
  download,
  expect,
  expectAccessible,
  field,
  hoursAgo,
  notesOnServer,
  notificationsOn,
  openTab,
  signInOn,
  tap,
  test,
  writeNote,
} from "./support";

const expectToday = (page: Page) => expect(page.getByRole("heading", { name: "How’s the water?" })).toBeVisible();
const expectWelcome = (page: Page) => expect(button(page, "Email me a sign-in link")).toBeVisible();

async function askForMail(page: Page, api, typedAddress: string) {
  await page.goto("/");
  await field(page, "Email").fill(typedAddress);
  await tap(page, "Email me a sign-in link");
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
  return (await api.get("/dev/mail")).body.at(-1);
}

test("the link in a real mail signs a new owner in, once, though a scanner opened it first", async ({ page, api }) => {
  const { link } = await askForMail(page, api, `new-${Date.now()}@example.com`);
  await page.goto(link);
  await page.reload();
  const appLink = await page.getByRole("link", { name: "Open Halfjug" }).getAttribute("href");
  // A browser cannot follow the app's own scheme.
  const webLink = appLink.replace("halfjug://", "/");
  await page.goto(webLink);
  await expect(page).toHaveURL(/Setup/);

  await page.evaluate(() => localStorage.clear());
  await page.goto(webLink);
  await expect(page.getByRole("alert")).toContainText("That link has expired or was already used");
  await expectAccessible(page);
});

test("the mail's code takes a returning owner to Today, never to Setup", async ({ page, api, servers }) => {
  const owner = await createOwner(servers.apiUrl);
  const { code } = await askForMail(page, api, ` ${owner.user.email.toUpperCase()} `);
  await field(page, "6-digit code").fill(code === "000000" ? "000001" : "000000");
  await tap(page, /^Sign in$/);
  await expect(page.getByRole("alert")).toContainText(/That code isn.t right/);

  const visited = [];
  page.on("framenavigated", (frame) => visited.push(frame.url()));
  await page.route("**/sync/pull*", (route) => route.abort());
  await field(page, "6-digit code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await tap(page, /^Sign in$/);
  await expect(page.getByText("Can’t fetch your pools")).toBeVisible();
  await page.unroute("**/sync/pull*");
  await expectToday(page);
  expect(visited.join()).not.toContain("Setup");
});

for (const provider of ["Apple", "Google"]) {
  test(`${provider} signs a new owner in`, async ({ page }) => {
    await page.goto("/");
    await tap(page, `Sign in with ${provider}`);
    await expect(page).toHaveURL(/Setup/);
  });
}

test("a 401 goes to Welcome, and the unsent note waits for its own account", async ({ page, api, openApp }) => {
  const owner = await openApp();
  await api.post("/dev/faults", { status: 503 });
  await writeNote(page, "Pump is noisy");
  await api.post("/dev/faults", { status: 401 });
  await expect(page.getByText("Please sign in again")).toBeVisible();
  await api.post("/dev/faults", {});

  const guest = await openApp({ pools: [{ logEntries: [{ text: "The guest’s own" }] }] });
  await openTab(page, "History");
  await expect(button(page, "The guest’s own")).toBeVisible();
  await expect(button(page, "Pump is noisy")).toBeHidden();
  await openTab(page, "Settings");
  await tap(page, "Sign out");
  await expectWelcome(page);

  await signInOn(page, owner);
  await expect.poll(() => notesOnServer(owner)).toEqual(["Pump is noisy"]);
  expect(await notesOnServer(guest)).toEqual(["The guest’s own"]);
});

test("signing out with unsent records asks first", async ({ page, context, openApp }) => {
  await openApp();
  await context.setOffline(true);
  await writeNote(page, "Not sent yet");
  await openTab(page, "Settings");
  await tap(page, "Sign out");
  await expect(page.getByText("This phone has 1 change that your account doesn’t have yet")).toBeVisible();
  await tap(page, "Stay signed in");
  await tap(page, /^Sign out$/);
  await tap(page, "Sign out anyway");
  await expectWelcome(page);
  await expect(page.getByRole("alert")).toBeHidden();
});

test("deleting the account offers the export, then empties the server and the phone", async ({ page, openApp }) => {
  const owner = await openApp({ pools: [{ tests: [{ fc: 3 }], reminders: [{ dueAt: hoursAgo(-48) }] }] });
  await expect.poll(async () => (await notificationsOn(page)).scheduled).not.toEqual([]);
  await openTab(page, "Settings");
  await tap(page, "Delete account");
  expect(await download(page, "Share CSV")).toContain("Backyard");
  await expectAccessible(page);
  await tap(page, "Delete my account");
  await tap(page, "Delete everything");

  await expect(page.getByText("Your account is deleted")).toBeVisible();
  expect((await owner.get("/account")).status).toBe(401);
  await expect.poll(async () => (await notificationsOn(page)).scheduled).toEqual([]);
  await signInOn(page, owner);
  await expect(page).toHaveURL(/Setup/);
});
