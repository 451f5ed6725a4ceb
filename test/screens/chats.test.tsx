import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import * as Clipboard from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Linking, Platform, StyleSheet } from 'react-native';
import { Video } from 'react-native-compressor';
import MapView from 'react-native-maps';
import { succeed } from '@domain/result';
import { phoneFiles } from '@/native/files';
import { dragSheet, expectText, press, pressBack, renderApp, type } from '../support/renderApp';

describe('messages and groups', () => {
  async function longPressOn(text) {
    fireEvent(await screen.findByText(text), 'longPress');
  }

  test('a held message is copied, answered and deleted with no network', async () => {
    const { member, services } = await renderApp();
    await press(/Ali \(sample\)/);
    await longPressOn('هلو زينب');
    await press('Copy');
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('هلو زينب');
    act(() => services.toasts.setState({ toast: null }));

    await longPressOn('چۆنیت؟');
    await press('Reply');
    await press('Send');
    const { outbox, summaries } = member.chats.store.getState();
    expect(outbox.at(-1).replyToId).toBe(Object.values(summaries)[0].lastMessage.id);

    await longPressOn('هلو زينب');
    await press('Delete');
    await press('Delete for me');
    expect(screen.queryByText('هلو زينب')).toBeNull();
  });

  if (Platform.OS === 'android') {
    test('the back button closes a toolbar, then the chat, then the search beneath it', async () => {
      await renderApp();
      await press('Search chats');
      await press(/Ali \(sample\)/);
      await longPressOn('هلو زينب');
      await pressBack();
      expect(screen.queryByRole('button', { name: 'Copy' })).toBeNull();
      expect(screen.getByLabelText('Message')).toBeOnTheScreen();
      await pressBack();
      expect(screen.queryByLabelText('Message')).toBeNull();
      expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
      await pressBack();
      expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    });
  }

  test('one sheet shows at a time, and a long pull closes it', async () => {
    await renderApp();
    await press('Profile', 'tab');
    await press(/Contacts/);
    await press(/More about/);
    const opacities = () =>
      screen
        .queryAllByTestId('overlay')
        .map(({ props }) => StyleSheet.flatten(props.style).opacity);
    await press('Block');
    expect(opacities()).toEqual([1, 1]);
    await press('Cancel');
    await press('Report');
    expect(opacities()).toEqual([0, 1]);
    dragSheet(20);
    expect(opacities()).toEqual([0, 1]);
    dragSheet(120);
    expect(opacities()).toEqual([]);
  });

  test('a link that starts the app opens its preview', async () => {
    const invite = '0123456789abcdef01234567';
    Linking.getInitialURL.mockResolvedValueOnce(`istikan://?invite=${invite}`);
    const card = { id: 'group-1', title: 'Picnic', photoKey: null, memberCount: 12 };
    const { functions, member } = await renderApp({
      answers: { 'groups.previewInvite': succeed(card) },
      opensOn: 'Invitation',
    });
    act(() => member.connection.store.setState({ status: 'online' }));
    await expectText('12 members');
    await press('Join');
    expect(functions).toHaveBeenLastCalledWith({
      action: 'groups.join',
      build: expect.any(Number),
      input: { groupId: 'group-1', invite },
    });
    await expectText('Try again');
  });
});

describe('media', () => {
  function temporary(name, bytes) {
    const file = new File(Paths.cache, name);
    file.write(bytes);
    return file.uri;
  }

  async function openChat() {
    const { member } = await renderApp();
    await press(/Ali \(sample\)/);
    await type('Message', '');
    return (content) =>
      waitFor(() =>
        expect(member.chats.store.getState().outbox.at(-1).content).toMatchObject(content),
      );
  }

  async function pickFromGallery(asset) {
    launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });
    await press('Attach');
    await press('Gallery');
  }

  test('a compressor that returns 120 MB keeps the draft and says why', async () => {
    const expectQueued = await openChat();
    getThumbnailAsync.mockImplementation(async () => ({
      uri: temporary('frame.jpg', 'frame'),
      width: 720,
      height: 1280,
    }));
    await pickFromGallery({ type: 'video', uri: temporary('clip.mov', 'raw'), duration: 4000.4 });
    await type('Add a caption', 'العرس');

    Video.compress.mockResolvedValueOnce(temporary('big.mp4', new Uint8Array(120 * 2 ** 20)));
    await press('Send');
    await expectText('A file can be up to 100 MB.');

    Video.compress.mockResolvedValueOnce(temporary('small.mp4', 'small'));
    await press('Send');
    await expectQueued({
      kind: 'video',
      text: 'العرس',
      width: 720,
      durationMs: 4000,
      sizeBytes: 5,
    });
    await waitFor(() =>
      expect(Paths.cache.list().filter((entry) => entry instanceof File)).toEqual([]),
    );
  });

  test('a HEIC photo is queued as a smaller JPEG, and its upload can be cancelled', async () => {
    const expectQueued = await openChat();
    let size = { width: 3000, height: 4000 };
    ImageManipulator.manipulate.mockReturnValue({
      resize: ({ height }) => (size = { width: height * 0.75, height }),
      renderAsync: async () => ({
        ...size,
        saveAsync: async ({ format }) => ({ ...size, uri: temporary('saved', format) }),
        release: jest.fn(),
      }),
      release: jest.fn(),
    });
    await phoneFiles.removeFolder('kept');
    await pickFromGallery({
      type: 'image',
      fileName: 'IMG_1.HEIC',
      uri: temporary('1.heic', 'heic'),
    });
    await press('Send');
    await expectQueued({ kind: 'image', width: 1536, height: 2048 });
    const [{ path }] = await phoneFiles.list('kept');
    expect(await new File(Paths.document, path).text()).toBe('jpeg');

    await press('Cancel upload');
    await waitFor(async () => expect(await phoneFiles.list('kept')).toEqual([]));
  });

  test('a photo is turned before it is sent', async () => {
    const expectQueued = await openChat();
    let size = { width: 300, height: 400 };
    const crop = jest.fn();
    ImageManipulator.manipulate.mockReturnValue({
      rotate: (degrees) => degrees === 90 && (size = { width: 400, height: 300 }),
      crop,
      renderAsync: async () => ({
        ...size,
        saveAsync: async ({ format, compress }) => ({
          ...size,
          uri: temporary(`saved-${compress}`, format),
        }),
        release: jest.fn(),
      }),
      release: jest.fn(),
    });
    await pickFromGallery({ type: 'image', uri: temporary('1.jpg', 'jpeg'), ...size });
    for (const label of ['Crop and rotate', 'Rotate', 'Done', 'Send']) await press(label);
    await expectQueued({ kind: 'image', width: 400, height: 300 });
    expect(crop).toHaveBeenCalledWith({ originX: 0, originY: 0, width: 400, height: 300 });
  });

  test('a denied camera is explained, with a link to Settings', async () => {
    await openChat();
    await press('Camera');
    await expectText(/needs the camera/);
    await press('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test('with no Android maps key, no map is drawn there and the current position still goes', async () => {
    const expectQueued = await openChat();
    await press('Attach');
    await press('Location');
    await expectText(/36.19, 44.01/);
    await press('Send this location');
    await expectQueued({ kind: 'location', lat: 36.19, lng: 44.01 });
    await press('Location');
    await press('Open in Maps');
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('36.19,44.01'));
    expect(MapView.mock.calls.length > 0).toBe(Platform.OS === 'ios');
  });

  async function recordSevenSeconds() {
    const recorder = jest.requireMock('expo-audio').useAudioRecorder();
    recorder.uri = temporary('take.m4a', 'sound');
    recorder.getStatus.mockReturnValue({ isRecording: true, durationMillis: 7000, metering: -12 });
    await act(async () =>
      fireEvent(screen.getByLabelText(/Hold to record/), 'accessibilityAction'),
    );
    await expectText('0:07');
    return recorder;
  }

  test('a recording that a call interrupts is kept, and can then be sent', async () => {
    const expectQueued = await openChat();
    const recorder = await recordSevenSeconds();

    recorder.getStatus.mockReturnValue({ isRecording: false, durationMillis: 0 });
    await screen.findByRole('button', { name: 'Play' });
    await press('Send voice message');
    await expectQueued({ kind: 'voice', durationMs: 7000 });
    expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ allowsRecording: false }]);
  });

  test('a recording that our own call ends leaves the audio mode to the call', async () => {
    const { member } = await renderApp();
    await press(/Ali \(sample\)/);
    await type('Message', '');
    await recordSevenSeconds();
    await act(async () => member.media.audioFocus.reserve());
    await screen.findByRole('button', { name: 'Play' });
    await press('Send voice message');
    expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ allowsRecording: true }]);
  });

  test('the phone sends one range of a file, and opens a document under its own name', async () => {
    await phoneFiles.copyIn(temporary('picked', '0123456789'), 'cache/me/chat/message/key.bin');
    const uri = await phoneFiles.uriOf('cache/me/chat/message/key.bin');
    const sent = [];
    jest.spyOn(File.prototype, 'upload').mockImplementation(async function (_url, { httpMethod }) {
      sent.push(httpMethod, this.textSync());
      return { status: 200 };
    });
    expect(await phoneFiles.sendRange(uri, { start: 4, length: 3 }, 'signed', {})).toBe(200);
    expect(sent).toEqual(['PUT', '456']);

    await phoneFiles.open(uri, 'plan.pdf');
    const opener = Platform.OS === 'android' ? startActivityAsync : shareAsync;
    expect(opener).toHaveBeenCalledTimes(1);
    await phoneFiles.share(uri, 'plan.pdf');
    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/chat\/message\/named\/plan\.pdf$/),
    );
  });
});
