import type { Clock } from '../ports/Clock';

export function createSystemClock(): Clock {
  return {
    getWallTimeMs: () => Date.now(),
    // Subtracting from 0 yields 0 in UTC, where negation would yield -0.
    getUtcOffsetMinutes: () => 0 - new Date().getTimezoneOffset(),
    getMonotonicTimeMs: () => performance.now(),
    setTimeout(callback, delayMs) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
    setInterval(callback, intervalMs) {
      const timerId = setInterval(callback, intervalMs);
      return () => clearInterval(timerId);
    },
  };
}
