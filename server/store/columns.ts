import { PUSHED_KINDS, PUSHED_SCHEMAS, type RecordKind } from "@/records/kinds";
import type { CoachMessage, Warning } from "@/records/schemas";

const TIME_FIELD = /^at$|At$|Until$/;

const IN_POOL = ["id", "updatedAt", "deleted", "poolId"] as const;

export const FIELDS = {
  ...Object.fromEntries(PUSHED_KINDS.map((kind) => [kind, Object.keys(PUSHED_SCHEMAS[kind].fields)])),
  coachMessages: [...IN_POOL, "role", "text", "at", "reply"] satisfies (keyof CoachMessage)[],
  warnings: [...IN_POOL, "kind", "forAt", "message"] satisfies (keyof Warning)[],
} as Record<RecordKind, string[]>;

/** The table of a kind, or the column of a field. */
export const sqlName = (name: string) => name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

function fieldValue(field: string): string {
  const column = `"${sqlName(field)}"`;
  return TIME_FIELD.test(field) ? `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')` : column;
}

/** An expression that gives a row in the shape that the code uses: camelCase fields and ISO 8601 times. */
export const asObject = (fields: string[]) =>
  `json_build_object(${fields.map((field) => `'${field}', ${fieldValue(field)}`).join(", ")})`;

/** JSON that PostgreSQL accepts: a NUL or half an emoji becomes the replacement character. */
export const toJson = (value: unknown) =>
  JSON.stringify(value).replace(/(\\\\)|\\u0000|\\ud[89a-f]../g, (_, backslash?: string) => backslash ?? "\ufffd");
