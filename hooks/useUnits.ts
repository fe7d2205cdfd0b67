import { useMutation } from "@tanstack/react-query";
import { useAccount } from "@/contexts/AccountContext";
import type { Units } from "@/engine";

/** The owner's units, and a setter that also measures the steps not yet done afresh. */
export function useUnits(): [Units, (units: Units) => void] {
  const { units, setUnits } = useAccount();
  return [units, useMutation({ mutationFn: setUnits }).mutate];
}
