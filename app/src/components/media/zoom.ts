export interface Size {
  width: number;
  height: number;
}

/** How a photo is enlarged, and how far its centre lies from the frame's. */
type Zoom = Record<'scale' | 'x' | 'y', number>;

export const noZoom: Zoom = { scale: 1, x: 0, y: 0 };
const maxScale = 5;

/** The size at which a picture just fits a frame. */
export function fitted(picture: Size, frame: Size): Size {
  const scale = Math.min(frame.width / picture.width, frame.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

/** Lets a photo move only as far as it overhangs its frame. */
export function confined({ scale, x, y }: Zoom, photo: Size, frame: Size): Zoom {
  'worklet';
  const spareX = Math.max(0, photo.width * scale - frame.width) / 2;
  const spareY = Math.max(0, photo.height * scale - frame.height) / 2;
  return {
    scale,
    x: Math.min(spareX, Math.max(-spareX, x)),
    y: Math.min(spareY, Math.max(-spareY, y)),
  };
}

/** Scales so that what lies under a point of the frame stays under it. */
export function scaledAt(
  zoom: Zoom,
  wanted: number,
  point: { x: number; y: number },
  frame: Size,
): Zoom {
  'worklet';
  const scale = Math.min(maxScale, Math.max(1, wanted));
  const growth = scale / zoom.scale;
  const [x, y] = [point.x - frame.width / 2, point.y - frame.height / 2];
  return { scale, x: x - (x - zoom.x) * growth, y: y - (y - zoom.y) * growth };
}
