import type { PropsWithChildren } from "react";
import { ConfirmProvider } from "./ConfirmProvider";
import { ToastProvider } from "./ToastProvider";

/** Lets everything under it call `useToast` and `useConfirm`. */
export function FeedbackProvider({ children }: PropsWithChildren) {
  return (
    <ToastProvider>
      <ConfirmProvider>{children}</ConfirmProvider>
    </ToastProvider>
  );
}
