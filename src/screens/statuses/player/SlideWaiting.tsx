// Over a status that is not here yet: how far it has come, or why it cannot.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressCircle } from '@/components/media/ProgressCircle';
import { NotLoaded } from '@/components/NotLoaded';
import { Backdrop } from '@/components/ui/Backdrop';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Spinner } from '@/components/ui/Spinner';
import { CORNER, SPACE } from '@/config/metrics';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { useIsUnsupported } from '@/hooks/statuses/useOneStatus';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLocale } from '@/i18n/locale';
import type { FileRef } from '@/services/media/filePaths';

function FileProgress({ file }: { file: FileRef }): ReactNode {
  const { t, explain } = useLocale();
  const { progress = 0, refusal, retry } = useMediaFile(file);
  if (!refusal)
    return <ProgressCircle icon="arrow-down" label={t('media.downloading')} progress={progress} />;
  return (
    <Backdrop style={styles.notice}>
      <Notice icon="alert-circle-outline" text={explain(refusal)}>
        <Pill isBlue label={t('common.tryAgain')} onPress={retry} />
      </Notice>
    </Backdrop>
  );
}

function DocumentProgress({ statusId }: { statusId: string }): ReactNode {
  const { t } = useLocale();
  const isOffline = useIsOffline();
  if (useIsUnsupported(statusId))
    return (
      <Backdrop style={styles.notice}>
        <Notice icon="arrow-up-circle-outline" text={t('refusals.unsupported')} />
      </Backdrop>
    );
  return isOffline ? (
    <View>
      <NotLoaded />
    </View>
  ) : (
    <Spinner />
  );
}

export function SlideWaiting({
  statusId,
  file,
}: {
  statusId: string;
  file: FileRef | null;
}): ReactNode {
  return (
    <View style={styles.cover}>
      {file ? <FileProgress file={file} /> : <DocumentProgress statusId={statusId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  notice: { alignSelf: 'stretch', margin: SPACE.formGutter, borderRadius: CORNER.field },
});
