// Lifts a suspension, after asking.
import { useState, type ReactNode } from 'react';
import { ActionDialog } from '@/components/ActionDialog';
import { Pill } from '@/components/ui/Pill';
import { useLift } from '@/hooks/moderation/useConsole';
import { usePerson } from '@/hooks/people/usePerson';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';

export function LiftPill({ userId }: { userId: string }): ReactNode {
  const { t } = useLocale();
  const name = isolate(usePerson(userId)?.displayName ?? '…');
  const [isAsking, setAsking] = useState(false);
  const lift = useLift(userId, () => setAsking(false));
  return (
    <>
      <Pill label={t('cases.lift')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ActionDialog
          title={t('cases.liftTitle')}
          help={t('cases.liftHelp', { name })}
          confirmLabel={t('cases.lift')}
          action={lift}
          onConfirm={lift.run}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
