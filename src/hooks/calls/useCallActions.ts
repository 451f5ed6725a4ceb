// What the member can do about a call. Each device is asked for at its first use.
import type { CallKind } from '@domain/calls/call';
import { callOnAir, type LiveCall } from '@domain/calls/machine';
import { DONE, refuse, type Result } from '@domain/result';
import { useAppServices, useMember } from '@/context/services';
import { usePermissions } from '../usePermissions';

interface CallActions {
  dial(peerId: string, media: CallKind): void;
  accept(call: LiveCall): void;
  hangUp(): void;
  setMuted(isMuted: boolean): void;
  setLoudspeaker(isOn: boolean): void;
  setCamera(isOn: boolean): void;
  switchCamera(): void;
  setShrunk(isShrunk: boolean): void;
  dismissRefusal(): void;
}

export function useCallActions(): CallActions {
  const { device } = useAppServices();
  const { calls } = useMember();
  const { ask } = usePermissions();
  const { setState } = calls.store;

  async function askFor(name: 'camera' | 'microphone'): Promise<Result> {
    const isAllowed = !device.calls.media.needsPermissions() || (await ask(name)).ok;
    if (isAllowed && name === 'microphone') await device.calls.audio.askForHeadsets?.();
    return isAllowed ? DONE : refuse(`call-${name}-denied`);
  }

  function attempt(work: Promise<Result>): void {
    setState({ refusal: null });
    work.then((result) => result.ok || setState({ refusal: result }), device.reportError);
  }

  async function dial(peerId: string, media: CallKind): Promise<Result> {
    let allowed = calls.mayDial(peerId);
    if (allowed.ok) allowed = await askFor('microphone');
    if (allowed.ok && media === 'video') allowed = await askFor('camera');
    if (allowed.ok) calls.dial(peerId, media);
    return allowed;
  }

  // Without the camera, a video call is still answered.
  async function accept({ id, media }: LiveCall): Promise<Result> {
    const microphone = await askFor('microphone');
    if (!microphone.ok) return microphone;
    const camera = media === 'video' ? await askFor('camera') : DONE;
    calls.accept(id, camera.ok);
    return camera;
  }

  async function setCamera(isCameraOn: boolean): Promise<Result> {
    const call = callOnAir(calls.store.getState().phase);
    const allowed = isCameraOn ? await askFor('camera') : DONE;
    // The phone's question may have outlasted the call.
    if (allowed.ok && call === callOnAir(calls.store.getState().phase)) setState({ isCameraOn });
    return allowed;
  }

  return {
    dial: (peerId, media) => attempt(dial(peerId, media)),
    accept: (call) => attempt(accept(call)),
    hangUp: calls.hangUp,
    setMuted: (isMuted) => setState({ isMuted }),
    setLoudspeaker: calls.setLoudspeaker,
    setCamera: (isOn) => attempt(setCamera(isOn)),
    switchCamera: () =>
      setState(({ facing }) => ({ facing: facing === 'user' ? 'environment' : 'user' })),
    setShrunk: (isShrunk) => setState({ isShrunk }),
    dismissRefusal: () => setState({ refusal: null }),
  };
}
