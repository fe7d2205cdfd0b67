import { expect, type Page } from "@playwright/test";
import { signIn } from "@/__tests__/support/apiClient";
import type { Units } from "@/engine";
import type { Tier } from "@/records/tiers";
import { recordsOf, type PoolSeed } from "./pools";

export interface OwnerSeed {
  tier?: Tier;
  units?: Units;
  /** One Backyard pool unless given. With none, the app opens on Setup. */
  pools?: PoolSeed[];
  /** The demo season, in place of `pools`. */
  demo?: boolean;
}

export type Owner = Awaited<ReturnType<typeof createOwner>>;

/** A fresh account on the server, with a client that calls the API as that owner. */
export async function createOwner(apiUrl: string, { tier, units, demo, pools = demo ? [] : [{}] }: OwnerSeed = {}) {
  const owner = await signIn(apiUrl, { tier, demo });
  if (units) await owner.expectOk(owner.request("PATCH", "/account", { units }));
  const recordSets = pools.map(recordsOf);
  for (const records of recordSets) expect(await owner.push(records)).toEqual({ rejected: [] });
  return { ...owner, pools: recordSets.flatMap((records) => records.pools) };
}

/** Signs in as an owner does, by the link in a mail, and waits for the first sync. */
export async function signInOn(page: Page, owner: Owner) {
  const { email } = owner.user;
  const tokens = async () =>
    (await owner.get("/dev/mail")).body.filter((mail) => mail.to === email).map((mail) => mail.token);
  const earlier = await tokens();
  await owner.post("/auth/email", { email });
  await expect.poll(tokens).toHaveLength(earlier.length + 1);
  await page.goto(`/sign-in?token=${(await tokens()).at(-1)}`);
  await expect(page).toHaveURL(/\/(Tabs|Setup)/);
}
