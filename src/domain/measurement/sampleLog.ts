import type { Sample } from '../model';
import { downsampleCurve, getGapMs, type CurvePoint } from './downsampling';

const CHUNK_SIZE = 64;
const MAX_LIVE_BUCKET_COUNT = 32;
const MIN_LIVE_BUCKET_MS = 2_000;
/** Samples appended between two downsampling passes over the live curve. Divides `CHUNK_SIZE`. */
const LIVE_BATCH_SIZE = 16;

/** An immutable, append-only list of samples. Versions share their full chunks, so an append copies one chunk at most. */
export type SampleLog = Readonly<{
  fullChunks: readonly (readonly Sample[])[];
  openChunk: readonly Sample[];
  /** 0, the hold start, while the log is empty. */
  lastOffsetMs: number;
  totalGapMs: number;
  /** The samples reduced to about 80 points at most, plus up to four for each gap. */
  liveCurve: readonly CurvePoint[];
}>;

export const EMPTY_SAMPLE_LOG: SampleLog = {
  fullChunks: [],
  openChunk: [],
  lastOffsetMs: 0,
  totalGapMs: 0,
  liveCurve: [],
};

/** The width only ever doubles, so each bucket is a union of earlier ones and its extremes are still present. */
function getLiveBucketMs(offsetMs: number): number {
  let bucketMs = MIN_LIVE_BUCKET_MS;
  while (bucketMs * MAX_LIVE_BUCKET_COUNT <= offsetMs) bucketMs *= 2;
  return bucketMs;
}

export function appendSample(log: SampleLog, offsetMs: number, pressurePa: number): SampleLog {
  const gapMs = getGapMs(log.lastOffsetMs, offsetMs);
  const chunk = log.openChunk.concat([[offsetMs, pressurePa]]);
  const liveCurve = log.liveCurve.concat([[offsetMs, pressurePa, gapMs > 0]]);
  const isChunkFull = chunk.length === CHUNK_SIZE;
  return {
    fullChunks: isChunkFull ? [...log.fullChunks, chunk] : log.fullChunks,
    openChunk: isChunkFull ? [] : chunk,
    lastOffsetMs: offsetMs,
    totalGapMs: log.totalGapMs + gapMs,
    liveCurve: chunk.length % LIVE_BATCH_SIZE === 0 ? downsampleCurve(liveCurve, getLiveBucketMs(offsetMs)) : liveCurve,
  };
}
