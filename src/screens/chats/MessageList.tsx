// The scrolling messages of a chat. It opens at the first unread, else at the newest.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { DRAW_DISTANCE, SCREENFUL_AT_ONCE } from '@/components/ui/CardList';
import { IconButton } from '@/components/ui/IconButton';
import { SPACE } from '@/config/metrics';
import { useToday } from '@/hooks/useClock';
import { useLocale } from '@/i18n/locale';
import type { MessageRow } from '@/services/chats/messageRows';
import { ConversationRow } from './ConversationRow';
import { OlderMessagesHint } from './OlderMessagesHint';
import { TypingBubble } from './TypingBubble';
import { useStableRows } from './useStableRows';

const AWAY_FROM_END = 240;
const STAY_AT_NEWEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

export interface Emphasis {
  selectedId: string | undefined;
  /** The list jumps to this one. */
  spotlitId: string | undefined;
  isSomeoneTyping: boolean;
}

interface Props extends Emphasis {
  rows: MessageRow[];
  hasOlder: boolean;
  onNearOldest(): void;
}

const idOf = ({ id }: MessageRow): string => id;
const typeOf = ({ content, state }: MessageRow): string =>
  `${state === null ? 'received' : 'my'} ${content.kind}`;

function OpenedList(props: Props): ReactNode {
  const { rows, hasOlder, selectedId, spotlitId, isSomeoneTyping, onNearOldest } = props;
  const { t } = useLocale();
  const today = useToday();
  const list = useRef<FlashListRef<MessageRow>>(null);
  const isAtEnd = useRef(false);
  const washedId = selectedId ?? spotlitId;
  const [isAway, setAway] = useState(false);
  const { stableRows, isOpening, onLoad } = useStableRows(rows);
  const [opensAt] = useState(() =>
    rows.findIndex((row) => (spotlitId ? row.id === spotlitId : row.startsUnread)),
  );

  // Sending brings the member down to what they sent, from wherever they had scrolled.
  const newest = rows.at(-1);
  const justSentId = newest?.state === 'queued' ? newest.id : null;
  const [sentBeforeJumpId] = useState(spotlitId && justSentId);
  useEffect(() => {
    if (justSentId && justSentId !== sentBeforeJumpId)
      list.current?.scrollToEnd({ animated: false });
  }, [justSentId, sentBeforeJumpId]);

  // What docks beneath the list, or joins its end, must not cover the newest message.
  function stayAtEnd(): void {
    if (isAtEnd.current && !spotlitId) list.current?.scrollToEnd({ animated: false });
  }

  // FlashList follows a new message too, but only after a frame has been drawn without it.
  const laidOutId = useRef(newest?.id);
  function showArrival(): void {
    if (isAtEnd.current && !spotlitId && laidOutId.current !== newest?.id)
      list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    laidOutId.current = newest?.id;
  }

  const renderRow = useCallback(
    ({ item }: { item: MessageRow }) => (
      <ConversationRow {...item} today={today} isWashed={item.id === washedId} />
    ),
    [today, washedId],
  );

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const fromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    isAtEnd.current = fromEnd < SPACE.formGutter;
    setAway(fromEnd > AWAY_FROM_END);
    // Not `onStartReached`, which also fires on opening, before the list has gone to its end.
    if (hasOlder && contentOffset.y < layoutMeasurement.height) onNearOldest();
  }

  return (
    <View onLayout={stayAtEnd} style={styles.frame}>
      <FlashList
        ref={list}
        tabIndex={0}
        data={stableRows}
        onLoad={onLoad}
        drawDistance={isOpening ? 0 : DRAW_DISTANCE}
        keyExtractor={idOf}
        getItemType={typeOf}
        renderItem={renderRow}
        overrideProps={SCREENFUL_AT_ONCE}
        onCommitLayoutEffect={showArrival}
        initialScrollIndex={opensAt < 0 ? undefined : opensAt}
        maintainVisibleContentPosition={STAY_AT_NEWEST}
        onScroll={onScroll}
        ListHeaderComponent={hasOlder ? OlderMessagesHint : undefined}
        ListFooterComponent={isSomeoneTyping ? <TypingBubble onLayout={stayAtEnd} /> : null}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isAway && (
        <IconButton
          look="floating"
          icon="chevron-down"
          size={42}
          label={t('chats.jumpToNewest')}
          onPress={() => list.current?.scrollToEnd({ animated: false })}
          style={styles.jump}
        />
      )}
    </View>
  );
}

// A jump opens the list anew at its row. FlashList's own scrolling fights with keeping its place
// when older rows have just arrived, and ends far from either.
export function MessageList(props: Props): ReactNode {
  const { spotlitId } = props;
  const [jump, setJump] = useState({ spotlitId, count: 0 });
  if (spotlitId !== jump.spotlitId) setJump({ spotlitId, count: jump.count + (spotlitId ? 1 : 0) });
  return <OpenedList key={jump.count} {...props} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingBottom: SPACE.besideAvatar },
  jump: { position: 'absolute', end: SPACE.listGutter, bottom: SPACE.snug },
});
