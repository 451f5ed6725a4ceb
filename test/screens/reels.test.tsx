import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Video } from 'react-native-compressor';
import { NO_TOTALS } from '@domain/engagement/piece';
import { succeed } from '@domain/result';
import { expectText, press, renderApp, type } from '../support/renderApp';

// As on a phone: each view has its own player, which throws once it has been released.
jest.mock('expo-video', () => {
  const { useEffect, useState } = jest.requireActual('react');
  const live = new Set();

  function create(source, setUp) {
    const listeners = [];
    const player = {
      source,
      status: 'readyToPlay',
      currentTime: 0,
      play: () => whileLive({ playing: true }),
      pause: () => whileLive({ playing: false }),
      replace: () => whileLive({ playing: false }),
      addListener: (name, listener) => listeners.push({ name, listener }) && { remove() {} },
      emit: (event, detail) =>
        listeners.forEach(({ name, listener }) => name === event && listener(detail)),
    };
    function whileLive(change) {
      if (!live.has(player)) throw new Error('The player was released');
      Object.assign(player, change);
    }
    setUp(player);
    live.add(player);
    return player;
  }

  return {
    live,
    VideoView: () => null,
    useVideoPlayer(source, setUp) {
      const [player] = useState(() => create(source, setUp));
      useEffect(() => () => live.delete(player), [player]);
      return player;
    },
  };
});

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
  member.people.profiles.refresh = () => undefined;
  await act(() => services.preferences.choose({ savesData: true }));
  const expectPlayers = (players) =>
    waitFor(() =>
      expect([...live].map(({ source, playing }) => [source.uri, playing])).toEqual(players),
    );

  await press(/Reels/, 'tab');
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
  launchImageLibraryAsync.mockResolvedValue(videoOf(95_000, 'content://gallery/1'));
  await press('Choose from gallery');
  await expectText(/too long/);

  file.write('raw');
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(videoOf(90_200));
  await press('Record video');
  expect(launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: 'videos', videoMaxDuration: 90 });
  await type('Caption', ' العرس #بغداد ');

  Video.compress.mockRejectedValueOnce(new Error('No encoder')).mockResolvedValueOnce(file.uri);
  await press('Publish');
  await expectText(/could not be prepared/);
  await press('Publish');
  await waitFor(() =>
    expect(screen.getAllByText(/Uploading your reel|will be published/)).toHaveLength(2),
  );
  expect(Object.values(member.reels.store.getState().publications)).toMatchObject([
    { form: { caption: 'Still to publish' } },
    { form: { caption: 'العرس #بغداد' } },
  ]);
  expect(live.size).toBe(0);
});
