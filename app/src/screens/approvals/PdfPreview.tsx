import FileX from 'lucide-react-native/icons/file-x';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card, EmptyState, Icon, Tappable, Typography } from '../../components';
import { OnPicture } from '../../components/media/OnPicture';
import { useServices } from '../../services';
import { radius, size, space, themedStyles, usePalette } from '../../themes';
import type { Pdf } from './usePdf';

export const previewHeight = 332;

export function PdfPreview({ pdf, onOpen }: { pdf: Pdf; onOpen: () => void }): ReactElement {
  const { t } = useTranslation('approvals');
  const { View: PdfView } = useServices().pdf;
  const [styles, colors] = [useStyles(), usePalette()];
  const { uri, pageCount, problem, onLoad, onError, retry } = pdf;

  if (problem) {
    return (
      <Card style={styles.failed}>
        <EmptyState
          glyph={FileX}
          tone={problem === 'unreachable' ? 'warn' : 'bad'}
          title={t('pdf.failed')}
          message={t(`pdf.problems.${problem}`)}
          action={{ label: t('pdf.retry'), glyph: RotateCw, onPress: retry }}
        />
      </Card>
    );
  }

  return (
    <Tappable
      aria-label={t(pageCount ? 'pdf.open' : 'pdf.loading')}
      disabled={!pageCount}
      onPress={onOpen}
      style={styles.frame}
    >
      <View aria-hidden style={styles.page}>
        {!!uri && <PdfView preview {...{ uri, onLoad, onError }} />}
      </View>
      {pageCount ? (
        <>
          <OnPicture style={styles.pageCount}>
            <Typography variant="caption" weight="medium">
              {t('pdf.page', { page: 1, pages: pageCount })}
            </Typography>
          </OnPicture>
          <OnPicture style={styles.expand}>
            <Icon glyph={Maximize2} size={18} />
          </OnPicture>
        </>
      ) : (
        <ActivityIndicator aria-hidden color={colors.soft} style={StyleSheet.absoluteFill} />
      )}
    </Tappable>
  );
}

const corner = { position: 'absolute', bottom: space.sm } as const;

const useStyles = themedStyles((colors) => ({
  frame: {
    height: previewHeight,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  page: { flex: 1, pointerEvents: 'none' },
  pageCount: { ...corner, left: space.sm, minHeight: size.tag, paddingHorizontal: 10 },
  expand: { ...corner, right: space.sm, width: size.chip, height: size.chip },
  failed: {
    minHeight: previewHeight,
    justifyContent: 'center',
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
}));
