import { number } from "yup";
import type { Limits } from "@/engine";

export interface NumberRules extends Limits {
  /** Shown when the number is outside the limits: "pH must be 6.0–9.0". */
  rangeMessage: string;
  /** Nobody measures this to three decimals, so "3,200" and "3.200" are both thousands. */
  coarse?: boolean;
}

/** `value` is null for an empty field. */
type TypedNumber = { value: number | null; problem?: never } | { value?: never; problem: string };

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Every number that the digits could mean: "1,500" is 1.5 or 1500. */
function meanings(digits: string, coarse: boolean): number[] {
  const decimal = DECIMAL.test(digits) ? [Number(digits.replace(",", "."))] : [];
  const [, whole, , fraction = "0"] = GROUPED.exec(digits) ?? [];
  if (whole === undefined) return decimal;
  const grouped = Number(`${whole.replace(/\D/g, "")}.${fraction}`);
  return coarse ? [grouped] : [...decimal, grouped];
}

/** Reads a number as people type it: with a decimal comma, thousands marks or stray spaces. */
export function parseTypedNumber(typed: string, rules: NumberRules): TypedNumber {
  const tidy = typed
    .normalize("NFKC")
    .trim()
    .replace(/\s+/g, " ")
    .replace(/ ?([.,]) ?/g, "$1");
  if (tidy === "") return { value: null };

  const sign = /^[-−]/.test(tidy) ? -1 : 1;
  const candidates = meanings(tidy.replace(/^[-−+] ?/, ""), rules.coarse ?? false).map((size) => size && sign * size);
  if (candidates.length === 0) return { problem: `“${tidy.slice(0, 20)}” is not a number. ${rules.rangeMessage}` };

  const [value, rival] = candidates.filter((candidate) => candidate >= rules.min && candidate <= rules.max);
  if (value === undefined) return { problem: rules.rangeMessage };
  if (rival === undefined) return { value };
  const mark = tidy.includes(",") ? "comma" : "point";
  const shorter = Number(value.toFixed(2));
  return { problem: `The ${mark} in “${tidy}” could mark decimals or thousands. Type ${shorter} or ${rival}` };
}

/** A form field that holds typed text and yields a number, or null when left empty. */
export const typedNumber = (rules: NumberRules) =>
  number()
    .nullable()
    .defined()
    .default(null)
    // A refused entry passes as the minimum here, so that the test below is what reports it.
    .transform((_, typed: unknown) => {
      const { value, problem } = parseTypedNumber(String(typed ?? ""), rules);
      return problem === undefined ? value : rules.min;
    })
    .test("typed-number", (_, { originalValue, createError }) => {
      const { problem } = parseTypedNumber(String(originalValue ?? ""), rules);
      return problem === undefined || createError({ message: () => problem });
    });
