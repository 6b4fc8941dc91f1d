import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import {
  ActionBar,
  Button,
  ConfirmSheet,
  Page,
  PageHeader,
  PageScroll,
  PinnedCallout,
  StatusBadge,
  TextButton,
  type ButtonProps,
} from '../../components';
import { useCramped } from '../../hooks';
import { mayHaveLanded } from '../../utils/failures';
import type { DraftForm } from './useDraftForm';

interface DraftPageProps {
  draft: DraftForm;
  button: Pick<ButtonProps, 'label' | 'disabled'>;
  /** Names a problem that the form shows at its end. Each new one is scrolled into view. */
  problem: string | undefined;
  children: ReactNode;
}

/** What surrounds the fields of either form. */
export function DraftPage({ draft, button, problem, children }: DraftPageProps): ReactElement {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const focused = useIsFocused();
  const scroll = useRef<ScrollView>(null);
  const [discarding, setDiscarding] = useState(false);
  const { form, saved, failure, sent } = draft;
  const naming = useCramped() ? 'name' : 'request';

  useEffect(() => {
    if (sent && focused) navigation.dispatch(StackActions.replace('Request', sent));
  }, [focused, navigation, sent]);

  useEffect(() => {
    // A frame later, once it has been laid out.
    if (problem) requestAnimationFrame(() => scroll.current?.scrollToEnd());
  }, [problem]);

  function submit(): void {
    Keyboard.dismiss();
    if (!form.isValid) scroll.current?.scrollTo({ y: 0 });
    form.submit();
  }

  function discard(): void {
    setDiscarding(false);
    draft.discard();
    navigation.goBack();
  }

  return (
    <Page>
      <PageHeader title={t(`types.${form.values.type}.${naming}`)}>
        {saved && <StatusBadge label={t('draft.saved')} tone="neutral" />}
      </PageHeader>
      <PageScroll ref={scroll} gap="lg">
        {children}
        {saved && !form.isSubmitting && (
          <TextButton label={t('draft.discard')} color="soft" onPress={() => setDiscarding(true)} />
        )}
      </PageScroll>
      {failure && (
        <PinnedCallout
          title={failure.message}
          message={t(mayHaveLanded(failure) ? 'draft.safeToResend' : 'draft.safe')}
        />
      )}
      <ActionBar>
        <Button grow {...button} busy={form.isSubmitting} onPress={submit} />
      </ActionBar>
      <ConfirmSheet
        visible={discarding}
        onClose={() => setDiscarding(false)}
        glyph={Trash2}
        tone="bad"
        title={t('draft.discardTitle')}
        message={t('draft.discardMessage')}
        cancelLabel={t('draft.keep')}
        confirm={{ label: t('draft.discardConfirm'), variant: 'danger', onPress: discard }}
      />
    </Page>
  );
}
