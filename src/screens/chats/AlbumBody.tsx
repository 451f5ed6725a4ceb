// Photos and videos that were sent together, as one grid with their captions beneath. Each is still
// a message of its own, and holding it opens its toolbar.
import { chunk } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPicture, wordsOf } from '@domain/chats/content';
import { THIN_FRAME } from '@/components/ui/Bubble';
import { OPACITY, SPACE } from '@/config/metrics';
import type { MessageRow } from '@/services/chats/messageRows';
import { BODY_WIDTH } from '../media/bubbleProps';
import { PictureTile } from '../media/PictureBody';
import { useConversationControls } from './conversationContext';
import { MessageText } from './MessageText';

interface Props {
  album: MessageRow[];
  washedId: string | undefined;
  isFromStranger: boolean;
}

/** Threes, with pairs first where the count needs them. */
function linesOf(album: MessageRow[]): MessageRow[][] {
  if (album.length === 3) return [album.slice(0, 1), album.slice(1)];
  const inPairs = [0, 4, 2][album.length % 3];
  return [...chunk(album.slice(0, inPairs), 2), ...chunk(album.slice(inPairs), 3)];
}

export function AlbumBody({ album, washedId, isFromStranger }: Props): ReactNode {
  const { select } = useConversationControls();
  return (
    <View testID="album" style={styles.album}>
      <View style={[THIN_FRAME, styles.grid]}>
        {linesOf(album).map((line, position) => (
          <View key={position} style={[styles.line, { aspectRatio: Math.max(1.6, line.length) }]}>
            {line.map(
              ({ id, conversationId, content, isMine }) =>
                isPicture(content) && (
                  <PictureTile
                    key={id}
                    isSmall
                    content={content}
                    messageRef={{ conversationId, messageId: id }}
                    isMine={isMine}
                    isFromStranger={isFromStranger}
                    onLongPress={() => select(id)}
                    style={[styles.tile, id !== (washedId ?? id) && styles.passedOver]}
                  />
                ),
            )}
          </View>
        ))}
      </View>
      {album.map(({ id, content, isMine }) => (
        <MessageText key={id} text={wordsOf(content)} isMine={isMine} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  album: { width: BODY_WIDTH, maxWidth: '100%', gap: SPACE.tight },
  grid: { gap: 3 },
  line: { flexDirection: 'row', gap: 3 },
  tile: { flex: 1 },
  passedOver: { opacity: OPACITY.disabled },
});
