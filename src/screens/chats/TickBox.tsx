// Lies over a row while several messages are being selected, so that a tap anywhere ticks it.
import { difference, union } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CheckMark } from '@/components/ui/CheckMark';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { describeContent } from '@/i18n/describeContent';
import { useLocale } from '@/i18n/locale';
import type { MessageRow } from '@/services/chats/messageRows';
import { useConversationControls } from './conversationContext';
import { messageIdsOf } from './messageIdsOf';

export function TickBox({ isTicked, ...row }: MessageRow & { isTicked: boolean }): ReactNode {
  const locale = useLocale();
  const { setTickedIds } = useConversationControls();

  function toggle(): void {
    setTickedIds((before) => {
      const after = (isTicked ? difference : union)(before ?? [], messageIdsOf(row));
      return after.length > 0 ? after : null;
    });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      aria-label={describeContent(row.content, locale, row.isMine).text}
      onPress={toggle}
      style={[
        StyleSheet.absoluteFill,
        styles.box,
        row.isMine ? styles.atStart : styles.atEnd,
        isTicked && styles.ticked,
      ]}
    >
      <CheckMark isOn={isTicked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center', paddingHorizontal: SPACE.listGutter },
  atStart: { alignItems: 'flex-start' },
  atEnd: { alignItems: 'flex-end' },
  ticked: { backgroundColor: INK.accentLine },
});
