// A second, simpler chemistry that shares no code with the engine, to judge its plans by.

// Settled ppm from 1 g or 1 mL in 1,000 L, at the strength given first.
const SETTLED = {
  liquid_chlorine: [10, { fc: 0.1, salt: 0.165 }],
  dichlor: [56, { fc: 0.56, ta: -0.198, cya: 0.51, salt: 0.462 }],
  cal_hypo: [65, { fc: 0.65, ch: 0.459, salt: 0.536 }],
  muriatic_acid: [31.45, { ta: -0.499, salt: 0.583 }],
  dry_acid: [93.2, { ta: -0.388 }],
  baking_soda: [100, { ta: 0.596, carbon: 1 / 84_007 }],
  soda_ash: [100, { ta: 0.944, carbon: 1 / 105_989 }],
  borax: [100, { ta: 0.262, borate: 0.113 }],
  calcium_chloride: [100, { ch: 0.902, salt: 1.053 }],
  cya: [100, { cya: 1 }],
  salt: [100, { salt: 1 }],
  sodium_bromide: [99, {}],
  mps: [43, { fc: 0.2, ta: -0.212 }],
};

/** At a pH: the alkalinity of each mole of carbon, and that of the stabilizer, borate and tested chlorine. */
function alkalinityParts({ ta, ch, salt, cya, borate, tempC, testedFc }, ph) {
  const t = tempC + 273.15;
  const strength = (1.5 * ch + Math.max(0, ta)) / 50_044 + Math.max(0, salt - 1.168 * ch) / 58_443;
  const f = (0.51 * Math.sqrt(strength)) / (1 + 1.7 * Math.sqrt(strength));
  const pK1 = 356.3094 + 0.06091964 * t - 21834.37 / t - 126.8339 * Math.log10(t) + 1684915 / t ** 2;
  const pK2 = 107.8871 + 0.03252849 * t - 5151.79 / t - 38.92561 * Math.log10(t) + 563713.9 / t ** 2;
  const ionized = (pK) => 1 / (1 + 10 ** (pK - f - ph));
  const [acid, carbonate] = [10 ** (pK1 - f - ph), 10 ** (ph - pK2 + 3 * f)];
  // Stabilizer is taken to bind nine tenths of the chlorine that it can, as a fully ionized form.
  const bound = 0.9 * Math.min(0.706 * testedFc, 0.3877 * cya);
  const chlorine = bound + (0.706 * testedFc - bound) * ionized(3000 / t - 10.0686 + 0.0253 * t);
  const stabilizer = (0.3877 * cya - bound) * ionized(1743 / t + 1.12);
  return {
    perCarbon: (50_044 * (1 + 2 * carbonate)) / (acid + 1 + carbonate),
    other: chlorine + stabilizer + 4.629 * borate * ionized(9.24 + 704.6 * (1 / t - 1 / 298.15)),
  };
}

export function referenceWater(readings) {
  const water = { ...readings, testedFc: readings.fc };
  const { perCarbon, other } = alkalinityParts(water, readings.ph);
  return { ...water, carbon: (readings.ta - other) / perCarbon };
}

export function pour(water, { product, strengthPct, amount }, volumeL) {
  const [atPct, effects] = SETTLED[product];
  const next = { ...water };
  for (const [key, ppm] of Object.entries(effects)) next[key] += (ppm * amount * 1e6 * strengthPct) / atPct / volumeL;
  let [low, high] = [3, 11];
  while (high - low > 1e-5) {
    next.ph = (low + high) / 2;
    const { perCarbon, other } = alkalinityParts(next, next.ph);
    if (next.carbon * perCarbon + other < next.ta) low = next.ph;
    else high = next.ph;
  }
  return next;
}
