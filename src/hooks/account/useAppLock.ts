// The app lock: where it stands, and opening or switching it.
import { useStore } from 'zustand';
import { useAppServices } from '@/context/services';
import { useLocale } from '@/i18n/locale';
import type { OwnerPrompt } from '@/types/device';
import { useAction, type RunningAction } from '../useAction';
import { useToaster } from '../useToasts';

function usePrompt(): OwnerPrompt {
  const { t } = useLocale();
  return { title: t('privacy.unlockPrompt'), cancelLabel: t('common.cancel') };
}

export function useLockPhase(): 'open' | 'away' | 'locked' {
  return useStore(useAppServices().appLock.store, ({ phase }) => phase);
}

export function useIsLocked(): boolean {
  return useStore(useAppServices().appLock.store, ({ phase }) => phase === 'locked');
}

export function useUnlock(): RunningAction<[]> {
  const { appLock } = useAppServices();
  const prompt = usePrompt();
  return useAction(() => appLock.unlock(prompt));
}

export function useLockSwitch(): { isOn: boolean; toggle: RunningAction<[]> } {
  const { appLock } = useAppServices();
  const prompt = usePrompt();
  const isOn = useStore(appLock.store, (state) => state.isOn);
  const toggle = useAction(() => appLock.turn(!isOn, prompt), { refusal: useToaster().explain });
  return { isOn, toggle };
}
