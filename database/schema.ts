import { sql, type Column } from "drizzle-orm";
import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { RecordKind, RecordOfKind } from "@/records/kinds";
import type {
  CoachMessage,
  LogEntry,
  PhotoCheck,
  Plan,
  PlanStep,
  Pool,
  Product,
  Reminder,
  Test,
  Warning,
} from "@/records/schemas";

// Drizzle's view of the tables. They are made, with their indexes, by the SQL in migrations/.

const flag = () => integer({ mode: "boolean" }).notNull();
const choice = <Choice>() => text().$type<NonNullable<Choice>>();
const json = <Shape>() => text({ mode: "json" }).$type<NonNullable<Shape>>();

/** `dirty` marks a version that the server has not yet acknowledged. */
const synced = () => ({ id: text().primaryKey(), updatedAt: text().notNull(), deleted: flag(), dirty: flag() });
const inPool = () => ({ ...synced(), poolId: text().notNull() });

export const pools = sqliteTable("pools", {
  ...synced(),
  name: text().notNull(),
  kind: choice<Pool["kind"]>().notNull(),
  volumeL: real().notNull(),
  sanitizer: choice<Pool["sanitizer"]>().notNull(),
  surface: choice<Pool["surface"]>().notNull(),
  lat: real(),
  lon: real(),
  postcode: text(),
  country: text(),
  archived: flag(),
  createdAt: text(),
  equipment: json<Pool["equipment"]>(),
  targets: json<Pool["targets"]>(),
});

export const products = sqliteTable("products", {
  ...inPool(),
  type: choice<Product["type"]>().notNull(),
  strengthPct: real().notNull(),
  containerSize: real().notNull(),
  containerUnit: choice<Product["containerUnit"]>().notNull(),
  label: text().notNull(),
  tabletGrams: real(),
});

export const tests = sqliteTable("tests", {
  ...inPool(),
  takenAt: text().notNull(),
  fc: real(),
  cc: real(),
  br: real(),
  ph: real(),
  ta: real(),
  ch: real(),
  cya: real(),
  salt: real(),
  borate: real(),
  tempC: real(),
  source: choice<Test["source"]>().notNull(),
});

export const photoChecks = sqliteTable("photo_checks", {
  ...inPool(),
  imagePath: text().notNull(),
  status: choice<PhotoCheck["status"]>().notNull(),
  appearance: choice<PhotoCheck["appearance"]>(),
  confidence: real(),
  takenAt: text(),
});

export const plans = sqliteTable("plans", {
  ...inPool(),
  testId: text(),
  kind: choice<Plan["kind"]>().notNull(),
  status: choice<Plan["status"]>().notNull(),
  createdAt: text().notNull(),
  summary: json<Plan["summary"]>(),
});

export const planSteps = sqliteTable("plan_steps", {
  ...synced(),
  planId: text().notNull(),
  order: integer().notNull(),
  action: choice<PlanStep["action"]>().notNull(),
  productId: text(),
  amount: real(),
  amountText: text().notNull(),
  waitMin: integer().notNull(),
  whyText: text().notNull(),
  doneAt: text(),
  skipped: flag(),
  detail: json<PlanStep["detail"]>(),
});

export const logEntries = sqliteTable("log_entries", {
  ...inPool(),
  kind: choice<LogEntry["kind"]>().notNull(),
  at: text().notNull(),
  text: text().notNull(),
  productId: text(),
  amount: real(),
  productType: choice<LogEntry["productType"]>(),
  strengthPct: real(),
  drainShare: real(),
  photoId: text(),
  stepId: text(),
  rescueEvent: choice<LogEntry["rescueEvent"]>(),
});

export const reminders = sqliteTable("reminders", {
  ...inPool(),
  dueAt: text().notNull(),
  kind: choice<Reminder["kind"]>().notNull(),
  sent: flag(),
  text: text().notNull(),
  repeatDays: integer(),
  doneAt: text(),
  planId: text(),
});

export const coachMessages = sqliteTable("coach_messages", {
  ...inPool(),
  role: choice<CoachMessage["role"]>().notNull(),
  text: text().notNull(),
  at: text().notNull(),
  reply: json<CoachMessage["reply"]>(),
});

export const warnings = sqliteTable("warnings", {
  ...inPool(),
  kind: choice<Warning["kind"]>().notNull(),
  forAt: text().notNull(),
  message: text().notNull(),
});

export const localValues = sqliteTable("local_values", { key: text().primaryKey(), value: text({ mode: "json" }) });

export const TABLES = {
  pools,
  products,
  tests,
  photoChecks,
  plans,
  planSteps,
  logEntries,
  reminders,
  coachMessages,
  warnings,
} satisfies { [Kind in RecordKind]: { $inferSelect: RecordOfKind[Kind] } };

/** Not deleted. Nearly every index is partial on this very term, so a query needs it to use them. */
export const isLive = (table: { deleted: Column }) => sql`${table.deleted} = 0`;

/** One pool's rows that are not deleted. */
export const liveInPool = (table: { deleted: Column; poolId: Column }, poolId: string) =>
  sql`${table.poolId} = ${poolId} and ${isLive(table)}`;
