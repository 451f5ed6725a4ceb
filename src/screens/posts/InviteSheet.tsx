// Chooses a co-author for a post that is already published.
import type { ReactNode } from 'react';
import { PeopleSheet } from '@/components/people/PeopleSheet';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';

export function InviteSheet({ postId, onClose }: { postId: string; onClose(): void }): ReactNode {
  const { t } = useLocale();
  const invite = useAction(useRequest('posts.invite'), { success: onClose });
  return (
    <PeopleSheet
      title={t('posts.inviteCoAuthor')}
      limit={{ max: 1, help: t('posts.oneCoAuthor') }}
      confirm={{
        ...invite,
        label: t('posts.sendInvitation'),
        run: ([coAuthorId]) => coAuthorId && invite.run({ postId, coAuthorId }),
      }}
      onClose={onClose}
    />
  );
}
