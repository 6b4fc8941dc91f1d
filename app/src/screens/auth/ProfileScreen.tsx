import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Column,
  ConfirmSheet,
  DetailRow,
  Icon,
  ListRow,
  Page,
  PageHeader,
  PageScroll,
  Row,
  RowCard,
  Segments,
  StatusBadge,
  Typography,
} from '../../components';
import { useMe, useRead, useStoreDispatch, useStoreValue } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { themeChoices, themeChosen } from '../../redux/preferences';
import { signOut } from '../../redux/sign-in';
import { useServices } from '../../services';
import { radius, space, themedStyles } from '../../themes';
import { AlertsRow } from '../notifications/AlertsRow';

function Identity(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fullName, username, roles } = useMe();
  return (
    <Column gap="sm" style={styles.centred}>
      <View style={styles.ring}>
        <Avatar name={fullName} size={84} />
      </View>
      <Column style={styles.names}>
        <Typography variant="title" align="center">
          {fullName}
        </Typography>
        <Typography variant="label" color="soft" align="center">
          {username}
        </Typography>
      </Column>
      <Row gap="xs" style={styles.roles}>
        {[...new Set(roles)].map((role) => (
          <StatusBadge key={role} tone="good" label={t(`roles.${role}`)} />
        ))}
      </Row>
    </Column>
  );
}

function ThemeRow(): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useStoreDispatch();
  const theme = useStoreValue((state) => state.preferences.theme);
  return (
    <View style={useStyles().theme}>
      <ListRow leading={<Icon glyph={SunMoon} color="soft" />} title={t('profile.theme')} />
      <Segments
        onCard
        label={t('profile.theme')}
        value={theme}
        onChange={(choice) => dispatch(themeChosen(choice))}
        choices={themeChoices.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
      />
    </View>
  );
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation('auth');
  const { build } = useServices();
  const dispatch = useStoreDispatch();
  const me = useMe();
  const read = useRead('getMe', {}, { save: false });
  const [leaving, setLeaving] = useState(false);

  return (
    <Page>
      <PageHeader title={t('profile.title')} />
      <PageScroll read={{ ...read, data: me }}>
        <Identity />
        <RowCard>
          <DetailRow label={t('profile.unit')} value={me.unit.name} />
          <DetailRow label={t('profile.facility')} value={me.facility.name} />
        </RowCard>
        <RowCard>
          <ThemeRow />
          <AlertsRow />
          <ListRow
            chevron
            leading={<Icon glyph={KeyRound} color="soft" />}
            title={t('password.title')}
            onPress={() => navigation.navigate('NewPassword')}
          />
        </RowCard>
        <RowCard>
          <ListRow
            leading={<Icon glyph={LogOut} color="bad" />}
            title={t('profile.signOut')}
            titleColor="bad"
            onPress={() => setLeaving(true)}
          />
        </RowCard>
        <Typography variant="caption" color="soft" align="center">
          {t('profile.version', { version: build.version })}
        </Typography>
      </PageScroll>
      <ConfirmSheet
        visible={leaving}
        onClose={() => setLeaving(false)}
        glyph={LogOut}
        tone="bad"
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirm={{
          label: t('profile.signOutConfirm'),
          variant: 'ink',
          onPress: () => void dispatch(signOut()),
        }}
      />
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  centred: { alignItems: 'center', marginBottom: space.sm },
  ring: {
    padding: space.xs,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.pill,
  },
  names: { alignSelf: 'stretch' },
  roles: { flexWrap: 'wrap', justifyContent: 'center' },
  theme: { paddingBottom: space.lg },
}));
