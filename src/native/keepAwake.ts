// Keeps the screen from timing out, which would stop what the app is doing.
import { noop } from 'es-toolkit/function';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** The library refuses when there is no screen, and then there is nothing to keep on. */
export function setKeepAwake(reason: string, isOn: boolean): void {
  (isOn ? activateKeepAwakeAsync(reason) : deactivateKeepAwake(reason)).catch(noop);
}
