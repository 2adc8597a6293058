import { AppError } from '../../domain/AppError';
import { createMeasurementProgress } from '../../domain/measurement/progress';
import { reduceMeasurement } from '../../domain/measurement/reducer';
import type { Point, Session } from '../../domain/model';
import type { JournalEntry, JournalHeader } from '../../storage/journalRepository';
import type { ActivePoint, SessionState } from './SessionService';

export const IDLE_STATE: SessionState = {
  phase: 'idle',
  session: null,
  points: [],
  photos: [],
  isRecovered: false,
  storageWarning: null,
};

export function assertIdle({ phase }: SessionState): void {
  if (phase === 'idle') return;
  const userMessage = 'Another test is open. Save or discard it first.';
  throw new AppError({ code: 'wrongPhase', message: `Expected phase=idle, found phase=${phase}`, userMessage });
}

export function requireFinishedSession({ phase, session }: SessionState): Session {
  if (phase === 'finished' && session) return session;
  const userMessage = session ? 'The test is still running. Wait for it, or stop it.' : 'This test is already closed.';
  throw new AppError({ code: 'wrongPhase', message: `Expected phase=finished, found phase=${phase}`, userMessage });
}

function createActivePoint({ targetPa, holdMinutes, allowedDropPa }: Session, point: Point): ActivePoint {
  const { resolutionPa } = point;
  return { point, progress: createMeasurementProgress({ targetPa, holdMinutes, allowedDropPa, resolutionPa }) };
}

export function buildRunningState(session: Session, points: readonly Point[]): SessionState {
  return { ...IDLE_STATE, phase: 'running', session, points: points.map((point) => createActivePoint(session, point)) };
}

/** `endedAt` derives from the monotonic clock, so a change of the system time cannot put it before `startedAt`. */
export function buildFinishedState(
  session: Session,
  points: readonly ActivePoint[],
): Pick<SessionState, 'phase' | 'session' | 'points'> {
  const durationMs = Math.max(...points.map(({ progress }) => progress.finishedAtMs ?? 0));
  return { phase: 'finished', session: { ...session, endedAt: session.startedAt + durationMs }, points };
}

/** Rebuilds a test from its journal. A point that was still running ends as interrupted. */
export function replayJournal(header: JournalHeader, entries: readonly JournalEntry[]): SessionState {
  const points = header.points.map((point) => {
    let { progress } = createActivePoint(header.session, point);
    for (const [slot, event] of entries) if (slot === point.slot) progress = reduceMeasurement(progress, event);
    const elapsedMs = entries.at(-1)?.[1].elapsedMs ?? 0;
    return { point, progress: reduceMeasurement(progress, { type: 'interrupt', elapsedMs }) };
  });
  return { ...IDLE_STATE, ...buildFinishedState(header.session, points), photos: header.photos, isRecovered: true };
}
