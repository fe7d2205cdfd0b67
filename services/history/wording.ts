import {
  PRODUCTS,
  READING_KEYS,
  READINGS,
  describePortion,
  formatNumber,
  formatReading,
  formatReadingWithUnit,
  type Severity,
  type Units,
} from "@/engine";
import type { LogEntry, Pool, Product } from "@/records/schemas";
import { additionOf } from "@/records/situation";
import { judgeSample, type NewestChlorine } from "../judgeSample";
import type { HistoryRecord, HistoryTest } from "./pages";

export interface HistorySetting {
  pool: Pool;
  products: Product[];
  units: Units;
  newest: NewestChlorine;
}

export interface RecordWords {
  topic: "test" | "chemical" | "drain" | "rescue" | "chore" | "note";
  title: string;
  detail: string;
  /** A test's worst reading. */
  severity?: Severity;
}

const VERDICTS: Record<Severity, string> = { act_now: "act now", attention: "needs attention", good: "good" };
const EXCERPT_LENGTH = 70;

const joined = (...parts: (string | null | false)[]) => parts.filter(Boolean).join(" · ");

/** The start of a text, on one line. */
function excerpt(text: string): string {
  const characters = [...text.trim().replace(/\s+/g, " ")];
  const start = characters.slice(0, EXCERPT_LENGTH).join("");
  return characters.length > EXCERPT_LENGTH ? `${start.replace(/ \S*$/, "")}…` : start;
}

function describeTest(test: HistoryTest, { pool, units, newest }: HistorySetting): RecordWords {
  const readings = READING_KEYS.flatMap((reading) => {
    const value = test[reading];
    if (value === null) return [];
    const words =
      reading === "tempC"
        ? formatReadingWithUnit(reading, value, units)
        : `${READINGS[reading].shortName} ${formatReading(reading, value, units)}`;
    // A line must not break between a name and its number.
    return { words: words.replaceAll(" ", "\u00a0"), ...judgeSample(pool, reading, { ...test, value }, newest) };
  });
  const has = (severity: Severity) => readings.some((reading) => reading.severity === severity);
  const severity = (["act_now", "attention"] as const).find(has) ?? "good";
  const detail = joined(...readings.map(({ words }) => words));
  if (!detail) return { topic: "test", title: "Test", detail: "No readings" };
  return { topic: "test", title: joined("Test", VERDICTS[severity]), detail, severity };
}

function describeEntry(entry: LogEntry, { products, units }: HistorySetting): RecordWords {
  const { kind, drainShare, stepId, photoId } = entry;
  const text = excerpt(entry.text);
  // A step's own text only repeats the amount.
  const remark = stepId ? "from your plan" : text;

  const addition = kind === "chemical" && additionOf(entry, products);
  if (addition) {
    const { amountText, exactText } = describePortion(addition, products, units);
    const name = PRODUCTS[addition.type].name.toLowerCase();
    // "2 chlorine tablets", not "2 tablets chlorine tablets".
    const counted = amountText.replace("tablet", name.replace(/s$/, ""));
    const title = counted === amountText ? `${amountText} ${name}` : counted;
    return { topic: "chemical", title, detail: joined(exactText, remark) };
  }
  if (drainShare !== null) {
    const [title, share] =
      drainShare === 1 ? ["Fresh fill", "All"] : ["Drained and refilled", `${formatNumber(drainShare * 100, 1)}% of`];
    return { topic: "drain", title, detail: joined(`${share} the water`, remark) };
  }
  const topic = entry.rescueEvent ? "rescue" : kind;
  const label = { rescue: "Algae rescue", chemical: "Chemical", chore: "Chore", note: "Note" }[topic];
  return { topic, title: text || (photoId ? "Photo" : label), detail: joined(label, photoId && text && "with photo") };
}

export const describeRecord = (record: HistoryRecord, setting: HistorySetting): RecordWords =>
  record.kind === "test" ? describeTest(record, setting) : describeEntry(record, setting);
