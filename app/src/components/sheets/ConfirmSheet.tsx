import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCramped } from '../../hooks';
import type { Tone } from '../../themes';
import type { Glyph } from '../basics/Icon';
import { Column } from '../basics/Layout';
import { Button, type ButtonProps } from '../controls/Button';
import { Callout } from '../feedback/Callout';
import { Sheet, type OpenProps } from './Sheet';
import { SheetHeadline } from './SheetHeadline';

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
      <SheetHeadline title={title} message={message} look={cramped ? undefined : { glyph, tone }} />
      {children}
      {!!error && <Callout title={error} />}
      <Column gap="sm">
        <Button {...confirm} />
        <Button variant="outline" label={cancelLabel ?? t('cancel')} onPress={open.onClose} />
      </Column>
    </Sheet>
  );
}
