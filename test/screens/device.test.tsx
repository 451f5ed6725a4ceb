import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { File, Paths } from 'expo-file-system';
import { getCameraPermissionsAsync } from 'expo-image-picker';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { shareAsync } from 'expo-sharing';
import { clearVideoCacheAsync } from 'expo-video';
import { AppState, PermissionsAndroid, Platform, Vibration } from 'react-native';
import { Video } from 'react-native-compressor';
import InCallManager from 'react-native-incall-manager';
import MapView from 'react-native-maps';
import { IDLE } from '@domain/calls/machine';
import { DONE, succeed } from '@domain/result';
import { readAddressBook } from '@/native/addressBook';
import { phoneFiles } from '@/native/files';
import { phoneMediaTools } from '@/native/mediaTools';
import { createNetwork } from '@/native/network';
import { PhoneMap } from '@/native/PhoneMap';
import { createSecureStore } from '@/native/secureStore';
import { expectText, press, readyToPay, renderApp, setAppState, type } from '../support/renderApp';

describe('calls', () => {
  const { captured, RTCPeerConnection, RTCView } = jest.requireMock('react-native-webrtc');
  const iceServers = [{ urls: ['stun:stun.example.com'] }];

  test('a video call explains a denied camera, drives the phone’s devices, and releases them', async () => {
    const { member, errors } = await renderApp({
      answers: { 'calls.getIceServers': succeed(iceServers) },
    });
    readyToPay(member);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
    const askAndroid = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    await press(/Ali \(sample\)/);
    await press('Video call');
    await expectText(/needs the camera so that you can be seen/);
    expect(captured).toEqual([]);
    await press('Close');

    getCameraPermissionsAsync.mockResolvedValue({ granted: true });
    await press('Video call');
    await expectText('Ringing…');
    expect(RTCPeerConnection).toHaveBeenCalledWith(expect.objectContaining({ iceServers }));
    expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
    if (Platform.OS === 'android') {
      expect(setAudioModeAsync.mock.lastCall).toMatchObject([
        { interruptionMode: 'mixWithOthers' },
      ]);
      expect(setAudioModeAsync.mock.invocationCallOrder.at(-1)).toBeLessThan(
        InCallManager.start.mock.invocationCallOrder.at(-1),
      );
    }
    const onAndroid = (calls) => (Platform.OS === 'android' ? calls : []);
    expect(askAndroid.mock.calls).toEqual(onAndroid([['android.permission.BLUETOOTH_CONNECT']]));
    expect(RTCView.mock.lastCall[0].mirror).toBe(true);
    expect(await member.media.voicePlayer.play({})).toMatchObject({ reason: 'in-call' });

    await press('Mute', 'switch');
    await press('Speaker', 'switch');
    await press('Switch camera');
    expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(false);
    expect(InCallManager.chooseAudioRoute.mock.calls).toEqual(
      onAndroid([['WIRED_HEADSET'], ['BLUETOOTH']]),
    );
    expect(captured).toMatchObject([
      { kind: 'audio', enabled: false },
      { facingMode: 'user' },
      { facingMode: 'environment' },
    ]);

    await press('Shrink the call');
    await press('Return to the call');
    await press('End');
    for (const track of captured) expect(track.release).toHaveBeenCalledTimes(1);
    expect(RTCPeerConnection.mock.results[0].value.close).toHaveBeenCalled();
    expect(InCallManager.stop).toHaveBeenCalled();
    expect(errors).toEqual([]);
    getCameraPermissionsAsync.mockResolvedValue({ granted: false });
  });

  test('an incoming call silences other sound, and rings and vibrates until it stops', async () => {
    const { member } = await renderApp();
    const silence = jest.fn();
    member.media.audioFocus.acquire(silence);
    const call = { id: 'c1', peerId: 'ali', role: 'callee', media: 'audio' };
    act(() =>
      member.calls.store.setState({ phase: { name: 'ringing', call, ringsForMs: 45_000 } }),
    );
    await expectText('Incoming voice call');
    const isAndroid = Platform.OS === 'android';
    const tone = createAudioPlayer.mock.results.at(-1)?.value;
    expect(silence).toHaveBeenCalledTimes(1);
    if (isAndroid) {
      expect(InCallManager.startRingtone).toHaveBeenCalledWith(
        '_DEFAULT_',
        expect.any(Array),
        'default',
        45,
      );
    } else {
      expect([tone.play.mock.calls.length, tone.loop]).toEqual([1, true]);
      expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
    }

    act(() => member.calls.store.setState({ phase: IDLE }));
    await waitFor(() => expect(screen.queryByText('Incoming voice call')).not.toBeOnTheScreen());
    for (const stop of isAndroid ? [InCallManager.stopRingtone] : [tone.release, Vibration.cancel])
      expect(stop).toHaveBeenCalled();
  });
});

describe('safety', () => {
  const LOCKED = 'Istikan is locked';
  const phoneAnswers = (success) =>
    authenticateAsync.mockResolvedValue({ success, error: 'user_cancel' });

  beforeEach(() => {
    getEnrolledLevelAsync.mockResolvedValue(3);
  });

  async function leaveFor(durationMs, state = 'background') {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - durationMs);
    await setAppState(state);
    clock.mockRestore();
    await setAppState('active');
  }

  test('the app lock is turned on by the phone’s owner, and closes after a minute away', async () => {
    const { services } = await renderApp();
    await press('Profile', 'tab');
    await press('Settings');
    getEnrolledLevelAsync.mockResolvedValueOnce(0);
    await press(/App lock/, 'switch');
    await expectText(/Set a fingerprint, face or screen lock/);
    act(() => services.toasts.setState({ toast: null }));

    phoneAnswers(true);
    await press(/App lock/, 'switch');
    expect(screen.getByRole('switch', { name: /App lock/ })).toBeChecked();

    phoneAnswers(false);
    await leaveFor(1000);
    expect(screen.queryByText(LOCKED)).toBeNull();
    await leaveFor(60_000, Platform.OS === 'ios' ? 'inactive' : 'background');
    await expectText('Your phone did not confirm that it is you.');
    expect(services.attention.getState().isInForeground).toBe(false);

    phoneAnswers(true);
    await press('Unlock');
    expect(screen.queryByText(LOCKED)).toBeNull();

    await act(() => services.session.signOut());
    expect(await createSecureStore().getItem('locksApp')).toBeNull();
    expect(clearVideoCacheAsync).toHaveBeenCalled();
  });

  test('a locked app starts locked, and opens once the phone has no screen lock left', async () => {
    await createSecureStore().setItem('locksApp', 'on');
    phoneAnswers(false);
    const { services } = await renderApp({ opensOn: LOCKED });
    await expectText('Your phone did not confirm that it is you.');
    expect(authenticateAsync).toHaveBeenLastCalledWith({
      promptMessage: 'Confirm that it is you',
      cancelLabel: 'Cancel',
    });

    getEnrolledLevelAsync.mockResolvedValue(0);
    await press('Unlock');
    expect(services.appLock.store.getState()).toEqual({ isOn: false, phase: 'open' });
  });

  test('a call stays on the whole screen over the lock, where it can be ended', async () => {
    await createSecureStore().setItem('locksApp', 'on');
    phoneAnswers(false);
    const { member } = await renderApp({ opensOn: LOCKED });
    member.people.profiles.watch = () => undefined;
    const call = { id: 'c1', peerId: 'ali', role: 'callee', media: 'audio' };
    act(() =>
      member.calls.store.setState({
        phase: { name: 'ringing', call, ringsForMs: 45_000 },
        isShrunk: true,
      }),
    );

    await expectText('Decline');
    expect(
      screen.queryByLabelText('Return to the call', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('a suspension shows until it runs out, and does not stop a request for deletion', async () => {
    const { functions, member } = await renderApp({ answers: { 'account.requestDeletion': DONE } });
    const suspendUntil = (until) =>
      act(() =>
        member.account.store.setState(({ account }) => ({
          account: { ...account, suspension: { reason: 'spam', since: 0, until } },
        })),
      );
    suspendUntil(Date.now() - 60_000);
    expect(screen.queryByText(/Suspended/)).toBeNull();
    suspendUntil(null);
    await expectText(/Suspended permanently\. Reason: Spam\./);

    await press('Profile', 'tab');
    for (const label of ['Settings', 'Request data deletion', 'Delete in 30 days'])
      await press(label);
    await type('PIN', '٤٨٢٩١٣');
    await act(async () => {});
    expect(functions).toHaveBeenCalledWith({
      action: 'account.requestDeletion',
      build: expect.any(Number),
      input: { pin: '482913' },
    });
  });
});

describe('adapters', () => {
  test('a map reports a move only once it has been touched', () => {
    const onMove = jest.fn();
    render(<PhoneMap centre={{ lat: 33, lng: 44 }} spanDegrees={10} onMove={onMove} />);
    const [{ liteMode, onRegionChangeComplete }] = MapView.mock.lastCall;
    onRegionChangeComplete({ latitude: 33, longitude: 44 });
    fireEvent(screen.root, 'touchStart');
    onRegionChangeComplete({ latitude: 30.5, longitude: 47.8 });
    expect(onMove.mock.calls).toEqual([[{ lat: 30.5, lng: 47.8 }]]);
    expect(liteMode).toBeUndefined();
  });

  test('a video that the compressor wrote outside the cache can still be removed', async () => {
    const written = new File(Paths.document, 'compressed.mp4');
    written.write('small');
    Video.compress.mockResolvedValueOnce(written.uri);
    const uri = await phoneMediaTools.compressVideo('file:///clip.mov', new AbortController());
    expect(await new File(uri).text()).toBe('small');
    phoneFiles.removeTemporary(uri);
    expect([written.exists, new File(uri).exists]).toEqual([false, false]);
  });

  test('a file goes to another app under a name that Android can parse', async () => {
    const file = new File(Paths.cache, 'received');
    file.write('a page');
    await phoneFiles.share(file.uri, 'report[1]^.pdf');
    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/report_1__\.pdf$/));
  });

  const keychain = jest.requireMock('expo-secure-store');
  const FIREBASE_KEY = 'firebase:authUser:key:[DEFAULT]';

  test('the secure store takes Firebase’s key and a long value, and removes all of it', async () => {
    const store = createSecureStore();
    for (const value of ['🌹س'.repeat(3000), 'short']) {
      await store.setItem(FIREBASE_KEY, value);
      expect(await store.getItem(FIREBASE_KEY)).toBe(value);
    }
    await store.removeItem(FIREBASE_KEY);
    expect([await store.getItem(FIREBASE_KEY), keychain.items.size]).toEqual([null, 0]);
  });

  test('a write that dies halfway leaves the earlier session whole', async () => {
    const store = createSecureStore();
    await store.setItem(FIREBASE_KEY, 'a'.repeat(3000));
    keychain.setItemAsync.mockRejectedValueOnce(new Error('Killed'));
    await expect(store.setItem(FIREBASE_KEY, 'b'.repeat(3000))).rejects.toThrow('Killed');
    expect(await store.getItem(FIREBASE_KEY)).toBe('a'.repeat(3000));
  });

  test('the network reports real changes and a return from the background, and no repeats', () => {
    const heard = [];
    createNetwork().onChange((isConnected) => heard.push(isConnected));
    const [onNetInfo] = NetInfo.addEventListener.mock.lastCall;
    const [, onAppState] = AppState.addEventListener.mock.lastCall;
    for (const type of ['wifi', 'wifi', 'none', 'cellular', 'cellular'])
      onNetInfo({ type, isConnected: type !== 'none' });
    for (const state of ['inactive', 'active', 'background', 'inactive', 'active'])
      onAppState(state);
    expect(heard).toEqual([false, true, true]);
  });

  test('the address book copes with a contact that has no name or no number', async () => {
    requestPermissionsAsync.mockResolvedValueOnce({ granted: true });
    Contact.getAllDetails.mockResolvedValueOnce([
      { fullName: null, phones: [{ number: '0770' }, {}] },
    ]);
    expect(await readAddressBook()).toEqual({ ok: true, value: [{ name: '', numbers: ['0770'] }] });
  });
});
