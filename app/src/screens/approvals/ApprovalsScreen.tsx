import CheckCheck from 'lucide-react-native/icons/check-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  EmptyState,
  flexible,
  Icon,
  Page,
  PageHeader,
  PageList,
  Row,
  SectionTitle,
  Segments,
  Typography,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../themes';
import { DocumentCard } from './DocumentCard';
import { approvalLists, useApprovals } from './useApprovals';

export function ApprovalsScreen({ navigation }: ScreenProps<'Approvals'>): ReactElement {
  const { t } = useTranslation('approvals');
  const { list, setList, read, lines } = useApprovals();
  const note = (
    <Row style={styles.note}>
      <Icon glyph={ShieldCheck} size={18} color="soft" />
      <Typography variant="label" color="soft" style={flexible.shrink}>
        {t('recorded')}
      </Typography>
    </Row>
  );

  return (
    <Page>
      <PageHeader title={t('title')} />
      <PageList
        read={read}
        items={lines}
        keyOf={({ document }) => document.id}
        header={
          <Segments
            label={t('lists.label')}
            choices={approvalLists.map((value) => ({ value, label: t(`lists.${value}`) }))}
            value={list}
            onChange={setList}
          />
        }
        renderItem={({ document, groupOf }) => (
          <Column gap="sm">
            {groupOf !== undefined && (
              <SectionTitle
                title={t(`groups.${document.kind}`)}
                aside={t('waiting', { total: groupOf })}
              />
            )}
            <DocumentCard
              document={document}
              onPress={() => navigation.navigate('Document', { id: document.id })}
            />
          </Column>
        )}
        empty={
          <EmptyState
            glyph={list === 'pending' ? CheckCheck : Signature}
            tone={list === 'pending' ? 'good' : 'neutral'}
            title={t(`empty.${list}.title`)}
            message={t(`empty.${list}.message`)}
          />
        }
        footer={lines?.length ? note : undefined}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.xs, paddingTop: space.sm } });
