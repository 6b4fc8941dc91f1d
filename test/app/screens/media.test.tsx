import { bytesPerMb, type Media } from '@sitehand/core';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import {
  MediaGallery,
  MediaTray,
  useMediaPicker,
  type DraftFile,
} from '../../../app/src/components';
import { mediaFixture } from '../../fake-api/media';
import { button, pass, press, settle, testPhone } from '../support/launch';

// Several screens share the tray and the gallery, so here they stand alone, in Home's place.
jest.mock('../../../app/src/screens/home/HomeScreen', () => ({ HomeScreen: () => mockScreen() }));
const mockScreen = () => <TrayAndGallery />;
let attached: Media[];

function TrayAndGallery() {
  const [files, setFiles] = useState<DraftFile[]>([]);
  const picker = useMediaPicker(files, (added) => setFiles([...files, ...added]));
  const onRemove = (file) => setFiles(files.filter((each) => each !== file));
  return (
    <>
      <MediaTray {...{ files, picker, onRemove }} uploads={{}} />
      <MediaGallery media={attached} />
    </>
  );
}

async function add(source: string) {
  await press('Add a photo or video');
  await press(new RegExp(`^${source}`));
}

beforeEach(() => void (attached = []));

test('a photo that breaks a limit is named by its cause, and costs none of the others', async () => {
  const { media } = await testPhone().start();

  media.pickNext([{ sizeBytes: 6 * bytesPerMb }, {}]);
  await add('Choose photos');
  expect(screen.getByText('The photo is 6 MB. The limit is 5 MB')).toBeOnTheScreen();

  media.pickNext([{ sizeBytes: 0 }]);
  await add('Take a photo');
  expect(screen.getByText('The file is empty')).toBeOnTheScreen();

  await add('Record a video');
  expect(screen.getByText('Attach photos or a video, not both')).toBeOnTheScreen();

  media.pickNext('camera_denied');
  await add('Take a photo');
  await press('Open Settings');
  expect(media.services.capture.openSettings).toHaveBeenCalled();

  jest.spyOn(media.services.files, 'keep').mockRejectedValueOnce({ code: 'ENOSPC' });
  await add('Take a photo');
  expect(screen.getByText(/^This phone's storage is full/)).toBeOnTheScreen();
  expect(media.kept.size).toBe(1);

  media.pickNext([{}, {}, {}, {}]);
  await add('Choose photos');
  expect(screen.getByText('Only 4 photos can be attached')).toBeOnTheScreen();
  expect(screen.queryByText('Add')).toBeNull();
  expect([media.kept.size, media.temporary.size]).toEqual([4, 0]);
});

test('a video is held to its size after compression, which shows progress and can be stopped', async () => {
  const { media } = await testPhone().start();

  media.pickNext([{ compressedBytes: 51 * bytesPerMb }]);
  await add('Choose a video');
  expect(screen.getByText('The video is 51 MB. The limit is 50 MB')).toBeOnTheScreen();

  media.compressionMs = 5000;
  await add('Record a video');
  expect(screen.getByText('Compressing the video, 50%')).toBeOnTheScreen();
  await press('Stop adding');

  media.pickNext([{ seconds: 60.2, sizeBytes: 300 * bytesPerMb }]);
  await add('Record a video');
  await pass(5000);
  expect(button('Video, 1:00')).toBeOnTheScreen();
  expect([media.kept.size, media.temporary.size]).toEqual([1, 0]);
});

test('a sign-in that ends while the camera is open leaves the window under it, and keeps the photo', async () => {
  const phone = await testPhone().start();
  const { capture } = phone.media.services;
  const photo = await capture.pick({ from: 'camera', kind: 'photo', most: 1 });
  let closeCamera;
  capture.pick = () => new Promise((resolve) => (closeCamera = () => resolve(photo)));
  await add('Take a photo');

  phone.fake.directory.tokens.clear();
  await phone.set({ network: 'offline' });
  await phone.set({ network: 'mobile' });
  expect(button('Sign in')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);

  closeCamera();
  await settle();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  expect(phone.media.kept.size).toBe(1);
});

test('a video that fails loads again on Retry, on coming online and after a new sign-in', async () => {
  attached = [mediaFixture('video')];
  const phone = testPhone();
  const { tokens } = phone.fake.directory;
  phone.media.canLoad = () => false;
  await phone.start();
  expect(screen.getByText('Could not load the video')).toBeOnTheScreen();

  phone.media.canLoad = ({ headers }) =>
    phone.handset.get().network !== 'offline' &&
    tokens.has(headers.Authorization.replace('Bearer ', ''));
  await press(/^Did not load, retry/);

  await phone.set({ network: 'offline' });
  await press('Play video, 0:40');
  expect(screen.getByText('Available when you are online')).toBeOnTheScreen();
  await phone.set({ network: 'mobile' });
  expect(screen.getByTestId('media-whole')).toBeOnTheScreen();
  await press('Close viewer');

  tokens.clear();
  await press('Play video, 0:40');
  expect(screen.queryByTestId('media-whole')).toBeNull();
  await phone.signIn();
  await settle();
  expect(screen.getByTestId('media-whole')).toBeOnTheScreen();
});
