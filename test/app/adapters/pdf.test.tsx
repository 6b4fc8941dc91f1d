import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { keptFiles } from '../../../app/adapters/media/files';
import { pdf } from '../../../app/adapters/pdf';

/** By path. A file's text stands for its hash. */
const mockDisk = new Map<string, string>();
const mockServer = jest.fn();
const mockCancel = jest.fn();

jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  hash: async (path) => mockDisk.get(path) ?? Promise.reject(new Error('ENOENT')),
  moveFile: async (from, to) => mockDisk.set(to, mockDisk.get(from)).delete(from),
  unlink: async (path) => mockDisk.delete(path) || Promise.reject(new Error('ENOENT')),
  readDir: async (folder) =>
    [...mockDisk.keys()].filter((path) => path.startsWith(folder)).map((path) => ({ path })),
}));
jest.mock('react-native-blob-util', () => ({
  config: ({ path }) => ({
    fetch(...request) {
      const task = mockServer(...request).then(([status, body]) => {
        mockDisk.set(path, body);
        return { info: () => ({ status }) };
      });
      task.cancel = mockCancel;
      return task;
    },
  }),
}));

const file = { uri: 'https://sitehand.example/file', headers: { Authorization: 'Bearer token' } };
const download = (signal = new AbortController().signal) => pdf.download(file, 'abc', signal);

beforeEach(() => {
  mockDisk.clear();
  mockServer.mockReset();
});

test('G2: neither an error nor other content is kept as the file', async () => {
  mockServer.mockResolvedValueOnce([401, 'error']).mockResolvedValueOnce([200, 'Wi-Fi sign-in']);
  expect([await download(), await download()]).toEqual([{ status: 401 }, { status: 200 }]);
  expect(mockDisk.size).toBe(0);
});

test('a PDF is downloaded once, shows offline, and goes with the cache at sign-out', async () => {
  mockServer.mockResolvedValueOnce([200, 'abc']).mockRejectedValue(new Error('offline'));
  const cached = { uri: 'file:///cache/abc.pdf' };
  expect([await download(), await download()]).toEqual([cached, cached]);
  expect(mockServer.mock.calls).toEqual([['GET', file.uri, file.headers]]);

  await keptFiles.clearCache();

  expect(await download()).toEqual({ status: 0 });
});

test('a download ends with its screen', async () => {
  const closing = new AbortController();
  mockServer.mockImplementation(() => {
    queueMicrotask(() => closing.abort());
    return new Promise((_, reject) => mockCancel.mockImplementation(reject));
  });
  expect(await download(closing.signal)).toEqual({ status: 0 });
});

test('the view gets a local file, and never trusts every certificate', () => {
  render(<pdf.View preview uri="file:///cache/abc.pdf" onLoad={jest.fn()} onError={jest.fn()} />);
  expect(Pdf.mock.calls[0][0]).toMatchObject({
    source: { uri: 'file:///cache/abc.pdf' },
    trustAllCerts: false,
  });
});
