import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { captureRef } from 'react-native-view-shot';
import { DONE } from '@domain/result';
import { BLANK_SCENE } from '@domain/statuses/scene';
import { DAY_MS } from '@domain/time';
import { expectText, press, readyToPay, renderApp, type } from '../support/renderApp';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

/** At half of the canvas's own size. */
const layOutTheStage = async () =>
  fireEvent(await screen.findByTestId('scene-stage'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 480 } },
  });

const inputsOf = (functions, name) =>
  functions.mock.calls.flatMap(([{ action, input }]) => (action === name ? [input] : []));

test('a status that cannot be shared stays in the editor, and goes again as the same one', async () => {
  const answers = {};
  const { errors, functions, member } = await renderApp({ answers });
  readyToPay(member);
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
  await layOutTheStage();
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

  await press('Share status');
  await expectText(/could not be reached/);
  answers['statuses.publish'] = DONE;
  await press('Try again');
  await screen.findByRole('heading', { name: 'Statuses' });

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
  await layOutTheStage();
  await expectText('هلو');
  await press('More options');
  await press('Share to another app');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Istikan-today\.jpg$/)),
  );
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('the canvas');
  expect(errors).toEqual([]);
});

test('the composer keeps ten of eleven photos, says so, and asks before it is left', async () => {
  await renderApp();
  const assets = Array.from({ length: 11 }, (_, index) => {
    const file = new File(Paths.cache, `${index}.png`);
    file.write('photo');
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
