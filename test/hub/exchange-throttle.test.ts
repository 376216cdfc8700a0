import { ExchangeThrottle } from '@stammweg/backend/src/exchange/exchange-throttle';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

const SESSION_IDS = Array.from({ length: 100 }, (_, index) => `session-${index}`);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createBusyThrottle() {
  const throttle = new ExchangeThrottle();
  return { throttle, delaysMs: SESSION_IDS.map((sessionId) => throttle.reserveSlot(sessionId)) };
}

test('the first 20 devices do not wait', () => {
  expect(Math.max(...createBusyThrottle().delaysMs.slice(0, 20))).toBe(0);
});

test('further devices get 40 slots a second', () => {
  const { delaysMs } = createBusyThrottle();
  expect(delaysMs.filter((delayMs) => delayMs > 0 && delayMs <= 1_000)).toHaveLength(40);
});

test('a device keeps its slot across polls', () => {
  const { throttle } = createBusyThrottle();
  const delayMs = throttle.reserveSlot('late');
  vi.advanceTimersByTime(100);
  expect(throttle.reserveSlot('late')).toBe(delayMs - 100);
});

test('a device that has used its slot waits behind all others', () => {
  const { throttle, delaysMs } = createBusyThrottle();
  expect(throttle.reserveSlot(SESSION_IDS[0])).toBeGreaterThan(Math.max(...delaysMs));
});
