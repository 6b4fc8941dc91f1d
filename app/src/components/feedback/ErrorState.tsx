import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiFailure } from '../../services/api';
import { isOutOfReach } from '../../utils/failures';
import { EmptyState } from './EmptyState';

export function ErrorState({
  error,
  onRetry,
}: {
  error: ApiFailure;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation('kit');
  const retry = { label: t('retry'), glyph: RotateCw, onPress: onRetry };
  if (isOutOfReach(error))
    return <EmptyState glyph={EyeOff} title={t('error.goneTitle')} message={t('error.gone')} />;
  if (error.status === 0) {
    return (
      <EmptyState
        glyph={CloudOff}
        tone="warn"
        title={t('offline.title')}
        message={t('offline.nothingSaved')}
        action={retry}
      />
    );
  }
  return (
    <EmptyState
      glyph={TriangleAlert}
      tone="bad"
      title={t('error.title')}
      message={error.message}
      action={retry}
    />
  );
}
