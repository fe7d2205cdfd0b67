import { yupResolver } from "@hookform/resolvers/yup";
import { useMemo } from "react";
import { useForm, type Control, type Resolver } from "react-hook-form";
import { useConfirm, useToast } from "@/contexts/FeedbackContext";
import { READINGS, formatReadingWithUnit, limitMessage } from "@/engine";
import type { Pool } from "@/records/schemas";
import { doubtsAboutTest, rememberEntersTotal, type TestDraft, type TestEntry } from "@/services/waterTests/changes";
import {
  testDraftOf,
  testFormSchema,
  typedTestOf,
  type CheckedTest,
  type TypedTest,
} from "@/services/waterTests/testForm";
import { useDiscardGuard } from "./useDiscardGuard";
import { useLogbook } from "./useLogbook";
import { useSaveTest } from "./useTests";

export type TestControl = Control<TypedTest, unknown, CheckedTest>;

/** The test form: it checks the numbers, asks about the surprising ones, and saves. */
export function useTestForm(pool: Pool, { test, asTotal }: TestEntry, onSaved: () => void) {
  const logbook = useLogbook();
  const { units, now } = logbook;
  const confirm = useConfirm();
  const toast = useToast();
  const saving = useSaveTest(pool.id);
  const resolver = useMemo(() => yupResolver(testFormSchema(units, now)), [units, now]);
  const form = useForm({
    defaultValues: typedTestOf(test, units, asTotal),
    resolver: resolver as unknown as Resolver<TypedTest, unknown, CheckedTest>,
    mode: "onChange",
  });
  const leave = useDiscardGuard(form.formState.isDirty);

  /** The draft with what the owner really meant, or null if they want to look again. */
  async function settleDoubts(draft: TestDraft): Promise<TestDraft | null> {
    const readings = { ...draft.readings };
    for (const { reading, title, text, meant } of await doubtsAboutTest(logbook, pool, draft)) {
      const confirmLabel = `Yes, save ${meant === null ? "it" : formatReadingWithUnit(reading, meant, units)}`;
      if (!(await confirm({ title, message: text, confirmLabel, cancelLabel: "Let me fix it" }))) {
        if ((readings[reading] ?? 0) > READINGS[reading].max)
          form.setError(reading, { message: limitMessage(reading, units) });
        return null;
      }
      if (meant !== null) readings[reading] = meant;
    }
    return { ...draft, readings };
  }

  const submit = form.handleSubmit(async (checked) => {
    const draft = await settleDoubts(testDraftOf(checked, units, test?.id));
    if (!draft) return;
    if (Object.keys(draft.readings).length === 0)
      return toast({ message: "Enter at least one reading.", failed: true });
    saving.mutate(draft, { onSuccess: () => leave(onSaved) });
    if (!test && checked.asTotal !== asTotal) await rememberEntersTotal(logbook, checked.asTotal);
  });

  return {
    control: form.control,
    submit,
    busy: form.formState.isSubmitting || saving.isPending || saving.isSuccess,
    leave,
  };
}
