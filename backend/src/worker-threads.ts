import path from 'node:path';
import {
  MessageChannel,
  Worker,
  type MessagePort,
  type ResourceLimits,
  type WorkerOptions,
} from 'node:worker_threads';
import { wrap } from 'comlink';
import type { DatabaseContext } from './common/database-context';
import { HubError } from './common/errors';
import type { JobRunner } from './common/job-runner';
import type { HubSettings } from './common/settings';
import type { PushWriter } from './sync/push-writer';

const RESOURCE_LIMITS: ResourceLimits = {
  // V8's default would add about 40 MB to the process for each thread.
  maxYoungGenerationSizeMb: 12,
  // From a limit of 2 GB, V8 lets a heap grow to four times its live size. Below, to at most twice.
  maxOldGenerationSizeMb: 1_536,
};

export interface PushWorkerData {
  settings: HubSettings;
  /** Carries the calls of `writePush`. */
  port: MessagePort;
}

/** Starts the module `entryName` on a new thread. Returns a function that asks it to stop, and waits for its exit. */
function startWorker(entryName: string, options: WorkerOptions): () => Promise<void> {
  // The extension is `.ts` in `src`, and `.js` in `dist`.
  const entryFile = path.join(__dirname, entryName + path.extname(__filename));
  // Without an `error` listener, a crash of the thread ends the process, which its supervisor restarts.
  const worker = new Worker(entryFile, { ...options, resourceLimits: RESOURCE_LIMITS });
  const exited = new Promise<void>((resolve) => worker.once('exit', () => resolve()));
  return () => {
    worker.postMessage('stop');
    return exited;
  };
}

/** Runs the jobs on a thread of their own, so that mail and its PDFs delay no request. */
export function startJobThread({ settings }: DatabaseContext): JobRunner {
  return { stop: startWorker('job-worker', { workerData: settings }) };
}

/** Writes pushes on a thread of their own, so that their rules and documents run in parallel with pulls. */
export function startPushThread({ settings }: DatabaseContext): PushWriter {
  const { port1: ownPort, port2: port } = new MessageChannel();
  const stop = startWorker('push-worker', {
    workerData: { settings, port } satisfies PushWorkerData,
    transferList: [port],
  });
  const writePushOnThread = wrap<PushWriter['writePush']>(ownPort);
  return {
    // An error loses its SQLSTATE between threads, so the push thread logs it.
    writePush: (request) =>
      writePushOnThread(request).catch(() => Promise.reject(new HubError('unavailable'))),
    stop,
  };
}
