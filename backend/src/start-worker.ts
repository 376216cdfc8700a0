import path from 'node:path';
import { Worker, type ResourceLimits, type WorkerOptions } from 'node:worker_threads';

const RESOURCE_LIMITS: ResourceLimits = {
  // V8's default would add about 40 MB to the process for each thread.
  maxYoungGenerationSizeMb: 12,
  // From a limit of 2 GB, V8 lets a heap grow to four times its live size. Below, to at most twice.
  maxOldGenerationSizeMb: 1_536,
};

interface RunningWorker {
  exitCode: Promise<number>;
  /** Asks the thread to stop, and waits for its exit. */
  stop: () => Promise<void>;
}

/** Starts the module `entryName` on a new thread. */
export function startWorker(entryName: string, options: WorkerOptions = {}): RunningWorker {
  // The extension is `.ts` in `src`, and `.js` in `dist`.
  const entryFile = path.join(__dirname, entryName + path.extname(__filename));
  // Without an `error` listener, a crash of the thread ends the process, which its supervisor restarts.
  const worker = new Worker(entryFile, {
    ...options,
    resourceLimits: { ...RESOURCE_LIMITS, ...options.resourceLimits },
  });
  const exitCode = new Promise<number>((resolve) => worker.once('exit', resolve));
  return {
    exitCode,
    async stop() {
      worker.postMessage('stop');
      await exitCode;
    },
  };
}
