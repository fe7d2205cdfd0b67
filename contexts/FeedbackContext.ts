import { createContext, use } from "react";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The action destroys something. */
  danger?: boolean;
}

export interface ToastMessage {
  message: string;
  action?: { label: string; onPress: () => void };
  failed?: boolean;
}

function missingProvider(): never {
  throw new Error("Dialogs and toasts need a FeedbackProvider above them");
}

export const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(missingProvider);
export const ToastContext = createContext<(toast: ToastMessage) => void>(missingProvider);

/** Asks a question in a dialog, and resolves to whether the owner agreed. */
export const useConfirm = () => use(ConfirmContext);

/** Shows a short message that goes away by itself. */
export const useToast = () => use(ToastContext);
