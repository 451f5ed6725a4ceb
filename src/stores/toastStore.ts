// The toast on show, if any.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { IconName } from '@/types/icon';

export interface ToastContent {
  id?: string;
  icon: IconName;
  title: string;
  body?: string;
  isMoney?: boolean;
  onPress?(): void;
}

export type ToastStore = StoreApi<{ toast: ToastContent | null }>;

export function createToastStore(): ToastStore {
  return createStore<{ toast: ToastContent | null }>(() => ({ toast: null }));
}
