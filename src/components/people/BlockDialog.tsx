// Confirms a block, and makes it.
import type { ReactNode } from 'react';
import type { Person } from '@domain/account/profile';
import { useSetBlocked } from '@/hooks/people/useEdgeActions';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { Dialog } from '../ui/Dialog';
import { ErrorLine } from '../ui/ErrorLine';

export function BlockDialog({ person, onClose }: { person: Person; onClose(): void }): ReactNode {
  const { t } = useLocale();
  const block = useSetBlocked(person.id, true, onClose);
  return (
    <Dialog
      title={t('people.blockTitle', { name: isolate(person.displayName) })}
      help={t('people.blockHelp')}
      confirmLabel={block.buttonLabel(t('people.block'))}
      isBusy={block.isBusy}
      onConfirm={block.run}
      onClose={onClose}
    >
      <ErrorLine>{block.error}</ErrorLine>
    </Dialog>
  );
}
