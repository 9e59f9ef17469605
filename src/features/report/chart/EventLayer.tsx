import { Fragment, type ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { AXIS_WIDTH } from '~/components/charts/axisWidth';
import { GridLine } from '~/components/charts/GridLine';
import { SOUND_KINDS } from '~/domain/audio/types';
import { SOUND_KIND_NAMES } from '~/locale/report';
import { useColors } from '~/theme/useColors';
import { type ChartLayerProps, getEventLaneY } from './chartGeometry';
import { buildEventMarkers } from './eventMarkers';

const SINGLE_EVENT_RADIUS = 2.5;
const MULTIPLE_EVENT_RADIUS = 3.75;
const CLIP_RING_RADIUS = 6;

export function EventLayer(props: ChartLayerProps): ReactNode {
  const colors = useColors();
  return (
    <>
      {SOUND_KINDS.map((kind) => (
        <GridLine
          key={kind}
          y={getEventLaneY(kind)}
          chartWidth={AXIS_WIDTH + props.scale.plotWidth}
          label={SOUND_KIND_NAMES[kind]}
        />
      ))}
      {buildEventMarkers(props).map(({ kind, x, y, eventCount, clipEvent }) => (
        <Fragment key={`${kind}/${x}`}>
          {clipEvent && (
            <Circle cx={x} cy={y} r={CLIP_RING_RADIUS} fill={colors.card} stroke={colors[kind]} />
          )}
          <Circle
            cx={x}
            cy={y}
            r={eventCount > 1 ? MULTIPLE_EVENT_RADIUS : SINGLE_EVENT_RADIUS}
            fill={colors[kind]}
          />
        </Fragment>
      ))}
    </>
  );
}
