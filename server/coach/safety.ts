import type { Emergency } from "@/records/firstAid";
import type { Library } from "./knowledge/library";
import type { Section } from "./knowledge/notes";
import { fits, matches } from "./language/patterns";
import { termsOf, type Term } from "./language/terms";
import { withoutPauses } from "./language/words";
import { sum } from "./sums";
import { EMERGENCY_CUES, UNSEEN_BY_TESTS } from "./vocabulary/emergencies";

export interface Alarm {
  /** The likeliest first. */
  emergencies: Emergency[];
  /** The note that answers if it is no emergency after all. */
  otherwise?: Section;
}

/** First aid costs little when it wasn't needed, so the whole text calls for it at well under even odds. */
const CHANCE_NEEDED = { wholeText: 0.17, fewWords: 0.3, stretch: 0.8, another: 0.1, note: 0.03, warning: 0.1 };
const FEW_TOPICS = 4;
const STRETCH = { terms: 12, every: 3 };
const MOST_EMERGENCIES = 3;

/** Overlapping runs of a long text, in which a few words on an accident would be outweighed by the rest. */
const stretchesOf = (terms: Term[]) =>
  terms.flatMap((_, skipped) => {
    const end = terms.length - skipped;
    const isTaken =
      terms.length > STRETCH.terms && skipped % STRETCH.every === 0 && end > STRETCH.terms - STRETCH.every;
    return isTaken ? [terms.slice(Math.max(0, end - STRETCH.terms), end)] : [];
  });

/** The emergencies that a text may report. The classifier and the written cues can each raise the alarm alone. */
export function alarmIn(tokens: string[], { sections, classify, rank }: Library): Alarm | null {
  const [words, terms] = [withoutPauses(tokens), termsOf(tokens)];
  const firstAid = sections.flatMap(({ question, emergency }) => (emergency ? { question, emergency } : []));
  const urgency = (chances: Map<string, number>) => sum(firstAid.map(({ question }) => chances.get(question) ?? 0));

  const routes = rank(terms);
  const whole = new Map(routes.map(({ section, chance }) => [section?.question ?? "", chance]));
  const [gravest = whole] = [whole, ...stretchesOf(terms).map(classify)].sort((a, b) => urgency(b) - urgency(a));
  const topics = terms.filter(({ topical }) => topical).length;
  const isLikely = urgency(whole) >= (topics > FEW_TOPICS ? CHANCE_NEEDED.wholeText : CHANCE_NEEDED.fewWords);
  const isHeard = topics > 0 && (isLikely || urgency(gravest) >= CHANCE_NEEDED.stretch);

  const reported = firstAid
    .map(({ question, emergency }) => ({ emergency, chance: (isLikely ? whole : gravest).get(question) ?? 0 }))
    .sort((a, b) => b.chance - a.chance)
    .filter(
      ({ emergency, chance }, place) =>
        (isHeard && (place === 0 || chance >= CHANCE_NEEDED.another)) ||
        EMERGENCY_CUES[emergency].some((cue) => fits(words, cue)),
    )
    // The general steps for a chemical add nothing after particular ones.
    .filter(({ emergency }, place) => emergency !== "exposed" || place === 0);
  if (reported.length === 0) return null;

  const note = routes.find(({ section, chance }) => section && !section.emergency && chance >= CHANCE_NEEDED.note);
  return {
    emergencies: reported.slice(0, MOST_EMERGENCIES).map(({ emergency }) => emergency),
    otherwise: note?.section,
  };
}

/** The warning to give in place of a yes to swimming, when the talk is of a danger that good readings don't rule out. */
export function dangersUnseen(tokens: string[], { rank }: Library): Section[] {
  const { section, chance = 0 } =
    rank(termsOf(tokens)).find((route) => route.section?.isWarning || route.section?.emergency) ?? {};
  return section && (chance >= CHANCE_NEEDED.warning || matches(withoutPauses(tokens), UNSEEN_BY_TESTS))
    ? [section]
    : [];
}
