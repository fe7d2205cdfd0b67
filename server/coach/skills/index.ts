import { GREETING, STARTER_QUESTIONS } from "@/records/coachGreeting";
import { askBack, joined, type Inquiry, type Passage } from "../inquiry";
import { FigureError } from "../language/numbers";
import { matches } from "../language/patterns";
import { shelfAsTyped } from "../shelf";
import type { Understanding } from "../understand";
import { LABEL_DOSED } from "../vocabulary/doses";
import { USES_FIGURES, type Intent } from "../intents";
import { describeAssumptions } from "./assumptions";
import { answerChlorineLoss } from "./chlorineLoss";
import { answerDose, answerDrain, answerTyped } from "./dose";
import { answerEquipment } from "./facts";
import { answerLatest } from "./latest";
import { answerAdded, answerChores } from "./logged";
import { answerFromNotes } from "./note";
import { answerPlan } from "./plan";
import { answerReadings, answerSwim } from "./readings";
import { answerTests, answerUntested } from "./tests";
import { answerTrend } from "./trend";
import { answerWeather } from "./weather";
import { answerWhatIf } from "./whatIf";

const ANOTHER_TUB =
  "This thread is for your pool, and its amounts would be badly wrong for a hot tub. Switch to your tub under Pools, or tell me its volume and readings in your question.";
const FOLLOW_THE_LABEL =
  "That product’s strength differs from brand to brand, so I can’t calculate it. Follow its label.";
const LOG_IT =
  "Mark that step done in your plan, or log the addition in History. Until you do, I can’t count it, and would give you the same dose again.";
const ASK_AGAIN =
  "I don’t guess at amounts, so ask again with each number named, as in “FC is 2, how much 10% chlorine to reach 6 in 12,000 gal?”";

const SKILLS: Record<Intent, (inquiry: Inquiry) => Passage | Promise<Passage>> = {
  greeting: () => ({ text: GREETING, suggestions: STARTER_QUESTIONS }),
  thanks: () => ({ text: "Any time." }),
  done: () => ({ text: LOG_IT }),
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
  readings: answerLatest,
};

/** An answer that rests on the question's numbers is given only when each is clear and within its limits. */
async function answerWithFigures(intent: Intent, inquiry: Inquiry): Promise<Passage> {
  const { doubt, fault } = inquiry.question.figures;
  try {
    if (fault) throw fault;
    if (doubt) return askBack(`${doubt} ${ASK_AGAIN}`);
    if (intent === "swim") return answerSwim(inquiry);
    const situation = { ...inquiry.situation, products: shelfAsTyped(inquiry) };
    const answer = await SKILLS[intent]({ ...inquiry, situation });
    return answer.asksBack ? answer : joined([answer, { text: describeAssumptions(intent, inquiry) }], "\n");
  } catch (error) {
    if (error instanceof FigureError) return askBack(`${error.message}. Check your numbers and ask me again.`);
    throw error;
  }
}

async function answerFromRecords(intent: Intent, inquiry: Inquiry): Promise<Passage> {
  const { question, readings, aboutAnotherTub } = inquiry;
  if (intent === "dose" && readings.length === 0 && matches(question.words, LABEL_DOSED))
    return { text: FOLLOW_THE_LABEL };
  if (aboutAnotherTub && question.figures.volumeL === undefined && intent !== "weather") {
    const isTyped = Object.keys(question.figures.readings).length > 0;
    if (isTyped && intent === "swim") return answerWithFigures(intent, inquiry);
    return joined([...(isTyped ? [answerReadings(inquiry)] : []), askBack(ANOTHER_TUB)]);
  }
  return USES_FIGURES.includes(intent) ? answerWithFigures(intent, inquiry) : SKILLS[intent](inquiry);
}

/** Null when there is neither an intent nor a note to answer with. */
export async function answerWith(
  { intent, notes, noteLeads }: Understanding,
  inquiry: Inquiry,
): Promise<Passage | null> {
  const [note, runnerUp] = notes;
  if (!intent) return note ? answerFromNotes(note, runnerUp, inquiry) : null;
  // Good readings are no yes when the note is on a danger that no test shows.
  if (note && intent === "swim" && (noteLeads || inquiry.water.swim === "yes"))
    return answerFromNotes({ ...note, facts: [...note.facts, "verdict"] }, runnerUp, inquiry);

  const own = await answerFromRecords(intent, inquiry);
  if (!note) return own;
  if (noteLeads && own.asksBack) return answerFromNotes(note, runnerUp, inquiry);
  return joined(noteLeads ? [{ text: note.answer }, own] : [own, { text: note.answer }]);
}
