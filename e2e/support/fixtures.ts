import { test as base, expect, type Page } from "@playwright/test";
import { apiClient } from "@/__tests__/support/apiClient";
import { throwawayDatabase } from "@/__tests__/support/postgres";
import { spawnServer } from "@/__tests__/support/serverProcess";
import { createOwner, signInOn, type Owner, type OwnerSeed } from "./owners";
import { serveWebApp } from "./webApp";

interface Fixtures {
  /** The dev API, signed out. Its clock, weather and faults are put back after each test. */
  api: ReturnType<typeof apiClient>;
  /** Makes a fresh owner, and opens the app signed in as them. */
  openApp(seed?: OwnerSeed): Promise<Owner>;
  /** The same owner on a phone with nothing on it. */
  openSecondPhone(owner: Owner): Promise<Page>;
  /** Sets the phone's clock and the server's, as if the app had been in the background meanwhile. Both keep running. */
  moveClockTo(time: Date | string | number): Promise<void>;
  failOnUncaughtErrors: void;
}

// Each worker has an API of its own, because the dev switches act on a whole process.
export const test = base.extend<Fixtures, { servers: { apiUrl: string; appUrl: string } }>({
  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const database = throwawayDatabase();
      const api = await spawnServer({ DATABASE_URL: database.url });
      const app = await serveWebApp(api.url);
      await provide({ apiUrl: api.url, appUrl: app.url });
      await Promise.all([app.close(), api.stop()]);
      await database.drop();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  baseURL: ({ servers }, provide) => provide(servers.appUrl),

  api: [
    async ({ servers }, provide) => {
      const api = apiClient(servers.apiUrl);
      await provide(api);
      for (const name of ["faults", "weather", "clock"]) await api.expectOk(api.post(`/dev/${name}`, {}));
    },
    { auto: true },
  ],

  openApp: ({ page, servers }, provide) =>
    provide(async (seed) => {
      const owner = await createOwner(servers.apiUrl, seed);
      await signInOn(page, owner);
      return owner;
    }),

  async openSecondPhone({ browser }, provide) {
    const phone = await browser.newContext();
    await provide(async (owner) => {
      const page = await phone.newPage();
      await signInOn(page, owner);
      return page;
    });
    await phone.close();
  },

  moveClockTo: ({ page, api }, provide) =>
    provide(async (time) => {
      await api.expectOk(api.post("/dev/clock", { now: new Date(time) }));
      await page.clock.setSystemTime(time);
      await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    }),

  failOnUncaughtErrors: [
    async ({ page }, provide) => {
      const errors: Error[] = [];
      page.on("pageerror", (error) => errors.push(error));
      await provide();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});
