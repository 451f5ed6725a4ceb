// Makes a reel: a video, a sound, a caption and topics.
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_CAPTION_CHARACTERS, MAX_REEL_S, MIN_REEL_S, reelFormSchema } from '@domain/reels/reel';
import { characterCount } from '@domain/text';
import { SuspensionNotice } from '@/components/account/SuspensionNotice';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormField } from '@/components/FormField';
import { PublishButton } from '@/components/PublishButton';
import { RefusalNotice } from '@/components/RefusalNotice';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Scroller } from '@/components/ui/Scroller';
import { SettingRow } from '@/components/ui/SettingRow';
import { SPACE } from '@/config/metrics';
import { useReelComposer } from '@/hooks/reels/useReelComposer';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { ClipPreview } from './ClipPreview';
import { SoundSheet } from './SoundSheet';
import { TopicChoice } from './TopicChoice';

const wordsSchema = reelFormSchema.omit({ soundId: true });

export function ReelComposerScreen({ navigation, route }: ScreenProps<'ReelComposer'>): ReactNode {
  const { t, format } = useLocale();
  const { video, pick, pickRefusal, removeVideo, progress, publish } = useReelComposer(() =>
    navigation.navigate('Home', { screen: 'Reels' }, { pop: true }),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(wordsSchema),
    mode: 'onChange',
    defaultValues: { caption: '', topics: [] },
  });
  const caption = useWatch({ control, name: 'caption' });
  const { value: topics, onChange: setTopics } = useController({ control, name: 'topics' }).field;
  const [sound, setSound] = useState(route.params.sound ?? null);
  const [isChoosingSound, setChoosingSound] = useState(false);

  const submit = handleSubmit(
    (words) => video && publish.run(video, { ...words, soundId: sound?.id ?? null }),
  );
  const soundRow = (
    <SettingRow
      icon="musical-notes-outline"
      label={t('reels.sound')}
      detail={sound?.title ?? t('reels.originalAudio')}
      onPress={() => setChoosingSound(true)}
    />
  );

  return (
    <SubPage
      title={t('reels.new')}
      button={
        video && (
          <IconButton icon="trash-outline" label={t('reels.removeVideo')} onPress={removeVideo} />
        )
      }
    >
      <DiscardGuard
        hasTyping={caption !== '' || video !== null}
        title={t('publishing.reel.discard')}
      />
      <SuspensionNotice isInset />
      {video ? (
        <>
          <Scroller layout="rows">
            <ClipPreview key={sound?.id} uri={video.uri} audioKey={sound?.audioKey} />
            {soundRow}
            <FormField
              control={control}
              name="caption"
              multiline
              label={t('reels.caption')}
              placeholder={t('reels.captionHelp')}
              hint={t('chats.length', {
                length: characterCount(caption),
                max: MAX_CAPTION_CHARACTERS,
              })}
              style={styles.caption}
            />
            <TopicChoice chosen={topics} onChange={setTopics} />
          </Scroller>
          <View style={styles.foot}>
            {publish.isBusy && (
              <Notice
                icon="hourglass-outline"
                text={t('reels.compressing', {
                  percent: format.digits(Math.round(progress * 100)),
                })}
              />
            )}
            <ErrorLine>{publish.error}</ErrorLine>
            <PublishButton
              label={t('reels.publish')}
              isBusy={publish.isBusy}
              onPress={() => void submit()}
            />
          </View>
        </>
      ) : (
        <Scroller layout="centred">
          <Card
            title={t('reels.addVideo')}
            help={t('reels.addVideoHelp', { min: MIN_REEL_S, max: MAX_REEL_S })}
          >
            <Button label={t('media.recordVideo')} onPress={() => pick('reel-camera')} />
            <Button
              look="secondary"
              label={t('reels.fromGallery')}
              onPress={() => pick('one-video')}
            />
            <RefusalNotice refusal={pickRefusal} />
          </Card>
          {soundRow}
        </Scroller>
      )}
      {isChoosingSound && (
        <SoundSheet chosen={sound} onChoose={setSound} onClose={() => setChoosingSound(false)} />
      )}
    </SubPage>
  );
}

const styles = StyleSheet.create({
  caption: { maxHeight: 120 },
  foot: { gap: SPACE.tight, paddingHorizontal: SPACE.listGutter, paddingVertical: SPACE.snug },
});
