import { bytesPerMb, type ApprovalDocument, type DocumentDetail } from '@sitehand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, DetailRow, RowCard, Typography } from '../../components';
import { useFacilityTime } from '../../hooks';
import { space } from '../../themes';
import { shortHash } from './looks';

const longestBesideLabel = 28;

/** What the PDF says, as text that needs no zooming. */
export function Details({ details }: { details: DocumentDetail[] }): ReactElement {
  return (
    <RowCard>
      {details.map(({ label, value }) =>
        value.length <= longestBesideLabel ? (
          <DetailRow key={label} label={label} value={value} />
        ) : (
          <Column key={label} gap="xs" style={styles.paragraph}>
            <Typography variant="label" color="soft">
              {label}
            </Typography>
            <Typography>{value}</Typography>
          </Column>
        ),
      )}
    </RowCard>
  );
}

interface FileFactsProps {
  document: ApprovalDocument;
  pageCount: number | undefined;
}

export function FileFacts({ document, pageCount }: FileFactsProps): ReactElement {
  const { t } = useTranslation('approvals');
  const time = useFacilityTime();
  const { sizeBytes, sha256, status, expiresAt } = document;
  const size =
    sizeBytes < bytesPerMb
      ? t('facts.kilobytes', { size: Math.ceil(sizeBytes / 1024) })
      : t('facts.megabytes', { size: (sizeBytes / bytesPerMb).toFixed(1) });
  const file = [t('facts.pdf'), pageCount && t('facts.pages', { count: pageCount }), size];

  return (
    <RowCard>
      <DetailRow label={t('facts.file')} value={file.filter(Boolean).join(' · ')} />
      <DetailRow label={t('facts.hash')} value={shortHash(sha256)} />
      {!!expiresAt && (status === 'pending' || status === 'expired') && (
        <DetailRow
          label={t(status === 'pending' ? 'facts.signBy' : 'facts.expired')}
          value={time.dayAndTime(expiresAt)}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({ paragraph: { paddingVertical: space.md } });
