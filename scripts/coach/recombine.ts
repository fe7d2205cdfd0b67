import { randomInt, randomLcg } from "d3-random";
import { readingsIn } from "@/server/coach/language/chemicals";
import { termsOf } from "@/server/coach/language/terms";
import { wordsOf } from "@/server/coach/language/words";
import { parseExample, type Example } from "./examples";

const JOINTS = [", ", ", ", ". ", " and "];

/** Whether its numbers mean the same whatever stands around it, as in "cya is 50" or "party at 4". */
function standsAlone({ text, marks }: Example): boolean {
  const named: string[] = readingsIn(termsOf(wordsOf(text)));
  return marks.every(({ reading = "", role }) => named.includes(reading) && /^(now|to|up|down)$/.test(role));
}

/** No reading has two present levels, or two aims. */
const isConsistent = ({ marks }: Example) =>
  new Set(marks.map(({ reading, role }) => `${reading} ${role === "now"}`)).size === marks.length;

/** New examples from the clauses of these, which teach that a number's own clause counts for more than the rest. */
export function recombined(examples: Example[], count: number): Example[] {
  const below = randomInt.source(randomLcg(2));
  const clauses = examples
    .flatMap(({ line }) => line.split(/[,.?] /))
    .filter((clause) => standsAlone(parseExample(clause, "")));
  const anyOf = (choices: string[]) => choices[below(choices.length)()];
  return Array.from({ length: count }, () => {
    const parts = Array.from({ length: below(2, 6)() }, (_, nth) => `${nth > 0 ? anyOf(JOINTS) : ""}${anyOf(clauses)}`);
    return parseExample(parts.join(""), "");
  }).filter(isConsistent);
}
