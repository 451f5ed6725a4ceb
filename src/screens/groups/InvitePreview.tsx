// What an invite leads to, or why it leads nowhere.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { typeOfGroup } from '@domain/groups/group';
import { isTransient } from '@domain/result';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Scroller } from '@/components/ui/Scroller';
import { Spinner } from '@/components/ui/Spinner';
import { useActionAnswer } from '@/hooks/useAnswer';
import { useLocale } from '@/i18n/locale';
import { JoinCard } from './JoinCard';

export function InvitePreview({ code }: { code: string }): ReactNode {
  const navigation = useNavigation();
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
          <JoinCard card={preview.value} invite={code}>
            {typeOfGroup(preview.value.id) === 'channel' && (
              <Button
                look="secondary"
                label={t('groups.readFirst')}
                onPress={() => navigation.navigate('ChannelPreview', { card: preview.value })}
              />
            )}
          </JoinCard>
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
