export interface TaskControl {
  /** Aborted at the timeout, when the task fails, or when the caller's signal is. */
  signal: AbortSignal;
  /** Restarts the timeout. */
  reportProgress: () => void;
}

interface IdleTimeoutOptions {
  timeoutMs: number;
  createTimeoutError: () => Error;
  signal?: AbortSignal;
}

const ABORT_MESSAGE = 'Operation was aborted';

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error(ABORT_MESSAGE);
}

/** Rejects after `timeoutMs` without progress, or on abort, even if `task` ignores its signal and never settles. */
export async function runWithIdleTimeout<Result>(
  { timeoutMs, createTimeoutError, signal }: IdleTimeoutOptions,
  task: (control: TaskControl) => Promise<Result>,
): Promise<Result> {
  assertNotAborted(signal);
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;

  const abortTask = (): void => controller.abort();
  const reportProgress = (): void => {
    clearTimeout(timer);
    if (!isSettled) timer = setTimeout(abortTask, timeoutMs);
  };
  const interruption = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(signal?.aborted ? new Error(ABORT_MESSAGE) : createTimeoutError()),
    );
  });

  signal?.addEventListener('abort', abortTask);
  reportProgress();
  try {
    return await Promise.race([interruption, task({ signal: controller.signal, reportProgress })]);
  } catch (error) {
    // Ends what `task` has started and no longer waits for.
    abortTask();
    throw error;
  } finally {
    isSettled = true;
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTask);
  }
}
