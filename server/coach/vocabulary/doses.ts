import type { Units } from "@/engine";
import type { Cue } from "../language/patterns";
import type { AmountUnit } from "./figures";
import { UNIT_NAMES } from "./followUps";

export const WHAT_TO_ADD = "what .. add|pour|put|brings|raises|lowers";

export const WANTS_LESS = "{lower}, drop, down, drain, dilute, replace, swap, exchange, much water, from # to";

export const WANTS_MORE = "overdid, overshot, too much, back up";

export const FOR_A_RESCUE = "shock, shocking, {rescue}, {algae}, {green}, kill|killing level";
export const NOT_FOR_A_RESCUE =
  "{mps}, liquid shock, prevent, avoid, no|not|without|after .. {algae}|green|shock|shocking";

/** Products that the engine has no figures for. */
export const LABEL_DOSED = `{algaecide}, clarifier, {flocculant}, {sequestrant}, {de}, remover, defoamer, enzyme,
  enzymes, antifreeze, liquid stabilizer`;

/** An answer may be asked for in the other units. */
export const IN_UNITS: Record<Units, string> = {
  us: "in|many gallons|cups|ounces|oz|fl|pounds|lb|lbs",
  metric: "in|many liters|ml|grams|kg|kilos|mm, metric",
};

/** Measures that an owner may ask for, besides those that every dose is given in. */
export const MEASURES: { unit: AmountUnit; name: string; phrases: string }[] = [
  { unit: "cup", name: "cup", phrases: "cups" },
  { unit: "quart", name: "quart", phrases: "quarts" },
  { unit: "pint", name: "pint", phrases: "pints" },
  { unit: "tbsp", name: "tablespoon", phrases: "tablespoons, tbsp" },
  { unit: "tsp", name: "teaspoon", phrases: "teaspoons, tsp" },
  { unit: "gal", name: "gallon", phrases: "in|many gallons" },
];

export const A_DAILY_LOSS = "# ppm .. a|per|each|every day, # ppm daily";

/** "I lose 2 ppm a day. How much bleach is that in a week?" */
export const DAILY_UPKEEP: Cue = {
  all: [A_DAILY_LOSS, `{howmuch} .. {fc}|{liquid_chlorine}|jugs|${UNIT_NAMES}, daily pour|dose`],
  unless: "normal, {cell}, {trichlor_tab}, {cal_hypo}, {dichlor}, {hottub}, {br}, %, # .. gal|gallon|gallons|liters",
};
