// A status that was answered or shared in a chat. It empties when the status goes.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { refuse } from '@domain/result';
import { SceneView } from '@/components/statuses/SceneView';
import { useIsUnsupported, useOneStatus } from '@/hooks/statuses/useOneStatus';
import { usePlayStatuses } from '@/hooks/statuses/usePlayStatuses';
import { messageRefOfStatus } from '@/utils/messageRefOfStatus';
import { CARD_WIDTH, CardFrame } from './CardFrame';

export function StatusCard({
  id,
  isCovered,
  onLongPress,
}: {
  id: string;
  isCovered?: boolean;
  onLongPress?(): void;
}): ReactNode {
  const status = useOneStatus(id);
  const unsupported = useIsUnsupported(id) ? refuse('unsupported') : null;
  const play = usePlayStatuses();
  return (
    <CardFrame
      kind="status"
      shown={status ?? null}
      refusal={status === null ? refuse('status-gone') : unsupported}
      onPress={() =>
        status && play({ playlist: [{ ...status, isSeen: false }], firstAuthorId: status.authorId })
      }
      onLongPress={onLongPress}
    >
      {status && !isCovered && (
        <View style={styles.picture}>
          <SceneView
            mode="thumbnail"
            scene={status.scene}
            width={CARD_WIDTH}
            messageRef={messageRefOfStatus(id)}
          />
        </View>
      )}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute' },
});
