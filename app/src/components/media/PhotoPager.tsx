import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Viewable } from './viewable';
import { WholeMedia } from './WholeMedia';
import { confined, fitted, noZoom, scaledAt, type Size } from './zoom';

interface PhotoPagerProps {
  photos: readonly Viewable[];
  index: number;
  onShow: (index: number) => void;
  frame: Size;
}

interface PageProps extends PhotoPagerProps {
  photo: Viewable;
  /** The page in the middle of the frame, with a fraction during a swipe. */
  scrolled: SharedValue<number>;
}

const doubleTapScale = 2.5;
const pageGap = 16;
/** A flick counts as far as it would travel in this time. */
const flickS = 0.2;

function PhotoPage({ photo, photos, index, onShow, frame, scrolled }: PageProps): ReactElement {
  const zoom = useSharedValue(noZoom);
  const [page, lastPage] = [photos.indexOf(photo), photos.length - 1];
  const shape = 'width' in photo ? fitted(photo, frame) : frame;
  const pitch = frame.width + pageGap;

  useEffect(() => zoom.set(withTiming(noZoom)), [index, zoom]);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX: x, focalY: y }) => {
      const now = zoom.get();
      zoom.set(confined(scaledAt(now, now.scale * scaleChange, { x, y }, frame), shape, frame));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : doubleTapScale;
      zoom.set(withTiming(confined(scaledAt(zoom.get(), scale, { x, y }, frame), shape, frame)));
    },
  });
  const drag = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      if (scale > 1) zoom.set(confined({ scale, x: x + changeX, y: y + changeY }, shape, frame));
      else scrolled.set(clamp(scrolled.get() - changeX / pitch, -0.1, lastPage + 0.1));
    },
    onDeactivate: ({ velocityX }) => {
      const moved = zoom.get().scale > 1 ? 0 : scrolled.get() - page - (velocityX * flickS) / pitch;
      const next = clamp(page + Math.sign(Math.round(moved)), 0, lastPage);
      scrolled.set(withTiming(next));
      scheduleOnRN(onShow, next);
    },
  });
  const gestures = useSimultaneousGestures(pinch, drag, doubleTap);

  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: (page - scrolled.get()) * pitch }],
  }));
  const enlarged = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View aria-hidden={page !== index} style={[StyleSheet.absoluteFill, placed]}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.window}>
          <Animated.View style={[StyleSheet.absoluteFill, enlarged]}>
            <WholeMedia item={photo} />
          </Animated.View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

/** Swipe between photos; pinch or double-tap to zoom, then drag to look around. */
export function PhotoPager(pager: PhotoPagerProps): ReactElement {
  const { photos, index } = pager;
  const scrolled = useSharedValue(index);
  useEffect(() => scrolled.set(withTiming(index)), [index, scrolled]);
  return (
    <View style={styles.window}>
      {photos.map((photo) => (
        <PhotoPage key={photo.id} {...pager} photo={photo} scrolled={scrolled} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
