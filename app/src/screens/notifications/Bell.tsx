import { useNavigation } from '@react-navigation/native';
import BellGlyph from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components';
import { useRead } from '../../hooks';

/** Shows how many notifications are unread, and opens their list. */
export function Bell(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unread = useRead('listNotifications', { limit: 1 }).data?.unread;
  return (
    <RoundButton
      glyph={BellGlyph}
      label={unread ? t('bell', { unread }) : t('title')}
      count={unread}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
