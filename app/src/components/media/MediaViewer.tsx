import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnounce } from '../../hooks';
import { palettes, radius, SchemeContext, space } from '../../themes';
import { flexible, Row } from '../basics/Layout';
import { Typography } from '../basics/Typography';
import { RoundButton } from '../controls/RoundButton';
import { Overlay } from '../sheets/Sheet';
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

/** Full screen, and dark in both themes. */
export function MediaViewer({ items, index = -1, onShow }: MediaViewerProps): ReactElement | null {
  const { t } = useTranslation('media');
  const { top, bottom } = useSafeAreaInsets();
  const [frame, setFrame] = useState<Size>();
  const shown = items[index];
  const title = shown && nameOf(shown, items);
  const close = (): void => onShow(undefined);
  useAnnounce(title);
  if (!shown || !title) return null;

  return (
    <SchemeContext value="dark">
      <Overlay visible label={title} onClose={close}>
        <StatusBar barStyle="light-content" />
        {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
        <GestureHandlerRootView
          collapsable={false}
          onAccessibilityEscape={close}
          style={[styles.viewer, { paddingTop: top, paddingBottom: Math.max(bottom, space.sm) }]}
        >
          <Row gap="md" style={styles.bar}>
            <RoundButton glyph={X} label={t('closeViewer')} onPress={close} />
            <Typography role="heading" variant="heading" style={flexible.grow}>
              {title}
            </Typography>
          </Row>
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
            <Row gap="xs" style={[styles.bar, styles.strip]}>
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
      </Overlay>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: palettes.dark.canvas },
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  strip: { justifyContent: 'center' },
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
