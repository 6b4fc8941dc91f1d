import { useNavigation } from '@react-navigation/native';
import { requestScopes, requestTypes, type RequestScope, type RequestType } from '@sitehand/core';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Divided,
  EmptyState,
  IconDisc,
  ListRow,
  Loaded,
  Page,
  PageHeader,
  PageList,
  Segments,
  Sheet,
} from '../../components';
import { Bell } from '../notifications/Bell';
import { typeLooks } from './request-text';
import { DraftCard, RequestCard } from './RequestCards';
import { useRequestList } from './useRequestList';

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const [scope, setScope] = useState<RequestScope>('mine');
  const [choosing, setChoosing] = useState(false);
  const { read, items } = useRequestList(scope);
  const opener = { glyph: Plus, onPress: () => setChoosing(true) };

  function begin(type: RequestType): void {
    setChoosing(false);
    setScope('mine');
    navigation.navigate('NewRequest', { type });
  }

  return (
    <Page>
      <PageHeader tab title={t('list.title')}>
        <Button small label={t('list.new')} {...opener} />
        <Bell />
      </PageHeader>
      <PageList
        read={read}
        items={items}
        keyOf={(item) => item.id}
        renderItem={(item) =>
          'ownerId' in item ? (
            <DraftCard draft={item} />
          ) : (
            <RequestCard request={item} named={scope === 'unit'} />
          )
        }
        header={
          <Segments
            label={t('list.title')}
            choices={requestScopes.map((value) => ({ value, label: t(`list.${value}.name`) }))}
            value={scope}
            onChange={setScope}
          />
        }
        empty={
          <EmptyState
            glyph={Inbox}
            tone="warn"
            title={t(`list.${scope}.none`)}
            message={t(`list.${scope}.noneHint`)}
            action={{ label: t('list.newRequest'), ...opener }}
          />
        }
        footer={
          // Drafts alone do not show that the rest is still loading, or could not be loaded.
          items.length > 0 ? (
            <Loaded read={read} skeleton={[92, 92]}>
              {() => null}
            </Loaded>
          ) : undefined
        }
      />
      <Sheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('list.newRequest')}
        subtitle={t('list.chooseType')}
      >
        <Divided>
          {requestTypes.map((type) => (
            <ListRow
              key={type}
              title={t(`types.${type}.name`)}
              subtitle={t(`types.${type}.hint`)}
              leading={<IconDisc {...typeLooks[type]} size={44} />}
              chevron
              onPress={() => begin(type)}
            />
          ))}
        </Divided>
      </Sheet>
    </Page>
  );
}
