import { memo, type ReactNode } from 'react';
import { decodeEscPos, type RasterLine, type SlipLine, type TextLine } from './decodeEscPos';

const CHARACTER_WIDTH_DOTS = 12;
const LINE_HEIGHT_DOTS = 28;
const BASELINE_DOTS = 21;

type TextRun = TextLine['runs'][number];

const sumValues = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);
const getRunWidth = ({ text, style }: TextRun): number => text.length * CHARACTER_WIDTH_DOTS * style.widthScale;

function getLineWidth(line: SlipLine): number {
  return line.type === 'raster' ? line.widthDots : sumValues(line.runs.map(getRunWidth));
}

function getLineHeight(line: SlipLine): number {
  if (line.type === 'raster') return line.heightDots;
  return LINE_HEIGHT_DOTS * Math.max(1, ...line.runs.map(({ style }) => style.heightScale));
}

function buildRasterPath({ widthDots, heightDots, data }: RasterLine): string {
  let path = '';
  for (let dotIndex = 0; dotIndex < widthDots * heightDots; dotIndex++) {
    const isBlack = (data[dotIndex >> 3]! & (0x80 >> (dotIndex & 7))) !== 0;
    if (isBlack) path += `M${dotIndex % widthDots} ${Math.floor(dotIndex / widthDots)}h1v1h-1z`;
  }
  return path;
}

function renderRun({ text, style }: TextRun, index: number, runs: TextRun[]): ReactNode {
  const left = sumValues(runs.slice(0, index).map(getRunWidth));
  const width = text.length * CHARACTER_WIDTH_DOTS;
  return (
    <g key={index} transform={`translate(${left}) scale(${style.widthScale} ${style.heightScale})`}>
      {style.isInverted && <rect width={width} height={LINE_HEIGHT_DOTS} />}
      <text
        y={BASELINE_DOTS}
        textLength={width}
        fill={style.isInverted ? 'white' : undefined}
        fontWeight={style.isBold ? 'bold' : undefined}
        textDecoration={style.isUnderlined ? 'underline' : undefined}
      >
        {text}
      </text>
    </g>
  );
}

/** Draws an ESC/POS job with one SVG unit per printer dot. */
export const SlipImage = memo(function SlipImage({ jobBytes }: { jobBytes: Uint8Array }): ReactNode {
  const lines = decodeEscPos(jobBytes);
  const heights = lines.map(getLineHeight);
  return (
    <svg className="slip" viewBox={`0 0 ${Math.max(1, ...lines.map(getLineWidth))} ${sumValues(heights)}`}>
      {lines.map((line, index) => (
        <g key={index} transform={`translate(0 ${sumValues(heights.slice(0, index))})`}>
          {line.type === 'raster' ? <path d={buildRasterPath(line)} /> : line.runs.map(renderRun)}
        </g>
      ))}
    </svg>
  );
});
