// A reel's menu: hide its author or report it, or delete it if it is the member's own.
import { useState, type ReactNode } from 'react';
import type { ShownReel } from '@domain/reels/reel';
import { ActionDialog } from '@/components/ActionDialog';
import { CommentsSwitch } from '@/components/engagement/CommentsSwitch';
import { CountButton } from '@/components/engagement/CountButton';
import { ReportSheet } from '@/components/ReportSheet';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { useDeleteReel } from '@/hooks/reels/useReelActions';
import { useLocale } from '@/i18n/locale';
import { DataSaverRow } from './ReelSettingRows';

interface Props {
  reel: ShownReel;
  isOwn: boolean;
  onHide(authorId: string): void;
}

export function ReelMenu({ reel: { id, authorId, engagement }, isOwn, onHide }: Props): ReactNode {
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
          <DataSaverRow />
          {isOwn && <CommentsSwitch piece={{ kind: 'reel', id }} engagement={engagement} />}
          {isOwn ? (
            <SettingRow
              icon="trash-outline"
              isDanger
              label={t('reels.delete')}
              onPress={() => setOpen('delete')}
            />
          ) : (
            <>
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
