import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCramped } from '../../hooks';
import type { Tone } from '../../themes';
import { IconDisc, type Glyph } from '../basics/Icon';
import { Column } from '../basics/Layout';
import { Typography } from '../basics/Typography';
import { Button, type ButtonProps } from '../controls/Button';
import { Callout } from '../feedback/Callout';
import { Sheet, type OpenProps } from './Sheet';

interface ConfirmSheetProps extends OpenProps {
  glyph: Glyph;
  tone?: Tone;
  title: string;
  message: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  /** Why the last try was refused. */
  error?: string;
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  glyph,
  tone = 'warn',
  title,
  message,
  confirm,
  cancelLabel,
  error,
  children,
  ...open
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation('kit');
  const cramped = useCramped();
  return (
    <Sheet {...open} title={title} headless>
      <Column gap="md" style={styles.centred}>
        {!cramped && <IconDisc glyph={glyph} tone={tone} size={64} />}
        <Column gap="xs" style={styles.words}>
          <Typography role="heading" variant="title" align="center">
            {title}
          </Typography>
          <Typography color="soft" align="center">
            {message}
          </Typography>
        </Column>
      </Column>
      {children}
      {!!error && <Callout title={error} />}
      <Column gap="sm">
        <Button {...confirm} />
        <Button variant="outline" label={cancelLabel ?? t('cancel')} onPress={open.onClose} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  words: { alignSelf: 'stretch' },
});
