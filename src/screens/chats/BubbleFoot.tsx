// The end of a bubble: its marks, its time and how far it has come.
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { FULL_SCREEN_PALETTE, INK, type Tone } from '@/config/palette';
import { PaletteContext } from '@/config/paletteContext';
import { useIsStarred } from '@/hooks/chats/useStars';
import { describeTimer } from '@/i18n/describeTimer';
import { useLocale } from '@/i18n/locale';
import type { MessageRow } from '@/services/chats/messageRows';
import { messageIdsOf } from './messageIdsOf';
import { StateIcon } from './StateIcon';

interface Props {
  row: MessageRow;
  tone: Tone;
  style?: ViewProps['style'];
}

export function BubbleFoot({ row, tone, style }: Props): ReactNode {
  const { t, format } = useLocale();
  const { conversationId, editCount, state, timerSeconds } = row;
  const isStarred = useIsStarred(conversationId, messageIdsOf(row));
  return (
    <View style={[styles.foot, style]}>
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

/** In the corner of a picture that has no caption. */
export function PictureFoot({ row }: Pick<Props, 'row'>): ReactNode {
  return (
    <PaletteContext value={FULL_SCREEN_PALETTE}>
      <BubbleFoot row={row} tone="text" style={styles.overPicture} />
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', alignSelf: 'flex-end', alignItems: 'center', gap: SPACE.tight },
  overPicture: {
    position: 'absolute',
    end: SPACE.betweenRows,
    bottom: SPACE.betweenRows,
    paddingHorizontal: SPACE.snug,
    borderRadius: SPACE.snug,
    backgroundColor: INK.overPicture,
    pointerEvents: 'none',
  },
});
