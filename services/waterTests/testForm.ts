import { boolean, date, object, type InferType } from "yup";
import {
  READINGS,
  READING_KEYS,
  limitMessage,
  readingsFor,
  toFahrenheit,
  type PoolProfile,
  type ReadingKey,
  type Readings,
  type Units,
} from "@/engine";
import type { Test } from "@/records/schemas";
import { parseTypedNumber, typedNumber, type NumberRules } from "@/records/typedNumber";
import type { TestDraft } from "./changes";
import { inOwnersUnit, inStoredUnit } from "./ownersUnit";

/** The form as it is typed. */
export type TypedTest = Record<ReadingKey, string> & {
  /** The `cc` field holds total chlorine, which is what many kits show. */
  asTotal: boolean;
  /** Null means now. */
  takenAt: Date | null;
};

const TOTAL_RULES: NumberRules = {
  min: 0,
  max: READINGS.fc.max,
  rangeMessage: `Total chlorine must be 0–${READINGS.fc.max}`,
};

const forEachReading = <Value>(valueOf: (reading: ReadingKey) => Value) =>
  Object.fromEntries(READING_KEYS.map((reading) => [reading, valueOf(reading)])) as Record<ReadingKey, Value>;

function readingRules(reading: ReadingKey, units: Units): NumberRules {
  const { min, max, decimals } = READINGS[reading];
  const rangeMessage = limitMessage(reading, units);
  if (reading !== "tempC") return { min, max, rangeMessage, coarse: decimals === 0 };
  // A metric owner's 82 passes here, so that they can be asked whether it was Fahrenheit.
  return { min: inOwnersUnit(reading, min, units), max: toFahrenheit(max), rangeMessage };
}

const combinedChlorine = (total: number, free: number) => Number((total - free).toFixed(3));

function problemWithTotal(total: number | null, free: number | null): string | null {
  if (total === null) return null;
  if (free === null) return "Enter free chlorine too, to go with the total";
  if (total < free) return "Total chlorine can’t be under free chlorine";
  return combinedChlorine(total, free) > READINGS.cc.max
    ? `Total chlorine must be within ${READINGS.cc.max} of free`
    : null;
}

const totalChlorine = typedNumber(TOTAL_RULES).test("with-free", (total, { parent, createError }) => {
  const message = problemWithTotal(total, parent.fc);
  return message === null || createError({ message });
});

export const testFormSchema = (units: Units, now: () => Date) =>
  object({
    ...forEachReading((reading) => typedNumber(readingRules(reading, units))),
    cc: typedNumber(readingRules("cc", units)).when("asTotal", { is: true, then: () => totalChlorine }),
    asTotal: boolean().required(),
    takenAt: date()
      .nullable()
      .defined()
      .test("past", "The test’s time can’t be in the future", (at) => !at || at <= now()),
  });

export type CheckedTest = InferType<ReturnType<typeof testFormSchema>>;

/** The sanitizer's readings and, in a test from before a change of sanitizer, any others that it holds. */
export function fieldsFor(pool: PoolProfile, test: Test | null): ReadingKey[] {
  return [...new Set([...readingsFor(pool), ...READING_KEYS.filter((reading) => test?.[reading] != null)])];
}

/** A stored reading as the owner would type it. */
export const asTyped = (reading: ReadingKey, value: number, units: Units) =>
  String(Number(inOwnersUnit(reading, value, units).toFixed(reading === "tempC" ? 1 : 2)));

export const typedTestOf = (test: Test | null, units: Units, asTotal: boolean): TypedTest => ({
  ...forEachReading((reading) => (test?.[reading] == null ? "" : asTyped(reading, test[reading], units))),
  asTotal: asTotal && !test,
  takenAt: test && new Date(test.takenAt),
});

function readingsOf(numbers: Record<ReadingKey, number | null>, asTotal: boolean, units: Units): Readings {
  const { fc, cc, tempC } = numbers;
  const fromTotal = cc !== null && fc !== null && cc >= fc ? combinedChlorine(cc, fc) : null;
  const stored = {
    ...numbers,
    cc: asTotal ? fromTotal : cc,
    tempC: inStoredUnit("tempC", tempC, units),
  };
  return Object.fromEntries(
    READING_KEYS.flatMap((reading) => (stored[reading] === null ? [] : [[reading, stored[reading]]])),
  );
}

/** What the form would save so far, leaving out whatever is not yet a number. */
export function readingsSoFar(typed: TypedTest, units: Units): Readings {
  const rules = (reading: ReadingKey) =>
    reading === "cc" && typed.asTotal ? TOTAL_RULES : readingRules(reading, units);
  const numbers = forEachReading((reading) => parseTypedNumber(typed[reading], rules(reading)).value ?? null);
  return readingsOf(numbers, typed.asTotal, units);
}

export const testDraftOf = (checked: CheckedTest, units: Units, id?: string): TestDraft => ({
  id,
  takenAt: checked.takenAt?.toISOString(),
  readings: readingsOf(checked, checked.asTotal, units),
});
