import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { FILTERS, POOL_KINDS, READING_KEYS, SANITIZERS, SURFACES, type ReadingKey } from "@/engine";
import { EMERGENCIES, firstAidText, type Emergency } from "@/records/firstAid";
import { entriesOf } from "../language/words";

const POOL_TRAITS = [...POOL_KINDS, ...SANITIZERS, ...SURFACES, ...FILTERS];
export type PoolTrait = (typeof POOL_TRAITS)[number];

const OWN_FACTS = ["forecast", "filter", "pump", "volume", "verdict", "shock", "saturation", "cell", "soak"] as const;
export type OwnFact = (typeof OWN_FACTS)[number];

/** One question of a note, with its answer. */
export interface Section {
  topic: string;
  /** The heading, which no other section shares. */
  question: string;
  /** The heading, and the other ways of asking it. */
  phrasings: string[];
  /** Words that point to this section wherever they turn up in a question. */
  keywords: string[];
  answer: string;
  /** The emergency whose first aid is the answer. */
  emergency?: Emergency;
  /** It warns of a danger to people, so it is given even when it is less likely to be meant. */
  isWarning: boolean;
  /** The owner's readings and facts that follow the answer. */
  readings: ReadingKey[];
  facts: OwnFact[];
  /** The pools that it is written for; empty for all. */
  traits: PoolTrait[];
}

/** The values on a "Label: a, b" line. */
function valuesOf(text: string, label: string): string[] {
  const line = text.split("\n").find((candidate) => candidate.startsWith(`${label}:`));
  return line ? entriesOf(line.slice(label.length + 1)) : [];
}

const listed = <Value extends string>(text: string, label: string, allowed: readonly Value[]) =>
  valuesOf(text, label).map((typed) => {
    const value = allowed.find((candidate) => candidate === typed);
    if (value === undefined) throw new Error(`“${label}: ${typed}” must be one of ${allowed.join(", ")}`);
    return value;
  });

export function parseNote(text: string): Section[] {
  const [head = "", ...parts] = text.trim().replaceAll("\u00A0", " ").split(/^## /m);
  const topic = /^# (.+)/.exec(head)?.[1]?.trim();
  if (!topic || parts.length === 0) throw new Error(`A note needs a “# Title” and a “## Question”: ${head}`);
  const readings = listed(head, "Readings", READING_KEYS);
  const facts = listed(head, "Also", OWN_FACTS);
  const traits = listed(head, "For", POOL_TRAITS);

  return parts.map((part) => {
    const [question = "", ...lines] = part.split("\n").map((line) => line.trim());
    const asked = lines.filter((line) => line.startsWith("- ")).map((line) => line.slice(2));
    const [emergency] = listed(part, "First aid", EMERGENCIES);
    const prose = lines.filter((line) => line && !/^(- |Keywords:|Warning:)/.test(line));
    const answer = emergency ? firstAidText(emergency) : prose.join(" ");
    const keywords = valuesOf(part, "Keywords");
    if (!answer) throw new Error(`“${question}” has no answer`);
    const isWarning = listed(part, "Warning", ["yes", "no"]).includes("yes");
    const phrasings = [question, ...asked];
    return { topic, question, phrasings, keywords, answer, emergency, isWarning, readings, facts, traits };
  });
}

export const readNotes = (folder: string) =>
  readdirSync(folder)
    .filter((file) => file.endsWith(".md"))
    .flatMap((file) => parseNote(readFileSync(path.join(folder, file), "utf8")));
