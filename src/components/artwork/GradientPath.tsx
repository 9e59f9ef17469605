import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

interface GradientPathProps {
  d: string;
  /** Spaced evenly from the top of the shape to its bottom. */
  colors: readonly string[];
  opacity?: number;
}

export function GradientPath({ d, colors, opacity }: GradientPathProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {colors.map((color, index) => (
            <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${gradientId})`} fillOpacity={opacity} />
    </>
  );
}
