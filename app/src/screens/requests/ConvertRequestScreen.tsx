import { StackActions, useNavigation } from '@react-navigation/native';
import { conversionSchema, splitDescription, type RequestDetail } from '@sitehand/core';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  FormField,
  LeaveGuard,
  Loaded,
  namedField,
  Page,
  PageHeader,
  PageScroll,
  PinnedCallout,
  Select,
  Typography,
} from '../../components';
import { useForm, useRead, useWrite } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';

interface ConversionFormProps {
  request: RequestDetail;
  onConverted: (request: RequestDetail) => void;
}

function ConversionForm({ request, onConverted }: ConversionFormProps): ReactElement {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const categories = useRead('listCategories', {});
  const units = useRead('listUnits', {});
  const convert = useWrite('convertRequest');
  const [converted, setConverted] = useState<RequestDetail>();
  const { id, unitId, description, requester } = request;

  const form = useForm({
    schema: conversionSchema,
    initialValues: {
      id,
      unitId,
      title: splitDescription(description).title,
      categoryId: '',
      note: '',
    },
    async onSubmit(conversion) {
      const { data } = await convert.send(conversion);
      if (data) onConverted(data);
      setConverted(data);
    },
  });

  // After the next drawing, which takes the guard away.
  useEffect(() => {
    const order = converted?.workOrder;
    if (order) navigation.dispatch(StackActions.replace('WorkOrder', { id: order.id }));
    else if (converted) navigation.goBack();
  }, [converted, navigation]);

  return (
    <>
      <PageScroll gap="lg">
        <Typography color="soft">{t('convert.hint')}</Typography>
        <FormField {...form.field('title')} label={t('fields.title')} />
        <Select
          {...namedField(form.field('categoryId'), categories.data?.items)}
          label={t('fields.category')}
          glyph={Wrench}
          read={categories}
        />
        <Select
          {...namedField(form.field('unitId'), units.data?.items)}
          label={t('fields.unit')}
          glyph={Users}
          read={units}
        />
        <FormField
          {...form.field('note')}
          multiline
          label={t('fields.note')}
          hint={t('convert.noteHint', { name: requester.fullName })}
        />
      </PageScroll>
      {convert.error && <PinnedCallout title={convert.error.message} />}
      <ActionBar>
        <Button grow label={t('convert.submit')} busy={form.isSubmitting} onPress={form.submit} />
      </ActionBar>
      <LeaveGuard when={form.dirty && !converted} />
    </>
  );
}

export function ConvertRequestScreen({ route }: ScreenProps<'ConvertRequest'>): ReactElement {
  const { t } = useTranslation('requests');
  const read = useRead('getRequest', route.params);
  return (
    <Page>
      <PageHeader title={t('convert.title')} />
      <Loaded read={read} skeleton={[]}>
        {(request) => <ConversionForm request={request} onConverted={read.show} />}
      </Loaded>
    </Page>
  );
}
