import { createQueue } from "@/database/queue";

/** Each call is answered by a run that starts after it. Calls made during a run share the next one. */
export function oneAtATime(job: () => Promise<void>): () => Promise<void> {
  const inTurn = createQueue();
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return job();
    }));
}
