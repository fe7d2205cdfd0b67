import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import type { Owner } from "./owners";
import { openTab, tap } from "./phone";

export const questionField = (page: Page) => page.getByRole("textbox", { name: "Ask about your water" });

export async function askBob(page: Page, question: string) {
  await questionField(page).fill(question);
  await tap(page, "Send");
}

/** As if from another phone. */
export async function askElsewhere(page: Page, owner: Owner, count: number) {
  for (let nth = 1; nth <= count; nth++) {
    await owner.post("/coach", { id: randomUUID(), poolId: owner.pools[0].id, text: `Question ${nth}` });
  }
  await page.reload();
  await openTab(page, "Coach");
}
