// The Reels tab: For you and Following, and the ways to the composer and to Explore.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { SECOND_MS } from '@domain/time';
import { Publications } from '@/components/Publications';
import { EmptyState } from '@/components/ui/EmptyState';
import { PictureButton } from '@/components/ui/PictureButton';
import { PillChoice } from '@/components/ui/PillChoice';
import { SPACE, TAB_BAR_HEIGHT } from '@/config/metrics';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOnTabPress } from '@/hooks/useOnTabPress';
import { useLocale } from '@/i18n/locale';
import { FeedPager } from './FeedPager';
import { ReelNotice } from './ReelNotice';
import { ReelView } from './ReelView';
import { useHideWithUndo } from './useHideWithUndo';

const FEEDS = ['forYou', 'following'] as const;
const ANNOUNCED_FOR_MS = 8 * SECOND_MS;
const FOOT_ROOM = TAB_BAR_HEIGHT + SPACE.snug + SPACE.betweenRows;

function Announced({
  onShown,
  children,
}: PropsWithChildren<{ onShown(isShown: boolean): void }>): ReactNode {
  useEffect(() => {
    onShown(true);
    const timer = setTimeout(() => onShown(false), ANNOUNCED_FOR_MS);
    return () => {
      clearTimeout(timer);
      onShown(false);
    };
  }, [onShown]);
  return children;
}

export function ReelFeedScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { hide, undoNotice } = useHideWithUndo();
  const isOffline = useIsOffline();
  const [kind, setKind] = useState<(typeof FEEDS)[number]>('forYou');
  // Choosing the feed or the tab that is already on show starts it afresh.
  const [visits, setVisits] = useState(0);
  const [isPopular, setPopular] = useState(false);
  const compose = (): void => navigation.navigate('ReelComposer', {});
  const pager = { footRoom: FOOT_ROOM, onHide: hide, visit: visits };
  useOnTabPress(() => setVisits(visits + 1));

  const noReels = (
    <EmptyState
      icon="play-circle-outline"
      title={t('reels.emptyTitle')}
      help={t('reels.emptyHelp')}
      action={{ label: t('reels.new'), onPress: compose }}
    />
  );
  const popular = (
    <Announced onShown={setPopular}>
      <FeedPager {...pager} feed={{ kind: 'popular' }} whenEmpty={noReels} />
    </Announced>
  );

  return (
    <ReelView
      bar={
        <>
          <PictureButton icon="camera-outline" label={t('reels.new')} onPress={compose} />
          <PillChoice
            label={t('reels.tab')}
            options={FEEDS}
            chosen={kind}
            nameOf={(option) => t(`reels.${option}`)}
            onChoose={(option) => {
              setKind(option);
              setVisits(visits + 1);
            }}
          />
          <PictureButton
            icon="search"
            label={t('reels.explore')}
            onPress={() => navigation.navigate('Explore')}
          />
        </>
      }
      notices={
        <>
          {isOffline && (
            <ReelNotice icon="cloud-offline-outline" tone="warning" text={t('reels.offline')} />
          )}
          <Publications kind="reel" Frame={ReelNotice} />
          {undoNotice ||
            (isPopular && <ReelNotice icon="flame-outline" text={t('reels.popular')} />)}
        </>
      }
    >
      <FeedPager
        {...pager}
        key={visits}
        feed={{ kind }}
        whenEmpty={kind === 'following' ? popular : noReels}
      />
    </ReelView>
  );
}
