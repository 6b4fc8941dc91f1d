import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconDisc, type Look } from '../basics/Icon';
import { Column } from '../basics/Layout';
import { Typography } from '../basics/Typography';

interface SheetHeadlineProps {
  title: string;
  message: string;
  look?: Look;
  small?: boolean;
}

/** The centred top of a headless sheet. */
export function SheetHeadline({ title, message, look, small }: SheetHeadlineProps): ReactElement {
  return (
    <Column gap="md" style={styles.centred}>
      {look && <IconDisc {...look} size={64} />}
      <Column gap="xs" style={styles.words}>
        <Typography role="heading" variant={small ? 'heading' : 'title'} align="center">
          {title}
        </Typography>
        <Typography color="soft" align="center">
          {message}
        </Typography>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  words: { alignSelf: 'stretch' },
});
