import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useMe, useStoreDispatch } from '../../hooks';
import type { AlertLink } from '../../services/system-alerts';
import { markRead } from './mark-read';
import { targetOf, type Destination } from './targets';

const list: Destination = { name: 'Notifications', params: undefined };

/** Follows a tap on a row, a banner or a system notification. */
export function useOpenAlert(): (link: AlertLink) => void {
  const navigation = useContext(NavigationContainerRefContext);
  const dispatch = useStoreDispatch();
  const myId = useMe().id;

  return useCallback(
    ({ userId, about }) => {
      if (userId !== myId) return;
      if (about) void dispatch(markRead({ id: about.id }));
      const { name, params } = (about && targetOf(about)?.screen(about.targetId)) ?? list;
      const current = navigation?.getCurrentRoute();
      if (current?.name === name && shallowEqual(current.params, params)) return;
      Keyboard.dismiss();
      // Navigating would reuse an open screen of this kind, and apply its half-filled sheet to this record.
      navigation?.dispatch(StackActions.push(name, params));
    },
    [dispatch, myId, navigation],
  );
}
