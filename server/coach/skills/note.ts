import { sanitizerReading } from "@/engine";
import { joined, sentences, type Inquiry, type Passage } from "../inquiry";
import type { Section } from "../knowledge/notes";
import { mentions } from "../question";
import { OWN_FACT_WORDING } from "./facts";
import { describeReading, knownOf, nextQuestions } from "./readings";

export const inCaseMeant = ({ question, answer }: Section) => `In case you meant “${question}” ${answer}`;

/** A note's answer, then the owner's own numbers where they bear on it, then any other note that fits about as well. */
export async function answerFromNotes(
  section: Section,
  runnerUp: Section | undefined,
  inquiry: Inquiry,
): Promise<Passage> {
  const own = inquiry.aboutAnotherTub ? [] : [await ownNumbers(section, inquiry)];
  const other = runnerUp ? [{ text: inCaseMeant(runnerUp) }] : [];
  return joined([{ text: section.answer }, ...own, ...other]);
}

async function ownNumbers(section: Section, inquiry: Inquiry): Promise<Passage> {
  const { situation, question } = inquiry;
  const named = inquiry.readings.filter((reading) => mentions(question, reading));
  const bearing = section.readings.map((reading) => (reading === "fc" ? sanitizerReading(situation.pool) : reading));
  const readings = knownOf([...new Set([...named, ...bearing])], inquiry);
  const facts = await Promise.all([...new Set(section.facts)].map(async (fact) => OWN_FACT_WORDING[fact](inquiry)));
  const own = sentences(...readings.map((reading) => describeReading(reading, inquiry)), ...facts);
  return { text: own, suggestions: nextQuestions(readings, inquiry) };
}
