// Asks before something that the server does, and shows why if it could not.
import type { ComponentProps, ReactNode } from 'react';
import type { RunningAction } from '@/hooks/useAction';
import { Dialog } from './ui/Dialog';
import { ErrorLine } from './ui/ErrorLine';

interface Props extends Omit<ComponentProps<typeof Dialog>, 'isBusy'> {
  action: Pick<RunningAction<[]>, 'buttonLabel' | 'error' | 'isBusy'>;
}

export function ActionDialog({ action, confirmLabel, children, ...dialog }: Props): ReactNode {
  return (
    <Dialog {...dialog} confirmLabel={action.buttonLabel(confirmLabel)} isBusy={action.isBusy}>
      {children}
      <ErrorLine>{action.error}</ErrorLine>
    </Dialog>
  );
}
