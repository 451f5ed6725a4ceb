// Confirms a block, and makes it.
import type { ReactNode } from 'react';
import type { Person } from '@domain/account/profile';
import { useSetBlocked } from '@/hooks/people/useEdgeActions';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { ActionDialog } from '../ActionDialog';

export function BlockDialog({ person, onClose }: { person: Person; onClose(): void }): ReactNode {
  const { t } = useLocale();
  const block = useSetBlocked(person.id, true, onClose);
  return (
    <ActionDialog
      title={t('people.blockTitle', { name: isolate(person.displayName) })}
      help={t('people.blockHelp')}
      confirmLabel={t('people.block')}
      action={block}
      onConfirm={block.run}
      onClose={onClose}
    />
  );
}
