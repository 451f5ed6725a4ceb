// A document in a bubble: its name, type and size. It is fetched only when it is opened or shared.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isLocalKey } from '@domain/media/file';
import { extensionOf, tidyFileName } from '@domain/media/fileName';
import { ProgressCircle } from '@/components/media/ProgressCircle';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET, SPACE } from '@/config/metrics';
import { useFileState, useHandOver } from '@/hooks/media/useMediaFile';
import { useUpload } from '@/hooks/media/useUpload';
import { leftToRight } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { BODY_WIDTH, type BodyProps } from './bubbleProps';
import { CancelUploadButton } from './CancelUploadButton';

export function DocumentBody({
  content,
  messageRef,
  isMine,
  onLongPress,
}: BodyProps<'document'>): ReactNode {
  const { t, format } = useLocale();
  const file = { key: content.mediaKey, messageRef };
  const name = tidyFileName(content.name);
  const upload = useUpload(messageRef.messageId, content.mediaKey);
  const { progress } = useFileState(file);
  const handOver = useHandOver(file, name);
  const tone = isMine ? 'link' : 'onBlue';
  const facts = [extensionOf(name).slice(1).toUpperCase(), format.fileSize(content.sizeBytes)];

  return (
    <View style={styles.body}>
      <Touchable
        aria-label={t('media.openFile', { name })}
        onPress={() => handOver.run('open')}
        onLongPress={onLongPress}
        style={styles.file}
      >
        <ProgressCircle icon="document-text" label={t('media.downloading')} progress={progress} />
        <View style={styles.words}>
          <Text variant="label" tone={isMine ? 'text' : 'onBlue'} numberOfLines={2}>
            {leftToRight(name)}
          </Text>
          <View style={styles.facts}>
            {facts.filter(Boolean).map((fact) => (
              <Text key={fact} variant="caption" tone={isMine ? 'secondary' : 'onBlue'}>
                {fact}
              </Text>
            ))}
          </View>
        </View>
      </Touchable>
      {upload ? (
        <CancelUploadButton {...upload} />
      ) : (
        <Touchable
          aria-label={t('media.share')}
          disabled={isLocalKey(file.key)}
          onPress={() => handOver.run('share')}
          style={styles.share}
        >
          {handOver.isBusy ? <Spinner tone={tone} /> : <Icon name="share-outline" tone={tone} />}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { width: BODY_WIDTH, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  file: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.snug },
  words: { flex: 1, marginEnd: SPACE.tight },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.snug },
  share: { width: MIN_TARGET, height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
});
