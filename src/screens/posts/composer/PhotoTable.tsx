// The photos of a new post: added, looked at, put in order and removed.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_POST_PHOTOS } from '@domain/posts/post';
import { StoredImage } from '@/components/media/StoredImage';
import { RefusalNotice } from '@/components/RefusalNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Glass } from '@/components/ui/Glass';
import { PictureButton } from '@/components/ui/PictureButton';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { usePick } from '@/hooks/media/usePick';
import type { DraftPhoto, PostDraft } from '@/hooks/posts/usePostDraft';
import { useLocale } from '@/i18n/locale';
import { PhotoOrder } from './PhotoOrder';

const PREVIEW_HEIGHT = 190;

export function PhotoTable({ draft: { work, edit, add } }: { draft: PostDraft }): ReactNode {
  const { photos } = work;
  const { t } = useLocale();
  const pick = usePick(add.run);
  const [chosen, setChosen] = useState<DraftPhoto>();
  const position = chosen ? Math.max(0, photos.indexOf(chosen)) : 0;
  const [cover] = photos;
  const shown = photos[position];

  function move(photo: DraftPhoto, to: number): void {
    const others = photos.filter((one) => one !== photo);
    setChosen(photo);
    edit({ photos: [...others.slice(0, to), photo, ...others.slice(to)] });
  }

  const sources = photos.length < MAX_POST_PHOTOS && (
    <View style={styles.sources}>
      <Pill
        isBlue={!cover}
        label={t('posts.addPhotos')}
        isBusy={add.isBusy}
        onPress={() => pick.run('photos')}
      />
      <Pill label={t('media.camera')} disabled={add.isBusy} onPress={() => pick.run('camera')} />
    </View>
  );
  return (
    <>
      {cover && shown ? (
        <>
          <View
            style={[
              styles.preview,
              { maxWidth: PREVIEW_HEIGHT * cover.aspect, aspectRatio: cover.aspect },
            ]}
          >
            <StoredImage mediaKey={shown.mediaKey} />
            <PictureButton
              icon="arrow-back"
              label={t('posts.moveEarlier')}
              disabled={position === 0}
              onPress={() => move(shown, position - 1)}
            />
            <PictureButton
              icon="trash-outline"
              label={t('media.removePhoto')}
              onPress={() => edit({ photos: photos.filter((one) => one !== shown) })}
            />
            <PictureButton
              icon="arrow-forward"
              label={t('posts.moveLater')}
              disabled={position === photos.length - 1}
              onPress={() => move(shown, position + 1)}
            />
          </View>
          {photos.length > 1 && (
            <View>
              <PhotoOrder photos={photos} shown={shown} onChoose={setChosen} onMove={move} />
              <Text variant="caption" tone="secondary" align="center">
                {t('posts.orderHelp')}
              </Text>
            </View>
          )}
          {sources}
        </>
      ) : (
        <Glass>
          <EmptyState
            icon="images-outline"
            title={t('posts.photos')}
            help={t('refusals.post-photo-count')}
          >
            {sources}
          </EmptyState>
        </Glass>
      )}
      <RefusalNotice refusal={pick.refusal ?? add.refusal} />
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: SPACE.tight,
    overflow: 'hidden',
    borderRadius: CORNER.row,
    backgroundColor: INK.shade,
  },
  sources: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.snug,
  },
});
