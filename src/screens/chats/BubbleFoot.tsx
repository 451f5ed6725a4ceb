// The last line of a bubble: its marks, its time and how far it has come.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import type { Tone } from '@/config/palette';
import { useIsStarred } from '@/hooks/chats/useStars';
import { describeTimer } from '@/i18n/describeTimer';
import { useLocale } from '@/i18n/locale';
import type { MessageRow } from '@/services/chats/messageRows';
import { messageIdsOf } from './messageIdsOf';
import { StateIcon } from './StateIcon';

export function BubbleFoot({ row, tone }: { row: MessageRow; tone: Tone }): ReactNode {
  const { t, format } = useLocale();
  const { conversationId, editCount, state, timerSeconds } = row;
  const isStarred = useIsStarred(conversationId, messageIdsOf(row));
  return (
    <View style={styles.foot}>
      {isStarred && <Icon name="star" size={12} tone={tone} label={t('messages.starred')} />}
      {timerSeconds && (
        <Icon
          name="timer-outline"
          size={13}
          tone={tone}
          label={t('messages.disappears', { timer: describeTimer(timerSeconds, t) })}
        />
      )}
      {editCount ? (
        <Text variant="caption" tone={tone}>
          {t('messages.edited')}
        </Text>
      ) : null}
      <Text variant="caption" tone={tone}>
        {format.time(row.at)}
      </Text>
      {state && <StateIcon state={state} />}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', alignSelf: 'flex-end', alignItems: 'center', gap: SPACE.tight },
});
