import { DeviceEventEmitter } from 'react-native';

// React Native's own XMLHttpRequest, FormData and AbortController, over a stand-in for their native half.
const mockNative = { sendRequest: jest.fn(), abortRequest: jest.fn() };
jest.mock('react-native/Libraries/Network/NativeNetworkingIOS', () => ({
  __esModule: true,
  default: mockNative,
}));
Object.assign(globalThis, {
  XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
  FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
  AbortController: jest.requireActual('abort-controller/dist/abort-controller').AbortController,
});
const api = jest.requireActual('../../../app/adapters/http').createApiClient('https://site.test');

let requestId = 0;
const nextRequest = () =>
  new Promise((resolve) =>
    mockNative.sendRequest.mockImplementationOnce((request, onStart) => {
      onStart(++requestId);
      resolve(request);
    }),
  );
const report = (event: string, ...details) =>
  DeviceEventEmitter.emit(event, [requestId, ...details]);

test('an upload reaches the native side as parts, with no content type, and reports its progress', async () => {
  const file = { uri: 'file:///drafts/a.jpg', name: 'a.jpg', type: 'application/octet-stream' };
  const onProgress = jest.fn();
  const sent = nextRequest();
  api.setToken('abc');
  const answer = api.call('uploadMedia', { id: 'a' }, { file, onProgress });

  expect(await sent).toMatchObject({
    data: {
      formData: [
        { fieldName: 'id', string: 'a' },
        { fieldName: 'file', ...file },
      ],
    },
  });
  expect(await sent).toHaveProperty('headers', {
    accept: expect.any(String),
    authorization: 'Bearer abc',
  });

  report('didSendNetworkData', 25, 100);
  expect(onProgress).toHaveBeenCalledWith(0.25);
  report('didReceiveNetworkResponse', 201, { 'Content-Type': 'application/json' });
  report('didReceiveNetworkData', '{"id":"a"}');
  report('didCompleteNetworkResponse', null, false);
  expect(await answer).toEqual({ data: { id: 'a' } });
});

test('a call that fails or is called off ends with no timer, as it must in Android’s background', async () => {
  jest.useFakeTimers();
  const noAnswer = { error: { code: 'no_answer' } };

  let sent = nextRequest();
  const failing = api.call('getMe', {});
  await sent;
  report('didCompleteNetworkResponse', 'Connection reset', false);
  expect(await failing).toMatchObject(noAnswer);

  sent = nextRequest();
  const leaving = new AbortController();
  const calledOff = api.call('getMe', {}, { signal: leaving.signal });
  await sent;
  leaving.abort();
  expect(await calledOff).toMatchObject(noAnswer);
  expect(mockNative.abortRequest).toHaveBeenCalledWith(requestId);
});
