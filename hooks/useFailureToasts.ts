import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { ValidationError } from "yup";
import { useDevice } from "@/contexts/DeviceContext";
import { useToast } from "@/contexts/FeedbackContext";
import { ApiError } from "@/services/apiClient";
import { MissingRecordError } from "@/services/logbook";
import { BillingError } from "@/services/ports";

declare module "@tanstack/react-query" {
  interface Register {
    mutationMeta: { showsOwnError?: boolean };
  }
}

const WORDED_FOR_THE_OWNER = [ApiError, BillingError, MissingRecordError, ValidationError];
const UNEXPECTED = "That didn’t work, and nothing was changed. Please try again.";

/** Tells the owner of every failed mutation, and reports those that are our own fault. */
export function useFailureToasts() {
  const mutations = useQueryClient().getMutationCache();
  const { reportError } = useDevice();
  const toast = useToast();

  useEffect(
    () =>
      mutations.subscribe((event) => {
        if (event.type !== "updated" || event.action.type !== "error") return;
        const error: Error = event.action.error;
        const isExpected = WORDED_FOR_THE_OWNER.some((kind) => error instanceof kind);
        if (!isExpected) reportError(error);
        if (event.mutation.meta?.showsOwnError) return;
        toast({ message: isExpected ? error.message : UNEXPECTED, failed: true });
      }),
    [mutations, reportError, toast],
  );
}
