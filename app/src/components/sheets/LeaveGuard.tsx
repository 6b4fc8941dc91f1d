import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';
import type { OpenProps } from './Sheet';

interface Worded {
  /** In place of the words for unsaved typing. */
  wording?: Record<'title' | 'message' | 'stay' | 'discard', string>;
}

export function DiscardSheet({
  onDiscard,
  wording,
  ...open
}: OpenProps & Worded & { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation('kit');
  const { title, message, stay, discard } = wording ?? t('leave', { returnObjects: true });
  return (
    <ConfirmSheet
      {...open}
      glyph={TriangleAlert}
      title={title}
      message={message}
      cancelLabel={stay}
      confirm={{ label: discard, variant: 'danger', onPress: onDiscard }}
    />
  );
}

/** Asks before any way out of the screen (button, swipe or Android's Back) loses unsaved input. */
export function LeaveGuard({ when, wording }: Worded & { when: boolean }): ReactElement {
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setWayOut(data.action));

  return (
    <DiscardSheet
      wording={wording}
      visible={!!wayOut}
      onClose={() => setWayOut(undefined)}
      onDiscard={() => wayOut && navigation.dispatch(wayOut)}
    />
  );
}
