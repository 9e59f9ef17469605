import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { ArtworkCanvas } from '~/components/artwork/ArtworkCanvas';
import { GlowingDisc } from '~/components/artwork/GlowingDisc';
import { GradientPath } from '~/components/artwork/GradientPath';
import { Mountain } from '~/components/artwork/Mountain';
import {
  buildCirclePath,
  buildSpokesPath,
  repeatPath,
  scatterPath,
} from '~/components/artwork/paths';
import { Stroke } from '~/components/artwork/Stroke';
import { Train } from '~/components/artwork/Train';
import { PALETTE } from '~/theme/artworkColors';

const FAR_BUILDINGS = scatterPath(
  12,
  (random, index) => `M${196 + 17 * index} 204v${-random(30, 44 + 4 * index)}h15V204Z`,
);
const OFFICE_WINDOWS = repeatPath(
  18,
  (index) => `M${293 + 11 * (index % 3)} ${122 + 12 * Math.floor(index / 3)}h6v7h-6Z`,
);
const BRIDGE = `M0 236V200H400V236${repeatPath(10, () => 'h-4V224a16 16 0 0 0-32 0V236h-4')}Z`;
const SHRUBS = scatterPath(26, (random, index) =>
  buildCirclePath(16 * index, 310 - 0.14 * (index - 13) ** 2, random(18, 28)),
);
const CLOCK_CENTER = { x: 104, y: 104 };
const CLOCK_TICKS = buildSpokesPath(CLOCK_CENTER, [23, 26], 12);

/** A station clock, and a morning train on its way to the pinned destination. */
export function DepartureScene(): ReactElement {
  return (
    <ArtworkCanvas
      background={[PALETTE.blue400, PALETTE.blue100, PALETTE.amber200, PALETTE.rose200]}
    >
      <GlowingDisc x={196} y={146} radius={24} isRisingSun />
      <Stroke
        d="M176 44h52M200 53h48M338 84h50M10 60h36"
        color={PALETTE.paper}
        width={6}
        opacity={0.55}
      />
      <Mountain summitX={52} summitY={142} scale={1} />
      <GradientPath d={FAR_BUILDINGS} colors={[PALETTE.indigo200, PALETTE.rose100]} />
      <GradientPath d="M285 204V112h44v40h24v52Z" colors={[PALETTE.indigo500, PALETTE.indigo400]} />
      <Path d={OFFICE_WINDOWS} fill={PALETTE.amber100} fillOpacity={0.85} />
      <GradientPath
        d="M0 204H400V300H0Z"
        colors={[PALETTE.amber100, PALETTE.blue200, PALETTE.blue400]}
      />
      <Stroke
        d="M196 246h56M210 255h30M150 262h28M262 266h34"
        color={PALETTE.paper}
        width={2}
        opacity={0.7}
      />
      <Path
        d={BRIDGE}
        fill={PALETTE.teal500}
        fillOpacity={0.16}
        transform="translate(0 401) scale(1 -0.7)"
      />
      <Train
        frontX={270}
        railY={200}
        scale={0.76}
        bodyColor={PALETTE.white}
        windowColor={PALETTE.blue700}
      />
      <GradientPath d={BRIDGE} colors={[PALETTE.teal600, PALETTE.teal400]} />
      <Stroke d="M148 88Q214 52 284 76" color={PALETTE.teal600} width={3} dashes={[0.1, 8]} />
      <GradientPath
        d="M307 108C299 96 290 88 290 76a17 17 0 0 1 34 0C324 88 315 96 307 108Z"
        colors={[PALETTE.rose400, PALETTE.rose600]}
      />
      <Circle cx={307} cy={76} r={6.5} fill={PALETTE.paper} />
      <Stroke d="M104 138V300" color={PALETTE.teal700} width={6} />
      <Circle
        cx={CLOCK_CENTER.x}
        cy={CLOCK_CENTER.y}
        r={33}
        fill={PALETTE.paper}
        stroke={PALETTE.teal700}
        strokeWidth={5}
      />
      <Path d="M104 104V84A20 20 0 0 1 121.3 114Z" fill={PALETTE.teal200} />
      <Stroke d={CLOCK_TICKS} color={PALETTE.teal500} width={1.4} />
      <Stroke d="M104 83V104L92 111" color={PALETTE.teal800} width={3} />
      <GradientPath d={SHRUBS} colors={[PALETTE.teal600, PALETTE.teal800]} />
    </ArtworkCanvas>
  );
}
