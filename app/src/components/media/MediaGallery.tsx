import type { Media } from '@sitehand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../themes';
import { MediaTile } from './MediaTile';
import { MediaViewer } from './MediaViewer';
import { VideoMarks } from './VideoMarks';
import { lengthOf, nameOf } from './viewable';

/** A record's photos or video, which open full screen. Draws nothing when there are none. */
export function MediaGallery({ media }: { media: readonly Media[] }): ReactElement | null {
  const { t } = useTranslation('media');
  const [opened, setOpened] = useState<number>();
  if (media.length === 0) return null;

  const [first, second, ...rest] = media.map((item, index) => {
    const isVideo = item.kind === 'video';
    return (
      <MediaTile
        key={item.id}
        item={item}
        label={isVideo ? t('play', { length: lengthOf(item) }) : nameOf(item, media)}
        large={index === 0}
        onPress={() => setOpened(index)}
      >
        {isVideo && <VideoMarks video={item} />}
      </MediaTile>
    );
  });

  return (
    <View>
      <View style={[styles.row, styles.frame]}>
        {first}
        {second && (
          <View style={styles.part}>
            {second}
            {rest.length > 0 && <View style={[styles.part, styles.row]}>{rest}</View>}
          </View>
        )}
      </View>
      <MediaViewer items={media} index={opened} onShow={setOpened} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 15 / 8, borderRadius: radius.card, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: space.xs },
  part: { flex: 1, gap: space.xs },
});
