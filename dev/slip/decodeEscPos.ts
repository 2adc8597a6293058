type TextStyle = {
  isBold: boolean;
  isUnderlined: boolean;
  isInverted: boolean;
  widthScale: number;
  heightScale: number;
};

export type TextLine = { type: 'text'; text: string; runs: { text: string; style: TextStyle }[] };

/** `data` holds `widthDots / 8` bytes per row. The high bit is the leftmost dot, and 1 is black. */
export type RasterLine = { type: 'raster'; widthDots: number; heightDots: number; data: Uint8Array };

export type SlipLine = TextLine | RasterLine;

/** The characters of the bytes 0x80 to 0xff. */
const CP437_UPPER_HALF =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

const DEFAULT_STYLE: TextStyle = {
  isBold: false,
  isUnderlined: false,
  isInverted: false,
  widthScale: 1,
  heightScale: 1,
};

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const PREFIX_NAMES: Record<number, string> = { 0x1b: 'ESC', 0x1c: 'FS', 0x1d: 'GS' };

/**
 * Interprets `jobBytes` as a printer does. It throws on a truncated command and on any command or control byte that
 * the app is not meant to send, so that a stray one cannot go unnoticed.
 */
export function decodeEscPos(jobBytes: Uint8Array): SlipLine[] {
  const lines: SlipLine[] = [];
  let runs: TextLine['runs'] = [];
  let style = DEFAULT_STYLE;
  let offset = 0;

  function readBytes(byteCount: number): Uint8Array {
    if (offset + byteCount > jobBytes.length) {
      throw new Error(`Truncated command: offset=${offset} + byteCount=${byteCount} exceeds length=${jobBytes.length}`);
    }
    offset += byteCount;
    return jobBytes.subarray(offset - byteCount, offset);
  }
  const readByte = (): number => readBytes(1)[0]!;
  const readUint16 = (): number => readByte() + readByte() * 256;

  function expectByte(expectedByte: number): void {
    const byte = readByte();
    if (byte !== expectedByte) throw new Error(`Unsupported parameter=${byte} at offset=${offset - 1}`);
  }

  function appendCharacter(character: string): void {
    const lastRun = runs.at(-1);
    if (lastRun?.style === style) lastRun.text += character;
    else runs.push({ text: character, style });
  }

  function readRaster(): RasterLine {
    expectByte(0x30);
    expectByte(0);
    const bytesPerRow = readUint16();
    const heightDots = readUint16();
    return { type: 'raster', widthDots: bytesPerRow * 8, heightDots, data: readBytes(bytesPerRow * heightDots) };
  }

  /** Consumes the parameters of `command` and returns the style that follows it. */
  function executeCommand(command: string): TextStyle {
    switch (command) {
      case 'ESC @':
        return DEFAULT_STYLE;
      case 'ESC E':
        return { ...style, isBold: (readByte() & 1) !== 0 };
      case 'ESC -':
        return { ...style, isUnderlined: (readByte() & 3) !== 0 };
      case 'GS B':
        return { ...style, isInverted: (readByte() & 1) !== 0 };
      case 'GS !': {
        const size = readByte();
        return { ...style, widthScale: (size >> 4) + 1, heightScale: (size & 0x0f) + 1 };
      }
      case 'ESC M': // Font A
      case 'ESC t': // Code page 437
        expectByte(0);
        return style;
      case 'FS .': // Leave Chinese character mode
        return style;
      case 'GS V': // Cut
        readByte();
        return style;
      case 'GS v':
        lines.push(readRaster());
        return style;
      default:
        throw new Error(`Unsupported command="${command}" at offset=${offset - 2}`);
    }
  }

  while (offset < jobBytes.length) {
    const byte = readByte();
    if (byte in PREFIX_NAMES) {
      style = executeCommand(`${PREFIX_NAMES[byte]} ${String.fromCharCode(readByte())}`);
    } else if (byte === LINE_FEED) {
      lines.push({ type: 'text', text: runs.map((run) => run.text).join(''), runs });
      runs = [];
    } else if (byte >= 0x20) {
      appendCharacter(byte < 0x80 ? String.fromCharCode(byte) : CP437_UPPER_HALF.charAt(byte - 0x80));
    } else if (byte !== CARRIAGE_RETURN) {
      throw new Error(`Unsupported control byte=${byte} at offset=${offset - 1}`);
    }
  }
  return lines;
}

/** The text lines of a job, joined by line feeds. Raster lines are left out. */
export function decodeSlipText(jobBytes: Uint8Array): string {
  return decodeEscPos(jobBytes)
    .flatMap((line) => (line.type === 'text' ? [line.text] : []))
    .join('\n');
}
