import type { PoolProfile } from "../pool";
import { READINGS } from "../readings";
import type { Finding } from "../reasons";
import type { Assessment } from "../results";
import { formatSpan, readingInWords } from "./numbers";
import { everydayName } from "./waits";

type Verdict = Pick<Assessment, "status" | "swim" | "verdict" | "reason">;

function reasonFor(finding: Finding): string {
  switch (finding.kind) {
    case "no_test":
      return "Enter a test to see how the water is.";
    case "rescue":
      return "An algae rescue is running.";
    case "unsafe":
      return finding.reading === "tempC"
        ? "The water is too hot."
        : `${READINGS[finding.reading].shortName} is too ${finding.level}.`;
    case "mixing":
      return `The ${everydayName(finding.product)} is still mixing in.`;
    case "untested":
      return `${READINGS[finding.reading].shortName} has not been tested.`;
    case "old":
      return `Your ${readingInWords(finding.reading)} test is ${formatSpan(finding.ageMs)} old.`;
    case "treated":
      return `Check that ${readingInWords(finding.reading)} is back in range.`;
    case "forecast":
      return `Chlorine is likely too ${finding.level} by now.`;
    case "drifting":
      return finding.readings
        .slice(0, 2)
        .map(({ reading, level }) => `${READINGS[reading].shortName} is ${level}.`)
        .join(" ");
    case "in_range":
      return "All in range.";
  }
}

export function describeFinding(finding: Finding, pool: PoolProfile): Verdict {
  const reason = reasonFor(finding);
  const swim = pool.kind === "hottub" ? "soak" : "swim";
  const [stayOut, testFirst] = [`Don’t ${swim} just yet`, `Test before you ${swim}`];
  switch (finding.kind) {
    case "rescue":
    case "unsafe":
      return { status: "act_now", swim: "no", verdict: stayOut, reason };
    case "mixing":
      return { status: "attention", swim: "no", verdict: stayOut, reason };
    case "drifting":
      return { status: "attention", swim: "yes", verdict: `OK to ${swim}`, reason };
    case "in_range":
      return { status: "good", swim: "yes", verdict: `Good to ${swim}`, reason };
    default:
      return {
        status: finding.kind === "no_test" ? "no_test" : "attention",
        swim: "test_first",
        verdict: testFirst,
        reason,
      };
  }
}
