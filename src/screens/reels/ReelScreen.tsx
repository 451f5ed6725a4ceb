// A reel that was opened from a card, from Activity, or from a grid whose other reels follow it.
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PictureButton } from '@/components/ui/PictureButton';
import { SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { FeedPager } from './FeedPager';
import { ReelView } from './ReelView';
import { useHideWithUndo } from './useHideWithUndo';

export function ReelScreen({ navigation, route }: ScreenProps<'Reel'>): ReactNode {
  const { reelId, feed } = route.params;
  const { t } = useLocale();
  const { hide, undoNotice } = useHideWithUndo();

  return (
    <ReelView
      bar={
        <PictureButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      }
      notices={undoNotice}
    >
      <FeedPager
        key={reelId}
        feed={feed ?? { kind: 'one', reelId }}
        firstId={reelId}
        footRoom={SPACE.listGutter}
        onHide={hide}
        whenEmpty={
          <EmptyState icon="eye-off-outline" title={t('reels.gone')} help={t('reels.goneHelp')} />
        }
      />
    </ReelView>
  );
}
