// Joining a sulfa, and ending one.
import { useState, type ReactNode } from 'react';
import { awaitsAnswerOf, changeSulfa, type Sulfa } from '@domain/sulfa/sulfa';
import { ActionDialog } from '@/components/ActionDialog';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SettingRow } from '@/components/ui/SettingRow';
import { Text } from '@/components/ui/Text';
import { useIsUnderAge } from '@/hooks/account/useIsUnderAge';
import { useMe } from '@/hooks/account/useMe';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useSulfaChange } from '@/hooks/wallet/useSulfa';
import { useLocale } from '@/i18n/locale';

export function Acceptance({ sulfa }: { sulfa: Sulfa }): ReactNode {
  const { t } = useLocale();
  const { userId } = useMe();
  const isUnderAge = useIsUnderAge();
  const accepting = useSulfaChange(sulfa.id);
  if (!awaitsAnswerOf(sulfa, userId)) return null;
  if (isUnderAge) return <Notice icon="alert-circle-outline" text={t('refusals.adults-only')} />;
  return (
    <>
      <Text variant="subtitle">{t('sulfa.acceptHelp')}</Text>
      <Button
        label={t('sulfa.accept')}
        isBusy={accepting.isBusy}
        onPress={() => accepting.run({ kind: 'accept' })}
      />
    </>
  );
}

export function EndButton({ sulfa }: { sulfa: Sulfa }): ReactNode {
  const { t } = useLocale();
  const { userId } = useMe();
  // Kept from when it was asked, so that a start in the meantime cannot turn a refusal into a stop.
  const [asked, setAsked] = useState<'decline' | 'stop' | null>(null);
  const ending = useAction(useRequest('sulfa.change'), { success: () => setAsked(null) });
  const kind = sulfa.state === 'proposed' ? 'decline' : 'stop';
  if (sulfa.endedById || !changeSulfa(sulfa, userId, { kind }).ok) return null;
  return (
    <>
      <SettingRow
        isDanger
        icon="stop-circle-outline"
        label={t(`sulfa.${kind}.label`)}
        onPress={() => setAsked(kind)}
      />
      {asked && (
        <ActionDialog
          isCancellation
          title={t(`sulfa.${asked}.title`)}
          help={t(`sulfa.${asked}.help`)}
          confirmLabel={t(`sulfa.${asked}.label`)}
          action={ending}
          onConfirm={() => ending.run({ sulfaId: sulfa.id, change: { kind: asked } })}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}
