/** Resolves when `task` has, or after `timeoutMs`. The task keeps running. */
export async function waitAtMost(task: Promise<unknown>, timeoutMs: number): Promise<void> {
  let timeout: NodeJS.Timeout | undefined;
  const timedOut = new Promise((resolve) => (timeout = setTimeout(resolve, timeoutMs)));
  await Promise.race([task, timedOut]).finally(() => clearTimeout(timeout));
}
