// The scrolling messages of a chat. It opens at the first unread, else at the newest.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { DRAW_DISTANCE } from '@/components/ui/CardList';
import { IconButton } from '@/components/ui/IconButton';
import { ListCell } from '@/components/ui/ListCell';
import { MIN_TARGET, SPACE } from '@/config/metrics';
import type { Conversation } from '@/hooks/chats/useConversation';
import { useToday } from '@/hooks/useClock';
import { useLocale } from '@/i18n/locale';
import type { MessageRow } from '@/services/chats/messageRows';
import { ConversationRow } from './ConversationRow';
import { GapHint } from './GapHint';
import { messageIdsOf } from './messageIdsOf';
import { TypingBubble } from './TypingBubble';
import { useListKey } from './useListKey';
import { useStableRows } from './useStableRows';

const AWAY_FROM_END = 240;
const SCREENFUL_OF_BUBBLES = { initialDrawBatchSize: 18 };
const STAY_AT_NEWEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};
// A page that fills a gap beneath is not an arrival to follow.
const STAY_IN_PLACE = { startRenderingFromBottom: true };

export interface Emphasis {
  selectedId: string | undefined;
  /** Null unless several are being selected. */
  tickedIds: string[] | null;
  /** The list jumps to this one. */
  spotlitId: string | undefined;
  isSomeoneTyping: boolean;
}

interface Props extends Emphasis, Omit<Conversation, 'isCatchingUp'> {
  rows: MessageRow[];
}

const idOf = ({ id }: MessageRow): string => id;
const typeOf = ({ album, content, state }: MessageRow): string =>
  `${state === null ? 'received' : 'my'} ${album ? 'album' : content.kind}`;

const overflowOf = (list: FlashListRef<MessageRow>): number =>
  list.getChildContainerDimensions().height - list.getWindowSize().height;
const fitsScreen = (list: FlashListRef<MessageRow>): boolean => overflowOf(list) <= 0;

function OpenedList(props: Props): ReactNode {
  const { rows, hasOlder, hasNewer, selectedId, tickedIds, spotlitId, markSeen } = props;
  const { t } = useLocale();
  const today = useToday();
  const list = useRef<FlashListRef<MessageRow>>(null);
  const isAtEnd = useRef(false);
  const washedId = selectedId ?? spotlitId;
  const [isAway, setAway] = useState(false);
  const { stableRows, isOpening, onLoad } = useStableRows(rows);
  const [opensAt] = useState(() =>
    rows.findIndex((row) => (spotlitId ? messageIdsOf(row).includes(spotlitId) : row.startsUnread)),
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

  function markVisibleRows(): void {
    if (isOpening || !list.current) return;
    // FlashList measures from its last scroll, and a list that fits the screen never scrolls.
    const last = fitsScreen(list.current)
      ? stableRows.at(-1)
      : stableRows[list.current.computeVisibleIndices().endIndex];
    // An unsent message has only the phone's time, and stands after all that is stored.
    if (last) markSeen?.(last.state === 'queued' ? Infinity : last.at);
  }
  useEffect(markVisibleRows);

  function loadOlder(): void {
    // A page that is held back has yet to be shown.
    if (hasOlder && stableRows.length === rows.length) props.loadOlder();
  }
  // No scroll would ever ask for more.
  useEffect(() => {
    if (!isOpening && list.current && fitsScreen(list.current)) loadOlder();
  });

  // FlashList follows a new message too, but only after a frame has been drawn without it.
  const laidOutId = useRef(newest?.id);
  function showArrival(): void {
    if (isAtEnd.current && !spotlitId && laidOutId.current !== newest?.id)
      list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    laidOutId.current = newest?.id;
  }

  const renderRow = useCallback(
    ({ item }: { item: MessageRow }) => (
      <ConversationRow
        {...item}
        today={today}
        washedId={messageIdsOf(item).find((id) => id === washedId)}
        isTicked={tickedIds?.includes(item.id)}
      />
    ),
    [today, washedId, tickedIds],
  );

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const fromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    isAtEnd.current = !hasNewer && fromEnd < SPACE.formGutter;
    setAway(fromEnd > AWAY_FROM_END);
    // Not `onStartReached`, which also fires on opening, before the list has gone to its end.
    // A reader at the end needs no older page unless its place is on show.
    const reach = isAtEnd.current ? MIN_TARGET : layoutMeasurement.height;
    if (contentOffset.y < reach) loadOlder();
    if (hasNewer && !isOpening && fromEnd < layoutMeasurement.height) props.loadNewer();
    markVisibleRows();
  }

  function onOpened(): void {
    // Opened at its first row, the list has not scrolled.
    if (opensAt === 0 && list.current) setAway(overflowOf(list.current) > AWAY_FROM_END);
    onLoad();
  }

  function jumpToNewest(): void {
    if (hasNewer) props.skipToNewest();
    else list.current?.scrollToEnd({ animated: false });
  }

  const typing = props.isSomeoneTyping ? <TypingBubble onLayout={stayAtEnd} /> : null;

  return (
    <View onLayout={stayAtEnd} style={styles.frame}>
      <FlashList
        ref={list}
        tabIndex={0}
        data={stableRows}
        onLoad={onOpened}
        drawDistance={isOpening ? 0 : DRAW_DISTANCE}
        keyExtractor={idOf}
        getItemType={typeOf}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        overrideProps={SCREENFUL_OF_BUBBLES}
        onCommitLayoutEffect={showArrival}
        initialScrollIndex={opensAt < 0 ? undefined : opensAt}
        maintainVisibleContentPosition={hasNewer ? STAY_IN_PLACE : STAY_AT_NEWEST}
        onScroll={onScroll}
        ListHeaderComponent={hasOlder ? <GapHint side="older" /> : null}
        ListFooterComponent={hasNewer ? <GapHint side="newer" /> : typing}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {(isAway || hasNewer) && (
        <IconButton
          look="floating"
          icon="chevron-down"
          size={42}
          label={t('chats.jumpToNewest')}
          onPress={jumpToNewest}
          style={styles.jump}
        />
      )}
    </View>
  );
}

export function MessageList(props: Props): ReactNode {
  return <OpenedList key={useListKey(props.rows, props.spotlitId)} {...props} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingBottom: SPACE.besideAvatar },
  jump: { position: 'absolute', end: SPACE.listGutter, bottom: SPACE.snug },
});
