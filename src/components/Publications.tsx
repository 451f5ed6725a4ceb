// How the member's own reels, statuses or posts stand: a draft, on its way, or stopped and why.
import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/config/metrics';
import { useExplanation } from '@/hooks/posts/useExplanation';
import {
  usePublications,
  usePublisher,
  useUploadedShare,
} from '@/hooks/publishing/usePublications';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';
import type { Publication, Work } from '@/stores/publicationsStore';
import { Dialog } from './ui/Dialog';
import { Notice } from './ui/Notice';
import { Pill } from './ui/Pill';

const COMPOSERS = { post: 'PostComposer', reel: 'ReelComposer', status: 'StatusEditor' } as const;

type NoticeProps = ComponentProps<typeof Notice>;

function RowNotice(props: NoticeProps): ReactNode {
  return (
    <View style={styles.row}>
      <Notice {...props} />
    </View>
  );
}

function useStanding(publication: Publication): NoticeProps {
  const { work, isDraft, refusal } = publication;
  const { t } = useLocale();
  const progress = useUploadedShare(publication);
  const isOffline = useIsOffline();
  const why = useExplanation(refusal);
  const words = `publishing.${work.kind}` as const;

  if (why)
    return { icon: 'alert-circle-outline', tone: 'danger', text: `${t(`${words}.failed`)} ${why}` };
  if (isDraft) return { icon: 'create-outline', text: t(`${words}.draft`) };

  const step = progress === 1 ? 'processing' : 'uploading';
  const text = t(`${words}.${isOffline ? 'waiting' : step}`, {
    percent: Math.round(progress * 100),
  });
  return { icon: 'cloud-upload-outline', text };
}

function NextSteps({ work, isDraft, refusal }: Publication): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const retry = useAction(usePublisher().publish, { refusal: useToaster().explain });

  if (work.kind === 'reel' && refusal?.reason === 'sound-withdrawn') {
    const form = { ...work.form, soundId: null };
    return (
      <Pill isBlue label={t('reels.useOriginal')} onPress={() => retry.run({ ...work, form })} />
    );
  }

  return (
    <>
      {(isDraft || work.kind !== 'reel') && (
        <Pill
          isBlue={isDraft}
          label={t(isDraft ? 'common.continue' : 'publishing.edit')}
          onPress={() => navigation.navigate(COMPOSERS[work.kind], { draftId: work.id })}
        />
      )}
      {refusal && <Pill isBlue label={t('common.tryAgain')} onPress={() => retry.run(work)} />}
    </>
  );
}

interface Props {
  kind: Work['kind'];
  /** Without one, each is a row of a list. */
  Frame?: ComponentType<NoticeProps>;
}

function PublicationNotice({
  publication,
  Frame = RowNotice,
}: Pick<Props, 'Frame'> & { publication: Publication }): ReactNode {
  const { work, isDraft, refusal } = publication;
  const { t } = useLocale();
  const { discard } = usePublisher();
  const standing = useStanding(publication);
  const [isDiscarding, setDiscarding] = useState(false);
  const isAtRest = isDraft || refusal !== null;

  return (
    <Frame {...standing}>
      <Pill
        label={t(isAtRest ? 'common.discard' : 'common.cancel')}
        onPress={() => setDiscarding(true)}
      />
      {isAtRest && <NextSteps {...publication} />}
      {isDiscarding && (
        <Dialog
          title={t(`publishing.${work.kind}.discard`)}
          help={t(`publishing.${work.kind}.discardHelp`)}
          confirmLabel={t('common.discard')}
          onConfirm={() => discard(work.id)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Frame>
  );
}

export function Publications({ kind, Frame }: Props): ReactNode {
  return usePublications(kind).map((one) => (
    <PublicationNotice key={one.work.id} publication={one} Frame={Frame} />
  ));
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE.betweenRows },
});
