import type { Explanation, HowToLine, Step } from "../results";

/** The part of a step that depends on what the step is. */
export type StepWords = Pick<Step, "title" | "howTo" | "why"> & Partial<Step>;

export const lines = (topic: HowToLine["topic"], ...texts: string[]) => texts.map((text) => ({ topic, text }));

/** A Why? with no sum behind it. */
export function because(title: string, lead: string, ...notes: string[]): Explanation {
  return { title, lead, inputs: [], formula: null, notes };
}
