import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { flexible, FullScreen, Typography } from '../../components';
import { useServices } from '../../services';
import type { Pdf } from './usePdf';

interface PdfReaderProps {
  title: string;
  pdf: Pdf;
  onClose: () => void;
}

export function PdfReader({ title, pdf, onClose }: PdfReaderProps): ReactElement | null {
  const { t } = useTranslation('approvals');
  const { View: PdfView } = useServices().pdf;
  const [page, onPage] = useState(1);
  const { uri, pageCount: pages, onLoad, onError } = pdf;
  if (!uri) return null;

  const header = (
    <>
      <Typography role="heading" weight="bold" numberOfLines={2} style={flexible.grow}>
        {title}
      </Typography>
      <Typography variant="label" color="soft" aria-label={t('pdf.pageLabel', { page, pages })}>
        {t('pdf.page', { page, pages })}
      </Typography>
    </>
  );
  return (
    <FullScreen label={title} closeLabel={t('pdf.close')} onClose={onClose} header={header}>
      <View style={flexible.grow}>
        <PdfView preview={false} {...{ uri, onLoad, onPage, onError }} />
      </View>
    </FullScreen>
  );
}
