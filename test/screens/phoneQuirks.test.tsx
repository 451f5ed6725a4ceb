// What the adapters do about the ways of each platform and its libraries.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { createAudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { I18nManager, Platform } from 'react-native';
import { Video } from 'react-native-compressor';
import { phoneFiles } from '@/native/files';
import { phoneMediaTools } from '@/native/mediaTools';
import { createPhoneDevice } from '@/native/phoneDevice';
import { createSecureStore } from '@/native/secureStore';
import { createAppServices } from '@/services/appServices';
import { renderApp, setAppState } from '../support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const { reasons: keptAwakeFor } = jest.requireMock('expo-keep-awake');
const { items: keychain } = jest.requireMock('expo-secure-store');

test('a reinstall does not open what the Keychain kept, and an update does', async () => {
  await AsyncStorage.setItem('device/format', '1');
  keychain.set('session', '{"side":0,"count":1}').set('session.0.0', 'from release 1');
  expect(await createSecureStore().getItem('session')).toBe('from release 1');

  for (const member of ['second', 'third']) {
    await AsyncStorage.clear();
    const store = createSecureStore();
    expect([await store.getItem('session'), keychain.size]).toEqual([null, 0]);
    await store.setItem('session', member);
    expect(await createSecureStore().getItem('session')).toBe(member);
  }
});

test('the first launch in Arabic restarts right to left, and only once', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  const launch = () =>
    createAppServices(
      { ...createPhoneDevice(jest.fn()), languageTags: ['ar-IQ'] },
      jest.fn(),
    ).restore();
  await launch();
  await launch();
  expect([forceRTL.mock.calls, reloadAppAsync.mock.calls.length]).toEqual([[[true]], 1]);
});

test('on Android, the app lock blanks the Recents picture before its own cover opens', async () => {
  await createSecureStore().setItem('locksApp', 'on');
  getEnrolledLevelAsync.mockResolvedValue(3);
  authenticateAsync.mockResolvedValue({ success: false });
  const coversOpen = [];
  preventScreenCaptureAsync.mockImplementation(async () =>
    coversOpen.push(screen.queryAllByText('Istikan is locked').length),
  );
  await renderApp({ opensOn: 'Istikan is locked' });
  expect(coversOpen).toEqual(Platform.OS === 'android' ? [0] : []);
});

test('a sound keeps the screen on, stops on leaving, and goes on from there only when asked', async () => {
  const onStatus = jest.fn();
  const newestPlayer = () => createAudioPlayer.mock.results.at(-1).value;
  const sound = await phoneMediaTools.openSound('file:///voice.m4a', onStatus);
  const first = Object.assign(newestPlayer(), { currentTime: 12 });
  sound.play();
  expect(keptAwakeFor.size).toBe(1);

  await setAppState('background');
  await setAppState('active');
  expect([first.release.mock.calls.length, newestPlayer(), keptAwakeFor.size]).toEqual([
    1,
    first,
    0,
  ]);
  expect(onStatus).toHaveBeenLastCalledWith({
    isPlaying: false,
    hasEnded: false,
    positionMs: 12_000,
  });

  sound.play();
  expect(newestPlayer().seekTo).toHaveBeenCalledWith(12);
  sound.close();
  expect(keptAwakeFor.size).toBe(0);
});

test('videos are compressed one at a time, so cancelling one that waits leaves the other', async () => {
  let finish;
  Video.compress.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  const [one, other] = [new AbortController(), new AbortController()];
  const first = phoneMediaTools.compressVideo('file:///one.mov', one);
  const second = phoneMediaTools.compressVideo('file:///other.mov', other);
  await waitFor(() => expect(keptAwakeFor.size).toBe(1));
  other.abort();
  finish(`${Paths.cache.uri}one.mp4`);
  await first;
  await expect(second).rejects.toThrow('cancelled');
  one.abort();
  expect([
    Video.compress.mock.calls.length,
    Video.cancelCompression.mock.calls,
    keptAwakeFor.size,
  ]).toEqual([1, [], 0]);
});

test('a video that cannot be compressed goes as it is', async () => {
  const { member } = await renderApp();
  const file = new File(Paths.cache, 'odd.mov');
  file.write('frames');
  Video.compress.mockRejectedValueOnce(new Error('No encoder'));
  getThumbnailAsync.mockRejectedValueOnce(new Error('No decoder'));
  const picked = { kind: 'video', uri: file.uri, name: '', width: 4, height: 3, durationMs: 1000 };
  expect(await member.media.prepare(picked)).toMatchObject({
    value: { kind: 'video', sizeBytes: 6 },
  });
});

test.each([
  [undefined, [undefined, 'bytes=3-', 'bytes=3-']],
  [{ range: 'bytes=100-105' }, ['bytes=100-105', 'bytes=103-105', 'bytes=103-105']],
])('a download that times out goes on from its last byte (%j)', async (headers, ranges) => {
  const timeout = new Error(
    'Call rejected.\n→ Caused by: java.net.SocketTimeoutException: timeout',
  );
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementationOnce(async (_, file) => {
      file.write('abc');
      throw timeout;
    })
    .mockRejectedValueOnce(timeout)
    .mockImplementationOnce(async (_, file) => file.write('def'))
    .mockRejectedValueOnce(new Error('response has status: 403'));
  const fetchIt = () =>
    phoneFiles.download('https://media.example/1', 'cache/one', new AbortController(), headers);

  await fetchIt();
  expect(await new File(await phoneFiles.uriOf('cache/one')).text()).toBe('abcdef');
  expect(download.mock.calls.map(([, , options]) => options.headers?.range)).toEqual(ranges);
  await expect(fetchIt()).rejects.toThrow('403');
  download.mockRestore();
});
