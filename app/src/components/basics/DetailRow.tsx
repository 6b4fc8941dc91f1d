import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '../../themes';
import { flexible, Row } from './Layout';
import { Typography } from './Typography';

export function DetailRow({ label, value }: { label: string; value: ReactNode }): ReactElement {
  return (
    <Row gap="lg" style={styles.row}>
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
  label: { maxWidth: '70%' },
});
