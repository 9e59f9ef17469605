import { type ReactElement, useId } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

const STOP_OFFSETS = [0, 0.15, 0.3, 0.45, 0.6, 0.8, 1];
const FALLOFF_EXPONENT = 2.2;

interface GlowProps {
  x: number;
  y: number;
  radius: number;
  color: string;
  /** The opacity at the centre. */
  opacity: number;
}

export function Glow({ x, y, radius, color, opacity }: GlowProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          {STOP_OFFSETS.map((offset) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={color}
              stopOpacity={opacity * (1 - offset) ** FALLOFF_EXPONENT}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}
