// A post's photos on the whole screen, uncropped, one at a time.
import { clamp } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { FullPicture } from '../media/FullPicture';
import { MediaFrame } from '../media/MediaFrame';
import { SwipeToStep } from '../media/SwipeToStep';

export function PostPhotosScreen({ route }: ScreenProps<'PostPhotos'>): ReactNode {
  const { mediaKeys, first } = route.params;
  const { t } = useLocale();
  const [index, setIndex] = useState(first);
  const mediaKey = mediaKeys[index] ?? '';
  const total = mediaKeys.length;
  return (
    <MediaFrame
      title={total > 1 ? t('media.position', { position: index + 1, total }) : t('media.photo')}
      button={null}
    >
      <SwipeToStep key={mediaKey} onStep={(by) => setIndex(clamp(index + by, 0, total - 1))}>
        <FullPicture content={{ kind: 'image', mediaKey, text: '', width: 0, height: 0 }} />
      </SwipeToStep>
    </MediaFrame>
  );
}
