import { object, string, type InferType } from "yup";
import { formatNumber, type AmountUnit } from "@/engine";
import { typedNumber } from "@/records/typedNumber";

const LEAST = 0.01;

/** In litres or kilograms: a hundredth of the water, which is more than salting a fresh fill takes, or one large bag. */
const mostAdded = (volumeL: number) => Math.max(25, volumeL / 100);

export function amountField(volumeL: number, unit?: AmountUnit) {
  const max = Number((mostAdded(volumeL) / (unit?.size ?? 1)).toPrecision(2));
  const rangeMessage = `Amount must be ${LEAST}–${formatNumber(max, 2)} ${unit?.label ?? ""}`.trim();
  return typedNumber({ min: LEAST, max, rangeMessage }).required("Enter an amount");
}

export const findUnit = (offered: AmountUnit[], name: unknown) => offered.find(({ unit }) => unit === name);

/** An amount of one product, typed in any of the `offered` units. */
export const amountForm = (offered: AmountUnit[], volumeL: number) =>
  object({
    unit: string<AmountUnit["unit"]>().required(),
    amount: amountField(volumeL).when("unit", ([unit]) => amountField(volumeL, findUnit(offered, unit))),
  });

export type TypedAmount = InferType<ReturnType<typeof amountForm>>;

/** Litres or kilograms. */
export const amountOf = ({ amount, unit }: TypedAmount, offered: AmountUnit[]) =>
  amount * (findUnit(offered, unit)?.size ?? 0);

/** Litres or kilograms as an owner would type them: in the largest unit that counts them in quarters. */
export function typedAmountOf(stored: number, offered: AmountUnit[]): Partial<TypedAmount> {
  const counts = offered.map(({ unit, size }) => ({ unit, amount: stored / size }));
  const handiest =
    counts.find(({ amount }) => Math.abs(Math.round(amount * 4) / 4 - amount) < Math.min(0.01, amount / 200)) ??
    counts.findLast(({ amount }) => amount >= 0.1 && amount < 1000) ??
    counts.at(-1);
  return { unit: handiest?.unit, amount: Math.max(LEAST, Number(handiest?.amount.toFixed(2))) };
}
