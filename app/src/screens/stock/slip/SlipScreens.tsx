import type { Slip } from '@sitehand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Page, PageHeader, PageScroll } from '../../../components';
import { useRead } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { DraftPage } from './DraftPage';
import { PostedPage } from './PostedPage';
import { useSlipForm, type SlipStart } from './useSlipForm';

function SlipInHand({ start }: { start: SlipStart | Slip }): ReactElement {
  const slip = useSlipForm(start);
  return slip.posted ? <PostedPage slip={slip.posted} mine={slip} /> : <DraftPage {...slip} />;
}

export function NewSlipScreen({ route }: ScreenProps<'NewSlip'>): ReactElement {
  const { products = [], counterparty = '', ...heading } = route.params;
  const lines = products.map((product) => ({ product, qty: '' }));
  return <SlipInHand start={{ ...heading, counterparty, lines }} />;
}

export function SlipScreen({ route }: ScreenProps<'Slip'>): ReactElement {
  const { t } = useTranslation('stock');
  const read = useRead('getSlip', route.params);
  // A draft waits for the server before it settles for the phone's copy. From then on the form
  // stays, whatever becomes of the draft.
  const [draft, setDraft] = useState<Slip>();
  if (!draft && read.data?.status === 'draft' && !read.fetching) setDraft(read.data);

  if (draft) return <SlipInHand start={draft} />;
  if (read.data?.status === 'posted') return <PostedPage slip={read.data} />;
  return (
    <Page>
      <PageHeader title={t('slips.one')} />
      <PageScroll>
        <Loaded read={{ ...read, data: undefined }} skeleton={[72, 72, 68, 68]}>
          {() => null}
        </Loaded>
      </PageScroll>
    </Page>
  );
}
