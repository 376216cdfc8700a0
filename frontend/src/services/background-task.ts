/** Lets `task` run unawaited. Only for work that is repeated later or whose failure loses no user data. */
export function runInBackground(task: Promise<unknown>): void {
  task.catch(() => undefined);
}
