export const RADIUS = {
  sheet: 36,
  stepCard: 32,
  hero: 28,
  card: 24,
  bubble: 22,
  field: 18,
  smallField: 14,
  pill: 999,
} as const;

export const SPACE = {
  xs: 4,
  /** Between controls. */
  sm: 8,
  /** Between cards. */
  md: 12,
  /** At a screen's sides and inside cards. */
  lg: 16,
  xl: 20,
  xxl: 32,
} as const;

export const SIZE = {
  /** The least that a wet thumb can hit. */
  target: 48,
  /** A main button or a field. */
  control: 56,
  row: 64,
  tabBar: 66,
  /** The outline of a field or button. */
  outline: 1.5,
  /** The widest that content gets on a tablet. */
  column: 520,
} as const;

/** In milliseconds. */
export const MOTION = { press: 100, change: 250, fill: 600, float: 3000 } as const;
