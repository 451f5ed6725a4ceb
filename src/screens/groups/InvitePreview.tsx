// What an invite leads to, or why it leads nowhere.
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { GroupPreview } from '@domain/groups/group';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Scroller } from '@/components/ui/Scroller';
import { Spinner } from '@/components/ui/Spinner';
import { useGroupActions } from '@/hooks/groups/useGroups';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/i18n/locale';
import { JoinCard } from './JoinCard';

/** Key it by its code. */
export function InvitePreview({ code }: { code: string }): ReactNode {
  const { t } = useLocale();
  const { previewInvite } = useGroupActions();
  const [card, setCard] = useState<GroupPreview | null>(null);
  const preview = useAction(() => previewInvite({ invite: code }), { success: setCard });
  const start = useEffectEvent(preview.run);
  useEffect(() => start(), []);

  const retry = { label: t('common.tryAgain'), onPress: preview.run };
  return (
    <Scroller layout="centred">
      {card && (
        <Card>
          <JoinCard card={card} invite={code} />
        </Card>
      )}
      {!card && !preview.error && <Spinner />}
      {preview.error && (
        <EmptyState
          icon="unlink-outline"
          title={t('groups.cannotJoin')}
          help={preview.error}
          action={preview.refusal?.reason === 'unreachable' ? retry : undefined}
        />
      )}
    </Scroller>
  );
}
