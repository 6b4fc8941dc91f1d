import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Loaded, Page, PageHeader, PageScroll, StatusBadge } from '../../components';
import { useCramped } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { requestBadge } from './request-text';
import { RequestActions } from './RequestActions';
import { RequestFacts } from './RequestFacts';
import { RequestLinks } from './RequestLinks';
import { RequestProgress } from './RequestProgress';
import { useRequest } from './useRequest';

export function RequestScreen({ route }: ScreenProps<'Request'>): ReactElement {
  const { t } = useTranslation('requests');
  const { id, changesKept } = route.params;
  const controls = useRequest(id);
  const { read, live } = controls;
  const naming = useCramped() ? 'name' : 'request';
  return (
    <Page>
      <PageHeader title={read.data ? t(`types.${read.data.type}.${naming}`) : t('detail.title')}>
        {read.data && <StatusBadge {...requestBadge(read.data.status)} />}
      </PageHeader>
      <PageScroll read={read}>
        {changesKept && (
          <Callout
            tone="warn"
            glyph={PenLine}
            title={t('detail.sentEarlier')}
            message={t('detail.changesKept')}
          />
        )}
        <Loaded read={read} skeleton={[80, 190, 160]}>
          {(request) => (
            <>
              <RequestFacts request={request} />
              <RequestProgress request={request} live={live} />
              <RequestLinks request={request} />
            </>
          )}
        </Loaded>
      </PageScroll>
      {read.data && <RequestActions key={id} request={read.data} controls={controls} />}
    </Page>
  );
}
