const SLOT_INTERVAL_MS = 25;
const BURST_SLOT_COUNT = 20;

/**
 * Limits how many devices per second are told that the exchange has changed. Every haulier watches it, so
 * one posting would otherwise make all of them fetch the whole list at once, and stall every sync.
 */
export class ExchangeThrottle {
  private readonly slotTimesBySessionId = new Map<string, number>();
  private lastSlotTime = -Infinity;

  /** Returns the milliseconds until the session's slot. It keeps that slot, across polls, until this returns 0. */
  reserveSlot(sessionId: string): number {
    const now = performance.now();
    const slotTime = this.slotTimesBySessionId.get(sessionId) ?? this.takeNextSlotTime(now);
    if (slotTime > now) this.slotTimesBySessionId.set(sessionId, slotTime);
    else this.slotTimesBySessionId.delete(sessionId);
    return Math.max(slotTime - now, 0);
  }

  private takeNextSlotTime(now: number): number {
    this.lastSlotTime = Math.max(
      this.lastSlotTime + SLOT_INTERVAL_MS,
      now - BURST_SLOT_COUNT * SLOT_INTERVAL_MS,
    );
    return this.lastSlotTime;
  }
}
