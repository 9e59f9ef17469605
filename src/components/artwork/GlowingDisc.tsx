import type { ReactElement } from 'react';
import { PALETTE } from '~/theme/artworkColors';
import { Glow } from './Glow';
import { GradientPath } from './GradientPath';
import { buildCirclePath } from './paths';

interface GlowingDiscProps {
  x: number;
  y: number;
  radius: number;
  /** A pale disc would disappear against a bright dawn. */
  isRisingSun?: boolean;
}

/** The sun or a full moon. */
export function GlowingDisc({ x, y, radius, isRisingSun = false }: GlowingDiscProps): ReactElement {
  return (
    <>
      <Glow x={x} y={y} radius={3 * radius} color={PALETTE.amber100} opacity={0.55} />
      <GradientPath
        d={buildCirclePath(x, y, radius)}
        colors={
          isRisingSun ? [PALETTE.rose400, PALETTE.amber400] : [PALETTE.paper, PALETTE.amber200]
        }
      />
    </>
  );
}
