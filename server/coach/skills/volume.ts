import { METRES_PER_FOOT, SHAPES, VOLUME_LIMITS_L, formatNumber, formatVolume, poolVolume, type Units } from "@/engine";
import { matches } from "../language/patterns";
import type { Question } from "../question";

const INCHES = "in|inch|inches";
const LENGTH_UNITS = `ft|foot|feet|m|meter|meters|metre|metres|${INCHES}`;
const DEEPEST_M = 4;

/** The volume of "16 by 32, 3 to 7 ft deep". It says how it read the sizes, and nothing if they make no pool. */
export function describeMeasured({ words }: Question, units: Units): string | undefined {
  if (!matches(words, `# x|by|${LENGTH_UNITS}`)) return undefined;
  const isRound = matches(words, "circle, circular, diameter");
  const shape = SHAPES.find((name) => words.includes(name)) ?? (isRound ? "round" : "rectangle");
  const isInFeet =
    matches(words, "# ft|foot|feet") || (units === "us" && !matches(words, "# m|meter|meters|metre|metres"));
  const [metres, unit] = isInFeet ? [METRES_PER_FOOT, "ft"] : [1, "m"];
  const sizes = words.flatMap((word, at) => {
    const isInInches = matches(words.slice(at + 1, at + 3), `^ inch|inches, ^ in deep|$`);
    return /^\d/.test(word) ? Number(word.replace(",", ".")) * (isInInches ? METRES_PER_FOOT / 12 : metres) : [];
  });
  const sides = sizes.splice(0, shape === "round" ? 1 : 2);
  const [[lengthM, widthM], [shallowM, deepM]] = [sides, sizes];
  if (!lengthM || !shallowM || sizes.length > 2 || Math.max(...sizes) > Math.min(DEEPEST_M, ...sides)) return undefined;

  const litres = poolVolume({ shape, lengthM, widthM, shallowM, deepM });
  if (!(litres >= VOLUME_LIMITS_L.min && litres <= VOLUME_LIMITS_L.max)) return undefined;
  const show = (lengths: number[], joint: string) =>
    `${lengths.map((length) => formatNumber(length / metres, 1)).join(joint)} ${unit}`;
  const pool = `${show(sides, " × ")} ${shape === "rectangle" ? "rectangular" : shape} pool`;
  return `With water ${show(sizes, " to ")} deep, your ${pool} holds about ${formatVolume(litres, units)}.`;
}
