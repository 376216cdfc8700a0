import path from 'node:path';
import { Worker } from 'node:worker_threads';
import type { JobContext } from './common/hub-context';
import type { JobRunner } from './common/job-runner';

/** `.ts` in `src`, and `.js` in `dist`. */
const WORKER_FILE = path.join(__dirname, `job-worker${path.extname(__filename)}`);

/** Jobs allocate little, and V8's default would add about 40 MB to the process. */
const YOUNG_GENERATION_MB = 6;

/** Runs the jobs on a thread of their own, so that mail and its PDFs delay no request. */
export function startJobThread({ settings }: JobContext): JobRunner {
  // Without an `error` listener, a crash of the thread ends the process, which its supervisor restarts.
  const worker = new Worker(WORKER_FILE, {
    workerData: settings,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MB },
  });
  const exited = new Promise<void>((resolve) => worker.once('exit', () => resolve()));
  return {
    stop() {
      worker.postMessage('stop');
      return exited;
    },
  };
}
