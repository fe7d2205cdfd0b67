import type { PoolKind } from "./pool";
import { METRES_PER_FOOT, type Units } from "./units";
import { formatNumber } from "./wording/numbers";

export const SHAPES = ["rectangle", "round", "oval", "kidney"] as const;
export type Shape = (typeof SHAPES)[number];

export interface Dimensions {
  shape: Shape;
  /** A round pool's diameter. */
  lengthM: number;
  /** At the widest point. A round pool needs none. */
  widthM?: number;
  /** Water depths, not wall heights. */
  shallowM: number;
  deepM?: number;
}

function surfaceArea({ shape, lengthM, widthM = lengthM }: Dimensions): number {
  const circle = (diameter: number) => (Math.PI / 4) * diameter ** 2;
  const narrow = Math.min(lengthM, widthM);
  switch (shape) {
    case "rectangle":
      return lengthM * widthM;
    case "round":
      return circle(lengthM);
    case "oval": // Straight sides and half-round ends, as pools are built.
      return lengthM * widthM - narrow ** 2 + circle(narrow);
    case "kidney":
      return 0.8 * lengthM * widthM;
  }
}

/** Litres. */
export const poolVolume = (size: Dimensions) =>
  surfaceArea(size) * ((size.shallowM + (size.deepM ?? size.shallowM)) / 2) * 1000;

/** A volume as a size that an owner can hold against the real thing, so that a slipped digit or unit shows. */
export function describeVolume(litres: number, kind: PoolKind, units: Units): string {
  const [metresPerUnit, unit] = units === "us" ? [METRES_PER_FOOT, "ft"] : [1, "m"];
  const length = (metres: number) => formatNumber(metres / metresPerUnit, metres / metresPerUnit < 10 ? 1 : 0);
  const [tub, aboveGround, inGround] = units === "us" ? [2, 4, 5] : [0.6, 1.2, 1.5];
  const depth = metresPerUnit * (kind === "hottub" || litres < 4000 ? tub : litres < 45_000 ? aboveGround : inGround);
  const area = litres / 1000 / depth;
  const water = `with water ${length(depth)} ${unit} deep on average`;

  if (kind === "hottub") return `That’s a tub about ${length(Math.sqrt(area))} ${unit} square inside, ${water}.`;
  const [diameter, width] = [Math.sqrt((4 * area) / Math.PI), Math.sqrt(area / 2)];
  return `That’s a round pool about ${length(diameter)} ${unit} across, or one ${length(2 * width)} × ${length(width)} ${unit}, ${water}.`;
}
