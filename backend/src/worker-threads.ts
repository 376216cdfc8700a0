import { MessageChannel, type MessagePort } from 'node:worker_threads';
import { wrap } from 'comlink';
import type { DatabaseContext } from './common/database-context';
import { HubError } from './common/errors';
import type { JobRunner } from './common/job-runner';
import type { HubSettings } from './common/settings';
import { startWorker } from './start-worker';
import type { PushWriter } from './sync/push-writer';

export interface PushWorkerData {
  settings: HubSettings;
  /** Carries the calls of `writePush`. */
  port: MessagePort;
}

/** Runs the jobs on a thread of their own, so that mail and its PDFs delay no request. */
export function startJobThread({ settings }: DatabaseContext): JobRunner {
  return startWorker('job-worker', { workerData: settings });
}

/** Writes pushes on a thread of their own, so that their rules and documents run in parallel with pulls. */
export function startPushThread({ settings }: DatabaseContext): PushWriter {
  const { port1: ownPort, port2: port } = new MessageChannel();
  const { stop } = startWorker('push-worker', {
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
