// The toast on show, if any.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { IconName } from '@/types/icon';

export interface ToastContent {
  icon: IconName;
  title: string;
  body?: string;
}

export type ToastStore = StoreApi<{ toast: ToastContent | null }>;

export function createToastStore(): ToastStore {
  return createStore<{ toast: ToastContent | null }>(() => ({ toast: null }));
}
