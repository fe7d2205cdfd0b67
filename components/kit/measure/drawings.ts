import type { Measure } from "@/engine";

export interface Drawing {
  width: number;
  height: number;
  stroke: number;
  /** The outline that holds the product. */
  body: string;
  /** The product's level when there is none, and when the vessel is full. */
  empty: number;
  full: number;
  /** The height of the waves on its surface. */
  swell: number;
  /** Outlined parts behind the body. */
  base?: string;
  /** Solid parts. */
  cap?: string;
  /** Lines as heavy as the outline. */
  handle?: string;
  /** Lighter lines. */
  marks?: string;
  /** Bubbles or grains, as x, y and radius. */
  specks?: [number, number, number][];
}

// prettier-ignore
export const DRAWINGS: Record<Measure["vessel"], Drawing> = {
  jug: {
    width: 104,
    height: 158,
    stroke: 4,
    body: "M27 20H51V25C51 28 53 30 57 30H76C91 30 100 40 100 55V136C100 146 94 152 84 152H20C10 152 4 146 4 136V68C4 52 14 42 23 34C26 31 27 29 27 25ZM72 45H77C83 45 86 49 86 55V70C86 74 83 77 79 77C75 77 73 74 72 70C71 63 69 57 66 52C64 48 67 45 72 45Z",
    empty: 152,
    full: 40,
    swell: 5,
    cap: "M27 5H51Q56 5 56 10V16Q56 21 51 21H27Q22 21 22 16V10Q22 5 27 5Z",
    marks: "M5 124h11M5 96h19M5 68h11",
    specks: [[74, 118, 4.5], [62, 133, 3], [80, 136, 2]],
  },
  cup: {
    width: 60,
    height: 64,
    stroke: 2.8,
    body: "M4 5H46L42 53Q41.5 59 35 59H17Q10.5 59 10 53L7.5 14Z",
    empty: 59,
    full: 14,
    swell: 0,
    handle: "M45.5 15H50Q56 15 56 22V30Q56 40 43.5 42",
    marks: "M9 25h6M9.5 36.5h10M10 48h6",
  },
  spoon: {
    width: 36,
    height: 72,
    stroke: 2.8,
    body: "M18 3C27 3 33 12 33 21C33 30 27 37 18 37C9 37 3 30 3 21C3 12 9 3 18 3Z",
    empty: 37,
    full: 3,
    swell: 0,
    base: "M15 35H21L22.5 64Q22.5 69 18 69Q13.5 69 13.5 64Z",
    specks: [[22, 28, 1.6], [15, 31, 1.1]],
  },
  bag: {
    width: 104,
    height: 136,
    stroke: 5,
    body: "M36 34H68C86 48 98 72 98 100C98 111 96 118 100 128Q101 132 96 131Q52 135 8 131Q3 132 4 128C8 118 6 111 6 100C6 72 18 48 36 34Z",
    empty: 133,
    full: 46,
    swell: 3,
    base: "M39 30L27 9Q26 5 31 6L42 9L52 4L62 9L73 6Q78 5 77 9L65 30Z",
    cap: "M36 27H68A5 5 0 0 1 68 37H36A5 5 0 0 1 36 27Z",
    specks: [[72, 112, 2.5], [60, 121, 2], [82, 121, 2], [80, 100, 2]],
  },
  scale: {
    width: 96,
    height: 96,
    stroke: 3.4,
    body: "M18 32C28 28 36 8 48 8C60 8 68 28 78 32Z",
    empty: 32,
    full: 4,
    swell: 0,
    base: "M5 32H91C88 44 78 50 66 50H30C18 50 8 44 5 32ZM26 57H70Q76 57 77 63L81 85Q82 92 75 92H21Q14 92 15 85L19 63Q20 57 26 57Z",
    cap: "M40 50H56V57H40Z",
    marks: "M34 82A14 14 0 0 1 62 82M48 82l6-8",
    specks: [[50, 18, 1.8], [43, 25, 1.4], [57, 26, 1.4]],
  },
  tablet: {
    width: 64,
    height: 64,
    stroke: 2.8,
    body: "M3 32A29 29 0 1 0 61 32A29 29 0 1 0 3 32Z",
    empty: 61,
    full: 3,
    swell: 0,
    marks: "M11 32A21 21 0 1 0 53 32A21 21 0 1 0 11 32Z",
    specks: [[39, 40, 2.2], [31, 45, 1.4]],
  },
};
