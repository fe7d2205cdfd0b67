import type { ProductType } from "./products";
import type { ReadingKey, Readings } from "./readings";

export const PLAN_KINDS = ["routine", "algae"] as const;
export type PlanKind = (typeof PLAN_KINDS)[number];

/** `add` goes in now; `feed` is tablets, which take days. */
export const STEP_ACTIONS = ["add", "feed", "drain", "test", "task"] as const;
export type StepAction = (typeof STEP_ACTIONS)[number];

export interface Range {
  min: number;
  max: number;
  target: number;
}

export type Level = "low" | "ok" | "high";
export type Severity = "good" | "attention" | "act_now";
export type Status = Severity | "no_test";

/** The picture of an amount: `count` vessels, the last one partly full. */
export interface Measure {
  vessel: "jug" | "cup" | "spoon" | "bag" | "scale" | "tablet";
  count: number;
}

/** A number as shown, with its plain name. */
export interface Figure {
  value: string;
  label: string;
}

/** "Why?" in words: the inputs, a sum that a pocket calculator can follow, and what else to know. */
export interface Explanation {
  title: string;
  lead: string;
  inputs: (Figure & { detail: string })[];
  /** The product of `above`, divided by the product of `below`, is `result`. */
  formula: { above: Figure[]; below: Figure[]; result: string } | null;
  notes: string[];
}

export interface ReadingChange {
  reading: ReadingKey;
  from: number;
  to: number;
}

export interface Dose {
  product: ProductType;
  /** The shelf product's id, where it has one. */
  productId: string | null;
  strengthPct: number;
  mustBuy: boolean;
  /** "Your 1 gal jug, 10%". */
  productText: string;
  /** Litres or kilograms, before rounding. */
  exact: number;
  exactText: string;
  /** What the step's `amountText` pours. */
  amount: number;
  measure: Measure;
}

export interface HowToLine {
  topic: "protect" | "pump" | "pour" | "measure" | "time" | "test" | "info";
  text: string;
}

export interface Step {
  action: StepAction;
  /** The product's name, or what to do. */
  title: string;
  /** "½ jug", "⅓ of the water", "55% for 8 hours"; empty where a step has no amount. */
  amountText: string;
  dose: Dose | null;
  /** For a drain: the share of the water to replace. */
  drainShare: number | null;
  /** For a test: what to test. */
  readings: ReadingKey[];
  /** What the step aims for. */
  change: ReadingChange | null;
  howTo: HowToLine[];
  safety: string | null;
  /** Minutes from this step to the next or, after the last, to swimming. */
  waitMin: number;
  waitReason: string | null;
  why: Explanation;
}

/** The fields of a step that holds nothing but its words. */
export const BLANK_STEP: Omit<Step, "title" | "why"> = {
  action: "task",
  amountText: "",
  dose: null,
  drainShare: null,
  readings: [],
  change: null,
  howTo: [],
  safety: null,
  waitMin: 0,
  waitReason: null,
};

export interface Retest {
  /** Minutes after the last step, or after the step that adds `product`. */
  afterMin: number;
  product: ProductType | null;
  text: string;
}

export interface Advice {
  title: string;
  text: string;
}

/** A wait that is running now, because of something that was added. */
export interface RunningWait {
  after: ProductType;
  until: string;
  totalMin: number;
  /** "Let the acid mix in". */
  title: string;
  reason: string;
}

export interface JudgedReading {
  reading: ReadingKey;
  /** What the test said. */
  measured: number;
  /** The same, adjusted for what was added or drained since. */
  value: number;
  takenAt: string;
  range: Range | null;
  level: Level;
  severity: Severity;
}

export interface ChlorineOutlook {
  lossPerDay: number;
  /** False while the history is too short, and the loss is a typical one. */
  learned: boolean;
  estimateNow: number;
  minimum: number;
  /** When FC reaches the minimum, which may be past; null when it is holding steady. */
  underMinimumAt: string | null;
}

export interface Assessment {
  status: Status;
  swim: "yes" | "test_first" | "no";
  /** "Don't swim just yet". */
  verdict: string;
  /** "Chlorine is too low." */
  reason: string;
  readings: Partial<Record<ReadingKey, JudgedReading>>;
  /** The stabilizer that the newest chlorine reading is judged against. */
  stabilizerAtTest: number | null;
  lastTestAt: string | null;
  /** What still keeps swimmers out. */
  wait: RunningWait | null;
  outlook: ChlorineOutlook | null;
}

/** What a plan says besides its steps. */
export interface PlanSummary {
  engineVersion: string;
  /** Before and after, for each reading that the plan sets out to move. */
  changes: (ReadingChange & { fromSeverity: Severity; toSeverity: Severity })[];
  advice: Advice[];
  retests: Retest[];
}

export interface DosingPlan {
  kind: PlanKind;
  assessment: Assessment;
  /** Empty when there is nothing to add. */
  steps: Step[];
  /** Once every `add` step is dissolved: the sanitizer right after mixing, pH and TA settled. */
  predicted: Readings;
  summary: PlanSummary;
}
