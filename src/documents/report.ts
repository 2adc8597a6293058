import Mustache from 'mustache';
import {
  type MeasurementWithSamples,
  type PressureUnit,
  type Session,
  type SessionDetail,
  type Verdict,
  VERDICTS,
} from '../domain/model';
import { formatCalibrationDue } from '../formatting/calibration';
import { buildCurveGeometry, getCurveEnd } from '../formatting/curve';
import { formatCount, formatEditField, formatLocation, formatTemperatures, VERDICT_LABELS } from '../formatting/labels';
import { formatOutcomePressures } from '../formatting/pressure';
import { getRemarks } from '../formatting/remarks';
import { formatDateTime } from '../formatting/time';
import { formatZonedDateTime, listFields, listParameterFields } from './fields';
import { REPORT_TEMPLATE } from './reportTemplate';

type ReportOptions = {
  unit: PressureUnit;
  /** A data URI or a relative URL for each of `detail.photos`, by index. Null marks a file that cannot be read. */
  photoSources: readonly (string | null)[];
};

const VERDICT_SYMBOLS: Record<Verdict, string> = { pass: '✓', fail: '✕', incomplete: '!' };
/** In CSS pixels on A4. A single curve spans the page; several share it in two columns. */
const FULL_CURVE_SIZE = { width: 680, height: 200, fontSize: 10 };
const HALF_CURVE_SIZE = { width: 332, height: 138, fontSize: 10 };
/** More curves follow the signatures, so that the signed page is the one with the verdicts. */
const MAX_INLINE_CURVE_COUNT = 2;
const EMPTY_VALUE = '(empty)';

function buildVerdictView(verdict: Verdict) {
  return { name: verdict, symbol: VERDICT_SYMBOLS[verdict], word: VERDICT_LABELS[verdict] };
}

function buildPointView(
  session: Session,
  measurement: MeasurementWithSamples,
  unit: PressureUnit,
  curveSize: typeof FULL_CURVE_SIZE,
) {
  const { holdMinutes, allowedDropPa } = session;
  const { startPa, samples } = measurement;
  const end = getCurveEnd(measurement);
  return {
    recordNumber: measurement.recordNumber,
    title: measurement.label ?? `Point ${measurement.slot}`,
    ...formatOutcomePressures(measurement, allowedDropPa, unit),
    verdict: buildVerdictView(measurement.verdict),
    remarks: getRemarks(measurement, session).join(' · '),
    fields: listFields({
      meterNumber: measurement.meterNumber,
      gauge: measurement.gaugeSerial,
      calibrationDue: formatCalibrationDue(session, measurement),
      temperature: formatTemperatures(measurement),
      finished: formatDateTime(measurement.measuredAt, session.utcOffsetMinutes),
    }),
    curveSize,
    curve:
      startPa === null
        ? null
        : buildCurveGeometry({ startPa, samples, end, holdMinutes, allowedDropPa, unit, ...curveSize }),
  };
}

function buildTotalViews({ session, measurements }: SessionDetail) {
  return VERDICTS.flatMap((verdict) => {
    const pointCount = measurements.filter((measurement) => measurement.verdict === verdict).length;
    const share = `${pointCount} of ${formatCount(session.pointCount, 'point')}`;
    return pointCount === 0 ? [] : [{ verdict: buildVerdictView(verdict), share }];
  });
}

function buildEditViews({ measurements, edits }: SessionDetail) {
  return edits.map((edit) => ({
    time: formatZonedDateTime(edit.editedAt, edit.utcOffsetMinutes),
    field: formatEditField(edit),
    recordNumber: measurements.find(({ id }) => id === edit.measurementId)?.recordNumber ?? '',
    oldValue: edit.oldValue || EMPTY_VALUE,
    newValue: edit.newValue || EMPTY_VALUE,
  }));
}

/** Renders one test as an A4 page without scripts. It refers to no resource other than `photoSources`. */
export function renderReportHtml(detail: SessionDetail, { unit, photoSources }: ReportOptions): string {
  const { session, measurements, photos } = detail;
  const curveSize = measurements.length === 1 ? FULL_CURVE_SIZE : HALF_CURVE_SIZE;
  const points = measurements.map((measurement) => buildPointView(session, measurement, unit, curveSize));
  const recordNumbers = measurements.map(({ recordNumber }) => recordNumber).join(', ');
  return Mustache.render(REPORT_TEMPLATE, {
    ...session,
    recordNumbers,
    // HTML escaping does not apply inside a CSS string.
    cssRecordNumbers: recordNumbers.replace(/[^\w ,-]/g, ' '),
    totals: buildTotalViews(detail),
    missingPointCount: session.pointCount - measurements.length,
    testFields: listFields({
      started: formatZonedDateTime(session.startedAt, session.utcOffsetMinutes),
      meterNumber: session.meterNumber ?? '-',
      technician: session.technicianName || '-',
      location: formatLocation(session.location),
    }),
    parameterFields: listParameterFields(session, unit),
    points,
    areCurvesAppended: points.length > MAX_INLINE_CURVE_COUNT,
    hasGaps: points.some(({ curve }) => curve !== null && curve.gaps.length > 0),
    photos: photos.map((photo, index) => ({
      title: `Photo ${index + 1}`,
      time: formatDateTime(photo.takenAt, session.utcOffsetMinutes),
      source: photoSources[index] ?? null,
    })),
    edits: buildEditViews(detail),
  });
}
