// The totals beneath a message. Pressing one joins in or takes it back; holding it shows who.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { typeOfChat } from '@domain/chats/conversation';
import type { Reaction } from '@domain/chats/reactions';
import { PagesFooter } from '@/components/PagesFooter';
import { PersonRow } from '@/components/people/PersonRow';
import { Blue } from '@/components/ui/Blue';
import { Glass } from '@/components/ui/Glass';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, MIN_TARGET, SPACE } from '@/config/metrics';
import { useReactions, useReactors } from '@/hooks/chats/useReactions';
import { usePerson } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';
import type { MessageRow } from '@/services/chats/messageRows';
import { useConversationControls } from './conversationContext';

const MAX_CHIPS = 8;

function Reactor({ userId, emoji }: Reaction): ReactNode {
  const person = usePerson(userId);
  return (
    person && <PersonRow person={person} trailing={<Text variant="cardTitle">{emoji}</Text>} />
  );
}

function ReactorsSheet({ messageId, onClose }: { messageId: string; onClose(): void }): ReactNode {
  const { t } = useLocale();
  const reactors = useReactors(useConversationControls().chatId, messageId);
  return (
    <Sheet title={t('messages.reactions')} onClose={onClose}>
      {reactors.items?.map((reaction) => (
        <Reactor key={reaction.userId} {...reaction} />
      ))}
      <PagesFooter {...reactors} />
    </Sheet>
  );
}

export function ReactionChips({ id, reactions, isMine }: MessageRow): ReactNode {
  const { format } = useLocale();
  const { chatId, mayReact } = useConversationControls();
  const { totals, mine, toggle } = useReactions(chatId, id, reactions);
  const [isListing, setListing] = useState(false);
  const all = Object.keys(totals);
  const commonest = [...all]
    .sort((one, other) => (totals[other] ?? 0) - (totals[one] ?? 0))
    .slice(0, MAX_CHIPS);
  const shown = all.filter((emoji) => emoji === mine || commonest.includes(emoji));
  if (shown.length === 0) return null;

  return (
    <View style={[styles.chips, isMine && styles.atEnd]}>
      {shown.map((emoji) => {
        const Surface = emoji === mine ? Blue : Glass;
        return (
          <Touchable
            key={emoji}
            role="checkbox"
            aria-checked={emoji === mine}
            hitSlop={SPACE.snug}
            disabled={!mayReact}
            onPress={() => toggle(emoji)}
            onLongPress={() => setListing(typeOfChat(chatId) !== 'channel')}
          >
            <Surface style={styles.chip}>
              <Text variant="label" align="center" tone={emoji === mine ? 'onBlue' : 'text'}>
                {emoji} {format.grouped(totals[emoji] ?? 0)}
              </Text>
            </Surface>
          </Touchable>
        );
      })}
      {isListing && <ReactorsSheet messageId={id} onClose={() => setListing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight, marginTop: SPACE.tight },
  atEnd: { justifyContent: 'flex-end' },
  chip: {
    minWidth: MIN_TARGET,
    minHeight: 28,
    justifyContent: 'center',
    paddingHorizontal: SPACE.snug,
    borderRadius: CORNER.round,
  },
});
