import { FakeClock } from '../../../dev/fakes/FakeClock';
import { ScaledClock } from '../../../dev/ScaledClock';

test('a speed change applies to pending timers and leaves the wall time alone', async () => {
  const baseClock = new FakeClock();
  const clock = new ScaledClock(baseClock);
  const firedAtMs: number[] = [];
  clock.setInterval(() => firedAtMs.push(clock.getMonotonicTimeMs()), 1_000);
  await baseClock.advanceTime(1_500);
  clock.setSpeed(10);
  await baseClock.advanceTime(250);
  expect(firedAtMs).toEqual([1_000, 2_000, 3_000, 4_000]);
  expect(clock.getWallTimeMs()).toBe(baseClock.getWallTimeMs());
});

test('after a stall, overdue timers fire in order at their own due times', async () => {
  const baseClock = new FakeClock();
  const setBaseTimeout = baseClock.setTimeout.bind(baseClock);
  baseClock.setTimeout = (callback) => setBaseTimeout(callback, 6_000);
  const clock = new ScaledClock(baseClock);
  const events: string[] = [];
  clock.setInterval(() => events.push(`interval ${clock.getMonotonicTimeMs()}`), 2_000);
  clock.setTimeout(() => events.push(`timeout ${clock.getMonotonicTimeMs()}`), 5_000);
  clock.setTimeout(() => events.push('cancelled'), 3_000)();

  await baseClock.advanceTime(5_900);
  expect(clock.getMonotonicTimeMs()).toBe(2_250);
  await baseClock.advanceTime(100);
  expect(events).toEqual(['interval 2250', 'interval 4000', 'timeout 5000', 'interval 6000']);
});
