import { usePalette } from '../../themes';
import { positionColors } from '../../themes/map-palette';
import type { Scene } from './MapFrame';

export interface Paint {
  fill: string;
  stroke: string;
  strokeWidth: number;
}

export const gapDashes = [1, 6];

function faded(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}

export function usePaints({ camera, marks }: Scene): Record<'fence' | 'halo' | 'gap', Paint> {
  const colors = usePalette();
  const halo = positionColors[marks.phone?.side ?? 'inside'];
  // A halo that floods the view would drown the map at its usual strength.
  const floods = (marks.phone?.radius ?? 0) > camera.width / 3;

  return {
    fence: { fill: faded(colors.accent, 0.14), stroke: colors.good, strokeWidth: 2 },
    halo: { fill: faded(halo, floods ? 0.05 : 0.24), stroke: faded(halo, 0.7), strokeWidth: 1 },
    gap: { fill: 'none', stroke: colors.bad, strokeWidth: 2.5 },
  };
}
