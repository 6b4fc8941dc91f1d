import { useEffect, useState } from 'react';
import { PanResponder, type GestureResponderHandlers } from 'react-native';
import { useAnnounce, useStoreDispatch } from '../../hooks';
import { alertDismissed } from '../../redux/alerts';
import { useServices } from '../../services';
import type { Alert } from './alerts-for';
import { useOpenAlert } from './useOpenAlert';

const stayMs = 6000;
export const leaveMs = 180;
const swipePoints = 12;

interface BannerState {
  label: string;
  leaving: boolean;
  /** With a screen reader it stays until it is dismissed. */
  staysPut: boolean;
  swipe: GestureResponderHandlers;
  open: () => void;
  dismiss: () => void;
}

export function useBanner({ title, body, link }: Alert): BannerState {
  const { device } = useServices();
  const dispatch = useStoreDispatch();
  const openAlert = useOpenAlert();
  const [leaving, setLeaving] = useState(false);
  const [staysPut, setStaysPut] = useState(false);
  const [{ panHandlers: swipe }] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_touch, { dy }) => dy < -swipePoints,
      onPanResponderGrant: () => setLeaving(true),
    }),
  );
  const label = `${title}. ${body}`;
  const id = link.about?.id;

  useAnnounce(label);
  useEffect(() => void device.usesScreenReader().then(setStaysPut), [device]);
  useEffect(() => {
    if (staysPut && !leaving) return undefined;
    const timer = leaving
      ? setTimeout(() => dispatch(alertDismissed(id)), leaveMs)
      : setTimeout(() => setLeaving(true), stayMs);
    return () => clearTimeout(timer);
  }, [dispatch, id, leaving, staysPut]);

  function open(): void {
    dispatch(alertDismissed(id));
    openAlert(link);
  }
  return { label, leaving, staysPut, swipe, open, dismiss: () => setLeaving(true) };
}
