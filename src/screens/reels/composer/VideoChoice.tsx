// The composer's first step: record a video, or pick one.
import type { ReactNode } from 'react';
import { MAX_REEL_S, MIN_REEL_S } from '@domain/reels/edit';
import { RefusalNotice } from '@/components/RefusalNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Scroller } from '@/components/ui/Scroller';
import { usePick } from '@/hooks/media/usePick';
import type { ReelDraft } from '@/hooks/reels/useReelDraft';
import { useLocale } from '@/i18n/locale';

export function VideoChoice({
  draft,
  soundRow,
}: {
  draft: ReelDraft;
  soundRow: ReactNode;
}): ReactNode {
  const { t, format } = useLocale();
  const { attach, progress } = draft;
  const picking = usePick(([first]) => attach.run(first));
  const percent = format.digits(Math.round(progress * 100));
  return (
    <Scroller layout="centred">
      <Card
        title={t('reels.addVideo')}
        help={t('reels.addVideoHelp', { min: MIN_REEL_S, max: MAX_REEL_S })}
      >
        {attach.isBusy ? (
          <Notice icon="hourglass-outline" text={t('reels.compressing', { percent })} />
        ) : (
          <>
            <Button label={t('media.recordVideo')} onPress={() => picking.run('reel-camera')} />
            <Button
              look="secondary"
              label={t('reels.fromGallery')}
              onPress={() => picking.run('one-video')}
            />
          </>
        )}
        <RefusalNotice refusal={picking.refusal ?? attach.refusal} />
      </Card>
      {soundRow}
    </Scroller>
  );
}
