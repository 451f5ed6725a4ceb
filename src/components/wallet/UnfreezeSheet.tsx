// Takes the PIN that unfreezes the wallet.
import type { ReactNode } from 'react';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';
import { PinPrompt } from '../account/PinPrompt';
import { Sheet } from '../ui/Sheet';

export function UnfreezeSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useLocale();
  const request = useRequest();
  return (
    <Sheet title={t('safeguards.unfreeze')} layout="form" onClose={onClose}>
      <PinPrompt onPin={(pin) => request('wallet.unfreeze', { pin })} onDone={onClose} />
    </Sheet>
  );
}
