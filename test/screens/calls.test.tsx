import { act, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { getCameraPermissionsAsync } from 'expo-image-picker';
import { Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { IDLE } from '@domain/calls/machine';
import { succeed } from '@domain/result';
import { expectText, press, readyToPay, renderApp } from '../support/renderApp';

const { captured, RTCPeerConnection, RTCView } = jest.requireMock('react-native-webrtc');
const iceServers = [{ urls: ['stun:stun.example.com'] }];

test('a video call explains a denied camera, drives the phone’s devices, and releases them', async () => {
  const { member, errors } = await renderApp({
    answers: { 'calls.getIceServers': succeed(iceServers) },
  });
  readyToPay(member);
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
  expect(RTCView.mock.lastCall[0].mirror).toBe(true);
  expect(await member.media.voicePlayer.play({})).toMatchObject({ reason: 'in-call' });

  await press('Mute', 'switch');
  await press('Speaker', 'switch');
  await press('Switch camera');
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(false);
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
});

test('an incoming call silences other sound, and rings and vibrates until it stops', async () => {
  const { member } = await renderApp();
  const silence = jest.fn();
  member.media.speaker.take(silence);
  const call = { id: 'c1', peerId: 'ali', role: 'callee', media: 'audio' };
  act(() => member.calls.store.setState({ phase: { name: 'ringing', call, ringsForMs: 45_000 } }));
  await expectText('Incoming voice call');
  const tone = createAudioPlayer.mock.results.at(-1).value;
  expect([silence.mock.calls.length, tone.play.mock.calls.length, tone.loop]).toEqual([1, 1, true]);
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);

  act(() => member.calls.store.setState({ phase: IDLE }));
  await waitFor(() => expect(screen.queryByText('Incoming voice call')).toBeNull());
  expect(tone.release).toHaveBeenCalled();
  expect(Vibration.cancel).toHaveBeenCalled();
});
