import type { Dosing, Move, Note } from "../reasons";

/** A sanitizer's share of a plan. */
export interface Care {
  /** What goes in now, in order. */
  doses: Dosing[];
  /** Tablets, settings and tests, which follow the other additions. */
  upkeep: Move[];
  notes: Note[];
}
