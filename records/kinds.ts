import {
  logEntrySchema,
  photoCheckSchema,
  planSchema,
  planStepSchema,
  poolSchema,
  productSchema,
  reminderSchema,
  testSchema,
  type CoachMessage,
  type LogEntry,
  type PhotoCheck,
  type Plan,
  type PlanStep,
  type Pool,
  type Product,
  type Reminder,
  type Test,
  type Warning,
} from "./schemas";

export interface RecordOfKind {
  pools: Pool;
  products: Product;
  tests: Test;
  photoChecks: PhotoCheck;
  plans: Plan;
  planSteps: PlanStep;
  logEntries: LogEntry;
  reminders: Reminder;
  coachMessages: CoachMessage;
  warnings: Warning;
}
export type RecordKind = keyof RecordOfKind;

/** Records grouped by kind, as they travel in a push, a pull or an export. */
export type RecordSet = { [Kind in RecordKind]?: RecordOfKind[Kind][] };

/** The kinds that a phone may write, parents before their children. */
export const PUSHED_SCHEMAS = {
  pools: poolSchema,
  products: productSchema,
  tests: testSchema,
  photoChecks: photoCheckSchema,
  plans: planSchema,
  planSteps: planStepSchema,
  logEntries: logEntrySchema,
  reminders: reminderSchema,
};
export type PushedKind = keyof typeof PUSHED_SCHEMAS;

export const PUSHED_KINDS = Object.keys(PUSHED_SCHEMAS) as PushedKind[];
export const RECORD_KINDS: RecordKind[] = [...PUSHED_KINDS, "coachMessages", "warnings"];
