import { mostDrainedAtOnce } from "../planner/drains";
import { sanitizerReading } from "../pool";
import type { CellSetting, Draining, Task, Testing } from "../reasons";
import type { Explanation, HowToLine, Step } from "../results";
import type { Situation } from "../situation";
import { suspicionInWords } from "./doubts";
import {
  formatNumber,
  formatReading,
  formatReadingWithUnit,
  formatSpan,
  formatVolume,
  listInWords,
  plural,
  readingInWords,
} from "./numbers";
import { volumeFigure } from "./why";

// The steps that add no product.

type Setting = Pick<Situation, "pool" | "units">;
export type StepWords = Pick<Step, "title" | "howTo" | "why"> & Partial<Step>;

const lines = (topic: HowToLine["topic"], ...texts: string[]) => texts.map((text) => ({ topic, text }));
const because = (title: string, lead: string, ...notes: string[]): Explanation => {
  return { title, lead, inputs: [], formula: null, notes };
};

export function drainInWords(drain: Draining, { pool, units }: Setting): StepWords {
  const { reading, from, target, tapWater, totalShare, share, round } = drain;
  const level = (value: number) => formatReadingWithUnit(reading, value);
  const after = (rounds: number) => tapWater + (from - tapWater) * (1 - share) ** rounds;
  const percent = (part: number) => `${formatNumber(part * 100)}%`;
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
      ...lines(
        "pour",
        `Drain about ${formatVolume(Number((pool.volumeL * share).toPrecision(3)), units)}, then refill at once.`,
      ),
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

export function testInWords(test: Testing): StepWords {
  const names = listInWords(test.readings.map(readingInWords));
  const words = (title: string, lead: string, ...howTo: string[]): StepWords => {
    return { title, readings: test.readings, howTo: lines("test", ...howTo), why: because("Why test?", lead) };
  };
  const sample = "Take the sample elbow deep, away from the inlets.";
  switch (test.cause) {
    case "cya_unknown":
      return words(
        "Test CYA first",
        "How much chlorine is enough depends on the stabilizer (CYA), so test CYA first. If no stabilizer, tablets or dichlor ever went into this water, it is 0.",
        "Chlorine can’t be dosed until the stabilizer (CYA) is known.",
        "Use a kit or a strip, or take a sample to a pool store.",
      );
    case "cya_off_scale":
      return words(
        "Retest CYA, diluted",
        "Kits read stabilizer (CYA) only up to about 100 ppm. A diluted retest shows how many more rounds it takes.",
        "Dilute 1 part pool water with 3 parts tap water.",
        "Test that for CYA and multiply by 4. Test the rest undiluted.",
      );
    case "after_drain":
      return words(
        "Test the new water",
        `Fresh water changes everything, so retest ${names} before adding more.`,
        sample,
      );
    case "ph_off_scale":
      return words(
        `Retest ${names}`,
        "Your pH was at the end of what kits can show, so the next dose needs a retest.",
        sample,
      );
    case "contradiction":
      return words(
        `Retest ${names}`,
        "These readings contradict each other: no water this low in alkalinity can have that pH. Nothing is dosed from them until a retest.",
        "Rinse the vials, and check the reagents’ dates.",
        sample,
      );
    case "suspect":
      return words(
        `Retest ${names}`,
        `${suspicionInWords(test.suspicion).text} A retest that agrees will be dosed.`,
        sample,
      );
    case "old":
      return words(
        `Test ${test.readings.includes("cya") ? "stabilizer (CYA)" : names} again`,
        `Your last ${test.readings.includes("cya") ? "CYA test" : "test"} is ${formatSpan(test.ageMs)} old, and the water has moved on since.`,
        sample,
      );
    case "missing":
      return words(`Test ${names}`, `There is no reading for ${names} to dose from yet.`, sample);
  }
}

export const cellSettingInWords = ({ percent, hours }: CellSetting) => `${percent}% for ${plural(hours, "hour")}`;

function setCell(cell: CellSetting, setting: Setting): StepWords {
  const tooSmall = "Even at full output this cell falls short, so top up with liquid chlorine.";
  return {
    title: "Set the salt cell",
    amountText: cellSettingInWords(cell),
    howTo: [
      ...lines("pump", `Set the cell to ${cell.percent}% and run the pump ${plural(cell.hours, "hour")} a day.`),
      ...lines(
        "info",
        cell.enough ? "If it is already that high and chlorine still falls, go 10 points higher." : tooSmall,
      ),
    ],
    why: {
      ...because(
        `Why ${cell.percent}%?`,
        `The cell has to make about ${formatReadingWithUnit("fc", cell.needPerDay)} of chlorine a day.`,
        "It is rounded up to the next 5%. Sun and swimmers change the need, so test again in two days.",
      ),
      formula: {
        above: [{ value: formatReadingWithUnit("fc", cell.needPerDay), label: "each day" }, volumeFigure(setting)],
        below: [
          { value: `${formatNumber(cell.gramsPerHour * 10, 1)} mg`, label: "an hour at 1%" },
          { value: formatNumber(cell.hours, 1), label: "pump hours" },
        ],
        result: `${formatNumber(cell.exactPercent)}%`,
      },
    },
  };
}

function taskWords(task: Task, setting: Setting): StepWords {
  const { pool, units } = setting;
  const sanitizer = readingInWords(sanitizerReading(pool));
  switch (task.task) {
    case "set_cell":
      return setCell(task.setting, setting);
    case "cell_up":
      return {
        title: "Turn the salt cell up",
        howTo: lines("pump", "Raise its output by 10 points, or run the pump 2 hours longer."),
        why: because(
          "Why turn it up?",
          "Chlorine is under its target, so the cell is making less than the water uses.",
          "Add the cell’s rating under Equipment to get an exact percent and pump hours.",
        ),
      };
    case "cool":
      return {
        title: "Let the water cool",
        howTo: lines("info", "Turn the heater down and take the cover off."),
        safety: `Nobody goes in above ${formatReadingWithUnit("tempC", 40, units)}.`,
        why: because("Why cool it?", "Water this hot can cause fainting and heatstroke within minutes."),
      };
    case "aerate":
      return {
        title: "Aerate the water",
        howTo: [
          ...lines(
            "pump",
            pool.kind === "hottub"
              ? "Run the jets with the air on and the cover open."
              : "Point the inlets up to ripple the surface, or run a fountain.",
          ),
          ...lines("test", "Test again when pH nears 7.8, for the next round of acid."),
        ],
        why: because(
          "Why aerate?",
          `Alkalinity will be about ${formatReadingWithUnit("ta", task.ta)}, which keeps pushing pH up.`,
          "Air raises pH without adding alkalinity, and acid then lowers both. Each round wears the alkalinity down.",
        ),
      };
    case "air_out":
      return {
        title: "Clear the combined chlorine",
        howTo: [
          ...lines("pump", "Leave the cover off with the pump running, and keep chlorine at its target."),
          ...lines(
            "test",
            `Test tomorrow. If it is still over 0.5, ${pool.kind === "hottub" ? "change the water" : "shock it: the algae rescue burns it off"}.`,
          ),
        ],
        why: because(
          "Why clear it?",
          `Combined chlorine (CC) is ${formatReadingWithUnit("cc", task.cc)}. It is spent chlorine, which stings and smells. Sun, air and free chlorine break it down.`,
          ...(task.afterShock ? ["Non-chlorine shock reads as CC for a day or two, so this may be nothing."] : []),
        ),
      };
    case "let_fall":
      return {
        title: `Let ${sanitizer} fall`,
        howTo: [
          ...lines(
            "info",
            pool.sanitizer === "salt" ? "Turn the salt cell off." : "Add no more, and take out any tablets.",
          ),
          ...lines("time", `Leave the cover off. It takes about ${plural(Math.ceil(task.days), "day")}.`),
        ],
        safety: `Stay out until ${sanitizer} is ${formatReading("fc", task.ceiling)} or less.`,
        why: because(
          "Why wait?",
          `At ${formatReadingWithUnit("fc", task.from)}, ${sanitizer} is too high for skin and eyes. Sun and air use it up without any product.`,
        ),
      };
  }
}

export function taskInWords(task: Task, setting: Setting): StepWords {
  const words = taskWords(task, setting);
  const saltDissolving = "saltDissolving" in task && task.saltDissolving;
  return saltDissolving
    ? { ...words, safety: "Leave the cell off until the salt has had 24 hours to dissolve." }
    : words;
}
