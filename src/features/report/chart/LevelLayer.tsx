import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { AXIS_WIDTH } from '~/components/charts/axisWidth';
import { ChartLabel } from '~/components/charts/ChartLabel';
import { GridLine } from '~/components/charts/GridLine';
import { COMMON_TEXT } from '~/locale/common';
import { formatLevel } from '~/locale/format';
import { useColors } from '~/theme/useColors';
import { type ChartLayerProps, LEVEL_PLOT_BOTTOM, LEVEL_PLOT_TOP } from './chartGeometry';

const LEVEL_STEP_DB = 10;
const MIN_LEVEL_RANGE_DB = 20;
const AREA_OPACITY = 0.14;

interface LevelPoint {
  x: number;
  levelDb: number;
}

/** Splits the levels at each gap, so that no line is drawn across missing input. */
function listLevelRuns({ timeline, scale }: ChartLayerProps): LevelPoint[][] {
  const runs: LevelPoint[][] = [[]];
  timeline.levelsDb.forEach((levelDb, minuteIndex) => {
    if (levelDb === null) runs.push([]);
    else runs[runs.length - 1].push({ x: scale.getX(minuteIndex + 0.5), levelDb });
  });
  return runs.filter((run) => run.length > 0);
}

export function LevelLayer(props: ChartLayerProps): ReactNode {
  const colors = useColors();
  const runs = listLevelRuns(props);
  if (runs.length === 0)
    return <ChartLabel x={AXIS_WIDTH} y={LEVEL_PLOT_BOTTOM / 2} text={COMMON_TEXT.noRecord} />;

  const levelsDb = runs.flat().map((point) => point.levelDb);
  const minDb = Math.floor((Math.min(...levelsDb) - 1) / LEVEL_STEP_DB) * LEVEL_STEP_DB;
  const maxDb = Math.max(
    minDb + MIN_LEVEL_RANGE_DB,
    Math.ceil(Math.max(...levelsDb) / LEVEL_STEP_DB) * LEVEL_STEP_DB,
  );
  const getY = (levelDb: number): number =>
    LEVEL_PLOT_BOTTOM -
    ((levelDb - minDb) / (maxDb - minDb)) * (LEVEL_PLOT_BOTTOM - LEVEL_PLOT_TOP);
  const buildLine = (run: LevelPoint[]): string =>
    `M${run.map(({ x, levelDb }) => `${x.toFixed(1)} ${getY(levelDb).toFixed(1)}`).join('L')}h0`;
  const buildArea = (run: LevelPoint[]): string =>
    `${buildLine(run)}V${LEVEL_PLOT_BOTTOM}H${run[0].x}Z`;

  return (
    <>
      {[minDb, (minDb + maxDb) / 2, maxDb].map((levelDb) => (
        <GridLine
          key={levelDb}
          y={getY(levelDb)}
          chartWidth={AXIS_WIDTH + props.scale.plotWidth}
          label={formatLevel(levelDb)}
        />
      ))}
      <Path d={runs.map(buildArea).join('')} fill={colors.sleep} fillOpacity={AREA_OPACITY} />
      <Path
        d={runs.map(buildLine).join('')}
        fill="none"
        stroke={colors.sleep}
        strokeWidth={1.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
