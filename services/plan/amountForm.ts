import { number, object } from "yup";
import { amountUnits, formatNumber, type Situation, type Step } from "@/engine";
import { typedNumber } from "@/records/typedNumber";

/** Past this many times the planned amount, a slip of the thumb is far likelier. */
const MOST_TIMES_PLANNED = 20;
const LEAST_COUNT = 0.01;
const PERCENT = { label: "%", size: 0.01 };

function countUpTo(most: number) {
  const rangeMessage = `The amount must be ${LEAST_COUNT}–${formatNumber(most)}`;
  return typedNumber({ min: LEAST_COUNT, max: most, rangeMessage }).nonNullable("Enter the amount, or skip the step");
}

/** The form for a step's real amount: a `count` of units of some `size`. */
export function amountFormFor({ dose, amountText }: Step, situation: Situation) {
  const owned = situation.products.find(({ id }) => id === dose?.productId);
  const units = dose ? amountUnits(dose.product, situation.units, owned) : [PERCENT];
  const most = dose ? dose.amount * MOST_TIMES_PLANNED : 1;
  const planned = units.find(({ label }) => amountText.includes(` ${label.replace(/s$/, "")}`));
  const schema = object({
    size: number().required(),
    count: number()
      .nullable()
      .defined()
      .when("size", ([size]) => countUpTo(Math.ceil(most / size))),
  });
  return { schema, units, usualSize: (planned ?? units.at(-1))?.size };
}
