import type { Water } from "./water";

/** Milligrams in a mole, or in an equivalent of alkalinity. */
export const MG_PER_MOLE = {
  ta: 50_043.5,
  carbon: 12_011,
  ch: 100_087,
  cya: 129_074,
  fc: 70_906,
  br: 159_808,
  bromide: 79_904,
  borate: 10_811,
  salt: 58_443,
  sulfate: 96_060,
} as const;

/** Sodium closes the charge balance or, where calcium outweighs the anions, chloride does. */
function ionicStrength(water: Water): number {
  const calcium = water.ch / MG_PER_MOLE.ch;
  const sulfate = water.sulfate / MG_PER_MOLE.sulfate;
  const singleAnions =
    Math.max(0, water.ta) / MG_PER_MOLE.ta + water.salt / MG_PER_MOLE.salt + water.bromide / MG_PER_MOLE.bromide;
  const balancing = Math.abs(singleAnions + 2 * sulfate - 2 * calcium);
  return (4 * calcium + 4 * sulfate + singleAnions + balancing) / 2;
}

/** Equilibrium constants at the water's temperature, and its activity coefficients. Sources: docs/chemistry.md. */
export function constantsFor(water: Water) {
  const kelvin = water.tempC + 273.15;
  const logKelvin = Math.log10(kelvin);
  const fromPk = (pK: number) => 10 ** -pK;
  const fitted = (a: number, b: number, c: number, d: number, e = 0) =>
    fromPk(a + b * kelvin + c / kelvin + d * logKelvin + e / kelvin ** 2);

  const rootStrength = Math.sqrt(ionicStrength(water));
  const singleActivity = fromPk((0.51 * rootStrength) / (1 + 1.7 * rootStrength));

  return {
    singleActivity,
    doubleActivity: singleActivity ** 4,
    water: fitted(-6.0875, 0.01706, 4470.99, 0),
    carbonicAcid: fitted(356.3094, 0.06091964, -21834.37, -126.8339, 1684915),
    bicarbonate: fitted(107.8871, 0.03252849, -5151.79, -38.92561, 563713.9),
    calcite: fitted(67.87, 0.051813, 0, -30.25746),
    calciumCarbonatePair: fitted(1228.732, 0.29944, -35512.75, -485.818),
    calciumSulfatePair: 10 ** 2.25,
    boricAcid: fromPk(9.24 + 704.6 * (1 / kelvin - 1 / 298.15)),
    hypochlorousAcid: fitted(-10.0686, 0.0253, 3000, 0),
    hypobromousAcid: fromPk(8.65),
    cyanuricAcid: fitted(1.12, 0, 1743, 0),
    cyanurate: fromPk(11.4),
    monochloroAcid: fromPk(5.33),
    monochloroAnion: fromPk(10.12),
    monochloroRelease: fitted(-1.65, 0, 2229, 0),
    dichloroAcid: fromPk(3.75),
    dichloroRelease: fitted(-2.15, 0, 2028, 0),
  };
}

export type Constants = ReturnType<typeof constantsFor>;
