import type { NotificationRecord, Output } from '@sitehand/core';
import { useState } from 'react';
import { usePagedRead, useStoreDispatch, type Read } from '../../hooks';
import { failureToShow } from '../../utils/failures';
import { markRead } from './mark-read';
import { useOpenAlert } from './useOpenAlert';

interface Notifications {
  read: Read<Output<'listNotifications'>>;
  unread: number;
  open: (item: NotificationRecord) => void;
  markAllRead: () => void;
  markError: string | undefined;
}

export function useNotifications(): Notifications {
  const dispatch = useStoreDispatch();
  const read = usePagedRead('listNotifications', {});
  const openAlert = useOpenAlert();
  const [markError, setMarkError] = useState<string>();
  const unread = read.data?.unread ?? 0;

  async function markAllRead(): Promise<void> {
    setMarkError(undefined);
    // Only up to the newest on screen: one that is arriving just now has not been seen.
    const error = await dispatch(markRead({ upToSeq: read.data?.items[0]?.seq ?? 0 }));
    setMarkError(failureToShow(error)?.message);
  }

  return {
    read,
    unread,
    open: (item) => openAlert({ userId: item.userId, about: item }),
    markAllRead: () => void markAllRead(),
    markError: unread > 0 ? markError : undefined,
  };
}
