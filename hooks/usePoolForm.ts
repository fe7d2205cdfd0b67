import { yupResolver } from "@hookform/resolvers/yup";
import { useEffect } from "react";
import { useForm, useFormContext } from "react-hook-form";
import type { StartingValues } from "@/services/pools/drafts";
import { PART_FIELDS, poolForm, type PoolForm } from "@/services/pools/poolForm";

const resolver = yupResolver(poolForm);
const FIELDS = Object.values(PART_FIELDS).flat();

/** The form behind Setup and each edit of a pool. Hand it to a FormProvider. */
export function usePoolForm(defaultValues: StartingValues) {
  const form = useForm<PoolForm>({ resolver, defaultValues });
  const { subscribe, trigger, getFieldState } = form;

  // A part is checked without submitting the form, so its errors would not otherwise clear as they are mended.
  useEffect(() => {
    const recheck = () => {
      const refused = FIELDS.filter((field) => getFieldState(field).invalid);
      if (refused.length > 0) void trigger(refused);
    };
    return subscribe({ formState: { values: true }, callback: recheck });
  }, [subscribe, trigger, getFieldState]);

  return form;
}

export const usePoolFields = () => useFormContext<PoolForm>();
