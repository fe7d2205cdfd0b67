import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import {
  formatNumber,
  formatReadingWithUnit,
  overnightAllowance,
  readingInWords,
  rescueLevel,
  sanitizerReading,
  type HowToLine,
  type Sanitizer,
  type Step,
} from "@/engine";
import { plainStep } from "../plan/steps";
import { NO_SWIMMING, formatWhen } from "../plan/wording";
import type { Water } from "../water/current";
import { RESCUE_STAGES, type Rescue, type RescueStage } from "./state";

export const stageNumber = (stage: RescueStage) => RESCUE_STAGES.indexOf(stage) + 1;

export const rescueDay = ({ events }: Rescue, now: string) =>
  differenceInCalendarDays(now, events.at(-1)?.at ?? now) + 1;

/** Each stage's name, and what it comes to in a line. */
export function stageNames({
  situation: { pool },
  assessment,
}: Water): Record<RescueStage, { title: string; detail: string }> {
  const sanitizer = readingInWords(sanitizerReading(pool));
  const ppm = rescueLevel(pool, assessment.readings.cya?.value);
  const level = ppm === null ? "the rescue level" : `${formatNumber(ppm, 1)} ppm`;
  return {
    brush: { title: "Brush walls and floor", detail: "Break up the algae first" },
    raise: { title: `Raise ${sanitizer}`, detail: `Up to ${level}, from a fresh test` },
    hold: { title: `Hold at ${level}`, detail: "Test every 12 hours and top up" },
    night: { title: "Overnight test", detail: `Pass if ${sanitizer} drops ${overnightAllowance(pool)} ppm or less` },
    finish: { title: "Finish", detail: `Let ${sanitizer} fall back to normal` },
  };
}

const line = (topic: HowToLine["topic"], text: string): HowToLine => ({ topic, text });
const safety = NO_SWIMMING;

const NIGHT_PAUSE: Record<Sanitizer, string> = {
  liquid: "Keep the pump running.",
  tablet: "Take the tablets out, and keep the pump running.",
  salt: "Turn the salt cell off, and keep the pump running.",
  bromine: "Take the floater out, and keep the pump running.",
};

function nightStep({ situation: { pool, now }, rescue }: Water): Step {
  const reading = sanitizerReading(pool);
  const name = readingInWords(reading);
  const why = `In the dark, only something alive uses up ${name}. If the night takes ${overnightAllowance(pool)} ppm or less, the algae is dead.`;
  const evening = rescue?.night?.evening;
  if (!evening) {
    const howTo = [
      line("pump", NIGHT_PAUSE[pool.sanitizer]),
      line("test", `Test ${name} after sunset, once any top-up has mixed in.`),
    ];
    return plainStep({ title: "Test after sunset", howTo, safety }, why);
  }
  const howTo = [
    line(
      "info",
      `Evening test: ${formatReadingWithUnit(reading, evening[reading] ?? 0)}, ${formatWhen(evening.takenAt, now)}.`,
    ),
    line("pour", "Add nothing overnight."),
    line("test", `Test ${reading === "fc" ? "free and combined chlorine" : name} before the sun is on the water.`),
  ];
  return plainStep({ title: "Test before sunrise", howTo, safety }, why);
}

/** What a stage asks of the owner while there is nothing to pour. */
export function stageStep(stage: RescueStage, water: Water): Step {
  const name = readingInWords(sanitizerReading(water.situation.pool));
  const { title } = stageNames(water)[stage];
  switch (stage) {
    case "brush": {
      const howTo = [
        line("info", "Net out leaves and empty the baskets."),
        line("pour", "Brush every wall, step and corner."),
        line("pump", "Clean the filter. Run the pump nonstop."),
      ];
      return plainStep(
        { title, howTo, safety },
        `Algae hides under a film of slime. Brushing breaks it, so that ${name} can get in.`,
      );
    }
    case "raise":
      return plainStep(
        {
          title: "Test the water",
          howTo: [
            line("test", name === "bromine" ? "Test bromine and pH." : "Test chlorine, pH and stabilizer (CYA)."),
          ],
          safety,
        },
        "The rescue dose is worked out from a test that is under a day old.",
      );
    case "hold": {
      const howTo = [
        line("test", "Test and top up, morning and evening."),
        line("pump", "Brush daily, and keep the filter clean."),
        line("time", "When the water is clear, test overnight."),
      ];
      return plainStep(
        { title, howTo, safety },
        `Dying algae uses up ${name} fast. Each time the level sags, what is left grows back.`,
      );
    }
    case "night":
      return nightStep(water);
    case "finish":
      return plainStep(
        { title: "Nearly there", safety },
        "Algae that survives comes back within days, so a rescue ends only when every sign agrees.",
        `Afterward, let ${name} fall by itself, and test before you swim.`,
      );
  }
}
