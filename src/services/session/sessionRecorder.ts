import type { StoreApi } from 'zustand/vanilla';
import type { MeasurementEvent } from '../../domain/measurement/progress';
import { reduceMeasurement } from '../../domain/measurement/reducer';
import type { Point, Session } from '../../domain/model';
import { createOperationQueue } from '../../domain/operationQueue';
import type { CancelTimer } from '../../ports/Clock';
import type { Dependencies } from '../../ports/Dependencies';
import type { JournalWriter } from './journalWriter';
import type { SessionState } from './SessionService';
import { buildFinishedState, buildRunningState } from './sessionState';

const TICK_INTERVAL_MS = 1_000;

type CommandType = 'acceptPressure' | 'stop' | 'tick';

interface SessionRecorder {
  startRecording(session: Session, points: readonly Point[]): void;
  /** Reaches every point if `slot` is omitted. */
  sendCommand(type: CommandType, slot?: number): void;
}

/** Feeds readings, ticks and the user's commands to the reducer and the journal until every point has a verdict. */
export function createSessionRecorder(
  { clock, gaugeSource, wakeLock }: Pick<Dependencies, 'clock' | 'gaugeSource' | 'wakeLock'>,
  store: StoreApi<SessionState>,
  journal: JournalWriter,
): SessionRecorder {
  let startTimeMs = 0;
  let cancelTicks: CancelTimer | undefined;
  const enqueueLockChange = createOperationQueue();

  const getElapsedMs = (): number => Math.round(clock.getMonotonicTimeMs() - startTimeMs);

  /** Calls are queued, so that a release cannot overtake its acquisition. A test also runs without the lock. */
  function setWakeLock(isHeld: boolean): void {
    enqueueLockChange(() => (isHeld ? wakeLock.acquireLock() : wakeLock.releaseLock())).catch(() => {});
  }

  function dispatchEvent(event: MeasurementEvent, isRecipient: (point: Point) => boolean): void {
    const { phase, session, points: previousPoints } = store.getState();
    if (phase !== 'running' || !session) return;
    const points = previousPoints.map((activePoint) => {
      const { point } = activePoint;
      if (activePoint.progress.outcome || !isRecipient(point)) return activePoint;
      const progress = reduceMeasurement(activePoint.progress, event);
      // Replay needs only the tick that finishes a point: no other tick changes a result.
      if (event.type !== 'tick' || progress.outcome) journal.appendEntry([point.slot, event]);
      if (progress.outcome) void journal.flushJournal();
      return { point, progress };
    });
    if (points.every(({ progress }) => progress.outcome)) {
      cancelTicks?.();
      // The device may sleep once the lock is released, so the verdicts are written first.
      void journal.flushJournal().then(() => setWakeLock(store.getState().phase === 'running'));
      store.setState(buildFinishedState(session, points));
    } else if (points.some((activePoint, index) => activePoint !== previousPoints[index])) {
      store.setState({ points });
    }
  }

  function sendCommand(type: CommandType, slot?: number): void {
    dispatchEvent({ type, elapsedMs: getElapsedMs() }, (point) => slot === undefined || point.slot === slot);
  }

  gaugeSource.subscribeToEvents((event) => {
    if (event.type !== 'reading') return;
    const { type, gaugeId, pressurePa, temperatureCelsius } = event;
    dispatchEvent(
      { type, elapsedMs: getElapsedMs(), pressurePa, temperatureCelsius },
      (point) => point.gaugeId === gaugeId,
    );
  });

  return {
    sendCommand,
    startRecording(session, points) {
      startTimeMs = clock.getMonotonicTimeMs();
      cancelTicks = clock.setInterval(() => sendCommand('tick'), TICK_INTERVAL_MS);
      setWakeLock(true);
      store.setState(buildRunningState(session, points));
    },
  };
}
