import { object, type InferType } from "yup";
import { afterSoakDose, type Situation } from "@/engine";
import { typedNumber } from "@/records/typedNumber";
import { rulesFor } from "../pools/quantity";
import type { Outcome } from "./levels";

export const soakForm = object({
  people: typedNumber(rulesFor("People", { min: 1, max: 12 }, "")),
  minutes: typedNumber(rulesFor("Time", { min: 5, max: 240 }, "min")),
});

type SoakValues = InferType<typeof soakForm>;

export const USUAL_SOAK: SoakValues = { people: 2, minutes: 20 };

export const soakOutcome = (situation: Situation, { people, minutes }: SoakValues): Outcome | null =>
  people === null || minutes === null ? null : { steps: afterSoakDose(situation, { people, minutes }) };
