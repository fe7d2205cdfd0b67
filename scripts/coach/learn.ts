// npm run coach:learn: draws the coach's three classifiers from its notes and example questions.
import { rollups } from "d3-array";
import { isNumber, wordsOf } from "@/server/coach/language/words";
import { createClassifier } from "@/server/coach/learning/classifier";
import { writeLearned } from "@/server/coach/learning/learned";
import { LEARNED_FILE } from "@/server/coach/routes";
import { fingerprintOf, readCorpus } from "./corpus";
import { fit, type Regime } from "./fit";
import { readingLessons, roleLessons } from "./numberLessons";
import { recombined } from "./recombine";
import { routeLessons, shortRequests } from "./routeLessons";

const isOfTwoWords = (clue: string) => /^(pair|company):/.test(clue);

const REGIMES = {
  routes: {
    size: 128,
    passes: 16,
    pace: 1.5,
    hidden: 0.35,
    sureness: 0.55,
    leastSeen: (clue) => (isOfTwoWords(clue) ? 7 : 2),
  },
  roles: { size: 16, passes: 20, pace: 1, hidden: 0.4, sureness: 0.45, leastSeen: () => 3 },
  readings: { size: 8, passes: 8, pace: 1, hidden: 0.2, sureness: 0.6, leastSeen: () => 6 },
} satisfies Record<string, Regime>;

const corpus = readCorpus();
const words = corpus.examples.flatMap(({ text }) => wordsOf(text)).filter((word) => !isNumber(word));

console.log(`Learning what numbers stand for, from ${corpus.marked.length} examples`);
const marked = [...corpus.marked, ...recombined(corpus.marked, corpus.marked.length)];
const readings = fit(readingLessons(marked), REGIMES.readings);
const roles = fit(roleLessons(marked, createClassifier(readings)), REGIMES.roles);

console.log(`Learning what questions ask for, from ${corpus.examples.length} examples`);
const routes = fit(routeLessons(corpus), REGIMES.routes);

const uses = rollups(words, (same) => same.length, String);
writeLearned(LEARNED_FILE, {
  fingerprint: fingerprintOf(corpus),
  uses,
  requests: shortRequests(corpus),
  routes,
  roles,
  readings,
});
