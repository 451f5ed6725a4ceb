// A reel's menu: what anyone can do with it, and then what its author or a viewer can.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { ShownReel } from '@domain/reels/reel';
import { ActionDialog } from '@/components/ActionDialog';
import { CommentsSwitch } from '@/components/engagement/CommentsSwitch';
import { CountButton } from '@/components/engagement/CountButton';
import { KeepAndShareRows } from '@/components/engagement/KeepAndShareRows';
import { ReportSheet } from '@/components/ReportSheet';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { useDeleteReel, useDismissReel, useExportReel } from '@/hooks/reels/useReelActions';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';
import { DataSaverRow } from './ReelSettingRows';

interface Props {
  reel: ShownReel;
  isOwn: boolean;
  onHide(authorId: string): void;
}

function AuthorRows({ reel, onLeave }: { reel: ShownReel; onLeave(): void }): ReactNode {
  const { id, caption, engagement, allowsExport = false } = reel;
  const piece = { kind: 'reel', id } as const;
  const navigation = useNavigation();
  const { t } = useLocale();
  const allowing = useAction(useRequest('reels.setAllowsExport'));

  function editCaption(): void {
    onLeave();
    navigation.navigate('EditCaption', { piece, caption });
  }

  return (
    <>
      <SettingRow icon="create-outline" label={t('posts.editCaption')} onPress={editCaption} />
      <CommentsSwitch piece={piece} engagement={engagement} />
      <SettingRow
        icon="download-outline"
        label={t('reels.allowExport')}
        isOn={allowsExport}
        isBusy={allowing.isBusy}
        onPress={() => allowing.run({ reelId: id, allowsExport: !allowsExport })}
      />
      <ErrorLine>{allowing.error}</ErrorLine>
    </>
  );
}

export function ReelMenu({ reel, isOwn, onHide }: Props): ReactNode {
  const { id, authorId, engagement } = reel;
  const exporting = useExportReel();
  const dismiss = useDismissReel();
  const { t } = useLocale();
  const deletion = useDeleteReel();
  const [open, setOpen] = useState<'delete' | 'menu' | 'report' | null>(null);
  const close = (): void => setOpen(null);

  function hide(): void {
    close();
    onHide(authorId);
  }

  return (
    <>
      <CountButton
        layout="column"
        icon="ellipsis-horizontal"
        label={t('reels.more')}
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && (
        <Sheet title={t('reels.more')} onClose={close}>
          <KeepAndShareRows piece={{ kind: 'reel', id }} engagement={engagement} />
          {(isOwn || reel.allowsExport) && (
            <SettingRow
              icon="share-outline"
              label={t('reels.export')}
              isBusy={exporting.isBusy}
              onPress={() => exporting.run(id)}
            />
          )}
          <ErrorLine>{exporting.error}</ErrorLine>
          <DataSaverRow />
          {isOwn && <AuthorRows reel={reel} onLeave={close} />}
          {isOwn ? (
            <SettingRow
              icon="trash-outline"
              isDanger
              label={t('reels.delete')}
              onPress={() => setOpen('delete')}
            />
          ) : (
            <>
              <SettingRow
                icon="thumbs-down-outline"
                label={t('reels.dismiss')}
                onPress={() => {
                  close();
                  dismiss(id);
                }}
              />
              <SettingRow icon="eye-off-outline" label={t('reels.hide')} onPress={hide} />
              <SettingRow
                icon="flag-outline"
                isDanger
                label={t('moderation.report')}
                onPress={() => setOpen('report')}
              />
            </>
          )}
        </Sheet>
      )}
      {open === 'report' && (
        <ReportSheet target={{ type: 'reel', id }} authorId={authorId} onClose={close} />
      )}
      {open === 'delete' && (
        <ActionDialog
          title={t('reels.deleteTitle')}
          help={t('reels.deleteHelp')}
          confirmLabel={t('common.delete')}
          action={deletion}
          onConfirm={() => deletion.run(id)}
          onClose={close}
        />
      )}
    </>
  );
}
