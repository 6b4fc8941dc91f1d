import {
  attemptReference,
  unsignedApprovers,
  type ApprovalDocument,
  type SignatureResult,
  type SigningAttempt,
} from '@sitehand/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Button,
  Callout,
  Column,
  Footnote,
  IconDisc,
  ListRow,
  RowCard,
  Sheet,
  SheetHeadline,
  type Look,
  type OpenProps,
} from '../../components';
import { useAnnounce, useInForeground, useMe, useStoreValue } from '../../hooks';
import { selectOffline } from '../../redux/connection';
import { space } from '../../themes';
import { CountdownRing } from './CountdownRing';
import { attemptLooks, kindLooks, shortHash } from './looks';

interface SignSheetProps extends OpenProps {
  document: ApprovalDocument;
  attempt: SigningAttempt;
  /** Set while the person may still sign. */
  onSignAgain?: () => void;
  busy: boolean;
}

export function SignSheet(props: SignSheetProps): ReactElement {
  const { t } = useTranslation('approvals');
  const { visible, onClose, attempt } = props;
  return (
    <Sheet headless {...{ visible, onClose }} title={t(`sign.titles.${attempt.result}`)}>
      {attempt.result === 'pending' ? (
        <Waiting {...props} />
      ) : (
        <Result {...props} result={attempt.result} />
      )}
    </Sheet>
  );
}

function useShortScreen(): boolean {
  return useWindowDimensions().height < 700;
}

function Headline(props: { title: string; message: string; look?: Look }): ReactElement {
  useAnnounce(`${props.title} ${props.message}`);
  return <SheetHeadline {...props} small={useShortScreen()} />;
}

/** What the prompt on the handset shows too. */
function Subject({ document, attempt }: SignSheetProps): ReactElement {
  const { t } = useTranslation('approvals');
  const reference = t('sign.reference', { reference: attemptReference(attempt.txn) });
  return (
    <RowCard>
      <ListRow
        leading={<IconDisc {...kindLooks[document.kind]} />}
        title={document.title}
        subtitle={`${reference}\n${t('sign.hash', { hash: shortHash(document.sha256) })}`}
      />
    </RowCard>
  );
}

function Waiting(props: SignSheetProps): ReactElement {
  const { t } = useTranslation('approvals');
  const [offline, inForeground] = [useStoreValue(selectOffline), useInForeground()];
  const short = useShortScreen();
  const { attempt, onClose } = props;
  return (
    <>
      <Headline
        title={t('sign.titles.pending')}
        message={t('sign.prompt', { ending: attempt.phoneEnding })}
      />
      {/* Timers sleep while the prompt covers the app, so the ring starts afresh on return. */}
      <CountdownRing key={String(inForeground)} deadline={attempt.expiresAt} small={short} />
      <Subject {...props} />
      {offline ? (
        <Callout
          tone="warn"
          glyph={CloudOff}
          title={t('sign.offline')}
          message={t('sign.offlineMessage')}
        />
      ) : (
        <Footnote text={t('sign.ifLate')} style={styles.inset} />
      )}
      <Button variant="outline" label={t('sign.hide')} onPress={onClose} />
    </>
  );
}

function Result(props: SignSheetProps & { result: SignatureResult }): ReactElement {
  const { t } = useTranslation('approvals');
  const me = useMe();
  const { document, attempt, result, busy, onSignAgain, onClose } = props;
  const wasLast = unsignedApprovers(document).every((id) => id === me.id);
  const reason = t('sign.reason', { reason: attempt.reason });
  const messages = {
    signed: t(wasLast ? `sign.complete.${document.kind}` : 'sign.verified'),
    rejected: t('sign.cancelled'),
    failed: reason,
    timeout: reason,
  };
  const again = result !== 'signed' && onSignAgain;

  return (
    <>
      <Headline
        look={attemptLooks[result]}
        title={t(`sign.titles.${result}`)}
        message={messages[result]}
      />
      <Subject {...props} />
      {again && <Footnote text={t('sign.stillPending')} style={styles.inset} />}
      <Column gap="sm">
        {again && <Button label={t('sign.again')} glyph={Signature} busy={busy} onPress={again} />}
        <Button
          variant={result === 'signed' ? 'accent' : 'outline'}
          label={t(result === 'signed' ? 'sign.done' : 'sign.close')}
          onPress={onClose}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { alignSelf: 'center', maxWidth: 320, paddingHorizontal: space.xs },
});
