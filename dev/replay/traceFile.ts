import { z } from 'zod';
import { AppError } from '../../src/domain/AppError';
import { MAX_HOLD_MINUTES } from '../../src/domain/limits';
import { FINAL_STATES, INCOMPLETE_REASONS, VERDICTS } from '../../src/domain/model';

const elapsedMsSchema = z.number().nonnegative();

const resultSchema = z.strictObject({
  name: z.string(),
  state: z.enum(FINAL_STATES),
  verdict: z.enum(VERDICTS),
  incompleteReason: z.enum(INCOMPLETE_REASONS).nullable(),
  startKpa: z.number().nullable(),
  endKpa: z.number().nullable(),
  dropKpa: z.number().nullable(),
  sampleCount: z.int(),
  restartCount: z.int(),
});

const readingsSchema = z.array(z.tuple([elapsedMsSchema, z.number()])).superRefine((readings, context) => {
  const index = readings.findIndex(([elapsedMs], index) => index > 0 && elapsedMs < readings[index - 1]![0]);
  if (index < 0) return;
  const message = `elapsedMs=${readings[index]![0]} is less than the previous elapsedMs=${readings[index - 1]![0]}`;
  context.addIssue({ code: 'custom', path: [index], message });
});

const traceSchema = z.object({
  name: z.string(),
  targetKpa: z.number().positive(),
  holdMinutes: z.int().min(1).max(MAX_HOLD_MINUTES),
  allowedDropKpa: z.number().nonnegative(),
  resolutionKpa: z.number().min(0.001),
  stopAtMs: elapsedMsSchema,
  acceptPressureAtMs: elapsedMsSchema.nullish(),
  /** `[elapsedMs, kPa]` pairs. */
  readings: readingsSchema,
  /** Strict, because a misspelled key would otherwise be a check that cannot fail. */
  expected: resultSchema.partial().nullish(),
});

export type Trace = z.infer<typeof traceSchema>;
export type TraceResult = z.infer<typeof resultSchema>;

function createTraceError(message: string): AppError {
  return new AppError({ code: 'invalidTrace', message, userMessage: message });
}

function parseTraceLine(line: string, lineNumber: number): Trace {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch (error) {
    throw createTraceError(`Line ${lineNumber}: expected one JSON object per line (${(error as Error).message})`);
  }
  const result = traceSchema.safeParse(json);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  throw createTraceError(`Line ${lineNumber}: ${z.core.toDotPath(path) || 'trace'}: ${message}`);
}

/** Parses JSON Lines with one trace a line. Throws an AppError that names the first invalid line. */
export function parseTraceFile(text: string): Trace[] {
  const traces = text
    .split(/\r\n|\r|\n/)
    // `trim` also removes a byte order mark.
    .map((line) => line.trim())
    .flatMap((line, lineIndex) => (line === '' ? [] : [parseTraceLine(line, lineIndex + 1)]));
  if (traces.length === 0) throw createTraceError('The file contains no trace');
  return traces;
}
