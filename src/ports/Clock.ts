export type CancelTimer = () => void;

/** The only source of time and timers, so that tests and the simulator can scale both. */
export interface Clock {
  /** UTC epoch milliseconds. It can jump, so it only dates records. */
  getWallTimeMs(): number;
  /** Local time minus UTC, at present. */
  getUtcOffsetMinutes(): number;
  /** Never decreases and may be fractional. Its origin changes with each process: never persist it. */
  getMonotonicTimeMs(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
  setInterval(callback: () => void, intervalMs: number): CancelTimer;
}
