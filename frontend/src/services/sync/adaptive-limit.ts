import { LIMITS } from '@stammweg/domain';

/** A request of twice the size would still be well within the timeout. */
const FAST_REQUEST_MS = LIMITS.requestTimeoutMs / 4;

/** Adapts the number of records per request to the link, and to the body limit of the hub or its proxy. */
export class AdaptiveLimit {
  value: number;
  private maximum: number;
  private readonly initialValue: number;

  constructor(initialValue: number) {
    this.value = initialValue;
    this.maximum = initialValue;
    this.initialValue = initialValue;
  }

  /** After a timeout. The limit grows again when the link is fast. */
  halveLimit(failedSize: number): void {
    this.value = Math.ceil(failedSize / 2);
  }

  /** After a 413. The limit stays down until `restoreMaximum`. */
  halveMaximum(failedSize: number): void {
    this.halveLimit(failedSize);
    this.maximum = this.value;
  }

  recordSuccess(durationMs: number): void {
    if (durationMs < FAST_REQUEST_MS) this.value = Math.min(this.value * 2, this.maximum);
  }

  restoreMaximum(): void {
    this.value = this.initialValue;
    this.maximum = this.initialValue;
  }
}
