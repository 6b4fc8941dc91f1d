import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space, themedStyles, usePalette } from '../../themes';
import { Icon } from '../basics/Icon';
import { Typography } from '../basics/Typography';
import { Tappable } from '../controls/Tappable';
import { useMediaView } from './useMediaView';
import type { Viewable } from './viewable';

interface MediaTileProps {
  item: Viewable;
  label: string;
  /** A large tile shows the full picture, and has room to say why it cannot. */
  large?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Lies over the picture once it shows. */
  children?: ReactNode;
}

/** A still of a photo or video. When it fails to load, a tap tries again. */
export function MediaTile({
  item,
  label,
  large,
  onPress,
  style,
  children,
}: MediaTileProps): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { soft } = usePalette();
  const { element, status, offline, retry } = useMediaView(item, large ? 'poster' : 'thumbnail');
  const failed = status === 'failed';
  return (
    <Tappable
      aria-label={failed ? t('notLoaded.retry', { name: label }) : label}
      aria-busy={status === 'loading'}
      onPress={failed ? retry : onPress}
      style={[styles.tile, style]}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.picture]}>
        {element}
      </View>
      {status === 'loading' && <ActivityIndicator aria-hidden color={soft} />}
      {status === 'shown' && children}
      {failed && <Icon glyph={offline ? CloudOff : RotateCw} color="soft" />}
      {failed && large && (
        <Typography variant="label" color="soft" align="center" style={styles.reason}>
          {t(`notLoaded.${offline ? 'offline' : item.kind}`)}
        </Typography>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  picture: { pointerEvents: 'none' },
  reason: { paddingTop: space.sm, paddingHorizontal: space.md },
}));
