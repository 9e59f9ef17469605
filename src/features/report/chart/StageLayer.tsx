import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { ChartLabel } from '~/components/charts/ChartLabel';
import { SLEEP_STAGES } from '~/domain/sleep/stages';
import { STAGE_NAMES } from '~/locale/report';
import { useColors } from '~/theme/useColors';
import { type ChartLayerProps, getStageLaneY } from './chartGeometry';

const BAR_HEIGHT = 18;
const MIN_BAR_WIDTH = 2;

export function StageLayer({ timeline, scale }: ChartLayerProps): ReactNode {
  const colors = useColors();
  return (
    <>
      {SLEEP_STAGES.map((stage) => (
        <ChartLabel key={stage} x={0} y={getStageLaneY(stage)} text={STAGE_NAMES[stage]} />
      ))}
      {timeline.slices.map(({ startMin, endMin, stage }) => (
        <Rect
          key={startMin}
          x={scale.getX(startMin)}
          y={getStageLaneY(stage) - BAR_HEIGHT / 2}
          width={Math.max(MIN_BAR_WIDTH, (endMin - startMin) * scale.minuteWidth)}
          height={BAR_HEIGHT}
          rx={MIN_BAR_WIDTH}
          fill={colors[stage]}
        />
      ))}
    </>
  );
}
