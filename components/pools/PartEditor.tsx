import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { Button, Screen, TopBar, useDiscardGuard } from "@/components/kit";
import { useAccount } from "@/contexts/AccountContext";
import { useEditPool } from "@/hooks/usePoolChanges";
import { usePoolForm } from "@/hooks/usePoolForm";
import type { StockedPool } from "@/services/pools/changes";
import { changesOf, formValuesOf } from "@/services/pools/drafts";
import { PART_FIELDS, type PoolPart } from "@/services/pools/poolForm";
import { PARTS } from "./parts";

/** Edits one part of a pool. */
export function PartEditor({ pool, part }: { pool: StockedPool; part: PoolPart }) {
  const { title, Fields } = PARTS[part];
  const { goBack } = useNavigation();
  const { units } = useAccount();
  // A sync while the form is open must not change what the edit is compared with.
  const [opened] = useState(pool);
  const form = usePoolForm(formValuesOf(opened, units));
  const { isDirty } = form.formState;
  const leave = useDiscardGuard(isDirty);
  const edit = useEditPool(opened);

  async function save() {
    if (!isDirty) return goBack();
    if (!(await form.trigger(PART_FIELDS[part], { shouldFocus: true }))) return;
    edit.mutate(changesOf(form.getValues(), part), { onSuccess: () => leave(goBack) });
  }

  return (
    <FormProvider {...form}>
      <Screen
        header={<TopBar title={title} subtitle={pool.name} close />}
        dock={<Button label="Save" busy={edit.isPending} onPress={save} />}
      >
        <Fields units={units} />
      </Screen>
    </FormProvider>
  );
}
