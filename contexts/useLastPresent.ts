import { useState } from "react";

/** The value or, for a screen on its way out after a sign-out or a deletion, the one that it was showing. */
export function useLastPresent<Value extends object>(value: Value | null, complaint: string): Value {
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);
  const present = value ?? last;
  if (!present) throw new Error(complaint);
  return present;
}
