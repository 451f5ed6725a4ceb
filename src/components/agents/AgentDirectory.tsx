// A page's own content, and beneath it the agents of a governorate as a list or on the map.
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GOVERNORATES } from '@domain/agents/governorates';
import { SPACE } from '@/config/metrics';
import { useAgentDirectory } from '@/hooks/agents/useAgentDirectory';
import { useLocale } from '@/i18n/locale';
import { OpenInMapsButton } from '../OpenInMapsButton';
import { RefusalNotice } from '../RefusalNotice';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { Pill } from '../ui/Pill';
import { PillChoice } from '../ui/PillChoice';
import { SettingRow } from '../ui/SettingRow';
import { Sheet } from '../ui/Sheet';
import { WaitingRows } from '../WaitingRows';
import { AgentMap } from './AgentMap';
import { AgentRow } from './AgentRow';
import { GovernorateSheet } from './GovernorateSheet';

const VIEWS = ['list', 'map'] as const;

export function AgentDirectory({ children }: PropsWithChildren): ReactNode {
  const { t, language } = useLocale();
  const { governorate, choose, agents, isLocated, locating } = useAgentDirectory();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [isChoosing, setChoosing] = useState(false);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const opened = agents?.find(({ userId }) => userId === openedId);

  const noAgents =
    agents?.length === 0 ? (
      <EmptyState
        icon="storefront-outline"
        title={t('agents.emptyTitle')}
        help={t('agents.emptyHelp')}
      />
    ) : null;
  const head = (
    <View style={styles.head}>
      {children}
      <SettingRow
        icon="location-outline"
        label={t('agents.in', { governorate: GOVERNORATES[governorate].names[language] })}
        detail={t('agents.changeGovernorate')}
        onPress={() => setChoosing(true)}
      />
      {agents && agents.length > 0 && (
        <>
          <View style={styles.controls}>
            <PillChoice
              label={t('agents.view')}
              options={VIEWS}
              chosen={view}
              nameOf={(option) => t(`agents.views.${option}`)}
              onChoose={setView}
            />
            {!isLocated && view === 'list' && (
              <Pill
                label={t('agents.nearestFirst')}
                tone="link"
                isBusy={locating.isBusy}
                onPress={locating.run}
              />
            )}
          </View>
          <RefusalNotice refusal={locating.refusal} />
          {view === 'map' && <AgentMap agents={agents} onPress={setOpenedId} />}
        </>
      )}
    </View>
  );

  return (
    <>
      <CardList
        data={view === 'list' ? (agents ?? []) : []}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => (
          <AgentRow agent={item} onPress={() => setOpenedId(item.userId)} />
        )}
        ListHeaderComponent={head}
        ListEmptyComponent={agents ? noAgents : WaitingRows}
      />
      {isChoosing && (
        <GovernorateSheet
          chosen={governorate}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
      {opened && (
        <Sheet title={t('people.agent')} onClose={() => setOpenedId(null)}>
          <AgentRow agent={opened} />
          <AgentMap agents={[opened]} />
          <OpenInMapsButton point={opened} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: { gap: SPACE.betweenRows, paddingVertical: 6 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
