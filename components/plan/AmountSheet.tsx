import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { Button, FormChoice, FormField, Sheet } from "@/components/kit";
import type { Situation, Step } from "@/engine";
import { amountFormFor } from "@/services/plan/amountForm";

interface AmountSheetProps {
  step: Step;
  situation: Situation;
  visible: boolean;
  onClose: () => void;
  /** Litres, kilograms, or a share of the water. */
  onAmount: (amount: number) => void;
}

/** Asks what really went in, or out. */
export function AmountSheet({ step, situation, visible, onClose, onAmount }: AmountSheetProps) {
  const { schema, units, usualSize } = amountFormFor(step, situation);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { count: null, size: usualSize },
  });
  const submit = handleSubmit(({ count, size }) => {
    onClose();
    onAmount((count ?? 0) * size);
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={step.dose ? "How much went in?" : "How much did you replace?"}
      lead={`The plan says ${step.amountText.replace("All", "all")}. The steps that are left will allow for the difference.`}
    >
      <FormField
        control={control}
        name="count"
        label="Amount"
        keypad="decimal"
        unit={step.dose ? undefined : "% of the water"}
        autoFocus
      />
      {units.length > 1 && (
        <FormChoice
          control={control}
          name="size"
          label="Unit"
          hideLabel
          options={units.map(({ label, size }) => ({ label, value: size }))}
        />
      )}
      <Button label="Log this amount" icon="checkmark" variant="ink" onPress={() => submit()} />
    </Sheet>
  );
}
