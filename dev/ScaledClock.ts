import type { CancelTimer, Clock } from '../src/ports/Clock';

type Timer = { dueAtMs: number; intervalMs: number | null; callback: () => void };

/** Long enough for a busy task to see that a frame is due, and far below the link timeout. */
const MAX_OVERDUE_MS = 250;

/**
 * Runs monotonic time and timers at a multiple of `baseClock`. Overdue timers fire in order, each at its own due time,
 * so a slow frame or a throttled background tab never looks like a gap in the readings. Wall time is not scaled.
 */
export class ScaledClock implements Clock {
  private readonly baseClock: Clock;
  private readonly timers = new Set<Timer>();
  private speed = 1;
  private origin: { baseMs: number; scaledMs: number };
  private nowMs = 0;
  private isDispatching = false;
  private cancelDispatch: CancelTimer | null = null;

  constructor(baseClock: Clock) {
    this.baseClock = baseClock;
    this.origin = { baseMs: baseClock.getMonotonicTimeMs(), scaledMs: 0 };
  }

  setSpeed(speed: number): void {
    this.origin = { scaledMs: this.getScaledTimeMs(), baseMs: this.baseClock.getMonotonicTimeMs() };
    this.speed = speed;
    this.scheduleDispatch();
  }

  getWallTimeMs(): number {
    return this.baseClock.getWallTimeMs();
  }

  getUtcOffsetMinutes(): number {
    return this.baseClock.getUtcOffsetMinutes();
  }

  getMonotonicTimeMs(): number {
    if (!this.isDispatching) {
      const limitMs = (this.findNextTimer()?.dueAtMs ?? Infinity) + MAX_OVERDUE_MS;
      this.nowMs = Math.max(this.nowMs, Math.min(this.getScaledTimeMs(), limitMs));
    }
    return this.nowMs;
  }

  setTimeout(callback: () => void, delayMs: number): CancelTimer {
    return this.addTimer({ callback, dueAtMs: this.getMonotonicTimeMs() + delayMs, intervalMs: null });
  }

  setInterval(callback: () => void, intervalMs: number): CancelTimer {
    return this.addTimer({ callback, dueAtMs: this.getMonotonicTimeMs() + intervalMs, intervalMs });
  }

  private getScaledTimeMs(): number {
    return this.origin.scaledMs + (this.baseClock.getMonotonicTimeMs() - this.origin.baseMs) * this.speed;
  }

  private addTimer(timer: Timer): CancelTimer {
    this.timers.add(timer);
    this.scheduleDispatch();
    return () => void this.timers.delete(timer);
  }

  private findNextTimer(): Timer | null {
    let nextTimer: Timer | null = null;
    for (const timer of this.timers) if (!nextTimer || timer.dueAtMs < nextTimer.dueAtMs) nextTimer = timer;
    return nextTimer;
  }

  private scheduleDispatch(): void {
    if (this.isDispatching) return;
    this.cancelDispatch?.();
    const timer = this.findNextTimer();
    if (!timer) return;
    const delayMs = Math.max(0, Math.ceil((timer.dueAtMs - this.getScaledTimeMs()) / this.speed));
    this.cancelDispatch = this.baseClock.setTimeout(() => this.dispatchTimers(), delayMs);
  }

  private dispatchTimers(): void {
    const endMs = this.getScaledTimeMs();
    this.isDispatching = true;
    try {
      for (let timer = this.findNextTimer(); timer && timer.dueAtMs <= endMs; timer = this.findNextTimer()) {
        this.nowMs = Math.max(this.nowMs, timer.dueAtMs);
        if (timer.intervalMs === null) this.timers.delete(timer);
        else timer.dueAtMs += timer.intervalMs;
        timer.callback();
      }
    } finally {
      this.isDispatching = false;
      this.scheduleDispatch();
    }
  }
}
