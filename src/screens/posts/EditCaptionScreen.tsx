// Changes the caption of the member's own reel or post.
import { useState, type ReactNode } from 'react';
import { parsePostCaption } from '@domain/posts/post';
import { parseReelCaption } from '@domain/reels/reel';
import { DiscardGuard } from '@/components/DiscardGuard';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Scroller } from '@/components/ui/Scroller';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { CaptionField } from './CaptionField';

export function EditCaptionScreen({ route: { params } }: ScreenProps<'EditCaption'>): ReactNode {
  const { t } = useLocale();
  const [caption, setCaption] = useState(params.caption);
  const [isSaved, setSaved] = useState(false);
  const { kind, id } = params.piece;
  const parse = kind === 'reel' ? parseReelCaption : parsePostCaption;
  const editPost = useRequest('posts.editCaption');
  const editReel = useRequest('reels.editCaption');
  const save = useAction(
    () => (kind === 'reel' ? editReel({ reelId: id, caption }) : editPost({ postId: id, caption })),
    { success: () => setSaved(true) },
  );
  return (
    <SubPage title={t('posts.editCaption')}>
      <DiscardGuard hasTyping={caption !== params.caption} isSaved={isSaved} />
      <Scroller layout="form">
        <Card>
          <CaptionField autoFocus parse={parse} value={caption} onChangeText={setCaption} />
          <ErrorLine>{save.error}</ErrorLine>
          <Button
            label={save.buttonLabel(t('common.save'))}
            isBusy={save.isBusy}
            disabled={!parse(caption).ok}
            onPress={save.run}
          />
        </Card>
      </Scroller>
    </SubPage>
  );
}
