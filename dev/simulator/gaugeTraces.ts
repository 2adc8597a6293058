import { convertToPascals } from '../../src/domain/units';
import { parseTraceFile } from '../replay/traceFile';
import type { GaugeTrace } from './simulatorStore';

export async function readGaugeTraces(file: File): Promise<GaugeTrace[]> {
  return parseTraceFile(await file.text()).map(({ name, targetKpa, holdMinutes, allowedDropKpa, readings }) => ({
    name,
    description: `Recorded for a target of ${targetKpa} kPa, ${holdMinutes} min and an allowed drop of ${allowedDropKpa} kPa.`,
    readings: readings.map(([elapsedMs, pressureKpa]) => [elapsedMs, convertToPascals(pressureKpa, 'kPa')]),
  }));
}
