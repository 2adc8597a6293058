import CodepageEncoder from '@point-of-sale/codepage-encoder';
import { decodeEscPos, decodeSlipText } from '../../../dev/slip/decodeEscPos';

const parseHex = (hex: string) => Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

test('style commands split a line into runs', () => {
  expect(decodeEscPos(parseHex('1b40 1c2e 1b4d00 1b7400 41 1b4501 1d2110 1d4201 4243 1b40 44 0a0d'))).toMatchObject([
    {
      text: 'ABCD',
      runs: [
        { text: 'A', style: { isBold: false } },
        { text: 'BC', style: { isBold: true, isInverted: true, widthScale: 2, heightScale: 1 } },
        { text: 'D', style: { isBold: false, isInverted: false, widthScale: 1 } },
      ],
    },
  ]);
});

test('command bytes inside raster data are data', () => {
  expect(decodeEscPos(parseHex('1d7630 00 0200 0200 1b40 0a1d'))).toEqual([
    { type: 'raster', widthDots: 16, heightDots: 2, data: parseHex('1b40 0a1d') },
  ]);
});

test('the upper half of code page 437 agrees with the encoder library', () => {
  const bytes = Array.from({ length: 128 }, (_, index) => 0x80 + index);
  const text = decodeSlipText(Uint8Array.from([...bytes, 0x0a]));
  expect([...CodepageEncoder.encode(text, 'cp437')]).toEqual(bytes);
});

test.each([
  ['1b70 00', 'Unsupported command="ESC p"'],
  ['1b74 11', 'Unsupported parameter=17'],
  ['41 10', 'Unsupported control byte=16'],
  ['1d7630 00 0200 0200 ff', 'Truncated command'],
])('the job %s is rejected', (hex, expectedMessage) => {
  expect(() => decodeEscPos(parseHex(hex))).toThrow(expectedMessage);
});
