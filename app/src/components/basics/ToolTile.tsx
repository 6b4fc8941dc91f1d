import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, space, type Tone } from '../../themes';
import { Card } from './Card';
import { IconDisc, type Glyph } from './Icon';
import { Typography } from './Typography';

interface ToolTileProps {
  label: string;
  glyph: Glyph;
  tone: Tone;
  onPress: () => void;
}

export function ToolTile({ label, glyph, tone, onPress }: ToolTileProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconDisc glyph={glyph} tone={tone} size={size.target} />
      <Typography variant="caption" weight="medium" align="center">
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
});
