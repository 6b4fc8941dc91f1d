import type { DocumentSummary } from '@sitehand/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  flexible,
  Icon,
  IconDisc,
  Row,
  StatusBadge,
  Typography,
} from '../../components';
import { useFacilityTime } from '../../hooks';
import { size, space } from '../../themes';
import { kindLooks, statusBadge } from './looks';

interface DocumentCardProps {
  document: DocumentSummary;
  onPress: () => void;
}

export function DocumentCard({ document, onPress }: DocumentCardProps): ReactElement {
  const { t } = useTranslation('approvals');
  const { title, kind, status, submitter, approverIds, signedIds, createdAt } = document;
  const badge = statusBadge(status);
  const from = t('from', { name: submitter.fullName, unit: submitter.unitName });
  const when = useFacilityTime().brief(createdAt);
  const alone = status === 'pending' ? t('yourDecision') : t(`kinds.${kind}`);
  const progress =
    approverIds.length > 1
      ? t('progress', { signed: signedIds.length, all: approverIds.length })
      : alone;

  return (
    <Card
      onPress={onPress}
      label={[title, from, badge.label, progress, when].join(', ')}
      style={styles.card}
    >
      <Row gap="md">
        <IconDisc {...kindLooks[kind]} size={size.target} />
        <Column grow>
          <Typography weight="medium" numberOfLines={2}>
            {title}
          </Typography>
          <Typography variant="label" color="soft" numberOfLines={1}>
            {from}
          </Typography>
        </Column>
        <Column style={styles.chevron}>
          <Icon glyph={ChevronRight} color="soft" />
        </Column>
      </Row>
      <Row>
        <StatusBadge {...badge} />
        <Typography variant="label" color="soft" style={flexible.grow}>
          {progress}
        </Typography>
        <Typography variant="label" color="soft">
          {when}
        </Typography>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  // The glyph has blank margins of its own, which the text can use.
  chevron: { marginHorizontal: -6 },
});
