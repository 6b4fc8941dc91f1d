import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { flexible, Overlay, RoundButton, Row, Typography } from '../../components';
import { useServices } from '../../services';
import { palettes, SchemeContext, space } from '../../themes';
import type { Pdf } from './usePdf';

interface PdfReaderProps {
  title: string;
  pdf: Pdf;
  onClose: () => void;
}

/** Full screen, and dark in both themes, like the viewer of photos. */
export function PdfReader({ title, pdf, onClose }: PdfReaderProps): ReactElement | null {
  const { t } = useTranslation('approvals');
  const { View: PdfView } = useServices().pdf;
  const { top, bottom } = useSafeAreaInsets();
  const [page, onPage] = useState(1);
  const { uri, pageCount: pages, onLoad, onError } = pdf;
  if (!uri) return null;

  return (
    <SchemeContext value="dark">
      <Overlay visible label={title} onClose={onClose}>
        <StatusBar barStyle="light-content" />
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.reader, { paddingTop: top, paddingBottom: bottom }]}
        >
          <Row gap="md" style={styles.bar}>
            <RoundButton glyph={X} label={t('pdf.close')} onPress={onClose} />
            <Typography role="heading" weight="bold" numberOfLines={2} style={flexible.grow}>
              {title}
            </Typography>
            <Typography
              variant="label"
              color="soft"
              aria-label={t('pdf.pageLabel', { page, pages })}
            >
              {t('pdf.page', { page, pages })}
            </Typography>
          </Row>
          <View style={flexible.grow}>
            <PdfView preview={false} {...{ uri, onLoad, onPage, onError }} />
          </View>
        </View>
      </Overlay>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  reader: { flex: 1, backgroundColor: palettes.dark.canvas },
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
