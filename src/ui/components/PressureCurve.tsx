import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import type { CurvePoint } from '../../domain/measurement/downsampling';
import type { Sample, TestParameters } from '../../domain/model';
import { buildCurveGeometry } from '../../formatting/curve';
import { formatCount } from '../../formatting/labels';
import { useUnit } from '../hooks/useUnit';
import { useViewSize } from '../hooks/useViewSize';
import { TYPE_SCALE, usePalette } from '../theme';

const AXIS_FONT_SIZE = 16;

function Axes({ geometry, height }: { geometry: ReturnType<typeof buildCurveGeometry>; height: number }): ReactNode {
  const palette = usePalette();
  const { plot, xTicks, yTicks } = geometry;
  const font = { fontSize: AXIS_FONT_SIZE, fontFamily: TYPE_SCALE.body.fontFamily, fill: palette.mutedText };
  return (
    <>
      {yTicks.map(({ y, label }) => (
        <Fragment key={y}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={palette.divider} />
          <SvgText {...font} x={plot.left - 6} y={y + AXIS_FONT_SIZE / 3} textAnchor="end">
            {label}
          </SvgText>
        </Fragment>
      ))}
      {xTicks.map(({ x, label }) => (
        <SvgText {...font} key={x} x={x} y={plot.bottom + AXIS_FONT_SIZE + 6} textAnchor="middle">
          {label}
        </SvgText>
      ))}
      <SvgText {...font} x={0} y={AXIS_FONT_SIZE}>
        {geometry.yAxisLabel}
      </SvgText>
      <SvgText {...font} x={(plot.left + plot.right) / 2} y={height - 4} textAnchor="middle">
        {geometry.xAxisLabel}
      </SvgText>
    </>
  );
}

type PressureCurveProps = {
  startPa: number;
  samples: readonly CurvePoint[];
  end: Sample | null;
  parameters: TestParameters;
  minHeight: number;
  hasAxes?: boolean;
};

/** The pressure over the hold, with the limit as a dashed line and link gaps shaded. Without axes it fills the free height. */
export const PressureCurve = memo(function PressureCurve(props: PressureCurveProps): ReactNode {
  const { startPa, samples, end, parameters, minHeight, hasAxes } = props;
  const palette = usePalette();
  const unit = useUnit();
  const [size, measuredViewProps] = useViewSize();
  const { holdMinutes, allowedDropPa } = parameters;
  const fontSize = hasAxes ? AXIS_FONT_SIZE : 0;
  const geometry =
    size && buildCurveGeometry({ startPa, samples, end, holdMinutes, allowedDropPa, unit, fontSize, ...size });
  const gapText = geometry?.gaps.length ? ` with ${formatCount(geometry.gaps.length, 'gap')}` : '';

  function renderPlot(): ReactNode {
    if (!size || !geometry) return null;
    const { plot, gaps, limitY, path } = geometry;
    const band = { y: plot.top, height: plot.bottom - plot.top };
    return (
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Rect {...band} x={plot.left} width={plot.right - plot.left} fill={palette.inset} />
        {gaps.map((gap) => (
          <Rect key={gap.x} {...band} {...gap} fill={palette.warningSurface} />
        ))}
        {hasAxes && <Axes geometry={geometry} height={size.height} />}
        <Line
          x1={plot.left}
          x2={plot.right}
          y1={limitY}
          y2={limitY}
          stroke={palette.danger}
          strokeWidth={2}
          strokeDasharray="8 5"
        />
        <Path d={path} fill="none" stroke={palette.info} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" />
      </Svg>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Pressure curve${gapText}`}
      {...measuredViewProps}
      style={{ flexGrow: hasAxes ? 0 : 1, minHeight }}
    >
      {renderPlot()}
    </View>
  );
});
