import * as fc from 'fast-check';
import { parseTeBatteryFrame, parseTeDataFrame } from '../../../src/bluetooth/gauges/teM5600';
import { createTestoDecoder } from '../../../src/bluetooth/gauges/testo549i';
import {
  CAPTURED_FRAMES,
  encodeTeFrame,
  encodeTestoFrame,
  encodeTestoHeader,
  encodeTestoPressure,
  encodeTestoValue,
  parseHex,
} from '../../fakes/gaugeFrames';

const PROPERTY_OPTIONS = { seed: 5600, numRuns: 150 };
/** One byte less than the longest accepted frame. */
const MAX_BUFFERED_BYTES = 135;

const buildReading = (pressurePa, temperatureCelsius = null) => ({ type: 'reading', pressurePa, temperatureCelsius });
const pressureArbitrary = fc.integer({ min: -100_000, max: 6_000_000 });

function decodeChunks(chunks) {
  const decoder = createTestoDecoder();
  return chunks.flatMap((chunk) => decoder.decodeChunk(chunk));
}

function splitStream(stream, chunkSizes) {
  const chunks = [];
  for (let offset = 0; offset < stream.length; offset += chunks.at(-1).length) {
    chunks.push(stream.subarray(offset, offset + chunkSizes[chunks.length % chunkSizes.length]));
  }
  return chunks;
}

describe('TE M5600', () => {
  test.each([
    ['the captured frame', CAPTURED_FRAMES.teData, buildReading(141, 23.76)],
    ['500 kPa', 'd007404b4c0000000000449d3b01', buildReading(500_000, 20)],
    ['negative values', '0cfec7cfffff00000000449d3b01', buildReading(-1234, -5)],
    ['a pressure that rounds to zero', 'd007feffffff00000000449d3b01', buildReading(0, 20)],
    ['temperature sentinel 7fff', 'ff7f404b4c0000000000449d3b01', buildReading(500_000)],
    ['temperature sentinel ffff', 'ffff404b4c0000000000449d3b01', buildReading(500_000)],
    ['sentinels in minimum and maximum only', 'd007404b4c00ffffff7fffffffff', buildReading(500_000, 20)],
    ['pressure sentinel 7fffffff', 'ff7fffffff7fffffff7fffffff7f', null],
    ['pressure sentinel ffffffff', 'ffffffffffffffffffffffffffff', null],
    ['a truncated frame', 'd007404b4c0000000000449d3b', null],
    ['an empty frame', '', null],
  ])('data frame: %s', (_name, hex, expected) => {
    expect(parseTeDataFrame(parseHex(hex))).toEqual(expected);
  });

  test.each([
    ['6400', 100],
    ['2a', 42],
    ['0001', 0],
    ['ff00', undefined],
    ['', undefined],
  ])('battery frame "%s" gives batteryPercent=%s', (hex, expected) => {
    expect(parseTeBatteryFrame(parseHex(hex))?.batteryPercent).toBe(expected);
  });

  test('arbitrary bytes never throw, and only 14 bytes give a reading', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 20, size: 'max' }), (frame) => {
      const reading = parseTeDataFrame(frame);
      expect(reading === null || (frame.length === 14 && Number.isInteger(reading.pressurePa))).toBe(true);
      expect(parseTeBatteryFrame(frame)?.batteryPercent ?? 0).toBeLessThanOrEqual(100);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('every pressure survives encoding and decoding', () => {
    const property = fc.property(pressureArbitrary, (pressurePa) => {
      expect(parseTeDataFrame(encodeTeFrame(pressurePa))).toEqual(buildReading(pressurePa, 23.76));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('testo 549i', () => {
  const [headerChunk] = CAPTURED_FRAMES.testoPressure;

  test.each([
    ['the captured pressure', CAPTURED_FRAMES.testoPressure, [buildReading(7482)]],
    ['the captured negative pressure', CAPTURED_FRAMES.testoNegativePressure, [buildReading(-4393)]],
    ['the captured battery level', CAPTURED_FRAMES.testoBattery, [{ type: 'battery', batteryPercent: 92 }]],
    [
      'the captured replies',
      CAPTURED_FRAMES.testoHandshake.map(({ reply }) => reply),
      Array(3).fill({ type: 'reply' }),
    ],
    ['500 kPa', [headerChunk, '7469616c50726573737572650024f4480000114d'], [buildReading(500_000)]],
    ['a payload CRC mismatch', [headerChunk, '7469616c50726573737572650024f4480000114e'], []],
    ['NaN', [headerChunk, '7469616c50726573737572650000c07f0000deb4'], []],
    ['a lost notification', [headerChunk, ...CAPTURED_FRAMES.testoPressure], [buildReading(7482)]],
  ])('notifications: %s', (_name, hexChunks, expected) => {
    expect(decodeChunks(hexChunks.map(parseHex))).toEqual(expected);
  });

  test.each([
    ['an infinite pressure', encodeTestoPressure(Infinity)],
    ['the largest float', encodeTestoPressure(3.4e38)],
    ['another value name', encodeTestoValue('Temperature', 21)],
    ['another opcode', encodeTestoFrame(encodeTestoPressure(1).subarray(8, -2), '1180')],
    ['a value cut short', encodeTestoFrame(encodeTestoPressure(1).subarray(8, -6))],
    ['an empty body', encodeTestoHeader(0)],
  ])('a frame with valid CRCs and %s is no reading', (_name, frame) => {
    expect(decodeChunks([frame])).toEqual([]);
  });

  test('the test encoder reproduces the captured frame', () => {
    expect(encodeTestoPressure(7482).toString('hex')).toBe(CAPTURED_FRAMES.testoPressure.join(''));
  });

  test('any flipped bit discards that frame and keeps the next', () => {
    for (let bitIndex = 0; bitIndex < 40 * 8; bitIndex++) {
      const frame = encodeTestoPressure(500_000);
      frame[bitIndex >> 3] ^= 1 << (bitIndex & 7);
      expect(decodeChunks([frame, encodeTestoPressure(497_000)])).toEqual([buildReading(497_000)]);
    }
  });

  const garbageArbitrary = fc.oneof(
    fc.uint8Array({ maxLength: 200, size: 'max' }),
    fc.integer({ min: 1, max: 37 }).map((byteCount) => encodeTestoPressure(0).subarray(0, byteCount)),
    fc.oneof(fc.nat(300), fc.nat(0xffffffff)).map((bodyLength) => encodeTestoHeader(bodyLength)),
    fc.uint8Array({ maxLength: 40, size: 'max' }).map((payload) => encodeTestoFrame(payload)),
  );
  const streamArbitrary = fc
    .array(fc.oneof(garbageArbitrary, pressureArbitrary.map(encodeTestoPressure), fc.float().map(encodeTestoPressure)))
    .map((parts) => Buffer.concat(parts));
  const chunkSizesArbitrary = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1 });

  test('an arbitrary stream never throws, yields only integer pressures and keeps the buffer bounded', () => {
    const property = fc.property(streamArbitrary, chunkSizesArbitrary, (stream, chunkSizes) => {
      const decoder = createTestoDecoder();
      return splitStream(stream, chunkSizes).every(
        (chunk) =>
          decoder.decodeChunk(chunk).every((message) => Number.isSafeInteger(message.pressurePa)) &&
          decoder.getBufferedByteCount() <= MAX_BUFFERED_BYTES,
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the messages do not depend on how the stream is split', () => {
    const property = fc.property(streamArbitrary, chunkSizesArbitrary, (stream, chunkSizes) => {
      expect(decodeChunks(splitStream(stream, chunkSizes))).toEqual(decodeChunks([stream]));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('garbage yields no reading and discards at most the first frame after it', () => {
    // Four frames exceed the longest body that a stray header can announce.
    const pressuresArbitrary = fc.array(pressureArbitrary, { minLength: 4, maxLength: 6 });
    const property = fc.property(
      fc.array(garbageArbitrary, { maxLength: 4 }),
      pressuresArbitrary,
      chunkSizesArbitrary,
      (garbage, pressuresPa, chunkSizes) => {
        const stream = Buffer.concat([...garbage, ...pressuresPa.map(encodeTestoPressure)]);
        const readings = pressuresPa.map((pressurePa) => buildReading(pressurePa));
        // A stray header with bodyLength=8 and the next header together form a valid frame.
        expect([readings, readings.slice(1)]).toContainEqual(decodeChunks(splitStream(stream, chunkSizes)));
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
