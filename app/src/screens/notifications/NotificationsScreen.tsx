import type { NotificationRecord } from '@sitehand/core';
import BellGlyph from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Callout,
  Column,
  EmptyState,
  Page,
  PageHeader,
  PageList,
  RoundButton,
  SectionTitle,
  TextButton,
} from '../../components';
import { useFacilityTime, useLargeText, useNow } from '../../hooks';
import { ageText } from './age';
import { NotificationRow } from './NotificationRow';
import { ReachWarning } from './ReachWarning';
import { useNotifications } from './useNotifications';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const { read, unread, open, markAllRead, markError } = useNotifications();
  const clock = useFacilityTime();
  const now = useNow();
  const largeText = useLargeText();
  const markAll = { label: t('markAll'), onPress: markAllRead };
  const items = read.data?.items;

  function renderItem(item: NotificationRecord, index: number): ReactElement {
    const sameDay = (other?: NotificationRecord): boolean =>
      !!other && clock.date(other.at) === clock.date(item.at);
    const first = !sameDay(items?.[index - 1]);
    return (
      <Column gap="sm">
        {first && (
          <SectionTitle
            title={clock.day(item.at)}
            aside={index === 0 && unread > 0 && t('unread', { unread })}
          />
        )}
        <NotificationRow
          item={item}
          when={clock.daysAgo(item.at) === 0 ? ageText(item.at, now) : clock.time(item.at)}
          first={first}
          last={!sameDay(items?.[index + 1])}
          onPress={() => open(item)}
        />
      </Column>
    );
  }

  return (
    <Page>
      <PageHeader title={t('title')}>
        {unread > 0 &&
          (largeText ? (
            <RoundButton glyph={CheckCheck} {...markAll} />
          ) : (
            <TextButton {...markAll} />
          ))}
      </PageHeader>
      <PageList
        read={read}
        items={items}
        gap={0}
        keyOf={(item) => item.id}
        renderItem={renderItem}
        header={
          <>
            <ReachWarning />
            {!!markError && <Callout title={t('notMarked')} message={markError} />}
          </>
        }
        empty={<EmptyState glyph={BellGlyph} title={t('empty')} message={t('emptyHint')} />}
      />
    </Page>
  );
}
