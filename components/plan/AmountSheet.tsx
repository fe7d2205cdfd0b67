import { yupResolver } from "@hookform/resolvers/yup";
import { FormProvider, useForm } from "react-hook-form";
import { object } from "yup";
import { AmountFields } from "@/components/entry/AmountFields";
import { Button, FormField, Sheet } from "@/components/kit";
import { amountUnits, type Dose, type Situation, type Step } from "@/engine";
import { typedNumber } from "@/records/typedNumber";
import { amountForm, amountOf, typedAmountOf, type TypedAmount } from "@/services/entries/amountForm";
import { rulesFor } from "@/services/pools/quantity";

interface AmountSheetProps {
  step: Step;
  situation: Situation;
  visible: boolean;
  onClose: () => void;
  /** Litres, kilograms, or a share of the water. */
  onAmount: (amount: number) => void;
}

/** Asks what really went in, or how much water was really replaced. */
export function AmountSheet({ step: { dose, drainShare }, situation, visible, onClose, onAmount }: AmountSheetProps) {
  function log(amount: number) {
    onClose();
    onAmount(amount);
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={dose ? "How much went in?" : "How much came out?"}
      lead="This marks the step done. The rest of the plan will allow for the difference."
    >
      {dose && <DoseForm dose={dose} situation={situation} onAmount={log} />}
      {drainShare !== null && <ShareForm planned={drainShare} onAmount={log} />}
    </Sheet>
  );
}

const LOG_BUTTON = { label: "Log this amount", icon: "checkmark", variant: "ink" } as const;

function DoseForm({ dose, situation, onAmount }: { dose: Dose } & Pick<AmountSheetProps, "situation" | "onAmount">) {
  const { pool, products, units } = situation;
  const owned = products.find(({ id }) => id === dose.productId);
  const offered = amountUnits(dose.product, units, owned);
  const form = useForm<TypedAmount>({
    resolver: yupResolver(amountForm(offered, pool.volumeL)),
    defaultValues: typedAmountOf(dose.amount, offered),
  });
  return (
    <FormProvider {...form}>
      <AmountFields offered={offered} />
      <Button {...LOG_BUTTON} onPress={form.handleSubmit((typed) => onAmount(amountOf(typed, offered)))} />
    </FormProvider>
  );
}

const shareResolver = yupResolver(
  object({ percent: typedNumber(rulesFor("The share", { min: 1, max: 100 }, "%")).required("Enter the share") }),
);

function ShareForm({ planned, onAmount }: { planned: number } & Pick<AmountSheetProps, "onAmount">) {
  const { control, handleSubmit } = useForm({
    resolver: shareResolver,
    defaultValues: { percent: Math.round(planned * 100) },
  });
  return (
    <>
      <FormField control={control} name="percent" label="Water replaced" unit="%" keypad="decimal" selectTextOnFocus />
      <Button {...LOG_BUTTON} onPress={handleSubmit(({ percent }) => onAmount(percent / 100))} />
    </>
  );
}
