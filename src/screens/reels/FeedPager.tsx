// One feed in a pager: where the member is in it, and its next page before they get there.
import { union } from 'es-toolkit/array';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Feed } from '@domain/reels/contracts';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { useLatestFigures } from '@/hooks/reels/useLatestFigures';
import { useReelPages } from '@/hooks/reels/useReelPages';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';
import type { Step } from '@/types/device';
import { ReelPager } from './ReelPager';

const FETCH_WHEN_LEFT = 3;

interface Props {
  feed: Feed;
  /** The reel that was tapped in a grid. */
  firstId?: string;
  /** Another value starts the feed afresh. */
  visit?: number;
  footRoom: number;
  whenEmpty: ReactNode;
  onHide(authorId: string): void;
}

export function FeedPager({ feed, firstId, visit, whenEmpty, ...pager }: Props): ReactNode {
  const { t, explain } = useLocale();
  const toaster = useToaster();
  const isOffline = useIsOffline();
  const { items, more, refusal, positionOf } = useReelPages(feed, visit);
  const [reelId, setReelId] = useState(firstId ?? null);
  const position = positionOf(reelId);
  const current = items?.[position];

  useLatestFigures(feed.kind === 'one' ? undefined : current?.id);

  // Following grows above where the member is, and they would never swipe up to look.
  const [knownIds, setKnownIds] = useState<string[]>([]);
  const arrivalPosition = items?.findIndex(({ id }) => !knownIds.includes(id)) ?? -1;
  if (feed.kind === 'following' && items && arrivalPosition >= 0) {
    setKnownIds(
      union(
        knownIds,
        items.map(({ id }) => id),
      ),
    );
    if (arrivalPosition < position) setReelId(items[arrivalPosition]?.id ?? null);
  }

  const fetchMore = useEffectEvent(() => more?.run());
  useEffect(() => {
    if (items && items.length - position <= FETCH_WHEN_LEFT && !isOffline) fetchMore();
  }, [items, position, isOffline]);

  function step(by: Step): void {
    const reached = items?.[position + by];
    if (reached) return setReelId(reached.id);
    if (by < 0 || feed.kind === 'one') return;
    if (refusal) toaster.explain(refusal);
    if (more) more.run();
    else toaster.confirm(t('reels.caughtUp'));
  }

  if (current)
    return (
      <ReelPager
        {...pager}
        previous={items[position - 1]}
        current={current}
        next={items[position + 1]}
        onStep={step}
      />
    );
  if (items && !more) return whenEmpty;
  if (refusal) {
    const retry = more
      ? { label: t('common.tryAgain'), onPress: more.run, isBusy: more.isBusy }
      : undefined;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('reels.notLoaded')}
        help={explain(refusal)}
        action={retry}
      />
    );
  }
  return (
    <View style={styles.loading}>
      <Spinner tone="text" />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center' },
});
