// The composer's short cut to the camera.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RefusalNotice } from '@/components/RefusalNotice';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { usePick } from '@/hooks/media/usePick';
import { useLocale } from '@/i18n/locale';

export function CameraButton({ chatId }: { chatId: string }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const pick = usePick((picked) => navigation.navigate('SendFiles', { chatId, picked }));
  return (
    <>
      <IconButton
        icon="camera-outline"
        label={t('media.camera')}
        onPress={() => pick.run('camera')}
      />
      {pick.refusal && (
        <Sheet title={t('media.camera')} onClose={pick.reset}>
          <RefusalNotice isAlone refusal={pick.refusal} />
        </Sheet>
      )}
    </>
  );
}
