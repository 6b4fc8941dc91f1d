import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../themes';
import { IconDisc, type Glyph } from '../basics/Icon';
import { Column } from '../basics/Layout';
import { Typography } from '../basics/Typography';
import { Button, type ButtonProps } from '../controls/Button';

interface EmptyStateProps {
  glyph: Glyph;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  glyph,
  tone = 'neutral',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.state}>
      <IconDisc glyph={glyph} tone={tone} size={64} />
      <Column gap="xs">
        <Typography role="heading" variant="heading" align="center">
          {title}
        </Typography>
        {!!message && (
          <Typography color="soft" align="center">
            {message}
          </Typography>
        )}
      </Column>
      {action && <Button small variant="outline" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: space.xl, paddingVertical: 2 * space.xl },
});
