import { useCallback, useState, type PropsWithChildren } from "react";
import { ToastContext, type ToastMessage } from "@/contexts/FeedbackContext";
import { ConfirmProvider } from "./ConfirmProvider";
import { Snackbar } from "./Snackbar";

/** Lets everything under it call `useToast` and `useConfirm`. */
export function FeedbackProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const dismiss = useCallback(() => setToast(null), []);
  return (
    <ToastContext value={setToast}>
      <ConfirmProvider>{children}</ConfirmProvider>
      {toast && <Snackbar toast={toast} onDone={dismiss} />}
    </ToastContext>
  );
}
