// The Statuses tab: the day's statuses, and the posts of those whom the member follows.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TabPage } from '@/components/TabPage';
import { PillChoice } from '@/components/ui/PillChoice';
import { SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';
import { NewPostButton } from '../posts/NewPostButton';
import { PostFeed } from '../posts/PostFeed';
import { RingList } from './RingList';

const VIEWS = ['statuses', 'posts'] as const;

export function StatusListScreen(): ReactNode {
  const { t } = useLocale();
  const [view, setView] = useState<(typeof VIEWS)[number]>('statuses');
  return (
    <TabPage title={t(`${view}.tab`)} buttons={view === 'posts' && <NewPostButton />}>
      <PillChoice
        fillsRow
        label={t('profiles.show')}
        options={VIEWS}
        chosen={view}
        nameOf={(name) => t(`${name}.tab`)}
        onChoose={setView}
        style={styles.pills}
      />
      {view === 'statuses' ? <RingList /> : <PostFeed />}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  pills: { paddingHorizontal: SPACE.listGutter },
});
