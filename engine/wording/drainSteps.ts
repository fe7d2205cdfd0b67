import { mostDrainedAtOnce } from "../planner/drains";
import type { Draining } from "../reasons";
import type { Setting } from "../situation";
import { LITRES_PER } from "../units";
import { formatNumber, formatReadingWithUnit, formatVolume, readingInWords } from "./numbers";
import { lines, type StepWords } from "./stepWords";

export function drainInWords(drain: Draining, { pool, units }: Setting): StepWords {
  const { reading, from, target, tapWater, totalShare, share, round } = drain;
  const level = (value: number) => formatReadingWithUnit(reading, value);
  const after = (rounds: number) => tapWater + (from - tapWater) * (1 - share) ** rounds;
  const percent = (part: number) => `${formatNumber(part * 100)}%`;
  const unitSize = units === "us" ? LITRES_PER.gal : 1;
  const roundLitres = Number(((pool.volumeL * share) / unitSize).toPrecision(2)) * unitSize;
  const isTub = pool.kind === "hottub";
  const staging = `This pool can lose ${percent(mostDrainedAtOnce(pool))} at a time at most, so it takes ${round.of} rounds of ${percent(share)}.`;
  const notes = {
    cya: "Above 100 ppm, stabilizer holds chlorine too tightly for more of it to help, so none is added until it is down. If you can’t drain yet, the dose calculator gives a holding dose.",
    ch: "Test your tap water’s calcium first. If it is as hard as the pool, a drain won’t help.",
    salt: "Too much salt corrodes metal and can shut the cell down.",
  };
  return {
    title: round.of > 1 ? `Drain and refill, round ${round.number} of ${round.of}` : "Drain and refill",
    amountText: share === 1 ? "All the water" : `${percent(share)} of the water`,
    drainShare: share,
    change: { reading, from: after(round.number - 1), to: after(round.number) },
    howTo: [
      ...lines("pump", isTub ? "Switch the power off at the breaker." : "Turn off the pump and heater."),
      ...lines("pour", `Drain about ${formatVolume(roundLitres, units)}, then refill at once.`),
      ...lines("time", "Run the pump for 2 hours to mix it."),
    ],
    safety: isTub
      ? "Never switch it on until it is full again."
      : `Never empty the pool, and don’t drain when the ground is wet.${pool.surface === "vinyl" ? " Keep a foot (30 cm) of water in the shallow end, and stop if the liner moves." : ""}`,
    why: {
      title: "Why drain?",
      lead: `Only fresh water lowers ${readingInWords(reading)}, so this is a ${share === 1 ? "full water change" : "partial drain"}.`,
      inputs: [
        { label: "Your level", detail: "Too high", value: level(from) },
        { label: "Your target", detail: "After the last round", value: level(target) },
        { label: "Tap water", detail: "What the refill brings", value: level(tapWater) },
      ],
      formula: {
        above: [{ value: level(from - target), label: "level minus target" }],
        below: [{ value: level(from - tapWater), label: "level minus tap water" }],
        result: percent(totalShare),
      },
      notes: round.of > 1 ? [staging, notes[reading]] : [notes[reading]],
    },
  };
}
