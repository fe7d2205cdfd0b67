import type { Cue } from "../language/patterns";

export type Intent =
  | "greeting"
  | "thanks"
  | "why"
  | "added"
  | "chores"
  | "chlorineLoss"
  | "trend"
  | "tests"
  | "untested"
  | "equipment"
  | "weather"
  | "swim"
  | "whatIf"
  | "drain"
  | "dose"
  | "typed"
  | "plan"
  | "readings";

export const WORKS_OUT_AMOUNTS: Intent[] = ["dose", "drain", "whatIf", "typed", "plan"];

export interface IntentCue extends Cue {
  /** A kind of number that the question must also hold. */
  figure?: "amount" | "aim" | "reading";
  /** A loose cue counts only when the rule covers every word of the question. */
  loose?: true;
}

export interface IntentRule {
  intent: Intent;
  cues: IntentCue[];
  /** Topical words that this kind of answer accounts for. Any others may point to a note instead. */
  covers: string;
}
