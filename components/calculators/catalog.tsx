import type { ComponentType } from "react";
import type { IconName } from "@/components/kit";
import { ShapeCalculator } from "@/components/pools/ShapeCalculator";
import type { PoolProfile, Situation } from "@/engine";
import { CellCalculator } from "./CellCalculator";
import { DoseCalculator } from "./DoseCalculator";
import { DrainCalculator } from "./DrainCalculator";
import { EffectsCalculator } from "./EffectsCalculator";
import { SaturationCalculator } from "./SaturationCalculator";
import { SoakCalculator } from "./SoakCalculator";

interface Calculator {
  title: string;
  detail: string;
  icon: IconName;
  Form: ComponentType<{ situation: Situation }>;
}

const VolumeCalculator: Calculator["Form"] = ({ situation }) => <ShapeCalculator units={situation.units} />;

export const CALCULATORS = {
  dose: {
    title: "Dose to a level",
    detail: "How much to add to reach a target",
    icon: "beaker-outline",
    Form: DoseCalculator,
  },
  soak: {
    title: "After a soak",
    detail: "Put back the sanitizer that people used up",
    icon: "people-outline",
    Form: SoakCalculator,
  },
  effects: {
    title: "Effects of adding",
    detail: "What an amount does to each reading",
    icon: "trending-up-outline",
    Form: EffectsCalculator,
  },
  drain: {
    title: "Drain and refill",
    detail: "Lower stabilizer, calcium or salt",
    icon: "swap-vertical-outline",
    Form: DrainCalculator,
  },
  cell: {
    title: "Salt cell setting",
    detail: "Output percent and pump hours",
    icon: "flash-outline",
    Form: CellCalculator,
  },
  saturation: {
    title: "Saturation index",
    detail: "Whether the water scales or corrodes",
    icon: "speedometer-outline",
    Form: SaturationCalculator,
  },
  volume: {
    title: "Volume",
    detail: "From a shape and its measurements",
    icon: "resize-outline",
    Form: VolumeCalculator,
  },
} satisfies Record<string, Calculator>;

export type CalculatorKind = keyof typeof CALCULATORS;

export const calculatorsFor = (pool: PoolProfile) =>
  (Object.keys(CALCULATORS) as CalculatorKind[]).filter((kind) => kind !== "soak" || pool.kind === "hottub");
