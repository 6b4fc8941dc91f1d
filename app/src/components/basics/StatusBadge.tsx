import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, tones, usePalette, type Tone } from '../../themes';
import { Icon, type Glyph } from './Icon';
import { Row } from './Layout';
import { Typography } from './Typography';

export interface Badge {
  label: string;
  tone: Tone;
  glyph?: Glyph;
}

export const StatusBadge = memo(function StatusBadge({ label, tone, glyph }: Badge): ReactElement {
  const colors = usePalette();
  const { text, fill } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {glyph && <Icon glyph={glyph} size={14} color={text} />}
      <Typography variant="caption" weight="medium" color={text} maxFontSizeMultiplier={1.5}>
        {label}
      </Typography>
    </Row>
  );
});

const styles = StyleSheet.create({
  badge: { minHeight: size.tag, paddingHorizontal: 10, borderRadius: radius.pill },
});
