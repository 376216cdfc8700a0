// With glibc, the main thread must keep sharp's shared libraries loaded until the other threads have exited.
import 'sharp';
import { loadEnvFile } from './env-file';
import { startWorker } from './start-worker';

/** A page of a first pull is 8 MB of JSON, and should be collected before it reaches the old generation. */
const YOUNG_GENERATION_SIZE_MB = 48;

// The main thread only relays signals, because a program cannot limit that thread's heap.
loadEnvFile();
const requestThread = startWorker('request-worker', {
  resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_SIZE_MB },
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, requestThread.stop);
void requestThread.exitCode.then((exitCode) => (process.exitCode = exitCode));
