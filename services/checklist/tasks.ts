import { formatReadingWithUnit, type PoolProfile, type Sanitizer, type Units } from "@/engine";

export interface ChecklistTask {
  id: "clarity" | "skim" | "baskets" | "pump" | "level" | "sanitizer" | "air" | "heat" | "latch";
  title: string;
  detail: string;
}

const HOTTEST_SOAK_C = 40;

const POOL_TASKS: ChecklistTask[] = [
  { id: "clarity", title: "Check the water is clear", detail: "No swimming unless you can see the deep-end floor" },
  { id: "skim", title: "Skim the surface", detail: "Leaves and pollen use up sanitizer" },
  { id: "baskets", title: "Empty the baskets", detail: "Turn the pump off first" },
  { id: "pump", title: "Check the pump runs", detail: "A steady flow, and no leaks" },
  { id: "level", title: "Check the water level", detail: "Halfway up the skimmer opening" },
];

const tubTasks = (units: Units): ChecklistTask[] => [
  { id: "air", title: "Air the tub", detail: "Leave the cover open while you check the rest" },
  { id: "clarity", title: "Check the water is clear", detail: "No soaking in haze, foam or a musty smell" },
  { id: "skim", title: "Skim and wipe the waterline", detail: "Use a clean cloth and no soap" },
  { id: "level", title: "Check the water level", detail: "Above the highest jets" },
  { id: "pump", title: "Check the pump runs", detail: "Weak jets mean the filter needs a rinse" },
  {
    id: "heat",
    title: "Check the temperature",
    detail: `${formatReadingWithUnit("tempC", HOTTEST_SOAK_C, units)} at most`,
  },
];

const SANITIZER_TASKS: Record<Sanitizer, ChecklistTask[]> = {
  liquid: [],
  tablet: [{ id: "sanitizer", title: "Check the tablets", detail: "Some are left in the feeder" }],
  salt: [{ id: "sanitizer", title: "Check the salt cell", detail: "It’s on, with no warning light" }],
  bromine: [{ id: "sanitizer", title: "Check the floater", detail: "Some bromine tablets are left" }],
};

/** The daily tasks that suit this water. None needs a test kit. */
export function checklistTasks({ kind, sanitizer }: PoolProfile, units: Units): ChecklistTask[] {
  const latch = kind === "hottub" ? "Close and latch the cover" : "Latch the gate or cover";
  return [
    ...(kind === "hottub" ? tubTasks(units) : POOL_TASKS),
    ...SANITIZER_TASKS[sanitizer],
    { id: "latch", title: latch, detail: "So that no child gets in alone" },
  ];
}
