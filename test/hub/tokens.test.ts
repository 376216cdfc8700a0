import { randomUUID } from 'node:crypto';
import { createTokenCodecs } from '@stammweg/backend/src/auth/tokens';
import { millisecondsInMinute } from 'date-fns/constants';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

const CLAIMS = { sessionId: randomUUID(), generation: 1 };
const UNAUTHENTICATED = expect.objectContaining({ code: 'unauthenticated' });
const { access } = createTokenCodecs(randomUUID());

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('an access token', () => {
  test('is valid after 59 minutes', () => {
    const token = access.sign(CLAIMS);
    vi.advanceTimersByTime(59 * millisecondsInMinute);
    expect(access.verify(token)).toMatchObject(CLAIMS);
  });

  test('is refused after 61 minutes', () => {
    const token = access.sign(CLAIMS);
    vi.advanceTimersByTime(61 * millisecondsInMinute);
    expect(() => access.verify(token)).toThrow(UNAUTHENTICATED);
  });

  test('is refused if another secret signed it', () => {
    const token = createTokenCodecs(randomUUID()).access.sign(CLAIMS);
    expect(() => access.verify(token)).toThrow(UNAUTHENTICATED);
  });

  test('is refused without its signature', () => {
    const token = access.sign(CLAIMS).replace(/[^.]+$/, '');
    expect(() => access.verify(token)).toThrow(UNAUTHENTICATED);
  });

  // bnVsbA and e30 encode `null` and `{}`.
  test.each(['x', '..', 'a.b.c', 'bnVsbA.e30.AAAA', 'e30.bnVsbA.AAAA', 'e30.e30.AAAA'])(
    'is refused if it is malformed: %s',
    (token) => expect(() => access.verify(token)).toThrow(UNAUTHENTICATED),
  );
});
