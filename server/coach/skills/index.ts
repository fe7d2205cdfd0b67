import { GREETING, STARTER_QUESTIONS } from "@/records/coachGreeting";
import { askBack, joined, type Inquiry, type Passage } from "../inquiry";
import type { Section } from "../knowledge/notes";
import { matches } from "../language/patterns";
import { shelfAsTyped } from "../shelf";
import { LABEL_DOSED } from "../vocabulary/doseIntents";
import { WORKS_OUT_AMOUNTS, type Intent } from "../vocabulary/intentRule";
import { describeAssumptions } from "./assumptions";
import { answerChlorineLoss } from "./chlorineLoss";
import { answerDose, answerDrain, answerTyped } from "./dose";
import { answerEquipment } from "./facts";
import { answerAdded, answerChores, answerTrend } from "./history";
import { answerFromNotes } from "./note";
import { answerPlan } from "./plan";
import { answerReadings, answerSwim } from "./readings";
import { answerTests, answerUntested } from "./tests";
import { answerWeather } from "./weather";
import { answerWhatIf } from "./whatIf";

const ANOTHER_TUB =
  "This thread is for your pool, and its amounts would be badly wrong for a hot tub. Switch to your tub under Pools, or tell me its volume and readings in your question.";
const FOLLOW_THE_LABEL =
  "That product’s strength differs from brand to brand, so I can’t calculate it. Follow its label.";
const ASK_AGAIN =
  "I don’t guess at amounts, so ask again with each number named, as in “FC is 2, how much 10% chlorine to reach 6 in 12,000 gal?”";

const SKILLS: Record<Exclude<Intent, "why">, (inquiry: Inquiry) => Passage | Promise<Passage>> = {
  greeting: () => ({ text: GREETING, suggestions: STARTER_QUESTIONS }),
  thanks: () => ({ text: "Any time." }),
  added: answerAdded,
  chores: answerChores,
  chlorineLoss: answerChlorineLoss,
  trend: answerTrend,
  tests: answerTests,
  untested: answerUntested,
  equipment: answerEquipment,
  weather: answerWeather,
  swim: answerSwim,
  whatIf: answerWhatIf,
  drain: answerDrain,
  dose: answerDose,
  typed: answerTyped,
  plan: answerPlan,
  readings: answerReadings,
};

/** These answer the question themselves, and a note only adds to them. For the others, a note that fits is the answer. */
const BEFORE_A_NOTE: Intent[] = ["dose", "drain", "whatIf", "added", "chlorineLoss", "trend", "tests", "weather"];

async function answerFromRecords(intent: keyof typeof SKILLS, inquiry: Inquiry): Promise<Passage> {
  if (!WORKS_OUT_AMOUNTS.includes(intent)) return SKILLS[intent](inquiry);
  const { doubt } = inquiry.question.figures;
  if (doubt) return askBack(`${doubt} ${ASK_AGAIN}`);
  const situation = { ...inquiry.situation, products: shelfAsTyped(inquiry) };
  const answer = await SKILLS[intent]({ ...inquiry, situation });
  return answer.asksBack ? answer : joined([answer, { text: describeAssumptions(intent, inquiry) }], "\n");
}

/** Null when there is neither an intent nor a note to answer with. */
export async function answerWith(intent: Intent | null, notes: Section[], inquiry: Inquiry): Promise<Passage | null> {
  const { question, readings, aboutAnotherTub } = inquiry;
  const [note, runnerUp] = notes;
  if (intent === null || intent === "why") return note ? answerFromNotes(note, runnerUp, inquiry) : null;
  if (note && intent === "swim")
    return answerFromNotes({ ...note, facts: [...note.facts, "verdict"] }, runnerUp, inquiry);

  const background = { text: note?.answer ?? "" };
  if (intent === "dose" && readings.length === 0 && matches(question.words, LABEL_DOSED)) {
    return joined([{ text: FOLLOW_THE_LABEL }, background]);
  }
  const isAboutNumbers = intent === "typed" || BEFORE_A_NOTE.includes(intent);
  if (note && !isAboutNumbers) return answerFromNotes(note, runnerUp, inquiry);
  if (aboutAnotherTub && question.figures.volumeL === undefined && intent !== "weather") {
    const isTyped = Object.keys(question.figures.readings).length > 0;
    if (isTyped && intent === "swim") return answerSwim(inquiry);
    return joined([...(isTyped ? [answerReadings(inquiry)] : []), background, askBack(ANOTHER_TUB)]);
  }
  const own = await answerFromRecords(intent, inquiry);
  return joined(BEFORE_A_NOTE.includes(intent) ? [own, background] : [background, own]);
}
