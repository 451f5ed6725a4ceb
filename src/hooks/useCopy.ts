// Puts text on the clipboard, and says so.
import { setStringAsync } from 'expo-clipboard';
import { useLocale } from '@/i18n/locale';
import { useDevice } from './useDevice';
import { useToaster } from './useToasts';

export function useCopy(): (text: string) => void {
  const { reportError } = useDevice();
  const { t } = useLocale();
  const toaster = useToaster();
  return (text) =>
    void setStringAsync(text).then(() => toaster.confirm(t('messages.copied')), reportError);
}
