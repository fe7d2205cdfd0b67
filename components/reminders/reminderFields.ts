import { addDays } from "date-fns/addDays";
import { date, number, object, string, type InferType } from "yup";
import type { Reminder } from "@/records/schemas";
import { atMinute } from "@/services/reminders/quietHours";

const USUAL_MINUTE = 9 * 60;
const LONGEST_NAME = 200;
const CHECK_THE_YEAR = "The year must be 2020–2099";

export const reminderFields = object({
  kind: string<Reminder["kind"]>().required(),
  text: string()
    .trim()
    .defined()
    .max(LONGEST_NAME, `A name can be up to ${LONGEST_NAME} characters`)
    .when("kind", { is: "chore", then: (text) => text.required("Say what the chore is") }),
  repeatDays: number().nullable().defined(),
  dueAt: date().required().min(new Date(2020, 0), CHECK_THE_YEAR).max(new Date(2100, 0), CHECK_THE_YEAR),
});

export function startingFields(reminder: Reminder | null, now: Date): InferType<typeof reminderFields> {
  if (!reminder) return { kind: "chore", text: "", repeatDays: 7, dueAt: atMinute(addDays(now, 1), USUAL_MINUTE) };
  const { kind, text, repeatDays, dueAt } = reminder;
  return { kind, text, repeatDays, dueAt: new Date(dueAt) };
}
