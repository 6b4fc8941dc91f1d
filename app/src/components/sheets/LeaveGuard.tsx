import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';
import type { OpenProps } from './Sheet';

export function DiscardSheet({
  onDiscard,
  ...open
}: OpenProps & { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation('kit');
  return (
    <ConfirmSheet
      {...open}
      glyph={TriangleAlert}
      title={t('leave.title')}
      message={t('leave.message')}
      cancelLabel={t('leave.stay')}
      confirm={{ label: t('leave.discard'), variant: 'danger', onPress: onDiscard }}
    />
  );
}

/** Asks before any way out of the screen (button, swipe or Android's Back) loses unsaved input. */
export function LeaveGuard({ when }: { when: boolean }): ReactElement {
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setWayOut(data.action));

  return (
    <DiscardSheet
      visible={!!wayOut}
      onClose={() => setWayOut(undefined)}
      onDiscard={() => wayOut && navigation.dispatch(wayOut)}
    />
  );
}
