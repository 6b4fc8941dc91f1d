import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components';
import type { ApiFailure } from '../../services/api';

export function StepFailure({ failure }: { failure: ApiFailure }): ReactElement {
  const { t } = useTranslation('workOrders');
  return failure.code === 'order_changed' ? (
    <Callout tone="warn" glyph={RefreshCw} title={t('detail.changed')} message={failure.message} />
  ) : (
    <Callout title={failure.message} />
  );
}
