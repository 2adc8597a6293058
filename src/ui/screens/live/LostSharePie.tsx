import { arc } from 'd3-shape';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { formatShare } from '../../../formatting/pressure';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import { usePalette } from '../../theme';

const RADIUS = 27;
const SIZE = 2 * (RADIUS + 1);

/** The current pressure as a share of the start pressure, with the lost share in red. */
export const LostSharePie = memo(function LostSharePie({ lostShare }: { lostShare: number }): ReactNode {
  const palette = usePalette();
  const lostPath = arc()({ innerRadius: 0, outerRadius: RADIUS, startAngle: 0, endAngle: lostShare * 2 * Math.PI });
  const shareText = formatShare(lostShare);
  return (
    <Row>
      <View accessible role="img" aria-label={`${shareText} of the start pressure lost`}>
        <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
          <Circle r={RADIUS} fill={palette.infoSurface} stroke={palette.info} strokeWidth={2} />
          {lostShare > 0 && lostPath !== null && <Path d={lostPath} fill={palette.danger} stroke={palette.danger} />}
        </Svg>
      </View>
      <Column>
        <AppText variant="control">{shareText}</AppText>
        <AppText color="mutedText">lost</AppText>
      </Column>
    </Row>
  );
});
