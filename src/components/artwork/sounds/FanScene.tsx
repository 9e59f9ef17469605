import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { ArtworkCanvas } from '~/components/artwork/ArtworkCanvas';
import { Glow } from '~/components/artwork/Glow';
import { GradientPath } from '~/components/artwork/GradientPath';
import { buildCirclePath, buildSpokesPath, repeatPath } from '~/components/artwork/paths';
import { Stroke } from '~/components/artwork/Stroke';
import { PALETTE } from '~/theme/artworkColors';

const HUB = { x: 196, y: 120 };
const GUARD_RADIUS = 82;
const GUARD_RIM = buildCirclePath(HUB.x, HUB.y, GUARD_RADIUS);
const GUARD_WIRES =
  buildSpokesPath(HUB, [16, GUARD_RADIUS], 36) + buildCirclePath(HUB.x, HUB.y, 52);
const BLADE_ANGLES = [15, 105, 195, 285];
const LATTICE =
  repeatPath(13, (index) => `M${4 + 32 * index} 0V204`) +
  repeatPath(3, (index) => `M0 ${30 + 58 * index}H400`);

/** An electric fan on tatami, in front of a moonlit paper screen. */
export function FanScene(): ReactElement {
  return (
    <ArtworkCanvas background={[PALETTE.indigo600, PALETTE.indigo400]}>
      <Glow x={300} y={60} radius={240} color={PALETTE.amber100} opacity={0.75} />
      <Stroke d={LATTICE} color={PALETTE.indigo800} width={1.5} opacity={0.45} />
      <Path d="M0 236V204H64V0h8V204H320V0h8V204H400V236Z" fill={PALETTE.indigo700} />
      <GradientPath d="M0 236H400V300H0Z" colors={[PALETTE.teal700, PALETTE.teal900]} />
      <Stroke d="M0 236H400M96 238L50 300M310 238L356 300" color={PALETTE.teal900} width={5} />
      <Ellipse cx={192} cy={270} rx={72} ry={9} fill={PALETTE.teal900} />
      <GradientPath d="M189 170h14l4 82h-22Z" colors={[PALETTE.teal400, PALETTE.teal100]} />
      <GradientPath
        d="M142 264Q146 244 196 244T250 264Q250 272 196 272T142 264Z"
        colors={[PALETTE.paper, PALETTE.teal200]}
      />
      <Stroke d="M176 260h6M193 261h6M210 260h6" color={PALETTE.teal600} width={4.5} />
      <Path d={GUARD_RIM} fill={PALETTE.indigo800} fillOpacity={0.75} />
      {BLADE_ANGLES.map((angle) => (
        <G key={angle} transform={`translate(${HUB.x} ${HUB.y}) rotate(${angle})`}>
          <GradientPath
            d="M-4 -8C-34 -30 -36 -70 -4 -73C30 -74 46 -52 30 -36Q14 -24 6 -6Z"
            colors={[PALETTE.teal200, PALETTE.teal500]}
          />
        </G>
      ))}
      <Stroke d={GUARD_WIRES} color={PALETTE.paper} width={0.8} opacity={0.5} />
      <Stroke d="M276 104c22-18 34 6 62-14" color={PALETTE.rose200} width={3.5} />
      <Stroke d="M278 122c24-8 38 16 68 2" color={PALETTE.amber200} width={3.5} />
      <Stroke d={GUARD_RIM} color={PALETTE.paper} width={4} />
      <Circle
        cx={HUB.x}
        cy={HUB.y}
        r={12}
        fill={PALETTE.amber400}
        stroke={PALETTE.paper}
        strokeWidth={9}
      />
    </ArtworkCanvas>
  );
}
