import { useCallback, useRef, useState, type PropsWithChildren } from "react";
import { SPACE } from "@/constants/layout";
import { ConfirmContext, type Question } from "@/contexts/FeedbackContext";
import { Button } from "./Button";
import { ModalCard } from "./ModalCard";
import { Stack } from "./Stack";
import { Text } from "./Text";

/** Shows the dialog behind `useConfirm`. */
export function ConfirmProvider({ children }: PropsWithChildren) {
  // The question outlives its answer, so that the words stay while the dialog fades.
  const [question, setQuestion] = useState<Question | null>(null);
  const [open, setOpen] = useState(false);
  const settle = useRef<(agreed: boolean) => void>(null);

  const confirm = useCallback((next: Question) => {
    settle.current?.(false);
    setQuestion(next);
    setOpen(true);
    return new Promise<boolean>((resolve) => {
      settle.current = resolve;
    });
  }, []);

  const answer = (agreed: boolean) => {
    setOpen(false);
    settle.current?.(agreed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <ModalCard visible={open} title={question.title} onClose={() => answer(false)}>
          <Stack style={{ padding: SPACE.xs }}>
            <Text variant="heading" role="heading" aria-level={1}>
              {question.title}
            </Text>
            {!!question.message && <Text>{question.message}</Text>}
          </Stack>
          <Stack>
            <Button
              label={question.confirmLabel}
              variant={question.danger ? "danger" : "accent"}
              onPress={() => answer(true)}
            />
            <Button label={question.cancelLabel ?? "Cancel"} variant="outline" onPress={() => answer(false)} />
          </Stack>
        </ModalCard>
      )}
    </ConfirmContext>
  );
}
