import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { AccessibilityInfo } from "react-native";
import { ToastContext, type ToastMessage } from "@/contexts/FeedbackContext";
import { Snackbar } from "./Snackbar";

const GLANCE_MS = 4000;
const DECIDE_MS = 8000;

/** The snackbar on show, and a way to take it over that returns how to give it back. */
const Shown = createContext<{ snackbar?: ReactNode; borrow?: () => () => void }>({});

/** Shows the messages behind `useToast`. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [borrowers, setBorrowers] = useState(0);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action || toast.failed ? DECIDE_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const borrow = useCallback(() => {
    setBorrowers((count) => count + 1);
    return () => setBorrowers((count) => count - 1);
  }, []);
  const shown = useMemo(
    () => ({ borrow, snackbar: toast && <Snackbar toast={toast} onDone={() => setToast(null)} /> }),
    [borrow, toast],
  );

  return (
    <ToastContext value={setToast}>
      <Shown value={shown}>{children}</Shown>
      {borrowers === 0 && shown.snackbar}
    </ToastContext>
  );
}

/** A modal covers the app's own snackbar, so an open sheet shows it instead. */
export function ToastInModal() {
  const { snackbar, borrow } = use(Shown);
  useEffect(() => borrow?.(), [borrow]);
  return snackbar;
}
