import { expect, type Page } from "@playwright/test";
import { WATER, photoOf } from "@/__tests__/support/drawnPhotos";
import { choosePhoto } from "./choosePhoto";
import { askBob } from "./coach";
import type { OwnerSeed } from "./owners";
import { typeReadings, waterStatus, type TypedReadings } from "./plans";
import { ACID_JUG, CHLORINE_JUG, TUB, hoursAgo, type PoolSeed } from "./pools";
import { typeInto } from "./setup";

/** A string taps the control whose name starts with that pattern. */
type Move = string | ((page: Page) => Promise<unknown>);

/** Each place is reached from the one before it. With no seed, nobody is signed in. */
interface Tour {
  seed?: OwnerSeed;
  places: Record<string, Move[]>;
}

/** The open sheet or dialog, or else the screen with its tabs. */
export const inFront = (page: Page) => page.locator("#root").or(page.getByRole("dialog")).last();

export async function makeMoves(page: Page, moves: Move[]) {
  for (const move of moves) {
    const control = (role) => inFront(page).getByRole(role, { name: new RegExp(`^${move}`) });
    if (typeof move === "string") await control("button").or(control("tab")).or(control("radio")).last().click();
    else await move(page);
  }
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
}

const type = (name: string, text: string) => (page: Page) => typeInto(page, name, text);
const enter = (readings: TypedReadings) => (page: Page) => typeReadings(page, readings);
const see = (text: string) => (page: Page) => inFront(page).getByText(text).filter({ visible: true }).first().waitFor();
const dismiss = (page: Page) => page.getByRole("dialog").last().press("Escape");
const showGreenWater = async (page: Page) => choosePhoto(page, "Library", await photoOf(WATER.green));

const LONGEST_NAME = "The big saltwater lap pool behind the guest house at the far end of the orchards";
const BACKYARD: PoolSeed = {
  products: [CHLORINE_JUG, ACID_JUG],
  tests: [
    { takenAt: hoursAgo(72), fc: 5, ph: 7.5, ta: 80, ch: 300, cya: 40 },
    { fc: 1, ph: 8 },
  ],
  logEntries: [{ text: "Stain by the steps" }],
  reminders: [{ text: "Empty the baskets", repeatDays: 3 }],
};
const USUAL = { pools: [BACKYARD] };

export const TOURS: Record<string, Tour> = {
  "signing in": {
    places: {
      Welcome: [see("Email me")],
      "a refused address": ["Email me"],
      "the code": [type("Email", "owner@example.com"), "Email me", see("6-digit code")],
    },
  },
  Setup: {
    seed: { pools: [] },
    places: {
      "the name": [type("Name", "Backyard")],
      "Your account": ["Your account"],
      "the volume": [dismiss, "Pool", "Plaster", "Next", type("Volume", "15000")],
      "the sanitizer": ["Next", "Salt"],
      "the place": ["Liquid chlorine", "Next"],
      Country: ["Country"],
      "the products": [dismiss, "Next"],
      "Add a product": ["Add another product"],
    },
  },
  "a test and its plan": {
    seed: USUAL,
    places: {
      Today: [see("Your plan")],
      "Enter numbers": ["Enter numbers"],
      "Time of test": ["Time of test"],
      "a refused reading": [dismiss, enter({ fc: 1, ph: 12 }), "Save"],
      "the question before discarding": ["Close"],
      Plan: ["Keep editing", enter({ ph: 8 }), "Save", see("Change amount")],
      "Why?": ["Why"],
      "Change amount": ["Got it", "Change amount"],
      "a wait": [dismiss, "Done", see("Go on early")],
      "Why wait?": ["Why wait"],
      "going on early": [dismiss, "Go on early"],
      "a finished plan": ["Go on anyway", "Done", see("2 of 2 done")],
    },
  },
  "Today's tools": {
    seed: USUAL,
    places: {
      Checklist: ["Checklist"],
      "Weekly report": ["Back$", "Weekly report"],
      Photo: ["Back$", "Photo"],
      "a green photo": [showGreenWater, see("Not right?")],
      "correcting a photo": ["Not right"],
      "Algae rescue": ["Back$", "Algae rescue"],
      brushing: ["Start the rescue", see("Stage 1")],
      "raising chlorine": ["Done", see("Stage 2")],
    },
  },
  Calculators: {
    seed: USUAL,
    places: {
      Calculators: ["Calculators"],
      "Dose to a level": ["Dose to a level"],
      "Effects of adding": ["Back$", "Effects", type("Amount", "1")],
      "Drain and refill": ["Back$", "Drain", type("Level now", "160")],
      "Salt cell setting": ["Back$", "Salt cell", type("rated output", "1.4")],
      "Saturation index": ["Back$", "Saturation"],
      Volume: ["Back$", "Volume"],
    },
  },
  "History and Coach": {
    seed: USUAL,
    places: {
      History: ["History"],
      "Chart a reading": ["Free chlorine$"],
      "a saved note": [dismiss, ".*Stain by the steps"],
      "a new chore": ["Close", "Add$", "Chore"],
      "a new drain": ["Drain"],
      "a new chemical": ["Chemical"],
      "Which product?": ["Liquid chlorine.*Change"],
      Coach: [dismiss, (page) => page.goto("/"), "Coach"],
      "a calculated answer": [(page) => askBob(page, "How much chlorine?"), see("Calculated")],
      "First aid": ["First aid"],
      "an emergency": ["Swallowed"],
    },
  },
  Pools: {
    seed: {
      pools: [
        { ...BACKYARD, name: LONGEST_NAME },
        { ...TUB, archived: true },
      ],
    },
    places: {
      "Switch pool": ["Switch pool"],
      Pools: [dismiss, "Pools"],
      "a pool": ["Edit"],
      "Name and surface": ["Name and surface"],
      "a volume from the shape": ["Close", "Volume", "Work it out"],
      Sanitizer: ["Close", "Sanitizer"],
      Products: ["Close", "Products"],
      Targets: ["Close", "Targets"],
      Place: ["Close", "Place"],
      "deleting a pool": ["Close", "Delete"],
    },
  },
  Settings: {
    seed: USUAL,
    places: {
      Settings: ["Settings"],
      Appearance: ["Appearance"],
      Sync: [dismiss, "Sync"],
      Export: [dismiss, "Export"],
      Reminders: [dismiss, "Reminders"],
      "a new reminder": ["Add a reminder"],
      Privacy: ["Close", "Back$", "Privacy"],
      "Delete account": ["Back$", "Delete account"],
      "the last question": ["Delete my account"],
    },
  },
  "a free owner with no tests": {
    seed: { tier: "free", pools: [{}, TUB] },
    places: {
      Today: [see("No test yet")],
      "Weekly report": ["Weekly report"],
      History: ["Back$", "History"],
      Coach: ["Coach"],
      Pools: ["Pools"],
      Upgrade: ["Add pool"],
      "a read-only pool": ["(Back|Close)$", TUB.name, (page) => waterStatus(page).waitFor()],
    },
  },
  "the largest pool, with everything wrong": {
    seed: {
      pools: [
        {
          name: LONGEST_NAME,
          volumeL: 500_000,
          sanitizer: "salt",
          tests: [{ fc: 0, cc: 2, ph: 7.2, ta: 10, ch: 50, cya: 10, salt: 400 }],
        },
      ],
    },
    places: {
      Today: [see("Your plan")],
      Plan: ["Your plan"],
      "a later step": ["Skip this step", see("Step 2")],
      "Why?": ["Why"],
      History: ["Got it", "Back$", "History"],
      "a saved test": [".*Test · act now"],
    },
  },
  "the smallest tub, and a drain": {
    seed: {
      units: "metric",
      pools: [{ ...TUB, volumeL: 100, tests: [{ br: 0, ph: 8.2, ta: 90 }] }, { tests: [{ fc: 2, ph: 7.5, cya: 180 }] }],
    },
    places: {
      "the tub's plan": ["Your plan"],
      "After a soak": ["Back$", "Calculators", "After a soak"],
      "a drain": ["Back$", "Back$", "Switch pool", "Backyard", see("Backyard ·"), "Your plan"],
      "Why?": ["Why"],
    },
  },
};
