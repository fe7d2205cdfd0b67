import {
  PRODUCTS,
  READING_KEYS,
  READINGS,
  describePortion,
  formatExact,
  formatNumber,
  formatReading,
  formatReadingWithUnit,
  type Portion,
  type Severity,
  type ShelfProduct,
  type Units,
} from "@/engine";
import type { LogEntry, Pool, Product } from "@/records/schemas";
import { additionOf } from "@/records/situation";
import { dotted } from "../wording";
import { judgeSample, worstSeverity, type NewestChlorine } from "./judgeSample";
import type { HistoryRecord, HistoryTest } from "./pages";

export interface EntrySetting {
  products: Product[];
  units: Units;
}

export interface HistorySetting extends EntrySetting {
  pool: Pool;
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
const LISTED_ORDER = [...new Set(["fc", "br", "ph", "ta", "cya", "ch", ...READING_KEYS] as const)];
const EXCERPT_LENGTH = 70;

/** The start of a text, on one line. */
function excerpt(text: string): string {
  const characters = [...text.trim().replace(/\s+/g, " ")];
  const start = characters.slice(0, EXCERPT_LENGTH).join("");
  return characters.length > EXCERPT_LENGTH ? `${start.replace(/ \S*$/, "")}…` : start;
}

/** "½ jug liquid chlorine", "2 chlorine tablets". */
export function additionInWords(portion: Portion, products: ShelfProduct[], units: Units): string {
  const { amountText, measure } = describePortion(portion, products, units);
  const name = PRODUCTS[portion.type].name.toLowerCase();
  return measure.vessel === "tablet" ? amountText.replace("tablet", name.replace(/s$/, "")) : `${amountText} ${name}`;
}

function describeTest(test: HistoryTest, { pool, units, newest }: HistorySetting): RecordWords {
  const readings = LISTED_ORDER.flatMap((reading) => {
    const value = test[reading];
    if (value === null) return [];
    const words =
      reading === "tempC"
        ? formatReadingWithUnit(reading, value, units)
        : `${READINGS[reading].shortName} ${formatReading(reading, value, units)}`;
    // A line must not break between a name and its number.
    return { words: words.replaceAll(" ", "\u00a0"), ...judgeSample(pool, reading, { ...test, value }, newest) };
  });
  const severity = worstSeverity(readings);
  const detail = dotted(...readings.map(({ words }) => words));
  if (!detail) return { topic: "test", title: "Test", detail: "No readings" };
  return { topic: "test", title: dotted("Test", VERDICTS[severity]), detail, severity };
}

export function describeEntry(entry: LogEntry, { products, units }: EntrySetting): RecordWords {
  const { kind, drainShare, stepId, photoId } = entry;
  const text = excerpt(entry.text);
  // A step's own text only repeats the amount.
  const remark = stepId ? "from your plan" : text;

  const addition = kind === "chemical" && additionOf(entry, products);
  if (addition) {
    const exact = formatExact(addition.type, addition.amount, units);
    return { topic: "chemical", title: additionInWords(addition, products, units), detail: dotted(exact, remark) };
  }
  if (drainShare !== null) {
    const [title, share] =
      drainShare === 1 ? ["Fresh fill", "All"] : ["Drained and refilled", `${formatNumber(drainShare * 100, 1)}% of`];
    return { topic: "drain", title, detail: dotted(`${share} the water`, remark) };
  }
  const topic = entry.rescueEvent ? "rescue" : kind;
  const label = { rescue: "Algae rescue", chemical: "Chemical", chore: "Chore", note: "Note" }[topic];
  return { topic, title: text || (photoId ? "Photo" : label), detail: dotted(label, photoId && text && "with photo") };
}

export const describeRecord = (record: HistoryRecord, setting: HistorySetting): RecordWords =>
  record.kind === "test" ? describeTest(record, setting) : describeEntry(record, setting);
