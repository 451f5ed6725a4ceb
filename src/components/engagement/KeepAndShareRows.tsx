// The rows of a reel's or a post's menu that save it and share its link.
import type { ReactNode } from 'react';
import { useSaved, type ListedPiece } from '@/hooks/engagement/useEngagement';
import { usePieceLink } from '@/hooks/groups/useInviteLinks';
import { useDevice } from '@/hooks/useDevice';
import { useLocale } from '@/i18n/locale';
import { SettingRow } from '../ui/SettingRow';

export function KeepAndShareRows({ piece, engagement }: ListedPiece): ReactNode {
  const { t } = useLocale();
  const { shareText, reportError } = useDevice();
  const link = usePieceLink(piece);
  const [isSaved, setSaved] = useSaved(piece, engagement);
  return (
    <>
      <SettingRow
        icon="bookmark-outline"
        label={t('engagement.save')}
        isOn={isSaved}
        onPress={() => setSaved(!isSaved)}
      />
      <SettingRow
        icon="link-outline"
        label={t('profiles.shareLink')}
        onPress={() => void shareText(link).catch(reportError)}
      />
    </>
  );
}
