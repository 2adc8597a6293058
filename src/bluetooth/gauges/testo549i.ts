import { createRequestChannel } from '../client/requestChannel';
import { createDataView } from './bytes';
import { createReading, type GaugeModel, type GaugeValue } from './GaugeModel';

const COMMANDS = { service: 'fff0', characteristic: 'fff1' };
const NOTIFICATIONS = { service: 'fff0', characteristic: 'fff2' };

/** The stream starts after the last one. Opcode 0x05, which can zero the gauge, must never be added. */
const START_COMMANDS = [
  Uint8Array.of(0x56, 0x00, 0x03, 0x00, 0x00, 0x00, 0x0c, 0x69, 0x02, 0x3e, 0x81),
  Uint8Array.of(0x20, 0x00, 0x00, 0x00, 0x00, 0x00, 0x07, 0x7b),
  Uint8Array.of(0x11, 0x00, 0x00, 0x00, 0x00, 0x00, 0x03, 0x5a),
];
/** Captured replies take under 300 ms. The next command is sent even without one. */
const REPLY_TIMEOUT_MS = 1_000;

/** Opcode, sequence, uint32 LE body length, CRC. The body is the payload and its own CRC, or empty. */
const HEADER_BYTES = 8;
const CRC_BYTES = 2;
/** Bounds the buffer. The longest body that is decoded has 32 bytes. */
const MAX_BODY_BYTES = 128;
const REPLY_OPCODE = 0x07;
const VALUE_FRAME_PREFIX = 0x1080;
const NAME_OFFSET = 4;
const FLOAT_BYTES = 4;
/** Over ten times the gauge's range: a larger magnitude is a sentinel, not a pressure. */
const MAX_PRESSURE_PA = 100_000_000;

type TestoMessage = GaugeValue | { type: 'reply' };

type TestoDecoder = {
  /** Returns the messages that `chunk` completes. Frames may span any number of chunks. */
  decodeChunk(chunk: Uint8Array): TestoMessage[];
  getBufferedByteCount(): number;
};

/** CRC-16/MODBUS over data followed by its own little-endian CRC is 0. */
function hasValidCrc(bytes: Uint8Array): boolean {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) crc = crc & 1 ? (crc >>> 1) ^ 0xa001 : crc >>> 1;
  }
  return crc === 0;
}

/** Returns the length of the frame at the start of `bytes`. */
function measureFrame(bytes: Uint8Array): number | 'incomplete' | 'corrupt' {
  if (bytes.length < HEADER_BYTES) return 'incomplete';
  const bodyLength = createDataView(bytes).getUint32(2, true);
  if (bodyLength > MAX_BODY_BYTES || !hasValidCrc(bytes.subarray(0, HEADER_BYTES))) return 'corrupt';
  const frameLength = HEADER_BYTES + bodyLength;
  if (bytes.length < frameLength) return 'incomplete';
  return bodyLength === 0 || hasValidCrc(bytes.subarray(HEADER_BYTES, frameLength)) ? frameLength : 'corrupt';
}

/** uint32 LE name length, ASCII name, float32 LE value, optional extra bytes. */
function parseValuePayload(payload: Uint8Array): GaugeValue | null {
  if (payload.length < NAME_OFFSET) return null;
  const view = createDataView(payload);
  const valueOffset = NAME_OFFSET + view.getUint32(0, true);
  if (valueOffset + FLOAT_BYTES > payload.length) return null;
  const name = String.fromCharCode(...payload.subarray(NAME_OFFSET, valueOffset));
  const value = view.getFloat32(valueOffset, true);
  if (!Number.isFinite(value)) return null;
  if (name === 'DifferentialPressure' && Math.abs(value) <= MAX_PRESSURE_PA) return createReading(value, null);
  if (name === 'BatteryLevel')
    return { type: 'battery', batteryPercent: Math.min(100, Math.max(0, Math.round(value))) };
  return null;
}

function parseFrame(frame: Uint8Array): TestoMessage | null {
  if (frame[0] === REPLY_OPCODE) return { type: 'reply' };
  if (createDataView(frame).getUint16(0) !== VALUE_FRAME_PREFIX) return null;
  return parseValuePayload(frame.subarray(HEADER_BYTES, -CRC_BYTES));
}

/** One decoder serves one connection, so no partial frame survives a disconnect. */
export function createTestoDecoder(): TestoDecoder {
  let buffer = new Uint8Array(0);
  return {
    getBufferedByteCount: () => buffer.length,
    decodeChunk(chunk) {
      buffer = Uint8Array.from([...buffer, ...chunk]);
      const messages: TestoMessage[] = [];
      for (let length = measureFrame(buffer); length !== 'incomplete'; length = measureFrame(buffer)) {
        const message = length === 'corrupt' ? null : parseFrame(buffer.subarray(0, length));
        if (message) messages.push(message);
        // After a lost notification, the next frame starts inside the corrupt one.
        buffer = buffer.subarray(length === 'corrupt' ? 1 : length);
      }
      return messages;
    },
  };
}

export const TESTO_549I: GaugeModel = {
  modelName: 'testo 549i',
  namePrefix: 'T549i',
  // Not confirmed against the maker's data sheet.
  resolutionPa: 1_000,
  parseSerial: (advertisedName) => /SN:\s*(\d+)/.exec(advertisedName)?.[1] ?? null,
  async startStreaming(connection, onValue) {
    const decoder = createTestoDecoder();
    const writeCommand = (command: Uint8Array) => connection.writeWithResponse(COMMANDS, command);
    const channel = createRequestChannel(connection, writeCommand, REPLY_TIMEOUT_MS);
    await connection.subscribeToValues(NOTIFICATIONS, (chunk) => {
      for (const message of decoder.decodeChunk(chunk)) {
        if (message.type === 'reply') channel.receiveReply();
        else onValue(message);
      }
    });
    for (const command of START_COMMANDS) await channel.sendRequest(command);
  },
};
