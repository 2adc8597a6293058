import type { CancelTimer, Clock } from '../../src/ports/Clock';

type Timer = { dueTimeMs: number; intervalMs: number | null; callback: () => void };

/** Resolves once every pending promise continuation has run. */
function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A clock for Node that moves only in `advanceTime`. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();
  private monotonicTimeMs = 0;
  private wallOriginMs: number;
  private readonly utcOffsetMinutes: number;

  constructor({ wallTimeMs = Date.UTC(2027, 0, 7, 9), utcOffsetMinutes = 60 } = {}) {
    this.wallOriginMs = wallTimeMs;
    this.utcOffsetMinutes = utcOffsetMinutes;
  }

  getWallTimeMs(): number {
    return Math.floor(this.wallOriginMs + this.monotonicTimeMs);
  }

  /** Changes the system time. The monotonic time and the timers are unaffected. */
  setWallTimeMs(wallTimeMs: number): void {
    this.wallOriginMs = wallTimeMs - this.monotonicTimeMs;
  }

  getUtcOffsetMinutes(): number {
    return this.utcOffsetMinutes;
  }

  getMonotonicTimeMs(): number {
    return this.monotonicTimeMs;
  }

  getTimerCount(): number {
    return this.timers.size;
  }

  setTimeout(callback: () => void, delayMs: number): CancelTimer {
    return this.addTimer({ dueTimeMs: this.monotonicTimeMs + Math.max(0, delayMs), intervalMs: null, callback });
  }

  setInterval(callback: () => void, intervalMs: number): CancelTimer {
    return this.addTimer({ dueTimeMs: this.monotonicTimeMs + intervalMs, intervalMs, callback });
  }

  /** Fires the timers due within `durationMs` in order, and settles pending promises before and after each. */
  async advanceTime(durationMs: number): Promise<void> {
    const endTimeMs = this.monotonicTimeMs + durationMs;
    await flushMicrotasks();
    for (let timer = this.findNextTimer(endTimeMs); timer; timer = this.findNextTimer(endTimeMs)) {
      this.monotonicTimeMs = Math.max(this.monotonicTimeMs, timer.dueTimeMs);
      if (timer.intervalMs === null) this.timers.delete(timer);
      else timer.dueTimeMs += timer.intervalMs;
      timer.callback();
      await flushMicrotasks();
    }
    this.monotonicTimeMs = Math.max(this.monotonicTimeMs, endTimeMs);
  }

  private addTimer(timer: Timer): CancelTimer {
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  private findNextTimer(endTimeMs: number): Timer | null {
    let nextTimer: Timer | null = null;
    for (const timer of this.timers) {
      if (timer.dueTimeMs <= endTimeMs && (!nextTimer || timer.dueTimeMs < nextTimer.dueTimeMs)) nextTimer = timer;
    }
    return nextTimer;
  }
}
