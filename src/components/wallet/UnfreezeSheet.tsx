// Takes the PIN that unfreezes the wallet.
import type { ReactNode } from 'react';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';
import { PinPrompt } from '../account/PinPrompt';
import { Sheet } from '../ui/Sheet';

export function UnfreezeSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useLocale();
  const unfreeze = useRequest('wallet.unfreeze');
  return (
    <Sheet title={t('safeguards.unfreeze')} layout="form" onClose={onClose}>
      <PinPrompt onPin={(pin) => unfreeze({ pin })} onDone={onClose} />
    </Sheet>
  );
}
