import { object, type InferType } from "yup";
import {
  CONTAINER_UNITS,
  FILTERS,
  PLAN_KINDS,
  POOL_KINDS,
  PRODUCT_TYPES,
  READINGS,
  SANITIZERS,
  STEP_ACTIONS,
  SURFACES,
  VOLUME_LIMITS_L,
  limitMessage,
  type PlanSummary,
  type ProductType,
  type ReadingKey,
  type Step,
} from "@/engine";
import { between, document, flag, id, instant, oneOf, text } from "./fields";

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_AMOUNT = 100_000;

export const APPEARANCES = ["clear", "cloudy", "green", "dark_green"] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** The stages of an algae rescue are logged as chores, and the newest one says where the rescue stands. */
export const RESCUE_EVENTS = [
  "started",
  "brushed",
  "raised",
  "night_started",
  "night_failed",
  "night_passed",
  "finished",
  "abandoned",
] as const;
export type RescueEvent = (typeof RESCUE_EVENTS)[number];

const synced = { id: id().required(), updatedAt: instant().required(), deleted: flag() };
const inPool = { ...synced, poolId: id().required() };

const reading = (key: ReadingKey) =>
  between(READINGS[key].min, READINGS[key].max, limitMessage(key), { coarse: key === "salt" })
    .nullable()
    .default(null);
const saltLevel = () => between(500, READINGS.salt.max, "A salt target must be 500–10,000").nullable();
const strength = () => between(1, 100, "Strength must be 1–100%");

export const poolSchema = object({
  ...synced,
  name: text(MAX_NAME_LENGTH).trim().required(),
  kind: oneOf(POOL_KINDS).required(),
  volumeL: between(VOLUME_LIMITS_L.min, VOLUME_LIMITS_L.max, "Volume must be 100–500,000 L", {
    coarse: true,
  }).required(),
  sanitizer: oneOf(SANITIZERS).required(),
  surface: oneOf(SURFACES).required(),
  lat: between(-90, 90).nullable().default(null),
  lon: between(-180, 180).nullable().default(null),
  /** A postcode or a town. */
  postcode: text(MAX_NAME_LENGTH).nullable().default(null),
  /** ISO 3166 alpha-2. */
  country: text(2).uppercase().nullable().default(null),
  archived: flag(),
  createdAt: instant().nullable().default(null),
  equipment: object({
    filter: oneOf(FILTERS).nullable(),
    pumpHours: between(1, 24, "Pump hours must be 1–24").nullable(),
    heater: flag().nullable().default(undefined),
    cover: flag().nullable().default(undefined),
    cellGramsPerHour: between(0.1, 500, "A cell's output must be 0.1–500 g an hour").nullable(),
  })
    .nullable()
    .default(null),
  targets: object({
    fc: between(1, 20, "A chlorine target must be 1–20").nullable(),
    salt: saltLevel(),
    saltMin: saltLevel(),
    saltMax: saltLevel(),
  })
    .nullable()
    .default(null),
});

export const productSchema = object({
  ...inPool,
  type: oneOf(PRODUCT_TYPES).required(),
  strengthPct: strength().required(),
  containerSize: between(0.01, 1000, "Container size must be 0.01–1,000").required(),
  containerUnit: oneOf(CONTAINER_UNITS).required(),
  label: text(MAX_NAME_LENGTH).default(""),
  tabletGrams: between(1, 1000, "A tablet must weigh 1–1,000 g").nullable().default(null),
});

export const testSchema = object({
  ...inPool,
  takenAt: instant().required(),
  fc: reading("fc"),
  cc: reading("cc"),
  br: reading("br"),
  ph: reading("ph"),
  ta: reading("ta"),
  ch: reading("ch"),
  cya: reading("cya"),
  salt: reading("salt"),
  borate: reading("borate"),
  tempC: reading("tempC"),
  source: oneOf(["manual", "photo"] as const).default("manual"),
});

/** Its photo has the same id. */
export const photoCheckSchema = object({
  ...inPool,
  imagePath: text(1000).default(""),
  status: oneOf(["queued", "analyzing", "done", "failed"] as const).required(),
  appearance: oneOf(APPEARANCES).nullable().default(null),
  /** Null once the owner has corrected the appearance. */
  confidence: between(0, 1).nullable().default(null),
  takenAt: instant().nullable().default(null),
});

export const planSchema = object({
  ...inPool,
  testId: id().nullable().default(null),
  kind: oneOf(PLAN_KINDS).required(),
  status: oneOf(["active", "done", "superseded"] as const).required(),
  createdAt: instant().required(),
  summary: document<PlanSummary>(),
});

export const planStepSchema = object({
  ...synced,
  planId: id().required(),
  order: between(0, 10_000).integer().required(),
  action: oneOf(STEP_ACTIONS).default("add"),
  productId: id().nullable().default(null),
  amount: between(0, MAX_AMOUNT).nullable().default(null),
  amountText: text(200).default(""),
  waitMin: between(0, 100_000).integer().default(0),
  whyText: text(MAX_NOTE_LENGTH).default(""),
  doneAt: instant().nullable().default(null),
  skipped: flag(),
  detail: document<Step>(),
});

export const logEntrySchema = object({
  ...inPool,
  kind: oneOf(["chemical", "chore", "note"] as const).required(),
  at: instant().required(),
  text: text(MAX_NOTE_LENGTH).default(""),
  productId: id().nullable().default(null),
  amount: between(0, MAX_AMOUNT).nullable().default(null),
  // An addition keeps its own type and strength, so that editing a product never rewrites history.
  productType: oneOf(PRODUCT_TYPES).nullable().default(null),
  strengthPct: strength().nullable().default(null),
  /** The share of the water that a chore replaced. */
  drainShare: between(0, 1).nullable().default(null),
  photoId: id().nullable().default(null),
  /** The plan step that logged it. */
  stepId: id().nullable().default(null),
  rescueEvent: oneOf(RESCUE_EVENTS).nullable().default(null),
});

export const reminderSchema = object({
  ...inPool,
  dueAt: instant().required(),
  kind: oneOf(["retest", "chore", "warning", "wait"] as const).required(),
  sent: flag(),
  text: text(500).default(""),
  repeatDays: between(1, 366).integer().nullable().default(null),
  doneAt: instant().nullable().default(null),
  planId: id().nullable().default(null),
});

export type Pool = InferType<typeof poolSchema>;
export type Product = InferType<typeof productSchema>;
export type Test = InferType<typeof testSchema>;
export type PhotoCheck = InferType<typeof photoCheckSchema>;
export type Plan = InferType<typeof planSchema>;
export type PlanStep = InferType<typeof planStepSchema>;
export type LogEntry = InferType<typeof logEntrySchema>;
export type Reminder = InferType<typeof reminderSchema>;

export interface SyncFields {
  id: string;
  updatedAt: string;
  deleted: boolean;
}

export interface CoachDose {
  product: ProductType;
  amount: number;
  amountText: string;
  whyText: string;
  detail: Step;
}

/** Written by the server alone. */
export interface CoachMessage extends SyncFields {
  poolId: string;
  role: "user" | "coach";
  text: string;
  at: string;
  /** Set on the coach's own messages. */
  reply: {
    kind: "answer" | "unsure";
    doses: CoachDose[];
    /** Questions that the owner can ask with a tap. */
    suggestions: string[];
    /** What the answer was about, so that "why?" can follow on. */
    subject: string | null;
  } | null;
}

/** Written by the server alone, and deleted when it no longer holds. */
export interface Warning extends SyncFields {
  poolId: string;
  kind: "rain" | "heat" | "fc_drop";
  forAt: string;
  message: string;
}
