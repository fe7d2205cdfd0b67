import { keepPreviousData } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useAccount } from "@/contexts/AccountContext";
import { useDevice } from "@/contexts/DeviceContext";
import { MINUTE_MS } from "@/engine";
import { coachMessagesLeft } from "@/records/tiers";
import { askCoach, draftIn, loadThread, type Draft } from "@/services/coach/thread";
import { useLocalValue } from "./useLocalValue";
import { useLogbookMutation, useLogbookQuery } from "./useLogbook";
import { useNow } from "./useNow";

const PAGE_LENGTH = 20;
/** Each save makes the open screens read again, so it waits for a pause in the typing. */
const SAVE_DRAFT_AFTER_MS = 400;

export function useThread(poolId: string) {
  const [length, setLength] = useState(PAGE_LENGTH);
  const query = useLogbookQuery(["coach", poolId, length], (logbook) => loadThread(logbook, poolId, length), {
    placeholderData: keepPreviousData,
  });
  return { query, showEarlier: () => setLength(length + PAGE_LENGTH) };
}

/** Null means unlimited. */
export const useMessagesLeft = () => coachMessagesLeft(useAccount().user, useNow(MINUTE_MS));

/** The question being typed, which outlasts a failure and a restart, and the sending of it. */
export function useQuestion(poolId: string) {
  const account = useAccount();
  const { newId } = useDevice();
  const [saved, save] = useLocalValue(draftIn(poolId));
  const [typed, setTyped] = useState<Draft>();
  const saving = useRef<ReturnType<typeof setTimeout>>(undefined);
  const draft = typed ?? saved;

  function type(text: string) {
    const edited = { id: newId(), text };
    setTyped(edited);
    clearTimeout(saving.current);
    saving.current = setTimeout(save, text ? SAVE_DRAFT_AFTER_MS : 0, edited);
  }

  const asking = useLogbookMutation((_, question: Draft) => askCoach(account, { ...question, poolId }), {
    meta: { showsOwnError: true },
    onSuccess: (_, { id }) => id === draft?.id && type(""),
  });

  /** Sends the draft, or a suggestion that was tapped. */
  function send(text: string) {
    const retried = [draft, asking.isError ? asking.variables : null].find((question) => question?.text === text);
    if (text.trim() && !asking.isPending) asking.mutate(retried ?? { id: newId(), text });
  }

  return {
    text: draft?.text ?? "",
    type,
    send,
    pending: asking.isPending ? asking.variables : null,
    error: asking.error,
  };
}
