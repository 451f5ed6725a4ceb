// Raising and showing toasts.
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Refusal } from '@domain/result';
import { useAppServices } from '@/context/services';
import { useLocale } from '@/i18n/locale';
import type { ToastContent } from '@/stores/toastStore';

interface Toaster {
  confirm(title: string): void;
  explain(refusal: Refusal): void;
}

export function useToaster(): Toaster {
  const { toasts } = useAppServices();
  const { explain } = useLocale();
  return {
    confirm: (title) => toasts.setState({ toast: { icon: 'checkmark', title } }),
    explain: (refusal) => toasts.setState({ toast: { icon: 'alert', title: explain(refusal) } }),
  };
}

export function useShownToast(): { toast: ToastContent | null; dismiss(): void } {
  const { toasts } = useAppServices();
  const dismiss = useCallback(() => toasts.setState({ toast: null }), [toasts]);
  return { toast: useStore(toasts).toast, dismiss };
}
