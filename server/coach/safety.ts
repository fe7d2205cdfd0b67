import { EMERGENCIES, type Emergency } from "@/records/firstAid";
import type { Library } from "./knowledge/library";
import type { Section } from "./knowledge/notes";
import { fits, type Cue } from "./language/patterns";
import { EMERGENCY_CUES } from "./vocabulary/emergencies";
import { HAZARD_CUES, MISHAP_CUES } from "./vocabulary/hazards";

const fitsAny = (words: string[], cues: Cue[]) => cues.some((cue) => fits(words, cue));

/** The emergencies that the words report. The general steps for a chemical are given only when no others apply. */
export function emergenciesIn(words: string[]): Emergency[] {
  const reported = EMERGENCIES.filter((emergency) => fitsAny(words, EMERGENCY_CUES[emergency]));
  return reported.length > 1 ? reported.filter((emergency) => emergency !== "exposed") : reported;
}

/** The notes on dangers that the words touch, or else on a mishap they hint at, or those that search `found`. */
export function withWarning(words: string[], found: Section[], { sections }: Library): Section[] {
  const notesOn = (cues: Record<string, Cue[]>) =>
    Object.keys(cues)
      .filter((heading) => fitsAny(words, cues[heading] ?? []))
      .flatMap((heading) => sections.filter(({ question }) => question === heading));
  const warnings = notesOn(HAZARD_CUES);
  if (warnings.length > 0) return [...new Set([...found.filter((note) => warnings.includes(note)), ...warnings])];
  const mishaps = notesOn(MISHAP_CUES);
  return mishaps.length > 0 ? mishaps : found;
}
