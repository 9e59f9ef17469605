import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { LOGO_COLORS } from '~/theme/artworkColors';
import { LOGO_SHAPES } from './logoShapes';

export function LogoMark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={LOGO_COLORS.ground} />
      {LOGO_SHAPES.map(({ path, color }) => (
        <Path key={path} d={path} fill={color} />
      ))}
    </Svg>
  );
}
