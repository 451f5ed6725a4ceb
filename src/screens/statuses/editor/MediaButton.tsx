// Adds a photo or a video to a status, or takes it away.
import { useState, type ReactNode } from 'react';
import { PictureButton } from '@/components/ui/PictureButton';
import { SettingRow } from '@/components/ui/SettingRow';
import type { StatusDraft } from '@/hooks/statuses/useStatusDraft';
import { useLocale } from '@/i18n/locale';
import { SourceSheet } from '../SourceSheet';

export function MediaButton({ draft: { work, edit, attach } }: { draft: StatusDraft }): ReactNode {
  const { t } = useLocale();
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <PictureButton
        icon="image-outline"
        label={t('statuses.media')}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <SourceSheet
          title={t('statuses.media')}
          onPicked={(picked) => {
            setPicking(false);
            attach.run(picked);
          }}
          onClose={() => setPicking(false)}
        >
          {work.scene.media && (
            <SettingRow
              isDanger
              icon="trash-outline"
              label={t('statuses.removeMedia')}
              onPress={() => {
                setPicking(false);
                edit(() => ({ media: null }));
              }}
            />
          )}
        </SourceSheet>
      )}
    </>
  );
}
