import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../themes';
import { Card } from './Card';
import { Icon, type Glyph } from './Icon';
import { flexible, Row } from './Layout';
import { StatusBadge, type Badge } from './StatusBadge';
import { Typography } from './Typography';

interface SummaryCardProps {
  glyph: Glyph;
  kind: string;
  badge: Badge;
  title: string;
  detail: string;
  aside: string;
  onPress: () => void;
}

/** A work order or request in its list. */
export function SummaryCard({
  glyph,
  kind,
  badge,
  title,
  detail,
  aside,
  onPress,
}: SummaryCardProps): ReactElement {
  return (
    <Card
      onPress={onPress}
      label={[title, kind, badge.label, detail, aside].join(', ')}
      style={styles.card}
    >
      <Row>
        <Icon glyph={glyph} size={16} color="soft" />
        <Typography variant="label" color="soft" numberOfLines={1} style={flexible.grow}>
          {kind}
        </Typography>
        <StatusBadge {...badge} />
      </Row>
      <Typography weight="medium" numberOfLines={2}>
        {title}
      </Typography>
      <Row gap="md">
        <Typography variant="label" color="soft" numberOfLines={1} style={flexible.grow}>
          {detail}
        </Typography>
        <Typography variant="label" color="soft" numberOfLines={1} style={styles.aside}>
          {aside}
        </Typography>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, gap: 2 },
  aside: { maxWidth: '50%' },
});
