import type { ReadingKey } from "@/engine";
import { isChemical, isReading, readingOf } from "../language/chemicals";
import type { Spot } from "../language/numbers";
import type { Term } from "../language/terms";
import { PAUSE, entriesOf, isNumber } from "../language/words";
import { AMOUNT_UNITS, PADDING } from "../vocabulary/figures";
import type { Clues } from "./classifier";

/** What an earlier number in the question was taken for. */
export interface Sense {
  spot: Spot;
  role: string;
  reading?: ReadingKey;
}

/** How many terms on each side of a number are read. */
const REACH = 25;
const padding = new Set(entriesOf(PADDING));
const units = new Set(Object.values(AMOUNT_UNITS).flatMap(entriesOf));
const SIZES = [0, 0.65, 1.5, 3, 5, 6.5, 7.1, 7.65, 8.6, 11, 19, 35, 55, 95, 145, 240, 450, 950, 2400, 3050, 3700, 8000];

const valueOf = (text: string) => Number(text.replace(/[., ](?=\d{3})/, "").replace(",", "."));

/** Roughly how large, and whether whole: a 7.4 is likely a pH, and a 3,200 salt. */
export const sizeOf = (text: string) =>
  `${SIZES.filter((size) => valueOf(text) > size).length}${/[.,]\d\d?$/.test(text) ? "." : ""}`;

function kindOf(term: Term): string {
  if (isNumber(term.text)) return "#";
  if (isChemical(term)) return isReading(term.name) ? "<reading>" : "<product>";
  return units.has(term.text) ? "<unit>" : term.name;
}

const pause: Term = { name: PAUSE, text: PAUSE, topical: false, endsClause: false };
const paused = (terms: Term[]) => terms.flatMap((term) => (term.endsClause ? [term, pause] : term));

/** The terms on each side of a number, nearest first, with their pauses. */
function sidesOf({ term, earlier, after }: Spot) {
  return { left: paused(earlier.slice(-REACH)).reverse(), right: paused([term, ...after.slice(0, REACH)]).slice(1) };
}

const isBreak = ({ text }: Term) => text === PAUSE || isNumber(text);

/** As far as the next pause or number. */
const clauseOf = (side: Term[]) => (side.some(isBreak) ? side.slice(0, side.findIndex(isBreak)) : side);

function compared(typed: string, other: string | undefined): string {
  if (other === undefined) return "none";
  const ratio = (valueOf(other) + 2) / (valueOf(typed) + 2);
  return ratio > 8 || ratio < 1 / 8 ? "unlike" : ratio > 1 ? "larger" : "smaller";
}

const cluesOf = (strong: string[], weak: string[]): Clues =>
  new Map([...weak.map((clue) => [clue, 0.5] as const), ...strong.map((clue) => [clue, 1] as const)]);

/** What speaks for a number being a level of this reading. */
export function readingClues(spot: Spot, reading: ReadingKey, senses: Sense[]): Clues {
  const { left, right } = sidesOf(spot);
  const namesIt = ({ name }: Term) => readingOf(name).includes(reading);
  const placeIn = (side: Term[]) => {
    const at = side.findIndex(namesIt);
    if (at < 0) return "nowhere";
    const between = side.slice(0, at);
    const barriers = new Set(between.filter((term) => isBreak(term) || isChemical(term)).map(kindOf));
    return `${kindOf(side[at]!)} ${barriers.size > 0 ? [...barriers].sort().join("") : Math.min(at, 3)}`;
  };
  const [onLeft, onRight] = [left, right].map(placeIn);
  const chemicals = [...left, ...right].filter(isChemical);
  const named = `${chemicals.some(namesIt)} ${chemicals.every(namesIt)}`;
  const last = senses.findLast((sense) => sense.reading);
  const own = senses.findLast((sense) => sense.reading === reading);
  const isAsLast = last ? last.reading === reading : "first";
  const size = sizeOf(spot.typed);
  const [before = "^", after = "$"] = [left[0], right[0]].map((term) => term && kindOf(term));
  const beyond = (side: Term[]) => side.slice(side.findIndex(namesIt) + 1).map(kindOf)[0];
  return cluesOf(
    [
      `size:${reading} ${size}`,
      `named:${named}`,
      `namedSize:${reading} ${size} ${named}`,
      `left:${onLeft}`,
      `right:${onRight}`,
      `leftBeyond:${onLeft} ${beyond(left)} ${isAsLast}`,
      `rightBeyond:${onRight} ${beyond(right)}`,
      `leftLead:${onLeft} ${before}`,
      `rightLead:${onRight} ${before}`,
      `asLast:${isAsLast} ${compared(spot.typed, last?.spot.typed)}`,
      `againstOwn:${reading} ${compared(spot.typed, own?.spot.typed)}`,
      `asLastLead:${isAsLast} ${before}`,
      `after:${reading} ${after}`,
    ],
    [
      ...[...clauseOf(left), ...clauseOf(right)].map((term) => `near:${reading} ${term.name}`),
      ...[...left, ...right].flatMap(({ name, text, topical }) =>
        isNumber(text) ? `beside:${reading} ${named} ${sizeOf(text)}` : topical ? `word:${reading} ${name}` : [],
      ),
    ],
  );
}

/** What shows a number's part in the question: the present level, a target, a rise, or none of them. */
export function roleClues(spot: Spot, reading: ReadingKey, senses: Sense[]): Clues {
  const { left, right } = sidesOf(spot);
  const run = (side: Term[], length: number) => side.slice(0, length).map(kindOf).join(" ");
  const lean = (side: Term[]) => side.filter((term) => !isChemical(term) && !padding.has(term.text));
  const [lead, trail] = [run(lean(left), 1), run(lean(right), 1)];
  const size = sizeOf(spot.typed);
  const same = senses.filter((sense) => sense.reading === reading);
  const soFar = `${[...new Set(same.map(({ role }) => role))]} ${compared(spot.typed, same.at(-1)?.spot.typed)}`;
  const nextAt = right.findIndex(({ text }) => isNumber(text));
  const isNextNamed = right.slice(0, nextAt).some(({ name }) => isReading(name) && name !== reading);
  const next = isNextNamed ? "another" : compared(spot.typed, right[nextAt]?.text);
  const namesIt = ({ name }: Term) => readingOf(name).includes(reading);
  const named = [clauseOf(left), clauseOf(right), [...left, ...right]].map((terms) => terms.some(namesIt));
  return cluesOf(
    [
      ...[1, 2, 3].flatMap((length) => [
        `left${length}:${run(left, length)}`,
        `right${length}:${run(right, length)}`,
        `lead${length}:${run(lean(left), length)}`,
        `trail${length}:${run(lean(right), length)}`,
      ]),
      `around:${run(left, 1)} ${run(right, 1)}`,
      `between:${lead} ${trail}`,
      `size:${reading} ${size}`,
      `sizeLead:${reading} ${size} ${lead}`,
      ...[...left, ...right].filter(namesIt).map(({ name }) => `product:${name} ${size}`),
      `clause:${run(clauseOf(left), 6)}`,
      `written:${spot.term.name}`,
      `named:${named}`,
      `soFar:${soFar}`,
      `soFarLead:${soFar} ${lead}`,
      `next:${next} ${same.length}`,
      `nextLead:${next} ${lead}`,
    ],
    [
      ...clauseOf(left).flatMap((term) => [`before:${kindOf(term)}`, `beforeLead:${term.text} ${lead}`]),
      ...clauseOf(right).map((term) => `after:${kindOf(term)}`),
      ...right.slice(0, nextAt + 3).flatMap((term) => (nextAt < 0 ? [] : `toNext:${next} ${kindOf(term)}`)),
      ...left.map((term) => `earlier:${kindOf(term)}`),
      ...right.map((term) => `later:${kindOf(term)}`),
    ],
  );
}
