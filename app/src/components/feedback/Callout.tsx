import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnounce, useLargeText } from '../../hooks';
import { radius, size, space, tones, usePalette, type Tone } from '../../themes';
import { Icon, type Glyph } from '../basics/Icon';
import { Column, Row } from '../basics/Layout';
import { Typography } from '../basics/Typography';

interface CalloutProps {
  title: string;
  message?: string;
  tone?: Tone;
  glyph?: Glyph;
  action?: ReactNode;
}

export function Callout({
  title,
  message = '',
  tone = 'bad',
  glyph = CircleAlert,
  action,
}: CalloutProps): ReactElement {
  const colors = usePalette();
  const { text, fill } = tones[tone];
  const stacked = useLargeText();
  useAnnounce(`${title}. ${message}`);
  return (
    <Row role="alert" gap="md" style={[styles.callout, { backgroundColor: colors[fill] }]}>
      <Icon glyph={glyph} color={text} />
      <Column grow style={styles.text}>
        <Typography variant="label" weight="bold" color={text}>
          {title}
        </Typography>
        {!!message && <Typography variant="label">{message}</Typography>}
        {stacked && <Row>{action}</Row>}
      </Column>
      {!stacked && action}
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  text: { paddingVertical: space.xs },
});
