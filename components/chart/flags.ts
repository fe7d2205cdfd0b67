import { scaleLinear } from "d3-scale";
import type { TrendPoint } from "@/services/history/trend";
import { DIGIT_WIDTH, PLOT_BOTTOM, PLOT_TOP, type Dot, type Plot } from "./plot";

/** The word beside a point that is out of range. */
export interface Flag {
  point: TrendPoint;
  text: string;
  left: number;
  top: number;
  width: number;
  /** It had no clear place, so it needs a ground of its own. */
  overLine?: boolean;
}

export const FLAG_HEIGHT = 16;
const GAP = 9;

const excess = ({ point: { value, range } }: Dot) => Math.max(range.min - value, value - range.max);

/** To the left of the dot, to its right, then on the side away from the band. */
function placesAround({ point, x, y }: Dot, text: string, plot: Plot): Flag[] {
  const width = text.length * DIGIT_WIDTH;
  const beside = Math.min(Math.max(y - FLAG_HEIGHT / 2, PLOT_TOP - 4), PLOT_BOTTOM - FLAG_HEIGHT);
  const centered = Math.min(Math.max(x - width / 2, plot.left), plot.right - width);
  return [
    { left: x - GAP - width, top: beside },
    { left: x + GAP, top: beside },
    { left: centered, top: point.level === "low" ? y + GAP : y - GAP - FLAG_HEIGHT },
  ]
    .filter(({ left }) => left >= plot.left && left + width <= plot.right)
    .filter(({ top }) => top >= PLOT_TOP - 4 && top + FLAG_HEIGHT <= PLOT_BOTTOM)
    .map((place) => ({ point, text, width, ...place }));
}

const overlap = (a: Flag, b: Flag) =>
  a.left < b.left + b.width + GAP && b.left < a.left + a.width + GAP && Math.abs(a.top - b.top) < FLAG_HEIGHT;

/** A word for each point out of range that has room for one. The lowest, highest and newest always get theirs. */
export function placeFlags(plot: Plot, textsOf: (point: TrendPoint) => string[]): Flag[] {
  const { dots } = plot;
  const lineAt = scaleLinear(
    dots.map(({ x }) => x),
    dots.map(({ y }) => y),
  );
  const isOnLine = (x: number) => dots.some((dot) => dot.x < x) && dots.some((dot) => dot.x > x);

  function hidesLine({ left, top, width }: Flag): boolean {
    const heights = [
      ...[left, left + width].filter(isOnLine).map((x) => lineAt(x)),
      ...dots.filter(({ x }) => x >= left - 4 && x <= left + width + 4).map(({ y }) => y),
    ];
    return Math.min(...heights) < top + FLAG_HEIGHT + 2 && Math.max(...heights) > top - 2;
  }

  const outside = dots.filter(({ point }) => point.level !== "ok");
  const newest = outside.at(-1);
  const flags: Flag[] = [];
  for (const dot of outside.sort((a, b) => excess(b) - excess(a))) {
    const mustShow = dot === newest || flags.every(({ point }) => point.level !== dot.point.level);
    if (plot.crowded && !mustShow) continue;
    const places = textsOf(dot.point)
      .flatMap((text) => placesAround(dot, text, plot))
      .filter((place) => !flags.some((flag) => overlap(flag, place)));
    const clear = places.find((place) => !hidesLine(place));
    if (clear) flags.push(clear);
    else if (mustShow && places[0]) flags.push({ ...places[0], overLine: true });
  }
  return flags;
}
