import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../../themes';

export function Logo({ size }: { size: number }): ReactElement {
  const { accent, onAccent } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={18} fill={accent} />
      <Path d="M32 55 19.3 41.7a18 18 0 1 1 25.4 0z" fill={onAccent} />
      <Path
        d="m24 29 6 6 11-12"
        fill="none"
        stroke={accent}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
