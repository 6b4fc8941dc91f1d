import { useNavigation } from '@react-navigation/native';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import {
  ActionBar,
  Button,
  Column,
  LeaveGuard,
  Page,
  PageHeader,
  PageScroll,
  Select,
  StatusBadge,
} from '../../../components';
import { useAnnounce } from '../../../hooks';
import { slipBadge } from '../slip-looks';
import { useMyWarehouses } from '../useMyWarehouses';
import { AddProduct } from './AddProduct';
import { ConfirmPost } from './ConfirmPost';
import { SupplierField, UnitOrPersonField } from './Counterparty';
import { DeleteDraft } from './DeleteDraft';
import { Lines } from './Lines';
import { SetbackNotice } from './SetbackNotice';
import type { SlipForm } from './useSlipForm';

export function DraftPage(slip: SlipForm): ReactElement {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const warehouses = useMyWarehouses();
  const scroll = useRef<ScrollView>(null);
  const { form, base, busy, deleted, setback, sought, justSaved } = slip;
  const { type, warehouseId } = form.values;
  const availability = { inert: !!busy, disabled: setback?.kind === 'changed' };
  useAnnounce(justSaved ? t('form.saved') : undefined);

  useEffect(() => {
    if (setback) scroll.current?.scrollTo({ y: 0 });
  }, [setback]);
  useEffect(() => {
    if (sought && !sought.key) scroll.current?.scrollTo({ y: 0 });
  }, [sought]);
  useEffect(() => {
    if (deleted) navigation.goBack();
  }, [deleted, navigation]);

  return (
    <Page>
      <PageHeader title={t(`form.title.${type}`)}>
        {base && <StatusBadge {...slipBadge('draft')} />}
      </PageHeader>
      <Column grow style={busy && styles.held}>
        <PageScroll ref={scroll}>
          {setback && (
            <SetbackNotice
              setback={setback}
              onTakeTheirs={slip.takeOver}
              onKeepMine={slip.buildOn}
            />
          )}
          <Select
            {...warehouses}
            label={t('warehouse')}
            glyph={Warehouse}
            value={warehouseId}
            onChange={(id) => void form.setFieldValue('warehouseId', id)}
          />
          {type === 'receipt' ? <SupplierField form={form} /> : <UnitOrPersonField form={form} />}
          <Lines form={form} sought={sought} />
          <AddProduct
            form={form}
            onAdd={slip.addLine}
            onNeedsRoom={(y) => scroll.current?.scrollTo({ y })}
          />
          {base && <DeleteDraft onDelete={() => void slip.remove()} />}
        </PageScroll>
      </Column>
      <ActionBar note={t(justSaved ? 'form.saved' : 'form.permanent')}>
        <Button
          grow
          variant="outline"
          label={t('form.save')}
          busy={busy === 'save'}
          {...availability}
          onPress={() => slip.submit('save')}
        />
        <Button
          grow
          label={t('form.post')}
          busy={busy === 'post'}
          {...availability}
          onPress={() => slip.submit('confirm')}
        />
      </ActionBar>
      <ConfirmPost
        {...slip}
        warehouse={warehouses.choices.find(({ value }) => value === warehouseId)?.label}
      />
      <LeaveGuard when={slip.unsaved && !deleted} />
    </Page>
  );
}

// What is on its way to the server must stay what the form shows.
const styles = StyleSheet.create({ held: { pointerEvents: 'none' } });
