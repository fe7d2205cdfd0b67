import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "sync";

/** A lower bound: the system picks the moment. */
const INTERVAL_MIN = 180;

export function runInBackground(job: () => Promise<void>): void {
  defineTask(TASK, () =>
    job().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  void registerTaskAsync(TASK, { minimumInterval: INTERVAL_MIN });
}
