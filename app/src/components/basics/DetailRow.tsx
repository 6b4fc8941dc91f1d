import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLargeText } from '../../hooks';
import { size, space } from '../../themes';
import { flexible, Row } from './Layout';
import { Typography } from './Typography';

export function DetailRow({ label, value }: { label: string; value: ReactNode }): ReactElement {
  return (
    <Row gap="lg" style={[styles.row, useLargeText() && styles.wrapping]}>
      <Typography variant="label" color="soft" style={styles.label}>
        {label}
      </Typography>
      {typeof value === 'object' ? (
        value
      ) : (
        <Typography weight="medium" align="right" style={flexible.shrink}>
          {value}
        </Typography>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', minHeight: size.target, paddingVertical: space.sm },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  label: { maxWidth: '70%' },
});
