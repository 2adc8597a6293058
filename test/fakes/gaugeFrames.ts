export const parseHex = (hex: string): Buffer => Buffer.from(hex, 'hex');

/** Notifications of real gauges, from the public captures that docs/gauges.md lists. */
export const CAPTURED_FRAMES = {
  /** 23.76 °C, 0.1411 kPa. */
  teData: '48098305000000000000449d3b01',
  /** 7.482 kPa. */
  testoPressure: ['108020000000089514000000446966666572656e', '7469616c507265737375726500d0e94500003737'],
  /** -4.39275 kPa. */
  testoNegativePressure: ['108020000000089514000000446966666572656e', '7469616c5072657373757265004689c5000060c2'],
  /** 92.39%, from a testo 805i, which has the same framing. */
  testoBattery: ['108016000000071d0c000000426174746572794c', '6576656ca2c9b8423206'],
  testoHandshake: [
    { command: '5600030000000c69023e81', reply: '07000000000001ac' },
    { command: '200000000000077b', reply: '070004000000009c01000020' },
    { command: '110000000000035a', reply: '07000000000001ac' },
  ],
};

/** The captured frame with its pressure field replaced. */
export function encodeTeFrame(pressurePa: number): Buffer {
  const frame = parseHex(CAPTURED_FRAMES.teData);
  frame.writeInt32LE(Math.round(pressurePa * 10), 2);
  return frame;
}

/** Table-driven CRC-16/MODBUS, independent of the decoder's bitwise implementation. */
const CRC_TABLE = Array.from({ length: 256 }, (_, index) =>
  Array.from({ length: 8 }).reduce<number>((value) => (value >> 1) ^ (value % 2 === 1 ? 0xa001 : 0), index),
);

function appendCrc(bytes: Uint8Array): Buffer {
  const crc = bytes.reduce((value, byte) => (value >> 8) ^ CRC_TABLE[(value ^ byte) & 0xff]!, 0xffff);
  return Buffer.from([...bytes, crc & 0xff, crc >> 8]);
}

export function encodeTestoHeader(bodyLength: number, prefixHex = '1080'): Buffer {
  const header = parseHex(`${prefixHex}00000000`);
  header.writeUInt32LE(bodyLength, 2);
  return appendCrc(header);
}

export function encodeTestoFrame(payload: Uint8Array, prefixHex?: string): Buffer {
  return Buffer.concat([encodeTestoHeader(payload.length + 2, prefixHex), appendCrc(payload)]);
}

export function encodeTestoValue(name: string, value: number, extraByteCount = 0): Buffer {
  const payload = Buffer.alloc(4 + name.length + 4 + extraByteCount);
  payload.writeUInt32LE(name.length);
  payload.write(name, 4, 'ascii');
  payload.writeFloatLE(value, 4 + name.length);
  return encodeTestoFrame(payload);
}

export const encodeTestoPressure = (pressurePa: number): Buffer =>
  encodeTestoValue('DifferentialPressure', pressurePa, 2);
