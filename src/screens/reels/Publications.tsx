// How the member's own reels are getting on: uploading, processing, or failed with a way to retry.
import { useState, type ReactNode } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Pill } from '@/components/ui/Pill';
import { usePublication, usePublications } from '@/hooks/reels/usePublications';
import { useDevice } from '@/hooks/useDevice';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLocale } from '@/i18n/locale';
import type { Publication } from '@/stores/reelsStore';
import { StageNotice } from './StageNotice';

function PublicationNotice({ publication }: { publication: Publication }): ReactNode {
  const { key, videoKey, refusal } = publication;
  const { t, explain, format } = useLocale();
  const { reportError } = useDevice();
  const { progress, retry, discard } = usePublication(key);
  const isOffline = useIsOffline();
  const [isDiscarding, setDiscarding] = useState(false);

  function describe(): string {
    if (refusal) return t('reels.failed', { why: explain(refusal) });
    if (isOffline) return t('reels.waiting');
    if (videoKey || progress === 1) return t('reels.processing');
    return t('reels.uploading', { percent: format.digits(Math.round(progress * 100)) });
  }

  return (
    <StageNotice
      icon={refusal ? 'alert-circle-outline' : 'cloud-upload-outline'}
      tone={refusal ? 'danger' : 'text'}
      text={describe()}
    >
      <Pill
        label={t(refusal ? 'common.discard' : 'common.cancel')}
        onPress={() => setDiscarding(true)}
      />
      {refusal?.reason === 'sound-withdrawn' ? (
        <Pill isBlue label={t('reels.useOriginal')} onPress={() => retry(key, { soundId: null })} />
      ) : (
        refusal && <Pill isBlue label={t('common.tryAgain')} onPress={() => retry(key)} />
      )}
      {isDiscarding && (
        <Dialog
          title={t('reels.discardTitle')}
          help={t('reels.discardHelp')}
          confirmLabel={t('common.discard')}
          onConfirm={() => void discard(key).catch(reportError)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </StageNotice>
  );
}

export function Publications(): ReactNode {
  return usePublications().map((one) => <PublicationNotice key={one.key} publication={one} />);
}
