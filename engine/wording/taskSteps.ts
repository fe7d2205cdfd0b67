import { sanitizerReading } from "../pool";
import type { CellSetting, Task } from "../reasons";
import type { Setting } from "../situation";
import { formatNumber, formatReading, formatReadingWithUnit, plural, readingInWords } from "./numbers";
import { because, lines, type StepWords } from "./stepWords";
import { volumeFigure } from "./why";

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
