// The moderator's console: the queue of open cases, and who is suspended.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SubPage } from '@/components/SubPage';
import { Notice } from '@/components/ui/Notice';
import { PillChoice } from '@/components/ui/PillChoice';
import { SPACE } from '@/config/metrics';
import { useIsModerator } from '@/hooks/moderation/useIsModerator';
import { useLocale } from '@/i18n/locale';
import { TwoFactorGate } from '../account/TwoFactorGate';
import { CaseQueue } from './CaseQueue';
import { SuspendedList } from './SuspendedList';

const LISTS = ['queue', 'suspended'] as const;

export function ModeratorConsoleScreen(): ReactNode {
  const { t } = useLocale();
  const [shown, setShown] = useState<(typeof LISTS)[number]>('queue');
  return (
    <SubPage title={t('cases.console')}>
      {useIsModerator() ? (
        <TwoFactorGate>
          <PillChoice
            fillsRow
            label={t('cases.console')}
            options={LISTS}
            chosen={shown}
            nameOf={(list) => t(`cases.lists.${list}`)}
            onChoose={setShown}
            style={styles.pills}
          />
          {shown === 'queue' ? <CaseQueue /> : <SuspendedList />}
        </TwoFactorGate>
      ) : (
        <Notice isInset icon="lock-closed-outline" text={t('refusals.not-allowed')} />
      )}
    </SubPage>
  );
}

const styles = StyleSheet.create({
  pills: { paddingHorizontal: SPACE.listGutter, paddingTop: SPACE.snug },
});
