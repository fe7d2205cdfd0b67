import type { Database, Db } from "@/database/database";
import { storeLocal, type LocalValue } from "@/database/localValues";
import { poolHistory } from "@/database/poolHistory";
import { deleteRecord, findRecord, findVersion, putRecords } from "@/database/records";
import type { Situation, Units } from "@/engine";
import { laterThan } from "@/records/conflict";
import { PUSHED_SCHEMAS, type PushedKind, type RecordKind, type RecordOfKind } from "@/records/kinds";
import type { Pool, SyncFields } from "@/records/schemas";
import { loadSituation } from "@/records/situation";

/** The fields that have no default in each kind's schema. */
interface RequiredFields {
  pools: "name" | "kind" | "volumeL" | "sanitizer" | "surface";
  products: "poolId" | "type" | "strengthPct" | "containerSize" | "containerUnit";
  tests: "poolId" | "takenAt";
  photoChecks: "poolId" | "status";
  plans: "poolId" | "kind" | "status";
  planSteps: "planId" | "order";
  logEntries: "poolId" | "kind" | "at";
  reminders: "poolId" | "dueAt" | "kind";
}

export type Edits<Kind extends PushedKind> = Partial<Omit<RecordOfKind[Kind], keyof SyncFields>>;
export type NewRecord<Kind extends PushedKind> = Edits<Kind> &
  Pick<RecordOfKind[Kind], RequiredFields[Kind] & keyof RecordOfKind[Kind]> & { id?: string };

/** One account's records on this phone: what every use case takes. */
export interface Logbook {
  /** For reading. Writes go through `write`. */
  readonly db: Db;
  readonly units: Units;
  now(): Date;
  newId(): string;
  /** Runs `job` as one transaction, then refreshes the screens and asks for a sync. Inside it, use only `tx`. */
  write<Result>(job: (tx: Transaction) => Promise<Result>): Promise<Result>;
}

/** It is a logbook too, whose `write` joins in, so use cases compose into one transaction. */
export interface Transaction extends Logbook {
  /** Fills in the defaults, and the id and `createdAt` unless given. Given a known id, it replaces that record. */
  create<Kind extends PushedKind>(kind: Kind, fields: NewRecord<Kind>): Promise<RecordOfKind[Kind]>;
  /** Throws `MissingRecordError` if the record is deleted. */
  update<Kind extends PushedKind>(kind: Kind, id: string, edits: Edits<Kind>): Promise<RecordOfKind[Kind]>;
  /** A pool takes everything in it along, and a plan its steps. */
  remove(kind: PushedKind, id: string): Promise<void>;
  setLocal<Value>(local: LocalValue<Value>, value: NoInfer<Value>): Promise<void>;
}

export interface Change {
  /** Empty when only a local value or the user changed. */
  kinds: ReadonlySet<RecordKind>;
  /** True when the server has yet to hear of it. */
  needsSync: boolean;
}

interface LogbookParts extends Pick<Logbook, "now" | "newId"> {
  database: Database;
  units(): Units;
  onChange(change: Change): void;
}

export class MissingRecordError extends Error {
  constructor() {
    super("This was deleted, perhaps on another phone.");
  }
}

function beginTransaction(logbook: Logbook, touch: (...kinds: RecordKind[]) => void): Transaction {
  const { db, now, newId } = logbook;

  async function save<Kind extends PushedKind>(kind: Kind, fields: object, previous: SyncFields | null) {
    const updatedAt = previous ? laterThan(previous.updatedAt, now()) : now().toISOString();
    const version = { ...fields, updatedAt, deleted: false };
    const record = PUSHED_SCHEMAS[kind].validateSync(version, { stripUnknown: true }) as RecordOfKind[Kind];
    await putRecords(db, kind, [record], { dirty: true });
    touch(kind);
    return record;
  }

  const tx: Transaction = {
    ...logbook,
    write: (job) => job(tx),
    async create(kind, fields) {
      const previous = fields.id ? await findVersion(db, kind, fields.id) : null;
      return save(kind, { createdAt: now().toISOString(), ...fields, id: fields.id ?? newId() }, previous);
    },
    async update(kind, id, edits) {
      const previous = await findRecord(db, kind, id);
      if (!previous) throw new MissingRecordError();
      const given = Object.entries(edits).filter(([, value]) => value !== undefined);
      return save(kind, { ...previous, ...Object.fromEntries(given), id }, previous);
    },
    async remove(kind, id) {
      touch(...(await deleteRecord(db, kind, id, now())));
    },
    async setLocal(local, value) {
      await storeLocal(db, local, value);
      touch();
    },
  };
  return tx;
}

export function createLogbook({ database, now, newId, units, onChange }: LogbookParts): Logbook {
  const logbook: Logbook = {
    db: database.db,
    get units() {
      return units();
    },
    now,
    newId,
    async write(job) {
      const writes: RecordKind[][] = [];
      try {
        return await database.transaction(() => job(beginTransaction(logbook, (...kinds) => writes.push(kinds))));
      } finally {
        // Also after a rollback: a screen may have read the rows while they were there.
        const kinds = new Set(writes.flat());
        if (writes.length > 0) onChange({ kinds, needsSync: kinds.size > 0 });
      }
    },
  };
  return logbook;
}

/** The engine's input for a pool as it stands now. */
export const situationOf = (logbook: Logbook, pool: Pool): Promise<Situation> =>
  loadSituation(poolHistory(logbook.db, pool.id), pool, logbook.units, logbook.now());
