import { Button, useConfirm } from "@/components/kit";
import { useSaveTest } from "@/hooks/useTests";

const QUESTION = {
  title: "No stabilizer in this water?",
  message:
    "Chlorine tablets, dichlor and most bagged shock contain it too. If any of those ever went in, test CYA instead.",
  confirmLabel: "Record CYA 0",
};

export function NoStabilizerButton({ poolId }: { poolId: string }) {
  const confirm = useConfirm();
  const saving = useSaveTest(poolId);

  async function recordNone() {
    if (await confirm(QUESTION)) saving.mutate({ readings: { cya: 0 } });
  }

  return <Button label="None was ever added" variant="well" small busy={saving.isPending} onPress={recordNone} />;
}
