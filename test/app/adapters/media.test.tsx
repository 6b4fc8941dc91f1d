import * as fs from '@dr.pogodin/react-native-fs';
import { bytesPerMb } from '@sitehand/core';
import { render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { getVideoMetaData, Video as Compressor } from 'react-native-compressor';
import Picker from 'react-native-image-crop-picker';
import Player from 'react-native-video';
import { media } from '../../../app/adapters/media';
import { keepForDraft } from '../../../app/src/components/media/draft-files';

jest.mock('react-native-video', () => jest.fn(() => null));
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({
  getVideoMetaData: jest.fn(),
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));

/** Each file's size, by its path. */
const mockDisk = new Map<string, number>();
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app/cache',
  DocumentDirectoryPath: '/app/files',
  ExternalDirectoryPath: '/sdcard/app',
  TemporaryDirectoryPath: '/app/tmp/',
  mkdir: jest.fn(),
  copyFile: jest.fn(async (from, to) => mockDisk.set(to, mockDisk.get(from))),
  exists: async (path) => mockDisk.has(path),
  stat: async (path) => ({ size: mockDisk.get(path) }),
  readDir: async (folder) =>
    [...mockDisk.keys()].filter((path) => path.startsWith(folder)).map((path) => ({ path })),
  unlink: async (path) => mockDisk.delete(path) || Promise.reject(new Error('ENOENT')),
}));

const { capture, files, Photo, Video } = media;
const original = '/sdcard/DCIM/clip.mp4';

/** Picks a video of this real length, and gives it to a draft as the form does. */
async function addVideo(seconds: number, pickerMs: number, compressedTo = '/app/cache/small.mp4') {
  mockDisk.set(original, 120 * bytesPerMb);
  jest
    .mocked(Picker.openPicker)
    .mockResolvedValue({ path: `file://${original}`, duration: pickerMs });
  jest.mocked(getVideoMetaData).mockResolvedValue({ duration: seconds });
  jest.mocked(Compressor.compress).mockImplementation(async () => {
    if (!mockDisk.has(compressedTo)) mockDisk.set(compressedTo, 2 * bytesPerMb);
    return `file://${compressedTo}`;
  });
  const { uris } = await capture.pick({ from: 'gallery', kind: 'video', most: 1 });
  const options = { signal: new AbortController().signal, onProgress() {} };
  const ruling = await keepForDraft(
    { media, device: { newId: () => 'id' } },
    'video',
    uris[0],
    options,
  );
  await capture.release(uris[0]);
  return ruling;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockDisk.clear();
});

test('M2: a 5 s clip that the picker calls 48,000,000 ms is kept, and so is its original', async () => {
  expect(await addVideo(5, 48_000_000)).toMatchObject({ file: { name: 'id.mp4', durationS: 5 } });
  expect(Object.fromEntries(mockDisk)).toEqual({
    [original]: 120 * bytesPerMb,
    '/app/files/drafts/id.mp4': 2 * bytesPerMb,
  });
  expect(fs.mkdir).toHaveBeenCalledWith('/app/files/drafts', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('M2: a 75 s clip that the picker calls short is refused before it is compressed', async () => {
  expect(await addVideo(75, 5000)).toMatchObject({
    message: 'The video is 75 s long. The limit is 60 s',
  });
  expect(Compressor.compress).not.toHaveBeenCalled();
});

test('a failed export on iOS gives back the original, which is then held to the size limit', async () => {
  expect(await addVideo(40, 40_000, original)).toMatchObject({
    message: 'The video is 120 MB. The limit is 50 MB',
  });
  expect([...mockDisk.keys()]).toEqual([original]);
});

test('compression reports progress and can be stopped', async () => {
  const [stop, onProgress] = [new AbortController(), jest.fn()];
  await capture.compressVideo('file:///a.mp4', { signal: stop.signal, onProgress });
  const [, { getCancellationId }, report] = jest.mocked(Compressor.compress).mock.lastCall;
  getCancellationId('job');
  report(0.4);
  stop.abort();

  expect(onProgress).toHaveBeenCalledWith(0.4);
  expect(Compressor.cancelCompression).toHaveBeenCalledWith('job');
});

test('photos are asked for as JPEG, and come as file URIs whether or not they had the scheme', async () => {
  jest.mocked(Picker.openPicker).mockResolvedValue([{ path: '/a.jpg' }, { path: 'file:///b.jpg' }]);
  jest.mocked(Picker.openCamera).mockResolvedValue({ path: '/c.jpg' });

  expect(await capture.pick({ from: 'gallery', kind: 'photo', most: 3 })).toEqual({
    uris: ['file:///a.jpg', 'file:///b.jpg'],
  });
  expect(await capture.pick({ from: 'camera', kind: 'photo', most: 3 })).toEqual({
    uris: ['file:///c.jpg'],
  });
  expect(Picker.openPicker).toHaveBeenCalledWith(
    expect.objectContaining({ forceJpg: true, maxFiles: 3 }),
  );
});

test.each([
  ['E_PICKER_CANCELLED', undefined],
  ['E_NO_CAMERA_PERMISSION', 'camera_denied'],
  ['E_NO_LIBRARY_PERMISSION', 'gallery_denied'],
  ['E_CAMERA_IS_NOT_AVAILABLE', 'no_camera'],
  ['E_CANNOT_PROCESS_VIDEO', 'unreadable'],
])("the picker's %s is the problem %s", async (code, problem) => {
  jest.mocked(Picker.openCamera).mockRejectedValue({ code });
  expect(await capture.pick({ from: 'camera', kind: 'video', most: 1 })).toEqual({
    uris: [],
    problem,
  });
});

test.each([
  ['android', { code: 'EUNSPECIFIED', message: 'write failed: ENOSPC (No space left on device)' }],
  ['ios', { code: 'NSCocoaErrorDomain:640', message: 'Yeterli alan yok' }],
])('a full %s phone is named as such, and keeps no half of a file', async (_, error) => {
  jest.mocked(fs.copyFile).mockImplementationOnce((_from, to) => {
    mockDisk.set(to, 1);
    return Promise.reject(error);
  });
  await expect(files.keep('file:///a.jpg', 'a.jpg')).rejects.toMatchObject({ code: 'ENOSPC' });
  expect(mockDisk.size).toBe(0);
});

test('clearing the cache leaves kept files, which are upload parts until they are removed', async () => {
  for (const folder of ['/app/cache', '/app/tmp', '/sdcard/app/Pictures', '/app/files/drafts']) {
    mockDisk.set(`${folder}/a.jpg`, 1);
  }
  await files.clearCache();

  expect([...mockDisk.keys()]).toEqual(['/app/files/drafts/a.jpg']);
  expect(await files.partOf('a.jpg')).toEqual({
    uri: 'file:///app/files/drafts/a.jpg',
    name: 'a.jpg',
    type: expect.any(String),
  });
  await Promise.all([files.remove('a.jpg'), files.remove('a.jpg')]);
  expect(await files.partOf('a.jpg')).toBeNull();
});

test('both views send the token, and only a video that is no preview plays', () => {
  const source = {
    uri: 'https://sitehand.example/media/1',
    headers: { Authorization: 'Bearer t' },
  };
  const view = { source, onLoad() {}, onError() {} };
  render(
    <>
      <Photo {...view} preview />
      <Video {...view} preview />
      <Video {...view} preview={false} />
    </>,
  );

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual([source]);
  const [poster, player] = jest.mocked(Player).mock.calls.map(([props]) => props);
  expect(poster).toMatchObject({ source, paused: true, muted: true });
  expect([player.source, player.controls, player.paused]).toEqual([source, true, undefined]);
});
