import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import User from 'lucide-react-native/icons/user';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, type TextInput } from 'react-native';
import {
  Button,
  Callout,
  Column,
  Footnote,
  FormField,
  Logo,
  Page,
  PageScroll,
  PasswordField,
  Typography,
} from '../../components';
import { useServices } from '../../services';
import type { ApiFailure } from '../../services/api';
import { space } from '../../themes';
import { useSignInForm } from './useSignInForm';

function Failure({ status, message }: ApiFailure): ReactElement {
  const { t } = useTranslation('auth');
  if (status === 0)
    return (
      <Callout
        tone="warn"
        glyph={CloudOff}
        title={t('signIn.unreachable')}
        message={t('signIn.unreachableHint')}
      />
    );
  const hints: Record<number, string> = {
    401: t('signIn.invalidHint'),
    423: t('signIn.lockedHint'),
  };
  return <Callout title={message} message={hints[status]} />;
}

/** Otherwise Android's Back would close the screens that wait, hidden, behind this one. */
function useBackLeavesApp(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => listener.remove();
  }, []);
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { build } = useServices();
  const { form, failure, expired } = useSignInForm();
  const password = useRef<TextInput>(null);
  useBackLeavesApp();

  return (
    <Page>
      <PageScroll>
        <Column gap="lg" style={styles.form}>
          <Column style={styles.brand}>
            <Logo size={80} />
            <Typography
              role="heading"
              variant="display"
              maxFontSizeMultiplier={1.3}
              style={styles.name}
            >
              {t('appName')}
            </Typography>
            <Typography color="soft" align="center">
              {build.organizationName}
            </Typography>
          </Column>
          <FormField
            {...form.field('username')}
            label={t('signIn.username')}
            glyph={User}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="username"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => password.current?.focus()}
          />
          <PasswordField
            {...form.field('password')}
            ref={password}
            label={t('signIn.password')}
            invalid={failure?.status === 401 || undefined}
            autoComplete="current-password"
            enterKeyHint="done"
            onSubmitEditing={form.submit}
          />
          {failure && <Failure {...failure} />}
          {expired && !failure && (
            <Callout
              tone="info"
              glyph={Info}
              title={t('signIn.expired')}
              message={t('signIn.expiredHint')}
            />
          )}
          <Button label={t('signIn.submit')} busy={form.isSubmitting} onPress={form.submit} />
        </Column>
        <Footnote text={t('signIn.footer')} />
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  form: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.lg,
  },
  brand: { alignItems: 'center', marginBottom: space.xl },
  name: { marginTop: space.lg, marginBottom: space.xs },
});
