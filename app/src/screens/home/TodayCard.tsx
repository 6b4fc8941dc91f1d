import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, flexible, Row, StatusBadge, Typography, type Badge } from '../../components';

interface TodayCardProps {
  title: string;
  hint: string;
  badge?: Badge;
  onPress: () => void;
}

export function TodayCard({ title, hint, badge, onPress }: TodayCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row style={styles.wrapping}>
        <Column style={flexible.shrink}>
          <Typography variant="heading">{title}</Typography>
          <Typography variant="label" color="soft">
            {hint}
          </Typography>
        </Column>
        {badge && <StatusBadge {...badge} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
