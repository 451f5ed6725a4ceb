// An upload's progress. Pressing it gives the message up.
import type { ReactNode } from 'react';
import { ProgressCircle } from '@/components/media/ProgressCircle';
import { Touchable } from '@/components/ui/Touchable';
import type { RunningUpload } from '@/hooks/media/useUpload';
import { useLocale } from '@/i18n/locale';

export function CancelUploadButton({ progress, cancel }: RunningUpload): ReactNode {
  const { t } = useLocale();
  return (
    <Touchable aria-label={t('media.cancelUpload')} onPress={cancel}>
      <ProgressCircle icon="close" label={t('media.uploading')} progress={progress} />
    </Touchable>
  );
}
