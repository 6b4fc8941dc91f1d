import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout } from '../../components';
import type { Uploads } from './useUploads';

type Failure = Uploads['failures'][number];

/** The file itself is at fault, so sending it again would change nothing. */
const isRefused = ({ error }: Failure): boolean => error.status === 413 || error.status === 422;

export function UploadFailures({ uploads }: { uploads: Uploads }): ReactElement | null {
  const { t } = useTranslation(['requests', 'kit']);
  const { failures, retry } = uploads;
  if (!failures[0]) return null;
  const { kind } = failures[0].file;
  const worthRetrying = failures.filter((each) => !isRefused(each)).map(({ file }) => file.id);

  function causeOf(failure: Failure): string {
    const { error, number } = failure;
    if (error.status === 0) return t('uploads.noConnection');
    const cause = error.message.replace(/\.?$/, '.');
    return isRefused(failure) ? t(`uploads.refused.${kind}`, { number, cause }) : cause;
  }

  return (
    <Callout
      glyph={CloudAlert}
      title={t(`uploads.failed.${kind}`, { count: failures.length })}
      message={[...new Set(failures.map(causeOf)), t('draft.safe')].join('\n')}
      action={
        worthRetrying.length > 0 && (
          <Button
            small
            variant="ink"
            glyph={RotateCw}
            label={t('kit:retry')}
            onPress={() => retry(worthRetrying)}
          />
        )
      }
    />
  );
}
