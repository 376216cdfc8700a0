import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { RateLimit } from '../common/rate-limit';

// Each list starts with its narrowest limit. A request that exceeds it does not count towards the wider
// ones, so one person cannot use up the allowance of an office that shares an IP address.

export function listPasswordFailureLimits(email: string, clientAddress: string): RateLimit[] {
  return [
    { key: ['password', email, clientAddress], maxCount: 10, windowSeconds: 15 * secondsInMinute },
    { key: ['password', email], maxCount: 100, windowSeconds: secondsInHour },
    { key: ['password', clientAddress], maxCount: 500, windowSeconds: 15 * secondsInMinute },
  ];
}

export function listCodeRequestLimits(email: string, clientAddress: string): RateLimit[] {
  return [
    { key: ['codeRequest', email], maxCount: 5, windowSeconds: secondsInHour },
    { key: ['codeRequest', clientAddress], maxCount: 200, windowSeconds: secondsInHour },
  ];
}

export function listCodeFailureLimits(email: string, clientAddress: string): RateLimit[] {
  return [
    { key: ['code', email, clientAddress], maxCount: 20, windowSeconds: secondsInDay },
    { key: ['code', email], maxCount: 50, windowSeconds: secondsInDay },
    { key: ['code', clientAddress], maxCount: 500, windowSeconds: secondsInHour },
  ];
}
