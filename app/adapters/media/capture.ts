import { stat } from '@dr.pogodin/react-native-fs';
import { Linking } from 'react-native';
import { getVideoMetaData, Video } from 'react-native-compressor';
import Picker from 'react-native-image-crop-picker';
import type { CaptureService, PickProblem, PickRequest } from '../../src/services/media';
import { discard, pathOf, scratchFolders } from './folders';

const pickerOptions = {
  photo: {
    mediaType: 'photo',
    // Without it, iOS gives HEIC in a file named .jpg.
    forceJpg: true,
    compressImageMaxWidth: 2048,
    compressImageMaxHeight: 2048,
    compressImageQuality: 0.8,
  },
  // The picker compresses video on iOS only, and shows no progress.
  video: { mediaType: 'video', compressVideoPreset: 'Passthrough' },
} as const;

const problems: Record<string, PickProblem> = {
  E_NO_CAMERA_PERMISSION: 'camera_denied',
  E_NO_LIBRARY_PERMISSION: 'gallery_denied',
  E_CAMERA_IS_NOT_AVAILABLE: 'no_camera',
  E_CANNOT_LAUNCH_CAMERA: 'no_camera',
  E_FAILED_TO_OPEN_CAMERA: 'no_camera',
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: 'no_camera',
};

async function open({ from, kind, most }: PickRequest): Promise<{ path: string }[]> {
  const options = pickerOptions[kind];
  if (from === 'camera') return [await Picker.openCamera(options)];
  if (most === 1) return [await Picker.openPicker(options)];
  return Picker.openPicker({ ...options, multiple: true, maxFiles: most });
}

export const capture: CaptureService = {
  pick: (request) =>
    open(request).then(
      // Only iOS photos come without the scheme.
      (picked) => ({ uris: picked.map(({ path }) => `file://${pathOf(path)}`) }),
      ({ code = '' }: { code?: string }) =>
        code === 'E_PICKER_CANCELLED'
          ? { uris: [] }
          : { uris: [], problem: problems[code] ?? 'unreadable' },
    ),
  sizeOf: async (uri) => (await stat(pathOf(uri))).size,
  secondsOf: async (uri) => (await getVideoMetaData(uri)).duration,
  compressVideo: (uri, { signal, onProgress }) =>
    Video.compress(
      uri,
      {
        compressionMethod: 'auto',
        maxSize: 1280,
        progressDivider: 5,
        getCancellationId: (id) =>
          signal.addEventListener('abort', () => Video.cancelCompression(id)),
      },
      onProgress,
    ),
  async release(uri) {
    const path = pathOf(uri);
    // On Android a picked video's path can be that of the original.
    if (scratchFolders.some((folder) => path.startsWith(folder))) await discard(path);
  },
  openSettings: () => Linking.openSettings(),
};
