// What the member can do with a post, by how they stand to it.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { ShownPost } from '@domain/posts/post';
import { ActionDialog } from '@/components/ActionDialog';
import { CommentsSwitch } from '@/components/engagement/CommentsSwitch';
import { KeepAndShareRows } from '@/components/engagement/KeepAndShareRows';
import { ReportSheet } from '@/components/ReportSheet';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { useMe } from '@/hooks/account/useMe';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';
import { InviteSheet } from './InviteSheet';

const ICONS = { coAuthor: 'exit-outline', tag: 'pricetag-outline', post: 'trash-outline' } as const;
type Removal = keyof typeof ICONS;

export function PostMenu({ post, onClose }: { post: ShownPost; onClose(): void }): ReactNode {
  const { id: postId, authorId, caption, ownerIds, taggedUserIds } = post;
  const piece = { kind: 'post', id: postId } as const;
  const navigation = useNavigation();
  const { t } = useLocale();
  const { userId } = useMe();
  const remove = useRequest('posts.delete');
  const untie = useRequest('posts.untie');
  const [step, setStep] = useState<Removal | 'invite' | 'report' | null>(null);
  const removing = useAction(
    (what: Removal) => (what === 'post' ? remove({ postId }) : untie({ postId, tie: what })),
    { success: onClose },
  );
  const isMine = authorId === userId;

  const removalRow = (what: Removal): ReactNode => (
    <SettingRow
      isDanger
      icon={ICONS[what]}
      label={t(`posts.remove.${what}.label`)}
      onPress={() => setStep(what)}
    />
  );

  function editCaption(): void {
    onClose();
    navigation.navigate('EditCaption', { piece, caption });
  }

  return (
    <Sheet title={t('posts.options')} onClose={onClose}>
      <KeepAndShareRows piece={piece} engagement={post.engagement} />
      {ownerIds.includes(userId) && <CommentsSwitch piece={piece} engagement={post.engagement} />}
      {isMine ? (
        <>
          <SettingRow icon="create-outline" label={t('posts.editCaption')} onPress={editCaption} />
          {(post.coAuthorState ?? 'declined') === 'declined' && (
            <SettingRow
              icon="people-outline"
              label={t('posts.inviteCoAuthor')}
              onPress={() => setStep('invite')}
            />
          )}
          {removalRow('post')}
        </>
      ) : (
        <>
          {ownerIds.includes(userId) && removalRow('coAuthor')}
          {taggedUserIds.includes(userId) && removalRow('tag')}
          <SettingRow
            isDanger
            icon="flag-outline"
            label={t('moderation.report')}
            onPress={() => setStep('report')}
          />
        </>
      )}
      {step === 'report' && (
        <ReportSheet target={{ type: 'post', id: postId }} authorId={authorId} onClose={onClose} />
      )}
      {step === 'invite' && <InviteSheet postId={postId} onClose={onClose} />}
      {step && step !== 'invite' && step !== 'report' && (
        <ActionDialog
          title={t(`posts.remove.${step}.title`)}
          help={t(`posts.remove.${step}.help`)}
          confirmLabel={t(`posts.remove.${step}.label`)}
          action={removing}
          onConfirm={() => removing.run(step)}
          onClose={() => setStep(null)}
        />
      )}
    </Sheet>
  );
}
