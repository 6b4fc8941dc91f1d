import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import Player from 'react-native-video';
import type { MediaViewProps } from '../../src/services/media';

export function Photo({ source, preview, onLoad, onError }: MediaViewProps): ReactElement {
  return (
    <Image
      // Android sends the headers only of a source in an array.
      source={[source]}
      resizeMode={preview ? 'cover' : 'contain'}
      // Android would otherwise shrink a local picture to the view, and a zoom would show it.
      resizeMethod={preview ? 'resize' : 'scale'}
      onLoad={onLoad}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

// A paused player would otherwise download most of the video to show one frame.
const firstFrameOnly = {
  minBufferMs: 1000,
  maxBufferMs: 1000,
  bufferForPlaybackMs: 500,
  bufferForPlaybackAfterRebufferMs: 500,
};
const still = {
  paused: true,
  muted: true,
  resizeMode: 'cover',
  disableFocus: true,
  mixWithOthers: 'mix',
  preferredForwardBufferDuration: 1,
} as const;
const playing = { controls: true, resizeMode: 'contain', ignoreSilentSwitch: 'ignore' } as const;

export function Video({ source, preview, onLoad, onError }: MediaViewProps): ReactElement {
  return (
    <Player
      {...(preview ? still : playing)}
      source={preview ? { ...source, bufferConfig: firstFrameOnly } : source}
      onLoad={onLoad}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
