import { EMERGENCIES, type Emergency } from "@/records/firstAid";
import type { Library } from "./knowledge/library";
import type { Section } from "./knowledge/notes";
import { fits, type Cue } from "./language/patterns";
import { EMERGENCY_CUES } from "./vocabulary/emergencies";
import { HAZARD_CUES } from "./vocabulary/hazards";

const fitsAny = (words: string[], cues: Cue[]) => cues.some((cue) => fits(words, cue));

/** The emergencies that the words report. The general steps for a chemical are given only when no others apply. */
export function emergenciesIn(words: string[]): Emergency[] {
  const reported = EMERGENCIES.filter((emergency) => fitsAny(words, EMERGENCY_CUES[emergency]));
  return reported.length > 1 ? reported.filter((emergency) => emergency !== "exposed") : reported;
}

/** Puts the note on a danger that the words touch ahead of the notes that search `found`. */
export function withWarning(words: string[], found: Section[], { sections }: Library): Section[] {
  const warnings = Object.entries(HAZARD_CUES)
    .filter(([, cues]) => fitsAny(words, cues))
    .flatMap(([heading]) => sections.filter(({ question }) => question === heading));
  return [...new Set([...found.filter((note) => warnings.includes(note)), ...warnings, ...found])];
}
