import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  Button,
  EmptyState,
  Loaded,
  Page,
  PageHeader,
  PageList,
  TextButton,
} from '../../components';
import { useManagesAnyUnit } from '../../hooks';
import { Bell } from '../notifications/Bell';
import { OrderCard } from './OrderCard';
import { OrderFilters } from './OrderFilters';
import { noFilter, useOrderList } from './useOrderList';

/** Apart, so that a search does not redraw it. */
const WorkHeader = memo(function WorkHeader({ onNew }: { onNew?: () => void }): ReactElement {
  const { t } = useTranslation('workOrders');
  const roomy = useWindowDimensions().width >= 360;
  return (
    <PageHeader tab title={t('list.title')}>
      {onNew && (
        <Button small label={t('list.new')} glyph={roomy ? Plus : undefined} onPress={onNew} />
      )}
      <Bell />
    </PageHeader>
  );
});

export function WorkScreen(): ReactElement {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const manages = useManagesAnyUnit();
  const { filter, changeFilter, orders, read } = useOrderList();
  const openForm = useCallback(() => navigation.navigate('NewOrder'), [navigation]);

  const couldWiden = filter.status === 'active' && !!filter.query.trim();
  const widen = { label: t('list.searchClosed'), onPress: () => changeFilter({ status: 'any' }) };
  const clear = { label: t('list.clear'), onPress: () => changeFilter(noFilter) };

  const empty = shallowEqual(filter, noFilter) ? (
    <EmptyState
      glyph={Wrench}
      tone="info"
      title={t('list.none')}
      message={t(manages ? 'list.noneForManagers' : 'list.noneForStaff')}
      action={manages ? { label: t('new.title'), glyph: Plus, onPress: openForm } : undefined}
    />
  ) : (
    <EmptyState
      glyph={SearchX}
      title={t('list.noMatch')}
      message={t(couldWiden ? 'list.onlyActive' : 'list.noMatchHint')}
      action={couldWiden ? widen : clear}
    />
  );

  const footer = (
    <Loaded read={read} skeleton={[92]}>
      {() => couldWiden && <TextButton {...(orders.length > 0 ? widen : clear)} />}
    </Loaded>
  );

  return (
    <Page>
      <WorkHeader onNew={manages ? openForm : undefined} />
      <PageList
        read={read}
        items={orders}
        renderItem={(order) => <OrderCard order={order} />}
        header={<OrderFilters {...filter} onChange={changeFilter} />}
        empty={empty}
        footer={orders.length > 0 || read.data ? footer : undefined}
      />
    </Page>
  );
}
