import type { Suspicion } from "./knowledge/doubts";
import type { KnownReading } from "./knowledge/known";
import type { Pourable } from "./planner/pourable";
import type { Stock } from "./planner/shelf";
import type { ProductType } from "./products";
import type { ReadingKey } from "./readings";
import type { Level } from "./results";

// What the engine decided and why, as data. The files in wording/ put it into words.

/** What decides the water's status. */
export type Finding =
  | { kind: "no_test" | "rescue" | "in_range" }
  | { kind: "unsafe"; reading: ReadingKey; level: Level }
  | { kind: "mixing"; product: ProductType }
  | { kind: "untested" | "treated"; reading: ReadingKey }
  | { kind: "old"; reading: ReadingKey; ageMs: number }
  | { kind: "forecast"; level: Level }
  | { kind: "drifting"; readings: { reading: ReadingKey; level: Level }[] };

export type TargetBasis =
  | { kind: "usual" | "own" | "floor" | "cell" | "asked" | "held_for_ph" | "soak" }
  | { kind: "share_of_cya"; cya: number; share: number };

/** The sum behind an amount. */
export type Working =
  | { kind: "level"; reading: ReadingKey; from: number; to: number; basis: TargetBasis; source?: KnownReading }
  | { kind: "bank"; to: number }
  | { kind: "ph"; from: number; to: number; ta: number; cya: number; borate: number; source?: KnownReading }
  | { kind: "feed"; reading: "fc" | "br"; lossPerDay: number; learned: boolean; days: number };

/** What else shaped a dose. */
export type Caveat =
  | { kind: "ta_assumed" | "off_scale" | "lowering_ta" | "ta_limit" | "rescue_ph" | "acid_crash" | "bank_unknown" }
  | { kind: "allows_for"; products: ProductType[]; settlesAt: number }
  | { kind: "staged"; target: number; blind: boolean }
  | { kind: "passed_over"; product: ProductType }
  | { kind: "old_cya"; ageMs: number };

export interface Dosing {
  kind: "dose";
  stock: Stock;
  exact: number;
  pourable: Pourable;
  /** A large amount goes in as equal parts. */
  part: { number: number; of: number };
  working: Working;
  caveats: Caveat[];
}

export interface Draining {
  kind: "drain";
  reading: "cya" | "ch" | "salt";
  from: number;
  target: number;
  tapWater: number;
  /** The share that one single drain would have to replace. */
  totalShare: number;
  share: number;
  round: { number: number; of: number };
}

export type Testing = { kind: "test"; readings: ReadingKey[] } & (
  | {
      cause:
        "cya_unknown" | "cya_off_scale" | "ph_off_scale" | "overshot" | "contradiction" | "after_drain" | "missing";
    }
  | { cause: "old"; ageMs: number }
  | { cause: "suspect"; suspicion: Suspicion }
);

export interface CellSetting {
  needPerDay: number;
  gramsPerHour: number;
  hours: number;
  exactPercent: number;
  percent: number;
  /** False when even 100% all day falls short. */
  enough: boolean;
}

export type Task = { kind: "task" } & (
  | { task: "cool" }
  | { task: "cell_up"; saltDissolving: boolean }
  | { task: "aerate"; ta: number }
  | { task: "air_out"; cc: number; afterShock: boolean }
  | { task: "let_fall"; from: number; ceiling: number; days: number }
  | { task: "set_cell"; setting: CellSetting; saltDissolving: boolean }
);

/** One step of a plan. */
export type Move = Dosing | Draining | Testing | Task;

/** Advice that needs no step. */
export type Note =
  | { kind: "ph_unreliable" | "stabilizer_dissolving" | "stabilizer_postponed" | "no_tablets_in_tub" }
  | { kind: "tablets_too_strong" | "cold_cell" | "rescue_routine" | "floater" }
  | { kind: "untested"; readings: ReadingKey[] }
  | { kind: "high"; reading: "cya" | "br" | "borate"; value: number }
  | { kind: "costly_rescue" | "stop_tablets"; cya: number }
  | { kind: "saturation"; index: number }
  | { kind: "outlook"; lossPerDay: number; learned: boolean; minimum: number; days: number }
  | { kind: "feeding"; daysLeft: number }
  | { kind: "cya_creep"; perWeek: number; passes: { level: number; at: number }[] }
  | { kind: "cell"; setting: CellSetting }
  | { kind: "after_soak"; dose: Dosing }
  | { kind: "water_change"; dueAt: number | null; overdue: boolean };
