// A poll in a bubble. A tap on an option votes for it, or takes the vote back.
import { sum } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Poll } from '@domain/chats/poll';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WrittenText } from '@/components/ui/WrittenText';
import { CORNER, MIN_TARGET, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { usePalette } from '@/config/paletteContext';
import { usePoll } from '@/hooks/chats/usePoll';
import { useLocale } from '@/i18n/locale';
import type { MessageRow } from '@/services/chats/messageRows';
import { useConversationControls } from '../chats/conversationContext';
import { BODY_WIDTH } from '../media/bubbleProps';
import { VotersSheet } from './VotersSheet';

export function PollBody({ poll, row }: { poll: Poll; row: MessageRow }): ReactNode {
  const { t, format } = useLocale();
  const { chatId, mayReact, select } = useConversationControls();
  const messageRef = { conversationId: chatId, messageId: row.id };
  const { totals, mine, toggle } = usePoll(messageRef, poll, row.votes);
  const [isListing, setListing] = useState(false);

  const tone = row.isMine ? 'text' : 'onBlue';
  const accent = row.isMine ? 'link' : 'onBlue';
  const barColour = usePalette().tones[accent];
  const mayVote = mayReact && row.state !== 'queued' && row.state !== 'failed';
  const voteCount = sum(totals);
  const onLongPress = (): void => select(row.id);

  return (
    <View style={styles.poll}>
      <WrittenText text={poll.question} variant="title" tone={tone} />
      <Text variant="caption" tone={tone}>
        {t(poll.allowsSeveral ? 'polls.chooseSeveral' : 'polls.chooseOne')}
      </Text>
      {poll.options.map((option, position) => {
        const [total, isChosen] = [totals[position] ?? 0, mine.includes(position)];
        return (
          <Touchable
            key={position}
            role="checkbox"
            aria-checked={isChosen}
            disabled={!mayVote}
            onPress={() => toggle(position)}
            onLongPress={onLongPress}
            style={styles.option}
          >
            <Icon
              name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              tone={accent}
            />
            <View style={styles.fill}>
              <View style={styles.line}>
                <Text tone={tone} style={styles.fill}>
                  {option}
                </Text>
                <Text variant="label" tone={tone}>
                  {format.grouped(total)}
                </Text>
              </View>
              <View style={[styles.track, !row.isMine && styles.trackOnBlue]}>
                <View style={{ flex: total / (voteCount || 1), backgroundColor: barColour }} />
              </View>
            </View>
          </Touchable>
        );
      })}
      {voteCount > 0 && mayVote && (
        <Touchable onPress={() => setListing(true)} onLongPress={onLongPress} style={styles.option}>
          <Text variant="label" tone={accent} align="center" style={styles.fill}>
            {t('polls.seeVotes')}
          </Text>
        </Touchable>
      )}
      {isListing && (
        <VotersSheet poll={poll} messageRef={messageRef} onClose={() => setListing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  poll: { width: BODY_WIDTH, maxWidth: '100%' },
  option: { minHeight: MIN_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.snug },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.snug },
  fill: { flex: 1 },
  track: {
    height: 5,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: CORNER.round,
    backgroundColor: INK.accentLine,
  },
  trackOnBlue: { backgroundColor: INK.shade },
});
