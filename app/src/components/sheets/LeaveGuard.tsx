import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before any way out of the screen (button, swipe or Android's Back) loses unsaved input. */
export function LeaveGuard({ when }: { when: boolean }): ReactElement {
  const { t } = useTranslation('kit');
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setWayOut(data.action));

  return (
    <ConfirmSheet
      visible={!!wayOut}
      onClose={() => setWayOut(undefined)}
      glyph={TriangleAlert}
      title={t('leave.title')}
      message={t('leave.message')}
      cancelLabel={t('leave.stay')}
      confirm={{
        label: t('leave.discard'),
        variant: 'danger',
        onPress: () => wayOut && navigation.dispatch(wayOut),
      }}
    />
  );
}
