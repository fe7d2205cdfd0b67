import { ValidationError, type AnyObject, type AnyObjectSchema } from "yup";
import { MAX_PUSH_RECORDS, type PushReply } from "@/records/api";
import { PUSHED_KINDS, PUSHED_SCHEMAS } from "@/records/kinds";
import { ApiError } from "@/server/http/errors";
import type { AnyRecord, TaggedRecord } from "@/server/store/recordSets";

/** Far deeper than any plan's detail, and far shallower than what would overflow a stack. */
const MAX_DEPTH = 32;

const isObject = (value: unknown): value is Record<string, unknown> => typeof value === "object" && value !== null;

const isDeeperThan = (value: unknown, depth: number): boolean =>
  isObject(value) && (depth === 0 || Object.values(value).some((inner) => isDeeperThan(inner, depth - 1)));

/** yup is slow, and most fields are empty or as in the record before, so each remembers the last value that passed. */
function recordReader(schema: AnyObjectSchema) {
  const fields = Object.keys(schema.fields).map((name) => ({ name, sent: NaN as unknown, read: null as unknown }));
  return (sent: Record<string, unknown>) => {
    const record: AnyObject = {};
    for (const field of fields) {
      if (sent[field.name] !== field.sent) {
        field.read = schema.validateSyncAt(field.name, sent, { stripUnknown: true });
        field.sent = sent[field.name];
      }
      record[field.name] = field.read;
    }
    return record as AnyRecord;
  };
}

const READERS = new Map(
  PUSHED_KINDS.map((kind) => [kind as string, { kind, read: recordReader(PUSHED_SCHEMAS[kind]) }]),
);

/** Gives the reason when the record is refused. */
function readRecord(kind: string, sent: unknown): TaggedRecord | string {
  const reader = READERS.get(kind);
  if (!reader) return "A phone can't write this kind of record";
  if (!isObject(sent) || isDeeperThan(sent, MAX_DEPTH)) return "This is not a record";
  try {
    return { kind: reader.kind, record: reader.read(sent) };
  } catch (error) {
    return error instanceof ValidationError ? error.message : "This record could not be read";
  }
}

function listsOf(records: unknown): [string, unknown[]][] {
  if (!isObject(records) || Array.isArray(records)) throw new ApiError("invalid_request", "records must be an object");
  return Object.entries(records).map(([kind, list]) => {
    if (list != null && !Array.isArray(list)) throw new ApiError("invalid_request", `${kind} must be an array`);
    return [kind, list ?? []];
  });
}

const oldestFirst = (a: TaggedRecord, b: TaggedRecord) =>
  Date.parse(a.record.updatedAt) - Date.parse(b.record.updatedAt);

/** Checks each record by itself, so that a bad one never blocks the others. */
export function readPush(records: unknown): PushReply & { valid: TaggedRecord[] } {
  const lists = listsOf(records);
  if (lists.reduce((count, [, list]) => count + list.length, 0) > MAX_PUSH_RECORDS) {
    throw new ApiError("too_large", `A push holds at most ${MAX_PUSH_RECORDS} records.`);
  }

  const valid: TaggedRecord[] = [];
  const rejected: PushReply["rejected"] = [];
  for (const [kind, list] of lists) {
    for (const sent of list) {
      const result = readRecord(kind, sent);
      if (typeof result !== "string") valid.push(result);
      else rejected.push({ id: isObject(sent) && typeof sent.id === "string" ? sent.id : "", kind, reason: result });
    }
  }
  return { valid: valid.sort(oldestFirst), rejected };
}
