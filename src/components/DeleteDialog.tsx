// Asks before a deletion that the server makes, and shows why if it could not.
import type { ReactNode } from 'react';
import type { RunningAction } from '@/hooks/useAction';
import { useLocale } from '@/i18n/locale';
import { Dialog } from './ui/Dialog';
import { ErrorLine } from './ui/ErrorLine';

interface Props {
  title: string;
  help: string;
  id: string;
  deletion: RunningAction<[id: string]>;
  onClose(): void;
}

export function DeleteDialog({ id, deletion, ...dialog }: Props): ReactNode {
  const { t } = useLocale();
  const { buttonLabel, error, isBusy, run } = deletion;

  return (
    <Dialog
      {...dialog}
      confirmLabel={buttonLabel(t('common.delete'))}
      isBusy={isBusy}
      onConfirm={() => run(id)}
    >
      <ErrorLine>{error}</ErrorLine>
    </Dialog>
  );
}
