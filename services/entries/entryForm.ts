import { date, string, type InferType } from "yup";
import { MINUTE_MS, formatNumber } from "@/engine";
import { oneOf, text } from "@/records/fields";
import { MAX_NOTE_LENGTH, type LogEntry } from "@/records/schemas";
import { typedNumber } from "@/records/typedNumber";
import { additionInWords } from "../history/wording";
import type { Edits } from "../logbook";
import { rulesFor } from "../pools/quantity";
import { typedAmountOf } from "./amountForm";
import { choiceOf, emptyPortion, ownedProduct, portionForm, portionOf, unitsFor, type Shelf } from "./portionForm";

/** As the owner sees them. A drain is stored as a chore with the share that it replaced. */
const ENTRY_KINDS = ["note", "chore", "chemical", "drain"] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** A stored entry, or the beginnings of a new one. */
export type EntryStart = Partial<LogEntry>;

/** A field that is left out stays as it is. Without an id it is a new entry, and without a time that is now. */
export type EntryDraft = Edits<"logEntries"> & Pick<LogEntry, "kind"> & { id?: string };

const EARLIEST_YEAR = 2000;
const OWN_FIELDS = {
  note: [],
  chore: [],
  chemical: ["type", "productId", "strength", "amount", "unit"],
  drain: ["percent"],
} as const;
const IF_EMPTY: Partial<Record<EntryKind, string>> = {
  note: "Write a note or add a photo",
  chore: "Say what you did or add a photo",
};

const everyField = (shelf: Shelf, now: Date) =>
  portionForm(shelf).shape({
    kind: oneOf(ENTRY_KINDS).required(),
    /** Null until the owner picks a time. */
    at: date()
      .nullable()
      .defined()
      .min(new Date(EARLIEST_YEAR, 0), `The year must be ${EARLIEST_YEAR} or later`)
      .max(new Date(now.getTime() + MINUTE_MS), "The time can’t be in the future"),
    text: text(MAX_NOTE_LENGTH)
      .trim()
      .defined()
      .max(MAX_NOTE_LENGTH, `Keep it to ${formatNumber(MAX_NOTE_LENGTH)} characters`)
      .when(["kind", "photoId"], ([kind, photoId], optional) => {
        const message = IF_EMPTY[kind as EntryKind];
        return message && !photoId ? optional.required(message) : optional;
      }),
    photoId: string().nullable().defined(),
    percent: typedNumber(rulesFor("The share", { min: 1, max: 100 }, "%")).required("Enter the share you replaced"),
  });

export type EntryValues = InferType<ReturnType<typeof everyField>>;

/** The rules for one kind of entry. The other kinds' fields keep what was typed, unchecked, in case the owner goes back. */
export function entryForm(shelf: Shelf, kind: EntryKind, now: Date) {
  const form = everyField(shelf, now);
  return form.pick(["kind", "at", "text", "photoId", ...OWN_FIELDS[kind]]) as typeof form;
}

export const kindOf = ({ kind = "note", drainShare }: EntryStart): EntryKind => (drainShare ? "drain" : kind);

function typedPortionOf(shelf: Shelf, { productId = null, productType, strengthPct, amount }: EntryStart) {
  const named = ownedProduct(shelf, { productId });
  const type = productType ?? named?.type;
  if (!type || !amount) return emptyPortion(shelf);
  // Of two jugs that differ only in size, the one that the entry names comes first.
  const products = named ? [named, ...shelf.products] : shelf.products;
  const choice = choiceOf({ ...shelf, products }, type, strengthPct ?? undefined);
  return { ...choice, ...typedAmountOf(amount, unitsFor(shelf, choice)) };
}

export const startingValues = (shelf: Shelf, start: EntryStart, kind = kindOf(start)): Partial<EntryValues> => ({
  kind,
  at: null,
  text: start.text ?? "",
  photoId: start.photoId ?? null,
  percent: start.drainShare ? Number((start.drainShare * 100).toFixed(1)) : undefined,
  ...typedPortionOf(shelf, start),
});

/** A plan words its own additions and drains, so their text is not the owner's to edit. */
export const isWordedByPlan = (start: EntryStart) => !!start.stepId && OWN_FIELDS[kindOf(start)].length > 0;

function measuredFields(shelf: Shelf, values: EntryValues): Edits<"logEntries"> {
  if (values.kind === "drain") {
    return { drainShare: values.percent / 100, text: `Replaced ${formatNumber(values.percent, 1)}% of the water` };
  }
  const portion = portionOf(shelf, values);
  const { type: productType, ...size } = portion;
  return {
    ...size,
    productType,
    productId: values.productId,
    text: additionInWords(portion, shelf.products, shelf.units),
  };
}

/** What to save. An amount that was not touched stays as it is, since the form shows it rounded. */
export function entryDraftOf(shelf: Shelf, start: EntryStart, values: EntryValues): EntryDraft {
  const shown = startingValues(shelf, start);
  const isRemeasured = OWN_FIELDS[values.kind].some((field) => !start.id || values[field] !== shown[field]);
  return {
    id: start.id,
    kind: values.kind === "drain" ? "chore" : values.kind,
    at: values.at?.toISOString(),
    photoId: values.photoId,
    ...(isRemeasured && measuredFields(shelf, values)),
    ...(!isWordedByPlan(start) && { text: values.text }),
  };
}
