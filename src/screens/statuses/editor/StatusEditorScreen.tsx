// Makes a status: text, a photo or a video, with a drawing over any of them.
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { SuspensionNotice } from '@/components/account/SuspensionNotice';
import { DiscardGuard } from '@/components/DiscardGuard';
import { DarkPage } from '@/components/ui/DarkPage';
import { PictureButton } from '@/components/ui/PictureButton';
import { useStatusDraft } from '@/hooks/statuses/useStatusDraft';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { EmptyAudienceNotice } from './EmptyAudienceNotice';
import { MediaButton } from './MediaButton';
import { SceneEditor } from './SceneEditor';
import { ShareBar } from './ShareBar';

export function StatusEditorScreen({ navigation, route }: ScreenProps<'StatusEditor'>): ReactNode {
  const { picked, draftId } = route.params;
  const { t } = useLocale();
  const draft = useStatusDraft(draftId);
  const { attach, share, work } = draft;

  const attachPicked = useEffectEvent(() => picked && attach.run(picked));
  useEffect(() => attachPicked(), []);

  return (
    <DarkPage>
      <DiscardGuard
        hasTyping={!draft.isEmpty}
        isSaved={draft.isShared}
        title={t('publishing.status.discard')}
        onDiscard={draft.discard}
      />
      <SuspensionNotice isInset />
      <SceneEditor
        scene={work.scene}
        edit={draft.edit}
        tools={['text', 'pen', 'ground']}
        startsTyping={!picked && !draftId}
        progress={attach.isBusy || share.isBusy ? draft.progress : null}
        refusal={attach.refusal ?? share.refusal}
        leaveButton={
          <PictureButton
            icon="close"
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        }
        extraTool={<MediaButton draft={draft} />}
        footer={
          <>
            <EmptyAudienceNotice audience={work.audience} />
            <ShareBar draft={draft} />
          </>
        }
      />
    </DarkPage>
  );
}
