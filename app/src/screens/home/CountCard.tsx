import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconDisc, Row, Typography, type Glyph } from '../../components';
import { useCramped } from '../../hooks';
import type { Tone } from '../../themes';

interface CountCardProps {
  value: string | number;
  label: string;
  glyph: Glyph;
  tone: Tone;
  onPress: () => void;
}

export function CountCard({ value, label, glyph, tone, onPress }: CountCardProps): ReactElement {
  const crowded = useCramped() && typeof value === 'string';
  return (
    <Card onPress={onPress} label={`${label}: ${value}`} style={styles.card}>
      <Row style={styles.top}>
        <Typography variant="title" maxFontSizeMultiplier={1.3}>
          {value}
        </Typography>
        {!crowded && <IconDisc glyph={glyph} tone={tone} size={32} />}
      </Row>
      <Typography variant="label" color="soft">
        {label}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 4, paddingVertical: 14 },
  top: { justifyContent: 'space-between', minHeight: 32 },
});
