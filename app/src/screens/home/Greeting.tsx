import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Column, Row, Tappable, Typography } from '../../components';
import { useCramped, useFacilityTime, useMe, useNow } from '../../hooks';
import { radius, space, themedStyles } from '../../themes';
import { Bell } from '../notifications/Bell';

export const greetingHeight = 60;

function partOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting({ clockedIn }: { clockedIn: boolean }): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();
  const { fullName } = useMe();
  const now = useFacilityTime().local(useNow());
  const [name = ''] = fullName.trim().split(' ');
  const greeting = useCramped() ? 'short' : partOfDay(now.hour());

  return (
    <Row gap="md" style={styles.pill}>
      <Tappable aria-label={t('profile')} onPress={() => navigation.navigate('Profile')}>
        <Avatar name={fullName} />
        <View style={[styles.dot, clockedIn && styles.present]} />
      </Tappable>
      <Column grow>
        <Typography role="heading" weight="bold" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t(`greeting.${greeting}`, { name })}
        </Typography>
        <Typography variant="caption" color="soft" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {now.format('dddd D MMMM')}
        </Typography>
      </Column>
      <Bell />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    height: greetingHeight,
    paddingHorizontal: space.sm - 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.canvas,
  },
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.canvas,
    backgroundColor: colors.edge,
  },
  present: { backgroundColor: colors.accent },
}));
