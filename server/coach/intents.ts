/** What the owner's own records can answer. Each is learned from its file in `examples/requests/`. */
export const INTENTS = [
  "greeting",
  "thanks",
  "done",
  "added",
  "chores",
  "chlorineLoss",
  "trend",
  "tests",
  "untested",
  "equipment",
  "weather",
  "swim",
  "whatIf",
  "drain",
  "dose",
  "typed",
  "plan",
  "readings",
] as const;
export type Intent = (typeof INTENTS)[number];

/** The examples of all that is not pool care. */
export const OFF_TOPIC = "offTopic";

export const WORKS_OUT_AMOUNTS: Intent[] = ["dose", "drain", "whatIf", "typed", "plan"];

export const USES_FIGURES: Intent[] = [...WORKS_OUT_AMOUNTS, "swim"];

export const AKIN: Intent[][] = [
  ["readings", "trend", "tests", "chlorineLoss", "untested"],
  ["dose", "plan"],
];

export const intentNamed = (name: string | undefined) => INTENTS.find((intent) => intent === name);
