import { READING_KEYS, makePlan, sanitizerReading } from "@/engine";
import { joined, sentences, type Inquiry, type Passage } from "../inquiry";
import { readingOf } from "../language/chemicals";
import { readingsToDose } from "../question";
import { DRAINED, answerAim, moveReading } from "./aim";
import { answerFromPlan, answerPlan, planFor, stepsFor } from "./plan";
import { describeReading, knownOf } from "./readings";
import { describeSteps } from "./steps";
import { answerWhatIf } from "./whatIf";

const LOG_IT_FIRST =
  "Did that go in before or after your last test? Log it with its time, or test again, and then ask me how much is left to add.";

/** The readings with a target or a shift. The pH goes first, as it does in a plan. */
const aimsOf = ({ question: { figures } }: Inquiry) =>
  [...new Set(["ph", ...READING_KEYS] as const)].filter((key) => key in figures.targets || key in figures.shifts);

/** The plan's own step for a tub that has just been filled. */
function answerBank(inquiry: Inquiry): Passage {
  const { situation } = inquiry;
  const filled = { ...situation, tests: [], additions: [], drains: [{ at: situation.now, share: 1 }] };
  const steps = makePlan(filled).steps.filter(({ dose }) => dose?.product === "sodium_bromide");
  return joined([{ text: "Sodium bromide goes in once, after each fresh fill." }, describeSteps(steps, inquiry)], " ");
}

export function answerDose(inquiry: Inquiry): Passage {
  const { question, situation } = inquiry;
  const asked = readingsToDose(question);
  const isPartlyDone = question.figures.amounts.some(
    ({ isPoured, of = "fc" }) => isPoured && readingOf(of).some((reading) => asked.includes(reading)),
  );
  if (isPartlyDone) return { text: `${LOG_IT_FIRST}\n${answerWhatIf(inquiry).text}` };
  if (question.products.includes("sodium_bromide") && situation.pool.sanitizer === "bromine")
    return answerBank(inquiry);

  const aims = aimsOf(inquiry).map((reading) => answerAim(reading, inquiry));
  const apart = { text: "Add them one at a time, with the pump running and a wait between them." };
  if (aims.length > 0) return joined(aims.length > 1 ? [...aims, apart] : aims);

  const readings = new Set(asked.map((reading) => (reading === "fc" ? sanitizerReading(situation.pool) : reading)));
  return readings.size > 0 ? answerFromPlan([...readings], inquiry) : answerPlan(inquiry);
}

export function answerDrain(inquiry: Inquiry): Passage {
  if (aimsOf(inquiry).length > 0) return answerDose(inquiry);
  const named = DRAINED.filter((reading) => inquiry.readings.includes(reading));
  const known = knownOf(named.length > 0 ? named : [...DRAINED], inquiry);
  const high = known.map((reading) => inquiry.water.readings[reading]).find((judged) => judged?.level === "high");
  if (high?.range) return moveReading(high.reading, high.value, high.range.target, inquiry);
  const lead = "None that I can see. A drain is for high stabilizer, calcium or salt.";
  return { text: sentences(lead, ...known.map((reading) => describeReading(reading, inquiry))) };
}

/** "My pH is 8.2": how the typed readings stand, and what the plan would do about them. */
export function answerTyped(inquiry: Inquiry): Passage {
  const { readings, water } = inquiry;
  const standings = { text: sentences(...readings.map((reading) => describeReading(reading, inquiry))) };
  const steps = stepsFor(readings, planFor(inquiry));
  const isOff = readings.some((reading) => water.readings[reading]?.severity === "act_now");
  const verdict = isOff ? [{ text: `${water.verdict}.` }] : [];
  return joined([standings, ...verdict, ...(steps.length > 0 ? [describeSteps(steps, inquiry)] : [])], "\n");
}
