import type { Testing } from "../reasons";
import { suspicionInWords } from "./doubts";
import { formatSpan, listInWords, readingInWords } from "./numbers";
import { because, lines, type StepWords } from "./stepWords";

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
    case "overshot":
      return words(`Retest ${names}`, "What was added may have taken pH too far. Retest before correcting it.", sample);
    case "contradiction":
      return words(
        `Retest ${names}`,
        "These readings contradict each other: no water this low in alkalinity can have that pH. pH is not dosed until a retest agrees.",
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
