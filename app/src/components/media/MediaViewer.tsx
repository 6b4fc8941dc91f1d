import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnnounce } from '../../hooks';
import { palettes, radius, space } from '../../themes';
import { flexible, Row } from '../basics/Layout';
import { Typography } from '../basics/Typography';
import { FullScreen } from '../sheets/FullScreen';
import { MediaTile } from './MediaTile';
import { PhotoPager } from './PhotoPager';
import { nameOf, type Viewable } from './viewable';
import { WholeMedia } from './WholeMedia';
import type { Size } from './zoom';

interface MediaViewerProps {
  items: readonly Viewable[];
  /** The item on show. With none, the viewer is closed. */
  index: number | undefined;
  onShow: (index: number | undefined) => void;
}

export function MediaViewer({ items, index = -1, onShow }: MediaViewerProps): ReactElement | null {
  const { t } = useTranslation('media');
  const [frame, setFrame] = useState<Size>();
  const shown = items[index];
  const title = shown && nameOf(shown, items);
  useAnnounce(title);
  if (!shown || !title) return null;

  return (
    <FullScreen
      label={title}
      closeLabel={t('closeViewer')}
      onClose={() => onShow(undefined)}
      header={
        <Typography role="heading" variant="heading" style={flexible.grow}>
          {title}
        </Typography>
      }
    >
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={flexible.grow}>
        <View
          style={flexible.grow}
          onLayout={({ nativeEvent: { layout } }) =>
            setFrame({ width: layout.width, height: layout.height })
          }
        >
          {shown.kind === 'video' ? (
            <WholeMedia item={shown} />
          ) : (
            frame && <PhotoPager photos={items} {...{ index, onShow, frame }} />
          )}
        </View>
        {items.length > 1 && (
          <Row gap="xs" style={styles.strip}>
            {items.map((item, each) => (
              <View key={item.id} style={[styles.ring, item === shown && styles.current]}>
                <MediaTile
                  item={item}
                  label={nameOf(item, items)}
                  onPress={() => onShow(each)}
                  style={styles.thumbnail}
                />
              </View>
            ))}
          </Row>
        )}
      </GestureHandlerRootView>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: space.sm },
  ring: {
    width: 60,
    height: 60,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.field,
    borderColor: 'transparent',
  },
  current: { borderColor: palettes.dark.accent },
  thumbnail: { borderRadius: radius.cell },
});
