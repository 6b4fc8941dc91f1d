import { useNavigation } from '@react-navigation/native';
import { sameSlipContent, type Slip } from '@sitehand/core';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  Callout,
  DetailRow,
  Page,
  PageHeader,
  PageScroll,
  Remark,
  RowCard,
  Section,
  StatusBadge,
} from '../../../components';
import { useFacilityTime, useMe } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { slipBadge, slipLooks, slipTitle } from '../slip-looks';
import { LineList } from './LineList';
import type { SlipForm } from './useSlipForm';

interface PostedPageProps {
  slip: Slip;
  /** The form that was open when the slip became posted. */
  mine?: Pick<SlipForm, 'form' | 'content'>;
}

const outcomeLooks = {
  byMe: { tone: 'good', glyph: Check },
  byColleague: { tone: 'info', glyph: Check },
  otherVersion: { tone: 'warn' },
} as const;

export function PostedPage({ slip, mine }: PostedPageProps): ReactElement {
  const { t } = useTranslation('stock');
  const navigation = useNavigation<ScreenProps<'Slip'>['navigation']>();
  const clock = useFacilityTime();
  const { type, number, warehouseId, counterparty, updatedBy, lines } = slip;
  const products = [...new Map(lines.map(({ product }) => [product.id, product])).values()];
  const poster = updatedBy.id === useMe().id ? 'byMe' : 'byColleague';
  const outcome = mine?.content && sameSlipContent(mine.content, slip) ? poster : 'otherVersion';

  return (
    <Page>
      <PageHeader title={slipTitle(type, number)}>
        <StatusBadge {...slipBadge('posted')} />
      </PageHeader>
      <PageScroll>
        {mine && (
          <Callout
            {...outcomeLooks[outcome]}
            title={t(`posted.${outcome}`, { number, name: updatedBy.fullName })}
            message={t(`posted.${outcome}Hint`)}
          />
        )}
        <RowCard>
          <DetailRow label={t('warehouse')} value={slip.warehouseName} />
          <DetailRow label={t(`posted.party.${type}`)} value={counterparty} />
          <DetailRow label={t('posted.by')} value={updatedBy.fullName} />
          <DetailRow label={t('posted.at')} value={clock.dayAndTime(slip.updatedAt)} />
        </RowCard>
        <Section title={t('form.lines')} aside={t('products', { count: products.length })}>
          <LineList
            lines={lines}
            onOpen={(productId) => navigation.navigate('StockInquiry', { productId })}
          />
        </Section>
        {mine && outcome === 'otherVersion' && (
          <Section title={t('posted.unposted')} aside={mine.form.values.counterparty}>
            <LineList lines={mine.form.values.lines} />
          </Section>
        )}
        <Remark
          glyph={Lock}
          text={t(type === 'delivery' ? 'posted.correctByReturn' : 'posted.correctByDelivery')}
        />
        {type === 'delivery' && (
          <Button
            small
            variant="outline"
            glyph={slipLooks.return.glyph}
            label={t('posted.startReturn')}
            onPress={() =>
              navigation.push('NewSlip', {
                type: 'return',
                warehouseId,
                counterparty,
                products,
              })
            }
          />
        )}
      </PageScroll>
      {mine && (
        <ActionBar>
          <Button grow label={t('posted.done')} onPress={() => navigation.goBack()} />
        </ActionBar>
      )}
    </Page>
  );
}
