import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '../../themes';
import { Column, flexible, Row } from './Layout';
import { Typography } from './Typography';

interface SectionTitleProps {
  title: string;
  /** Text or a badge at the other end of the line. */
  aside?: ReactNode;
}

export function SectionTitle({ title, aside }: SectionTitleProps): ReactElement {
  return (
    <Row gap="lg" style={styles.title}>
      <Typography role="heading" weight="bold">
        {title}
      </Typography>
      {typeof aside === 'string' ? (
        <Typography variant="label" color="soft" numberOfLines={1} style={flexible.shrink}>
          {aside}
        </Typography>
      ) : (
        aside
      )}
    </Row>
  );
}

export function Section({
  children,
  ...title
}: SectionTitleProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <SectionTitle {...title} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { justifyContent: 'space-between', minHeight: size.tag, marginTop: space.xs },
});
