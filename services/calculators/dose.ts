import type { InferType } from "yup";
import {
  PRODUCT_TYPES,
  RAISED_BY,
  READINGS,
  SWIMMABLE_PH,
  doseToLevel,
  formatReading,
  formatReadingWithUnit,
  isAcid,
  judgeReading,
  readingInWords,
  readingsFor,
  type DosableReading,
  type PoolProfile,
  type ProductType,
  type Situation,
} from "@/engine";
import { typedNumber } from "@/records/typedNumber";
import { choiceOf, ownedProduct, productChoiceForm } from "../entries/portionForm";
import { productDraftOf, typicalProduct } from "../pools/productForm";
import { knownWater, levelField, type Outcome } from "./levels";

export const dosableReadings = (pool: PoolProfile) =>
  readingsFor(pool).filter((reading): reading is DosableReading => reading in RAISED_BY);

const phTarget = typedNumber({
  ...SWIMMABLE_PH,
  rangeMessage: `A pH target must be ${formatReading("ph", SWIMMABLE_PH.min)}–${formatReading("ph", SWIMMABLE_PH.max)}`,
});

export const doseForm = (reading: DosableReading) =>
  productChoiceForm.shape({
    from: levelField(reading),
    to: reading === "ph" ? phTarget : levelField(reading),
    /** Alkalinity decides how much it takes to move pH. */
    ta: levelField("ta"),
  });

type DoseValues = InferType<ReturnType<typeof doseForm>>;
type Levels = Pick<DoseValues, "from" | "to">;

const isLowering = ({ from, to }: Levels) => from !== null && to !== null && to < from;

export const productsFor = (reading: DosableReading, levels: Levels): readonly ProductType[] =>
  reading === "ph" && isLowering(levels) ? PRODUCT_TYPES.filter(isAcid) : RAISED_BY[reading];

/** The product that a plan would use to move the reading that way. */
export function usualProduct(situation: Situation, reading: DosableReading, levels: Levels) {
  const { min, target, max } = knownWater(situation).ranges[reading];
  const from = reading !== "ph" ? 0 : isLowering(levels) ? max : min;
  const dose = doseToLevel(situation, { reading, from, to: target })[0]?.dose;
  const [typical = RAISED_BY[reading][0]] = productsFor(reading, levels);
  return choiceOf(situation, dose?.product ?? typical, dose?.strengthPct);
}

export function doseStart(situation: Situation, reading: DosableReading): DoseValues {
  const { level, ranges } = knownWater(situation);
  const levels = { from: level(reading), to: Number(ranges[reading].target.toFixed(READINGS[reading].decimals)) };
  return { ...levels, ta: reading === "ph" ? level("ta") : null, ...usualProduct(situation, reading, levels) };
}

function whyNoDose(reading: DosableReading): Outcome {
  const title = `No product lowers ${readingInWords(reading)} alone`;
  if (reading === "ta")
    return { title, detail: "It takes rounds of acid and air. Enter a test, and the plan lays them out." };
  if (reading !== "fc" && reading !== "br")
    return { title, detail: "Only fresh water does. Use the Drain and refill calculator." };
  return {
    title: `Let ${readingInWords(reading)} fall`,
    detail: "Add no more and leave the cover off. Sun and air use it up.",
  };
}

function cautionAbout(situation: Situation, reading: DosableReading, to: number): string | undefined {
  const { level, range, severity } = judgeReading(situation.pool, reading, to, knownWater(situation).level("cya"));
  if (level === "ok") return undefined;
  const healthy = `${formatReading(reading, range.min)}–${formatReadingWithUnit(reading, range.max)}`;
  return `Your target is ${level === "low" ? "under" : "over"} the healthy ${healthy}.${severity === "act_now" ? " Nobody swims at that level." : ""}`;
}

export function doseOutcome(situation: Situation, reading: DosableReading, values: DoseValues): Outcome | null {
  const { from, to, ta, type, strength } = values;
  if (from === null || to === null || !productsFor(reading, values).includes(type)) return null;
  if (from === to) return { title: "Nothing to add", detail: "The water is at your target already." };
  if (reading !== "ph" && to < from) return whyNoDose(reading);

  const typical = { ...productDraftOf(typicalProduct(type, situation.units)), strengthPct: strength };
  const product = ownedProduct(situation, values) ?? typical;
  const steps = doseToLevel(situation, { reading, from, to, product, water: ta === null ? {} : { ta } });
  return { steps, caution: cautionAbout(situation, reading, to) };
}
