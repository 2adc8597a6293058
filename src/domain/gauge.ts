import type { Gauge, IsoDate } from './model';

/** The serial that screens and records show: the reported one, else the one typed from the label, else the fallback. */
export function getGaugeSerial(gauge: Pick<Gauge, 'serial' | 'isSerialReported' | 'labelSerial'>): string {
  return gauge.isSerialReported ? gauge.serial : gauge.labelSerial || gauge.serial;
}

/** A calibration is still valid on its due date. */
export function isCalibrationOverdue(dueDate: IsoDate | null, today: IsoDate): boolean {
  return dueDate !== null && dueDate < today;
}
