// Lets a piece's owner turn its comments off, and on again.
import type { ReactNode } from 'react';
import type { ListedPiece } from '@/hooks/engagement/useEngagement';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';
import { ErrorLine } from '../ui/ErrorLine';
import { SettingRow } from '../ui/SettingRow';

export function CommentsSwitch({ piece, engagement: { areCommentsOff } }: ListedPiece): ReactNode {
  const { t } = useLocale();
  const change = useAction(useRequest('engagement.setCommentsOff'));
  return (
    <>
      <SettingRow
        icon="chatbox-ellipses-outline"
        label={t('engagement.allowComments')}
        isOn={!areCommentsOff}
        isBusy={change.isBusy}
        onPress={() => change.run({ piece, areCommentsOff: !areCommentsOff })}
      />
      <ErrorLine>{change.error}</ErrorLine>
    </>
  );
}
