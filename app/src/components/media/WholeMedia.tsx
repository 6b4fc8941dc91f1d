import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, usePalette } from '../../themes';
import { IconDisc } from '../basics/Icon';
import { Typography } from '../basics/Typography';
import { Button } from '../controls/Button';
import { useMediaView } from './useMediaView';
import type { Viewable } from './viewable';

/** An uncropped photo or a playing video, or else why it does not show. */
export function WholeMedia({ item }: { item: Viewable }): ReactElement {
  const { t } = useTranslation(['media', 'kit']);
  const { ink } = usePalette();
  const { element, status, offline, retry } = useMediaView(item, 'whole');
  return (
    <View style={styles.stage}>
      {element}
      {status === 'loading' && (
        <ActivityIndicator aria-label={t('kit:loading')} size="large" color={ink} />
      )}
      {status === 'failed' && (
        <>
          <IconDisc
            glyph={offline ? CloudOff : TriangleAlert}
            tone={offline ? 'warn' : 'bad'}
            size={56}
          />
          <Typography role="alert" variant="heading" align="center" style={styles.reason}>
            {t(`notLoaded.${offline ? 'offline' : item.kind}`)}
          </Typography>
          <Button small variant="ink" glyph={RotateCw} label={t('kit:retry')} onPress={retry} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
  reason: { paddingHorizontal: space.xl },
});
