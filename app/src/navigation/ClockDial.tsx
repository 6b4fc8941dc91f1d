import { useNavigation } from '@react-navigation/native';
import { nextAttendanceType } from '@sitehand/core';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Tappable, Typography } from '../components';
import { useRead } from '../hooks';
import { radius, usePalette } from '../themes';

/** Opens Attendance. It never writes a record itself. */
export function ClockDial(): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  const navigation = useNavigation();
  const { data: home } = useRead('getHome', {});
  const next = home && nextAttendanceType(home.lastRecord);
  const fill = next === 'out' ? colors.ink : colors.accent;

  return (
    <Tappable
      aria-label={t(`dial.${next ?? 'unknown'}Label`)}
      onPress={() => navigation.navigate('Attendance')}
      style={[styles.ring, { borderColor: fill, backgroundColor: colors.canvas }]}
    >
      <View style={[styles.face, { backgroundColor: fill }]}>
        {next ? (
          <Typography
            variant="heading"
            color={next === 'out' ? 'canvas' : 'onAccent'}
            allowFontScaling={false}
          >
            {t(`dial.${next}`)}
          </Typography>
        ) : (
          <Icon glyph={MapPinCheck} size={24} color="onAccent" />
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 3, borderWidth: 2, borderRadius: radius.pill },
  face: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
