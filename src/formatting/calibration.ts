import { isCalibrationOverdue } from '../domain/gauge';
import { getLocalDate } from '../domain/localDate';
import type { Point, Session } from '../domain/model';

/** Compares with the day of the test, so that a later reprint gives the same statement. */
export function wasCalibrationOverdue(session: Session, point: Point): boolean {
  return isCalibrationOverdue(point.calibrationDueDate, getLocalDate(session.startedAt, session.utcOffsetMinutes));
}

export function formatCalibrationDue(session: Session, point: Point): string | null {
  return wasCalibrationOverdue(session, point)
    ? `${point.calibrationDueDate} (overdue at test)`
    : point.calibrationDueDate;
}
