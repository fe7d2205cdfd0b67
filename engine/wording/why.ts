import type { KnownReading } from "../knowledge/known";
import type { ReadingKey } from "../readings";
import type { Dosing, TargetBasis } from "../reasons";
import type { Explanation, Figure, Step } from "../results";
import type { Setting } from "../situation";
import { DAY_MS, LITRES_PER } from "../units";
import { riseFrom } from "../water/water";
import { formatMetric, formatPourable } from "./amounts";
import { formatAge, formatNumber, formatReading, formatSignificant, formatVolume, readingInWords } from "./numbers";
import { whyNotes } from "./whyNotes";

const isFine = (reading: ReadingKey) => reading === "fc" || reading === "br";
const ppm = (reading: ReadingKey, value: number) =>
  `${isFine(reading) ? formatNumber(value, 3, 1) : formatNumber(value, 1)} ppm`;

/** Litres converted from round gallons are shown to four digits, since the rest would be false precision. */
export function volumeFigure({ pool: { volumeL }, units }: Setting): Figure {
  const roundGallons = Math.round(volumeL / LITRES_PER.gal / 50) * 50;
  const shown = Math.abs(roundGallons * LITRES_PER.gal - volumeL) <= 0.5 ? Number(volumeL.toPrecision(4)) : volumeL;
  return {
    value: `${formatNumber(shown)} L`,
    label: units === "us" ? `your ${formatVolume(volumeL, units)}` : "your water",
  };
}

function basisInWords(basis: TargetBasis): string {
  if (basis.kind === "share_of_cya") return `Stabilizer (CYA) ${formatNumber(basis.cya, 1)} × ${basis.share}`;
  return {
    usual: "The usual aim for this water",
    own: "Set by you",
    floor: "The least that this water needs",
    cell: "Your salt cell’s level",
    asked: "The level that you asked for",
    held_for_ph: "As far as is safe for pH",
    soak: "What bathers use up",
  }[basis.kind];
}

function sourceInWords(reading: ReadingKey, value: number, source?: KnownReading): { label: string; detail: string } {
  if (!source) return { label: "Starting from", detail: "The level that you gave" };
  const measured = formatReading(reading, source.measured);
  // A step is read hours after it is worded, so only an age in days stays true.
  const when = source.ageMs < DAY_MS ? "in your latest test" : formatAge(source.ageMs);
  if (measured === formatReading(reading, value)) return { label: "Your test", detail: `Measured ${when}` };
  return { label: "Your level", detail: `${measured} ${when}, adjusted for what goes in or out` };
}

interface Sum extends Pick<Explanation, "lead" | "inputs"> {
  level: ReadingKey | "bromide";
  /** The figures whose product is the change in ppm. */
  change: Figure[];
}

function sumOf({ working, stock, exact, part }: Dosing, { pool }: Setting): Sum {
  switch (working.kind) {
    case "level": {
      const { reading, from, to, basis, source } = working;
      const rise = ppm(reading, to - from);
      const target = { label: "Your target", detail: basisInWords(basis), value: ppm(reading, to) };
      const start = { ...sourceInWords(reading, from, source), value: `− ${ppm(reading, from)}` };
      const sum = { level: reading, change: [{ value: rise, label: "rise needed" }] };
      if (basis.kind === "soak")
        return { ...sum, lead: `This soak uses up about ${rise} of ${readingInWords(reading)}.`, inputs: [] };
      return { ...sum, lead: `Your ${readingInWords(reading)} needs to rise by ${rise}.`, inputs: [target, start] };
    }
    case "bank":
      return {
        level: "bromide",
        lead: "Fresh water needs a bank of bromide. Chlorine or shock then turns it into bromine, again and again.",
        inputs: [],
        change: [{ value: `${working.to} ppm`, label: "bromide bank" }],
      };
    case "feed": {
      const loss = ppm(working.reading, working.lossPerDay);
      const detail = working.learned ? "Learned from your tests" : "Typical for this kind of water";
      return {
        level: working.reading,
        lead: `Tablets dissolve slowly. They replace the ${readingInWords(working.reading)} that each day uses, and can’t raise it quickly.`,
        inputs: [{ label: "Used each day", detail, value: loss }],
        change: [
          { value: ppm(working.reading, working.lossPerDay * working.days), label: `${working.days} days’ use` },
        ],
      };
    }
    case "ph": {
      const shift = riseFrom({ ...stock, amount: exact * part.of }, "ta", pool.volumeL);
      const size = `${formatSignificant(Math.abs(shift), 3)} ppm`;
      const [from, to] = [formatReading("ph", working.from), formatNumber(working.to, 2, 1)];
      const buffers = [
        { label: "Alkalinity (TA)", detail: "Resists any change in pH", level: working.ta },
        { label: "Stabilizer (CYA)", detail: "Resists it too", level: working.cya },
        { label: "Borate", detail: "Resists it strongly", level: working.borate },
      ].flatMap(({ level, ...row }) => (level >= 0.5 ? [{ ...row, value: `${formatNumber(level)} ppm` }] : []));
      return {
        level: "ta",
        lead: `In your water, taking pH from ${from} to ${to} means ${shift < 0 ? "removing" : "adding"} ${size} of alkalinity.`,
        inputs: [{ ...sourceInWords("ph", working.from, working.source), value: `pH ${from}` }, ...buffers],
        change: [{ value: size, label: "of alkalinity" }],
      };
    }
  }
}

/** Every dose is the same sum: the change in ppm times the litres, over what the product brings. */
export function explainDose(dose: Dosing, setting: Setting): Explanation {
  const { stock, exact, pourable, part } = dose;
  const { lead, inputs, level, change } = sumOf(dose, setting);
  const factor = Math.abs(riseFrom({ ...stock, amount: 1 }, level, 1)) / (stock.strengthPct * 10_000);
  const below = [
    { value: formatNumber(stock.strengthPct, 2), label: "% strength" },
    { value: formatNumber(Number((10_000 * factor).toPrecision(4))), label: "ppm in each 1%" },
    ...(part.of > 1 ? [{ value: `${part.of}`, label: "parts" }] : []),
  ];
  return {
    title: `Why ${formatPourable(pourable)}?`,
    lead,
    inputs,
    formula: { above: [...change, volumeFigure(setting)], below, result: formatMetric(stock.type, exact) },
    notes: whyNotes(dose, setting.pool),
  };
}

/** A step's Why? as plain text, for storage, export and the API. */
export function whyText({ why: { lead, inputs, formula, notes } }: Pick<Step, "why">): string {
  const product = (figures: Figure[]) => figures.map(({ value, label }) => `${value} (${label})`).join(" × ");
  return [
    lead,
    ...inputs.map(({ label, detail, value }) => `${label}: ${value.replace("− ", "")} (${detail}).`),
    ...(formula ? [`${product(formula.above)} ÷ [${product(formula.below)}] = ${formula.result}.`] : []),
    ...notes,
  ].join("\n");
}
