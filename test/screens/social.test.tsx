import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';
import { Video } from 'react-native-compressor';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { captureRef } from 'react-native-view-shot';
import { IDLE } from '@domain/calls/machine';
import { NO_TOTALS } from '@domain/engagement/piece';
import { DONE, refuse, succeed } from '@domain/result';
import { BLANK_SCENE } from '@domain/statuses/scene';
import { DAY_MS } from '@domain/time';
import { expectText, press, readyToPay, renderApp, type } from '../support/renderApp';

describe('statuses and posts', () => {
  /** At half of the canvas's own size. */
  const layOutTheView = async () =>
    fireEvent(await screen.findByTestId('scene-stage'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 480 } },
    });

  const inputsOf = (functions, name) =>
    functions.mock.calls.flatMap(([{ action, input }]) => (action === name ? [input] : []));

  test('a status is kept as a draft, waits after a refusal, and goes again as the same one', async () => {
    const answers = { 'statuses.publish': refuse('not-allowed') };
    const { errors, functions, member } = await renderApp({ answers });
    readyToPay(member);
    member.connection.whenOnline = async () => undefined;
    member.people.profiles.watch = () => undefined;
    act(() =>
      member.account.store.setState(({ account }) => ({
        account: { ...account, statusAudience: 'closeFriends' },
      })),
    );
    await press('Statuses', 'tab');
    await press('Add a status');
    await press('Take a photo');
    await screen.findByRole('button', { name: 'Open Settings' });
    await press('Text');
    await layOutTheView();
    await type('Type a status', 'هلو');
    await press('Naskh', 'radio');
    await press('Done');
    await press('Draw', 'radio');
    const touches = [
      { state: State.BEGAN, x: 10, y: 20 },
      { state: State.ACTIVE, x: 10, y: 20 },
      { state: State.ACTIVE, x: 300, y: 200 },
    ];
    await act(async () => fireGestureHandler(getByGestureTestId('draw'), touches));

    await press('Close');
    await press('Keep as a draft');
    await expectText('You have an unfinished status.');
    await press('Continue');
    await press('Share status');
    await screen.findByRole('button', { name: 'Edit' });
    answers['statuses.publish'] = DONE;
    await press('Try again');
    await waitFor(() =>
      expect(member.media.publisher.store.getState().publications).not.toHaveProperty([
        inputsOf(functions, 'statuses.publish')[0].statusId,
      ]),
    );

    const [first, second] = inputsOf(functions, 'statuses.publish');
    expect(second).toEqual(first);
    expect(first).toMatchObject({
      audience: 'closeFriends',
      scene: { lettering: { text: 'هلو', font: 'naskh' }, strokes: [{ points: '20,40 540,400' }] },
    });
    expect(errors).toEqual([]);
  });

  test('a status leaves the app as a picture, through the phone’s share sheet', async () => {
    const {
      errors,
      member: { statuses, userId: authorId },
    } = await renderApp();
    const pointer = {
      id: 'today',
      authorId,
      audience: 'contacts',
      createdAt: Date.now(),
      expiresAt: Date.now() + DAY_MS,
    };
    const scene = { ...BLANK_SCENE, lettering: { ...BLANK_SCENE.lettering, text: 'هلو' } };
    act(() =>
      statuses.store.setState({
        rings: { [authorId]: { authorId, pointers: { today: pointer }, updatedAt: 1 } },
        statuses: { today: { ...pointer, scene } },
      }),
    );
    const picture = new File(Paths.cache, 'capture.jpg');
    picture.write('the canvas');
    captureRef.mockResolvedValue(
      Platform.OS === 'ios' ? picture.uri.replace('file://', '') : picture.uri,
    );

    await press('Statuses', 'tab');
    await press(/My status/);
    await press('Pause');
    await layOutTheView();
    await expectText('هلو');
    await press('More options');
    await press('Share to another app');
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Istikan-today\.jpg$/)),
    );
    expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('the canvas');
    expect(errors).toEqual([]);
  });

  test('a profile’s grid loads behind tiles', async () => {
    const { functions, member } = await renderApp();
    readyToPay(member);
    functions.mockImplementation(() => new Promise(jest.fn()));
    await press('Profile', 'tab');
    expect(await screen.findAllByTestId('skeleton-tile')).toHaveLength(6);
  });

  test('the composer keeps ten of eleven photos, says so, and asks before it is left', async () => {
    await renderApp();
    const assets = Array.from({ length: 11 }, (_, index) => {
      const file = new File(Paths.cache, `${index}.png`);
      file.write(Buffer.from('\x89PNG', 'latin1'));
      return { type: 'image', uri: file.uri, fileName: file.name, width: 40, height: 30 };
    });
    launchImageLibraryAsync.mockResolvedValue({ assets });

    await press('Profile', 'tab');
    await press('New post');
    await press('Add photos');
    await screen.findByRole('radio', { name: '10 of 10' });
    expect(await screen.findByRole('alert')).toHaveTextContent('A post has 1 to 10 photos.');
    await press('Back');
    await expectText('Discard this post?');
  });
});

describe('reels', () => {
  const { live } = jest.requireMock('expo-video');

  const reelOf = (id) => ({
    id,
    authorId: 'author',
    videoKey: `author_${id}.mp4`,
    caption: `Clip ${id}`,
    topics: [],
    sound: null,
    renditions: [{ size: 360, bitsPerS: 250_000 }],
    durationS: 6,
    aspect: 9 / 16,
    createdAt: 0,
    engagement: { totals: NO_TOTALS, isLiked: false, readAt: 0 },
  });

  test('the feed plays one reel, preloads the next, and lets both go with the tab', async () => {
    const urls = {
      'author_a.mp4-360p.mp4': 'https://files/a',
      'author_b.mp4-360p.mp4': 'https://files/b',
    };
    const { member, services } = await renderApp({
      answers: {
        'reels.list': succeed({ items: ['a', 'b'].map(reelOf), next: null }),
        'media.getDownloadUrls': succeed(urls),
      },
    });
    member.connection.whenOnline = async () => undefined;
    member.people.profiles.watch = () => undefined;
    await act(() => services.preferences.choose({ savesData: true }));
    const expectPlayers = (players) =>
      waitFor(() =>
        expect([...live].map(({ source, playing }) => [source.uri, playing])).toEqual(players),
      );

    let refuseAutoplay;
    services.device.onAutoplayRefused = (listener) => {
      refuseAutoplay = listener;
      return jest.fn();
    };

    await press(/Reels/, 'tab');
    await expectPlayers([['https://files/a', true]]);
    act(() => refuseAutoplay());
    await expectPlayers([['https://files/a', false]]);
    fireEvent(screen.getByRole('button', { name: 'Play' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
    await expectPlayers([['https://files/a', true]]);
    const [first] = live;
    expect(first).toMatchObject({ loop: true, source: { useCaching: true } });
    await act(async () => first.emit('timeUpdate', { currentTime: 1, bufferedPosition: 6 }));
    await expectPlayers([
      ['https://files/a', true],
      ['https://files/b', false],
    ]);

    fireEvent(screen.getByRole('button', { name: 'Pause' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'next' },
    });
    await expectPlayers([
      ['https://files/a', false],
      ['https://files/b', true],
    ]);

    const call = { id: 'c1', peerId: 'ali', role: 'callee', media: 'audio' };
    act(() =>
      member.calls.store.setState({ phase: { name: 'ringing', call, ringsForMs: 45_000 } }),
    );
    await expectText('Incoming voice call');
    expect([...live].map(({ playing }) => playing)).toEqual(
      Platform.OS === 'ios' ? [] : [false, false],
    );
    act(() => member.calls.store.setState({ phase: IDLE }));
    await waitFor(() => expect(screen.queryByText('Incoming voice call')).not.toBeOnTheScreen());
    expect([...live].map(({ playing }) => playing)).toEqual([false, true]);

    await press(/Chats/, 'tab');
    await expectPlayers([]);
  });

  test('the composer explains a denied camera and a wrong length, and keeps a draft', async () => {
    const { member } = await renderApp();
    const file = new File(Paths.cache, 'clip.mp4');
    const videoOf = (duration, uri = file.uri) => ({ assets: [{ type: 'video', uri, duration }] });
    getThumbnailAsync.mockRejectedValue(new Error('No frame'));
    await press(/Reels/, 'tab');
    await press('New reel');

    await press('Record video');
    await expectText(/needs the camera/);
    launchImageLibraryAsync.mockResolvedValue(videoOf(2000, 'content://gallery/1'));
    await press('Choose from gallery');
    await expectText(/too short/);

    file.write('raw');
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
    launchCameraAsync.mockResolvedValue(videoOf(100_000));
    Video.compress.mockResolvedValueOnce(file.uri);
    await press('Record video');
    expect(launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: 'videos', videoMaxDuration: 90 });
    await type('Caption', ' العرس #بغداد ');

    fireEvent(await screen.findByLabelText('Start'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await press('Publish');
    await press(/Everyone/, 'radio');
    await waitFor(() =>
      expect(screen.getAllByText(/Uploading your reel|will be published/)).toHaveLength(2),
    );
    expect(Object.values(member.media.publisher.store.getState().publications)).toMatchObject([
      { work: { form: { caption: 'Still to publish' } } },
      { work: { form: { caption: ' العرس #بغداد ', edit: { startMs: 5000, endMs: 90_000 } } } },
    ]);
    expect(live.size).toBe(0);
  });
});
