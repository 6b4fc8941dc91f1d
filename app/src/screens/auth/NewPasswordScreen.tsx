import { minPasswordLength } from '@sitehand/core';
import Check from 'lucide-react-native/icons/check';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  ActionBar,
  Button,
  Callout,
  EmptyState,
  Page,
  PageHeader,
  PageScroll,
  PasswordField,
  Typography,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useNewPasswordForm } from './useNewPasswordForm';

export function NewPasswordScreen({ navigation }: ScreenProps<'NewPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const { form, failure, changed } = useNewPasswordForm();
  const next = useRef<TextInput>(null);
  const again = useRef<TextInput>(null);

  return (
    <Page>
      <PageHeader title={t('password.title')} />
      <PageScroll gap="lg">
        {changed ? (
          <EmptyState
            glyph={Check}
            tone="accent"
            title={t('password.changed')}
            message={t('password.changedHint')}
          />
        ) : (
          <>
            <Typography color="soft">{t('password.intro')}</Typography>
            <PasswordField
              {...form.field('current')}
              label={t('password.current')}
              autoComplete="current-password"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => next.current?.focus()}
            />
            <PasswordField
              {...form.field('next')}
              ref={next}
              label={t('password.next')}
              hint={t('password.rule', { min: minPasswordLength })}
              autoComplete="new-password"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => again.current?.focus()}
            />
            <PasswordField
              {...form.field('again')}
              ref={again}
              label={t('password.again')}
              autoComplete="new-password"
              enterKeyHint="done"
              onSubmitEditing={form.submit}
            />
            {!!failure && <Callout title={failure} />}
          </>
        )}
      </PageScroll>
      <ActionBar>
        <Button
          grow
          label={t(changed ? 'password.done' : 'password.submit')}
          busy={form.isSubmitting}
          onPress={changed ? () => navigation.goBack() : form.submit}
        />
      </ActionBar>
    </Page>
  );
}
