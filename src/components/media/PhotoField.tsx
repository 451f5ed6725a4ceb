// The large avatar of a form, with a camera badge for taking, picking or removing its photo.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePick } from '@/hooks/media/usePick';
import type { PhotoChoice } from '@/hooks/media/usePhotoChoice';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/i18n/locale';
import type { IconName } from '@/types/icon';
import { RefusalNotice } from '../RefusalNotice';
import { Disc } from '../ui/Disc';
import { SettingRow } from '../ui/SettingRow';
import { Sheet } from '../ui/Sheet';
import { Spinner } from '../ui/Spinner';
import { Touchable } from '../ui/Touchable';
import { PhotoAvatar } from './PhotoAvatar';

function PhotoSheet({ photo, onClose }: { photo: PhotoChoice; onClose(): void }): ReactNode {
  const { t } = useLocale();
  const choose = useAction(photo.choose, { success: onClose });
  const pick = usePick(([picked]) => choose.run(picked));

  function remove(): void {
    photo.remove();
    onClose();
  }

  return (
    <Sheet title={t('media.photo')} onClose={onClose}>
      <RefusalNotice refusal={pick.refusal ?? choose.refusal} />
      {choose.isBusy && <Spinner />}
      <SettingRow
        icon="camera-outline"
        label={t('media.camera')}
        onPress={() => pick.run('camera')}
      />
      <SettingRow
        icon="images-outline"
        label={t('media.gallery')}
        onPress={() => pick.run('one-photo')}
      />
      {photo.photoKey && (
        <SettingRow isDanger icon="trash-outline" label={t('media.removePhoto')} onPress={remove} />
      )}
    </Sheet>
  );
}

interface Props {
  photo: PhotoChoice;
  id: string;
  name: string;
  icon?: IconName;
}

export function PhotoField({ photo, ...avatar }: Props): ReactNode {
  const { t } = useLocale();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t(photo.photoKey ? 'media.changePhoto' : 'media.addPhoto')}
        onPress={() => setChoosing(true)}
        style={styles.field}
      >
        <PhotoAvatar {...avatar} size={110} photoKey={photo.photoKey} />
        <View style={styles.badge}>
          <Disc icon="camera" size={36} isBlue />
        </View>
      </Touchable>
      {isChoosing && <PhotoSheet photo={photo} onClose={() => setChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'center' },
  badge: { position: 'absolute', bottom: 0, end: 0 },
});
