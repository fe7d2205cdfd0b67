import { v5 as nameBasedUuid } from "uuid";
import type { PushedKind, RecordOfKind } from "@/records/kinds";
import type { Edits, Transaction } from "./logbook";

// Some records follow from others, as a plan does from a test. Every phone must arrive at the same ones.

const NAMESPACE = "6f1c9a52-3b0e-4d57-9c1e-7a84d2f0b6c3";

/** The same on every phone, so that a record which two of them derive is stored once. */
export const derivedId = (parentId: string, name: string) => nameBasedUuid(`${parentId} ${name}`, NAMESPACE);

/** Equal for equal data, also after a trip through the server has reordered its keys or rounded its last digit. */
export const canonical = (data: unknown): string =>
  JSON.stringify(data, (_, value: unknown) => {
    if (typeof value === "number") return Number(value.toPrecision(9));
    if (!value || typeof value !== "object" || Array.isArray(value)) return value;
    const fields = Object.entries(value).filter(([, field]) => field !== null);
    return Object.fromEntries(fields.sort(([a], [b]) => (a < b ? -1 : 1)));
  });

export const digest = (data: unknown) => nameBasedUuid(canonical(data), NAMESPACE);

/** Updates a record only if that changes it. */
export async function amend<Kind extends PushedKind>(
  tx: Transaction,
  kind: Kind,
  record: RecordOfKind[Kind],
  edits: Edits<Kind>,
): Promise<RecordOfKind[Kind]> {
  return canonical({ ...record, ...edits }) === canonical(record) ? record : tx.update(kind, record.id, edits);
}
