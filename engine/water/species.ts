import { MG_PER_MOLE, type Constants } from "./constants";
import type { Water } from "./water";

// How each family of dissolved species splits at a hydrogen activity `h`. Amounts here are moles a litre.

/** Carbon dioxide, bicarbonate and carbonate, some of the last paired with calcium. */
export function carbonateSpecies(water: Water, k: Constants, h: number) {
  const carbon = water.carbon / MG_PER_MOLE.carbon;
  const bicarbonate = k.carbonicAcid / h / k.singleActivity;
  const carbonateActivity = (k.carbonicAcid * k.bicarbonate) / (h * h);
  const carbonate = carbonateActivity / k.doubleActivity;
  const unpaired = 1 + bicarbonate + carbonate;

  const carbonatePull = (k.calciumCarbonatePair * carbonateActivity * Math.max(0, carbon)) / unpaired;
  const sulfatePull = (k.calciumSulfatePair * k.doubleActivity * water.sulfate) / MG_PER_MOLE.sulfate;
  const calciumActivity = water.ch / MG_PER_MOLE.ch / (1 / k.doubleActivity + carbonatePull + sulfatePull);
  const paired = k.calciumCarbonatePair * calciumActivity * carbonateActivity;

  const carbonDioxide = carbon / (unpaired + paired);
  return {
    alkalinity: carbonDioxide * (bicarbonate + 2 * (carbonate + paired)),
    calciteProduct: calciumActivity * carbonateActivity * carbonDioxide,
  };
}

/** Chlorine and stabilizer are solved together, since the stabilizer holds most of the chlorine. */
function chlorineAlkalinity(water: Water, k: Constants, h: number): number {
  const chlorine = water.fc / MG_PER_MOLE.fc;
  const stabilizer = water.cya / MG_PER_MOLE.cya;
  const hypochlorite = k.hypochlorousAcid / h / k.singleActivity;
  const anion = 1 / k.singleActivity;

  // The forms with no, one and two chlorine atoms, relative to H2Cy- and to each HOCl that they hold.
  const bareDouble = k.cyanurate / h / k.doubleActivity;
  const monoDouble = k.monochloroAnion / h / k.doubleActivity;
  const monoBinding = 1 / k.monochloroRelease;
  const diBinding = monoBinding / k.dichloroRelease;
  const bare = h / k.cyanuricAcid + anion + bareDouble;
  const mono = (h / k.monochloroAcid + anion + monoDouble) * monoBinding;
  const di = (h / k.dichloroAcid + anion) * diBinding;

  // Newton's method on the chlorine balance; it is concave in HOCl, so the steps climb steadily from zero.
  let hocl = 0;
  for (let round = 0; round < 30; round++) {
    const forms = bare + hocl * (mono + hocl * di);
    const growth = mono + 2 * hocl * di;
    const shortfall = chlorine - hocl * (1 + hypochlorite) - (stabilizer * hocl * growth) / forms;
    if (Math.abs(shortfall) <= chlorine * 1e-6) break;
    const heldSlope = ((mono + 4 * hocl * di) * forms - hocl * growth * growth) / (forms * forms);
    hocl += shortfall / (1 + hypochlorite + stabilizer * heldSlope);
  }

  const charges = anion + 2 * bareDouble + hocl * ((anion + 2 * monoDouble) * monoBinding + hocl * anion * diBinding);
  return hocl * hypochlorite + (stabilizer * charges) / (bare + hocl * (mono + hocl * di));
}

/** The total alkalinity, in ppm, that the water's contents would show at this pH. */
export function alkalinityAt(water: Water, k: Constants, ph: number): number {
  const h = 10 ** -ph;
  const ionized = (acid: number) => acid / (acid + h * k.singleActivity);
  const equivalents =
    carbonateSpecies(water, k, h).alkalinity +
    chlorineAlkalinity(water, k, h) +
    (water.borate / MG_PER_MOLE.borate) * ionized(k.boricAcid) +
    (water.br / MG_PER_MOLE.br) * ionized(k.hypobromousAcid) +
    (k.water / h - h) / k.singleActivity;
  return equivalents * MG_PER_MOLE.ta;
}
