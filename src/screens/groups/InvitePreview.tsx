// What an invite leads to, or why it leads nowhere.
import type { ReactNode } from 'react';
import { isTransient } from '@domain/result';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Scroller } from '@/components/ui/Scroller';
import { Spinner } from '@/components/ui/Spinner';
import { useActionAnswer } from '@/hooks/useAnswer';
import { useLocale } from '@/i18n/locale';
import { JoinCard } from './JoinCard';

export function InvitePreview({ code }: { code: string }): ReactNode {
  const { t, explain } = useLocale();
  const { result: preview, refresh } = useActionAnswer(
    'groups.previewInvite',
    { invite: code },
    { gcTime: 0 },
  );
  const retry = { label: t('common.tryAgain'), onPress: refresh };
  return (
    <Scroller layout="centred">
      {preview?.ok && (
        <Card>
          <JoinCard card={preview.value} invite={code} />
        </Card>
      )}
      {!preview && <Spinner />}
      {preview?.ok === false && (
        <EmptyState
          icon="unlink-outline"
          title={t('groups.cannotJoin')}
          help={explain(preview)}
          action={isTransient(preview.reason) ? retry : undefined}
        />
      )}
    </Scroller>
  );
}
