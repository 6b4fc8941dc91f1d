import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, space, type Tone } from '../../themes';
import { Card } from './Card';
import { IconDisc, type Glyph } from './Icon';
import { flexible } from './Layout';
import { Typography } from './Typography';

interface ToolTileProps {
  label: string;
  glyph: Glyph;
  tone: Tone;
  /** Puts the label beside the icon, for a wide and low tile. */
  wide?: boolean;
  onPress: () => void;
}

export function ToolTile({ label, glyph, tone, wide, onPress }: ToolTileProps): ReactElement {
  return (
    <Card onPress={onPress} style={[styles.tile, wide && styles.wide]}>
      <IconDisc glyph={glyph} tone={tone} size={wide ? 32 : size.target} />
      <Typography
        variant="caption"
        weight="medium"
        align={wide ? undefined : 'center'}
        style={flexible.shrink}
      >
        {label}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 2,
    paddingVertical: 14,
  },
  wide: { flexDirection: 'row', paddingLeft: space.md, paddingVertical: space.md },
});
