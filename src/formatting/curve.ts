import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { downsampleCurve, type CurvePoint } from '../domain/measurement/downsampling';
import type { MeasurementProgress } from '../domain/measurement/progress';
import type { MeasurementOutcome, PressureUnit, Sample } from '../domain/model';
import { convertFromPascals } from '../domain/units';

/** A curve with more points is reduced to the two extremes of half as many buckets. */
const MAX_POINT_COUNT = 300;
/** Keeps one resolution step of a flat curve from filling the plot when the allowed drop is tiny. */
const MIN_PRESSURE_MARGIN_PA = 100;
const PRESSURE_MARGIN_SHARE = 0.08;
/** Narrower segments and gaps are widened to this, so that they stay visible with any line cap. */
const MIN_MARK_WIDTH = 3;
/** Upper bound of a digit's width, as a share of the font size. */
const DIGIT_WIDTH_EM = 0.65;
const PREFERRED_TICK_COUNT = 6;
/** Holds up to this long have their time axis in seconds. */
const MAX_SECONDS_AXIS_MINUTES = 2;

type CurveInput = {
  startPa: number;
  /** Stored samples, or the result of `getLiveSamples`. */
  samples: readonly CurvePoint[];
  end: Sample | null;
  holdMinutes: number;
  allowedDropPa: number;
  unit: PressureUnit;
  width: number;
  height: number;
  /** 0 gives a plot without axes. */
  fontSize: number;
};

type CurveGeometry = {
  /** Edge coordinates. They leave one text line above, two below, and the width of the tick labels on the left. */
  plot: { left: number; top: number; right: number; bottom: number };
  /** SVG path data with one subpath for each segment between gaps. */
  path: string;
  limitY: number;
  gaps: { x: number; width: number }[];
  xTicks: { x: number; label: string }[];
  yTicks: { y: number; label: string }[];
  xAxisLabel: string;
  yAxisLabel: string;
};

type Vertex = [x: number, y: number];

export function getCurveEnd({ endOffsetMs, endPa }: Pick<MeasurementOutcome, 'endOffsetMs' | 'endPa'>): Sample | null {
  return endOffsetMs === null || endPa === null ? null : [endOffsetMs, endPa];
}

const NO_POINTS: readonly CurvePoint[] = [];

/** The running hold's downsampled samples. The array keeps its identity until the next sample. */
export function getLiveSamples(progress: MeasurementProgress): readonly CurvePoint[] {
  return progress.hold?.sampleLog.liveCurve ?? NO_POINTS;
}

function selectPoints({ startPa, samples, end, holdMinutes }: CurveInput): CurvePoint[] {
  const points = ([[0, startPa]] as CurvePoint[]).concat(samples);
  // The end of a stopped hold is its last sample.
  if (end && end[0] > points[points.length - 1]![0]) points.push(end);
  const bucketMs = points.length > MAX_POINT_COUNT ? (holdMinutes * 60_000) / (MAX_POINT_COUNT / 2) : 1;
  return downsampleCurve(points, bucketMs);
}

/** The range of the curve and the limit line with a margin, in `unit`. */
function getPressureDomain(points: CurvePoint[], limitPa: number, unit: PressureUnit): number[] {
  const pressuresPa = points.map((point) => point[1]).concat(limitPa);
  const minPa = Math.min(...pressuresPa);
  const maxPa = Math.max(...pressuresPa);
  const marginPa = Math.max((maxPa - minPa) * PRESSURE_MARGIN_SHARE, MIN_PRESSURE_MARGIN_PA);
  return [convertFromPascals(minPa - marginPa, unit), convertFromPascals(maxPa + marginPa, unit)];
}

/** Round values within `domain`, labelled with equal decimals: as many as fit `minSpacing` apart, and at least two. */
function listTicks(domain: number[], axisLength: number, minSpacing: number): { value: number; label: string }[] {
  const scale = scaleLinear(domain, [0, axisLength]);
  let values = scale.ticks(PREFERRED_TICK_COUNT);
  for (let count = PREFERRED_TICK_COUNT - 1; count > 0 && scale(values[1]!) - scale(values[0]!) < minSpacing; count--) {
    const sparserValues = scale.ticks(count);
    values = sparserValues.length > 1 ? sparserValues : [values[0]!, values[values.length - 1]!];
  }
  const decimalCount = Math.max(...values.map((value) => String(value).split('.')[1]?.length ?? 0));
  return values.map((value) => ({ value, label: value.toFixed(decimalCount) }));
}

function getMissingWidth(leftX: number, rightX: number): number {
  return Math.max(MIN_MARK_WIDTH - (rightX - leftX), 0);
}

function widenSegment(segment: Vertex[]): Vertex[] {
  const [firstX, firstY] = segment[0]!;
  const [lastX, lastY] = segment[segment.length - 1]!;
  const extension = getMissingWidth(firstX, lastX) / 2;
  return extension > 0 ? [[firstX - extension, firstY], ...segment, [lastX + extension, lastY]] : segment;
}

function listGaps(segments: Vertex[][]): CurveGeometry['gaps'] {
  return segments.slice(1).map((segment, previousIndex) => {
    const previousSegment = segments[previousIndex]!;
    const leftX = previousSegment[previousSegment.length - 1]![0];
    const rightX = segment[0]![0];
    const missingWidth = getMissingWidth(leftX, rightX);
    return { x: leftX - missingWidth / 2, width: rightX - leftX + missingWidth };
  });
}

/** Lays out the curve from the hold start through `samples` to `end`, for screens and reports alike. */
export function buildCurveGeometry(input: CurveInput): CurveGeometry {
  const { holdMinutes, unit, width, height, fontSize } = input;
  const hasAxes = fontSize > 0;
  const points = selectPoints(input);
  const limitPa = input.startPa - input.allowedDropPa;

  const top = MIN_MARK_WIDTH + 1.8 * fontSize;
  const bottom = height - MIN_MARK_WIDTH - 2.8 * fontSize;
  const pressureDomain = getPressureDomain(points, limitPa, unit);
  const pressureTicks = hasAxes ? listTicks(pressureDomain, bottom - top, 1.6 * fontSize) : [];
  const scaleY = scaleLinear(pressureDomain, [bottom, top]);

  const labelLength = Math.max(0, ...pressureTicks.map(({ label }) => label.length));
  const left = MIN_MARK_WIDTH + (labelLength + 1) * DIGIT_WIDTH_EM * fontSize;
  const right = width - MIN_MARK_WIDTH - fontSize;
  const timeUnit = holdMinutes > MAX_SECONDS_AXIS_MINUTES ? { name: 'min', ms: 60_000 } : { name: 's', ms: 1000 };
  const timeDomain = [0, Math.max(holdMinutes * 60_000, points[points.length - 1]![0]) / timeUnit.ms];
  const timeTicks = hasAxes ? listTicks(timeDomain, right - left, 3 * fontSize) : [];
  const scaleX = scaleLinear(timeDomain, [left, right]);

  const segments: Vertex[][] = [[]];
  for (const point of points) {
    if (point[2]) segments.push([]);
    segments[segments.length - 1]!.push([scaleX(point[0] / timeUnit.ms), scaleY(convertFromPascals(point[1], unit))]);
  }
  const formatSubpath = line().digits(1);

  return {
    plot: { left, top, right, bottom },
    path: segments.map((segment) => formatSubpath(widenSegment(segment))).join(''),
    limitY: scaleY(convertFromPascals(limitPa, unit)),
    gaps: listGaps(segments),
    xTicks: timeTicks.map(({ value, label }) => ({ x: scaleX(value), label })),
    yTicks: pressureTicks.map(({ value, label }) => ({ y: scaleY(value), label })),
    xAxisLabel: `Time (${timeUnit.name})`,
    yAxisLabel: `Pressure (${unit})`,
  };
}
