import type { ProductType, ReadingKey } from "@/engine";
import type { RecordKind, RecordOfKind } from "../kinds";
import type { Product } from "../schemas";

/** What a record shows in the spreadsheet, still in litres, kilograms and Celsius. */
export interface CsvRow {
  /** The word in the first column. */
  record: string;
  at?: string | null;
  readings?: Record<ReadingKey, number | null>;
  product?: ProductType | null;
  strengthPct?: number | null;
  amount?: number | null;
  drainShare?: number | null;
  volumeL?: number;
  text?: string;
  /** Whatever has no column of its own. */
  details?: Record<string, string | number | boolean | null | undefined>;
}

/** The owner's products by id, for records that name one without saying what it is. */
export type Shelf = Map<string | null, Product>;

export const CSV_ROWS: { [Kind in RecordKind]: (record: RecordOfKind[Kind], shelf: Shelf) => CsvRow } = {
  pools: ({ equipment, targets, ...pool }) => ({
    record: "pool",
    at: pool.createdAt,
    volumeL: pool.volumeL,
    details: {
      kind: pool.kind,
      sanitizer: pool.sanitizer,
      surface: pool.surface,
      archived: pool.archived,
      place: pool.postcode,
      country: pool.country,
      latitude: pool.lat,
      longitude: pool.lon,
      filter: equipment?.filter,
      "pump hours": equipment?.pumpHours,
      heater: equipment?.heater,
      cover: equipment?.cover,
      "salt cell (g an hour)": equipment?.cellGramsPerHour,
      "chlorine target (ppm)": targets?.fc,
      "salt target (ppm)": targets?.salt,
      "least salt (ppm)": targets?.saltMin,
      "most salt (ppm)": targets?.saltMax,
    },
  }),

  products: ({ type, strengthPct, label, containerSize, containerUnit, tabletGrams }) => ({
    record: "product",
    product: type,
    strengthPct,
    text: label,
    details: { container: `${containerSize} ${containerUnit}`, "tablet (g)": tabletGrams },
  }),

  tests: (test) => ({ record: "test", at: test.takenAt, readings: test }),

  photoChecks: ({ takenAt, status, appearance, confidence }) => ({
    record: "photo",
    at: takenAt,
    details: { status, appearance, confidence },
  }),

  plans: ({ createdAt, kind, status }) => ({ record: "plan", at: createdAt, details: { kind, status } }),

  planSteps: ({ detail, ...step }, shelf) => ({
    record: "plan step",
    at: step.doneAt,
    product: detail?.dose?.product ?? shelf.get(step.productId)?.type,
    // The amount stays in words, so that the amount columns add up to what was really poured.
    text: [detail?.title, step.amountText].filter(Boolean).join(": "),
    details: { done: step.doneAt !== null && !step.skipped, skipped: step.skipped },
  }),

  logEntries(entry, shelf) {
    const product = entry.productType ?? shelf.get(entry.productId)?.type;
    return {
      record: entry.kind,
      at: entry.at,
      product,
      strengthPct: entry.strengthPct ?? shelf.get(entry.productId)?.strengthPct,
      amount: entry.amount,
      drainShare: entry.drainShare,
      text: entry.text,
      details: {
        "amount (L or kg)": product ? null : entry.amount,
        "algae rescue": entry.rescueEvent,
        photo: entry.photoId !== null,
      },
    };
  },

  reminders: ({ dueAt, text, kind, repeatDays, doneAt }) => ({
    record: "reminder",
    at: dueAt,
    text,
    details: { kind, "repeats (days)": repeatDays, done: doneAt !== null },
  }),

  coachMessages: ({ role, at, text }) => ({ record: role === "user" ? "question" : "answer", at, text }),

  warnings: ({ forAt, message, kind }) => ({ record: "warning", at: forAt, text: message, details: { kind } }),
};
