// An invitation to co-author: the question for the one invited, and how it stands for the author.
import type { ReactNode } from 'react';
import type { Post } from '@domain/posts/post';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { useMe } from '@/hooks/account/useMe';
import { usePerson } from '@/hooks/people/usePerson';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';

export function InviteNotice({ post }: { post: Post }): ReactNode {
  const { id: postId, authorId, coAuthorId, coAuthorState } = post;
  const { t } = useLocale();
  const accept = useRequest('posts.accept');
  const untie = useRequest('posts.untie');
  const onRefusal = { refusal: useToaster().explain };
  const accepting = useAction(() => accept({ postId }), onRefusal);
  const declining = useAction(() => untie({ postId, tie: 'coAuthor' }), onRefusal);
  const isInvited = useMe().userId === coAuthorId;
  const name = isolate(usePerson(isInvited ? authorId : coAuthorId)?.displayName ?? '…');

  if (coAuthorState !== 'pending') return null;
  if (!isInvited) return <Notice icon="hourglass-outline" text={t('posts.waitingFor', { name })} />;
  return (
    <Notice icon="people-outline" text={t('posts.invitation', { name })}>
      <Pill label={t('posts.decline')} isBusy={declining.isBusy} onPress={declining.run} />
      <Pill isBlue label={t('posts.accept')} isBusy={accepting.isBusy} onPress={accepting.run} />
    </Notice>
  );
}
