import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useConfirm, type Question } from "@/contexts/FeedbackContext";

const DISCARD_QUESTION: Question = {
  title: "Discard your changes?",
  message: "They aren’t saved yet.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  danger: true,
};

/**
 * Asks before a screen with unsaved changes closes, whether by a button or a gesture.
 * After a save, navigate inside the returned function, which skips the question.
 */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (saved.current || (await confirm(DISCARD_QUESTION))) navigation.dispatch(data.action);
  });

  return useCallback((navigate: () => void) => {
    saved.current = true;
    navigate();
  }, []);
}
