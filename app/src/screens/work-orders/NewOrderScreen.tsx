import type { Named } from '@sitehand/core';
import Building2 from 'lucide-react-native/icons/building-2';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import {
  ActionBar,
  Button,
  Callout,
  FormField,
  LeaveGuard,
  namedField,
  Page,
  PageHeader,
  PageScroll,
  Select,
  type PickerProps,
} from '../../components';
import { useMe, useRead } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { useNewOrderForm } from './useNewOrderForm';

type PickProps = PickerProps<string> & { label: string };

export function NewOrderScreen({ navigation }: ScreenProps<'NewOrder'>): ReactElement {
  const { t } = useTranslation('workOrders');
  const { form, failure, sentEarlier, created } = useNewOrderForm();
  const { managedUnits } = useMe();
  const categories = useRead('listCategories', {});
  const facilities = useRead('listFacilities', {});
  const scroll = useRef<ScrollView>(null);
  const { id } = form.values;

  // Only once it is drawn without its guard can the form be left with no question.
  useEffect(() => {
    if (created) navigation.replace('WorkOrder', { id });
  }, [created, id, navigation]);

  function pick(name: 'category' | 'unit' | 'facility', from?: Named[]): PickProps {
    return { ...namedField(form.field(`${name}Id`), from), label: t(`fields.${name}`) };
  }

  function submit(): void {
    // So that whatever is refused is in view.
    Keyboard.dismiss();
    scroll.current?.scrollTo({ y: 0 });
    form.submit();
  }

  return (
    <Page>
      <PageHeader title={t('new.title')} />
      <PageScroll ref={scroll} gap="lg">
        {!!failure && <Callout title={failure} />}
        {!!sentEarlier && (
          <Callout
            tone="warn"
            title={t('new.sentEarlier', { number: sentEarlier })}
            message={t('new.changesKept')}
          />
        )}
        <FormField
          {...form.field('title')}
          label={t('fields.title')}
          placeholder={t('new.titlePlaceholder')}
        />
        <Select {...pick('category', categories.data?.items)} glyph={Wrench} read={categories} />
        <FormField {...form.field('description')} multiline label={t('fields.description')} />
        <FormField
          {...form.field('locationText')}
          glyph={MapPin}
          label={t('fields.location')}
          placeholder={t('new.locationPlaceholder')}
        />
        <Select {...pick('unit', managedUnits)} glyph={Users} />
        <Select {...pick('facility', facilities.data?.items)} glyph={Building2} read={facilities} />
      </PageScroll>
      <ActionBar>
        <Button grow label={t('new.submit')} busy={form.isSubmitting} onPress={submit} />
      </ActionBar>
      <LeaveGuard when={form.dirty && !created} />
    </Page>
  );
}
