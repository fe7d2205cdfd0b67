import type { Suspicion } from "../knowledge/doubts";
import { READINGS } from "../readings";
import { formatAge, formatNumber, formatReading } from "./numbers";

export function suspicionInWords(suspicion: Suspicion): { title: string; text: string } {
  const { reading, value } = suspicion;
  switch (suspicion.kind) {
    case "grams_per_litre":
      return {
        title: `Did you mean ${formatNumber(suspicion.meant)} ppm?`,
        text: `${formatNumber(value, 2, 1)} g/L is ${formatNumber(suspicion.meant)} ppm, and salt is entered in ppm.`,
      };
    case "fahrenheit":
      return {
        title: `Did you mean ${formatNumber(value, 1)} °F?`,
        text: `${formatNumber(value, 1)} °C would scald. ${formatNumber(value, 1)} °F is ${formatNumber(suspicion.meant)} °C.`,
      };
    case "sudden_change":
      return {
        title: `Is ${formatReading(reading, value)} right?`,
        text: `${READINGS[reading].shortName} should be near ${formatReading(reading, suspicion.expected)} ppm, going by your test ${formatAge(suspicion.ageMs)}. It doesn’t ${value < suspicion.expected ? "fall that far without a drain" : "rise that far by itself"}.`,
      };
  }
}
