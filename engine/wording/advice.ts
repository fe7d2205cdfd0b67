import { CYA_LIMIT } from "../ranges";
import { READINGS } from "../readings";
import type { Note } from "../reasons";
import type { Advice } from "../results";
import { COLD_WATER_C } from "../sanitizers/salt";
import type { Situation } from "../situation";
import { formatPourable, productName } from "./amounts";
import { formatNumber, formatReadingWithUnit, formatRoughDate, listInWords, plural, readingInWords } from "./numbers";
import { cellSettingInWords } from "./taskSteps";

const WHEN_HIGH = {
  cya: "More stabilizer needs more chlorine. Tablets and dichlor keep adding to it, while liquid chlorine adds none.",
  br: "Close the floater’s vents a little, and let it drift down.",
  borate: "Add no more borax. It falls as water is replaced.",
};

const RESCUE_PAUSE = {
  liquid: "",
  tablet: " Take the tablets out until it ends.",
  salt: " Turn the salt cell off until it ends.",
  bromine: " Take the floater out until it ends.",
};

const advise = (title: string, text: string): Advice => ({ title, text });

export function describeNote(note: Note, { pool, units }: Situation): Advice {
  switch (note.kind) {
    case "ph_unreliable":
      return advise(
        "No acid for now",
        "With this much sanitizer, pH tests read falsely high. Test pH again once it has fallen.",
      );
    case "stabilizer_dissolving":
      return advise(
        "Stabilizer is still dissolving",
        "It is counted as added, though a test may not show it for a week.",
      );
    case "stabilizer_postponed":
      return advise("Stabilizer can wait", "It is low, but adding any now would sink pH. A later plan will add it.");
    case "no_tablets_in_tub":
      return advise(
        "No chlorine tablets in a hot tub",
        "They are far too strong and acid for so little water. Use dichlor or liquid chlorine.",
      );
    case "tablets_too_strong":
      return advise("Skip the tablets", "Even one is too much for so little water. Dose by hand after each test.");
    case "stop_tablets":
      return advise(
        "Stop using tablets",
        `Stabilizer (CYA) is ${formatReadingWithUnit("cya", note.cya)}, and more tablets would take it past ${CYA_LIMIT}. Use liquid chlorine, or replace some water.`,
      );
    case "cold_cell":
      return advise(
        "Too cold for the salt cell",
        `Most cells stop in cold water, below about ${formatReadingWithUnit("tempC", COLD_WATER_C, units)}. Use liquid chlorine until it warms up.`,
      );
    case "rescue_routine":
      return advise(
        "Hold the level",
        `Test and top up at least twice a day, and every few hours on the first. Run the pump day and night.${RESCUE_PAUSE[pool.sanitizer]}`,
      );
    case "costly_rescue":
      return advise(
        "A partial drain would help",
        `With stabilizer at ${formatReadingWithUnit("cya", note.cya)}, a rescue takes a lot of chlorine. Replacing some water first is cheaper.`,
      );
    case "floater":
      return advise(
        "Keep the floater going",
        "Bromine tablets hold the level between soaks. Refill it before they run out.",
      );
    case "untested":
      return advise(
        `Test ${listInWords(note.readings.map(readingInWords))} too`,
        "A plan can correct only what has been tested lately.",
      );
    case "high":
      return advise(
        `${READINGS[note.reading].shortName} is high at ${formatReadingWithUnit(note.reading, note.value)}`,
        WHEN_HIGH[note.reading],
      );
    case "saturation":
      return note.index > 0
        ? advise(
            "This water can form scale",
            `Its saturation index (CSI) will be +${formatNumber(note.index, 1)}. Keep pH and alkalinity low in their ranges.`,
          )
        : advise(
            "This water can etch plaster",
            `Its saturation index (CSI) will be −${formatNumber(-note.index, 1)}. Keep pH and calcium high in their ranges.`,
          );
    case "outlook": {
      const when = note.days < 1.5 ? "by tomorrow" : `in about ${plural(Math.round(note.days), "day")}`;
      const loss = `${note.learned ? "Your water loses" : "Water typically loses"} about ${formatReadingWithUnit("fc", note.lossPerDay)} a day`;
      return advise(
        `Top up ${when}`,
        `${loss}, so chlorine will be under the minimum ${when}. Your minimum is ${formatReadingWithUnit("fc", note.minimum)}.`,
      );
    }
    case "feeding":
      return advise(
        "Your tablets are still working",
        `They should last about ${plural(Math.round(note.daysLeft), "more day")}, so add none now.`,
      );
    case "cya_creep": {
      const dates = note.passes.map(
        ({ level, at }) =>
          `${level === CYA_LIMIT ? `its limit of ${level}, which takes a drain,` : `${level}, the top of its range,`} around ${formatRoughDate(at)}`,
      );
      return advise(
        "Tablets keep adding stabilizer",
        `They add about ${formatReadingWithUnit("cya", note.perWeek)} of CYA a week. It will pass ${listInWords(dates)}.`,
      );
    }
    case "cell":
      return advise(
        "Salt cell",
        `About ${cellSettingInWords(note.setting)} a day replaces a typical day’s chlorine. If the level is steady, leave it as it is.`,
      );
    case "after_soak":
      return advise(
        "After each soak",
        `After 15 minutes for two people, add ${formatPourable(note.dose.pourable)} of ${productName(note.dose.stock.type)} and leave the cover open for half an hour. Calculators has the dose for other soaks.`,
      );
    case "water_change":
      if (note.overdue)
        return advise(
          "Time to change the water",
          "It is over three months old. Drain, rinse and refill, then log the refill.",
        );
      return advise(
        "Next water change",
        note.dueAt === null
          ? "Change the water every three months. Log a refill, and the date will show here."
          : `Change the water around ${formatRoughDate(note.dueAt)}.`,
      );
  }
}
