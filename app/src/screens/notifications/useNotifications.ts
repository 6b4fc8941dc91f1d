import { StackActions, useNavigation } from '@react-navigation/native';
import type { NotificationRecord, Output } from '@sitehand/core';
import { usePagedRead, useWrite, type Read } from '../../hooks';
import { targets } from './targets';

interface Notifications {
  read: Read<Output<'listNotifications'>>;
  unread: number;
  open: (item: NotificationRecord) => void;
  markAllRead: () => void;
  markError: string | undefined;
}

export function useNotifications(): Notifications {
  const navigation = useNavigation();
  const read = usePagedRead('listNotifications', {});
  const mark = useWrite('markNotificationsRead');
  return {
    read,
    unread: read.data?.unread ?? 0,
    open({ id, targetType, targetId }) {
      void mark.send({ ids: [id] });
      const screen = targets[targetType]?.screen(targetId);
      if (screen) navigation.dispatch(StackActions.push(screen.name, screen.params));
    },
    markAllRead: () => void mark.send({ upToSeq: read.data?.items[0]?.seq ?? 0 }),
    markError: mark.error?.message,
  };
}
