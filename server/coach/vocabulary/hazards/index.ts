import { CHEMICAL_HAZARDS } from "./chemicals";
import { EQUIPMENT_HAZARDS } from "./equipment";
import { SWIMMER_HAZARDS } from "./swimmers";
import { WATER_HAZARDS } from "./water";

/**
 * Dangers that a question may only hint at, each under the heading of the note that warns of it. That note is given
 * whatever search makes of the question.
 */
export const HAZARD_CUES = { ...CHEMICAL_HAZARDS, ...EQUIPMENT_HAZARDS, ...SWIMMER_HAZARDS, ...WATER_HAZARDS };

export { MISHAP_CUES } from "./mishaps";
