import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '../../themes';
import { Icon } from '../basics/Icon';
import { Typography } from '../basics/Typography';
import { OnPicture } from './OnPicture';
import { lengthOf, type Viewable } from './viewable';

/** What tells a video's poster from a photo: the play button and the length. */
export function VideoMarks({ video }: { video: Viewable }): ReactElement {
  return (
    <>
      <OnPicture style={styles.play}>
        <Icon glyph={Play} size={size.barIcon} />
      </OnPicture>
      <OnPicture style={styles.length}>
        <Icon glyph={Video} size={14} />
        <Typography variant="caption" weight="medium">
          {lengthOf(video)}
        </Typography>
      </OnPicture>
    </>
  );
}

const styles = StyleSheet.create({
  play: { width: 48, height: 48 },
  length: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    minHeight: size.tag,
    paddingHorizontal: 10,
  },
});
