// Shows the current toast above the navigator.
import type { ReactNode } from 'react';
import { useShownToast } from '@/hooks/useToasts';
import { Toast } from './ui/Toast';

export function ToastHost(): ReactNode {
  const { toast, dismiss } = useShownToast();
  return toast && <Toast {...toast} onDismiss={dismiss} />;
}
