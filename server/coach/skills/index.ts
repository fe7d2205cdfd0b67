import { readingInWords } from "@/engine";
import { STARTER_QUESTIONS } from "@/records/starterQuestions";
import { joined, type Inquiry, type Passage } from "../inquiry";
import type { Library } from "../knowledge/library";
import type { Section } from "../knowledge/notes";
import { matches } from "../language/patterns";
import { readQuestion } from "../question";
import { understand } from "../understand";
import { LABEL_DOSED, type Intent } from "../vocabulary/intents";
import { answerChlorineLoss } from "./chlorineLoss";
import { answerDose, answerDrain, answerTyped } from "./dose";
import { answerEquipment } from "./facts";
import { answerAdded, answerChores, answerTrend } from "./history";
import { answerFromNote } from "./note";
import { answerPlan } from "./plan";
import { answerReadings, answerSwim } from "./readings";
import { answerWeather } from "./weather";
import { answerWhatIf } from "./whatIf";

const GREETING =
  "Hi, I’m Bob. Ask me what to add, about your tests or the weather, or anything on pool and hot tub care.";
const ANOTHER_TUB =
  "This thread is for your pool, and its numbers would be badly wrong for a hot tub. Switch to your tub under Pools, or tell me its volume and readings in your question.";
const FOLLOW_THE_LABEL =
  "That product’s strength differs from brand to brand, so I can’t calculate it. Follow its label.";

const SKILLS: Record<Exclude<Intent, "why">, (inquiry: Inquiry) => Passage | Promise<Passage>> = {
  greeting: () => ({ text: GREETING, suggestions: STARTER_QUESTIONS }),
  thanks: () => ({ text: "Any time." }),
  added: answerAdded,
  chores: answerChores,
  chlorineLoss: answerChlorineLoss,
  trend: answerTrend,
  weather: answerWeather,
  swim: answerSwim,
  whatIf: answerWhatIf,
  drain: answerDrain,
  equipment: answerEquipment,
  dose: answerDose,
  plan: (inquiry) => answerPlan(inquiry),
  typed: answerTyped,
  readings: answerReadings,
};

/** These answer the question itself, and a note only adds to them. For the others, a note that fits is the answer. */
const BEFORE_A_NOTE: Intent[] = ["dose", "drain", "added", "chlorineLoss", "weather"];

/** The note on a reading that is typed alone: what to do when it is off, or else what it is. */
function noteOnTyped({ water, question, situation }: Inquiry, library: Library): Section | null {
  const [typed, another] = Object.values(water.readings).filter(({ reading }) => reading in question.figures.readings);
  if (!typed || another) return null;
  const name = readingInWords(typed.reading);
  const asked = typed.level === "ok" ? `what should ${name} be` : `${name} is too ${typed.level}`;
  return understand(readQuestion(library.spell(asked), situation.units), library, situation.pool).note;
}

/** Null when there is neither an intent nor a note to answer with. */
export async function answerWith(
  intent: Intent | null,
  note: Section | null,
  inquiry: Inquiry,
  library: Library,
): Promise<Passage | null> {
  const { question, aboutAnotherTub } = inquiry;
  if (intent === null || intent === "why") return note && answerFromNote(note, inquiry);
  if (note && !BEFORE_A_NOTE.includes(intent)) {
    return answerFromNote(intent === "swim" ? { ...note, facts: ["verdict"] } : note, inquiry);
  }
  const more = note ?? (intent === "typed" ? noteOnTyped(inquiry, library) : null);
  const background = { text: more?.answer ?? "" };
  if (intent === "dose" && inquiry.readings.length === 0 && matches(question.words, LABEL_DOSED)) {
    return joined([{ text: FOLLOW_THE_LABEL }, background]);
  }
  if (aboutAnotherTub && question.figures.volumeL === undefined && intent !== "weather") {
    const isTyped = Object.keys(question.figures.readings).length > 0;
    return joined([isTyped ? answerReadings(inquiry) : { text: "" }, background, { text: ANOTHER_TUB }]);
  }
  return joined([await SKILLS[intent](inquiry), background]);
}
