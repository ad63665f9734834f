import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { AppDependencies } from "@/hooks/useAppDependencies";
import { runBackgroundCheck } from "@/services/notifications/backgroundCheck";

const TASK_NAME = "moonthread.backgroundCheck";
/** The shortest that either platform accepts. The system picks the actual time, on iOS often overnight. */
const MIN_INTERVAL_MINUTES = 15;

/** Call it at module level: the system can start the bundle with no screen, only to run the task. */
export function registerBackgroundCheck(dependencies: AppDependencies): void {
  defineTask(TASK_NAME, () =>
    runBackgroundCheck(dependencies).then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  void registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}
