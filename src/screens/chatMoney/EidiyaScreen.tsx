// An Eidiya, full screen: the envelope to open, and everyone who has opened it.
import { useIsFocused } from '@react-navigation/native';
import { union } from 'es-toolkit/array';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PersonRowById } from '@/components/people/PersonRowById';
import { SubPage } from '@/components/SubPage';
import { CardList } from '@/components/ui/CardList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { MONEY_PALETTES } from '@/config/palette';
import { PaletteContext } from '@/config/paletteContext';
import { useMe } from '@/hooks/account/useMe';
import { useReferenced } from '@/hooks/chats/useMessage';
import { usePerson } from '@/hooks/people/usePerson';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useEidiyaStanding } from '@/hooks/wallet/useEidiyaStanding';
import { nameAndHandle } from '@/i18n/describePerson';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { EidScene } from './EidScene';
import { GoldButton } from './GoldButton';
import { useOpening } from './useOpening';

export function EidiyaScreen({ route: { params } }: ScreenProps<'Eidiya'>): ReactNode {
  const { t, format } = useLocale();
  const { userId } = useMe();
  const openEidiya = useRequest('wallet.openEidiya');
  const sender = usePerson(params.senderId);
  const card = useReferenced(params.chatId, params.id)?.content;
  const known = card?.kind === 'eidiya' ? card : params.eidiya;
  // The reply can come before the card's change does.
  const [hasJustOpened, setJustOpened] = useState(false);
  const openerIds = hasJustOpened ? union(known.openerIds, [userId]) : known.openerIds;
  const standing = useEidiyaStanding({ ...known, openerIds }, params);
  const { progress, replay } = useOpening(standing === 'opened');
  const opening = useAction(() => openEidiya({ holdId: params.id }), {
    success: () => setJustOpened(true),
  });
  const touch = { sealed: opening.run, opened: replay };

  const head = (
    <View style={styles.head}>
      <EidScene
        progress={progress}
        amountIqd={known.shareIqd}
        label={t(standing === 'opened' ? 'eidiya.replay' : 'eidiya.envelope')}
        onPress={standing === 'sealed' || standing === 'opened' ? touch[standing] : undefined}
      />
      <View>
        <Text variant="cardTitle" align="center">
          {known.text || t('eidiya.usualGreeting')}
        </Text>
        <Text tone="secondary" align="center">
          {t('eidiya.from', { name: nameAndHandle(sender) })}
        </Text>
      </View>
      <Text variant="title" tone="link" align="center" aria-live="polite">
        {(standing === 'sealed' && opening.error) ||
          t(`eidiya.standings.${standing}`, {
            amount: format.dinars(known.shareIqd),
            time: format.dateAndTime(params.expiresAt),
          })}
      </Text>
      {standing === 'sealed' && (
        <GoldButton
          label={opening.buttonLabel(t('eidiya.breakSeal'))}
          disabled={opening.isBusy}
          onPress={opening.run}
        />
      )}
      {openerIds.length > 0 && (
        <SectionLabel>
          {t('eidiya.openedCount', { done: openerIds.length, all: known.shareCount })}
        </SectionLabel>
      )}
    </View>
  );

  return (
    <PaletteContext value={MONEY_PALETTES.eidiya}>
      {useIsFocused() && <StatusBar style="light" />}
      <SubPage title={t('eidiya.name')}>
        <CardList
          data={openerIds}
          keyExtractor={(id) => id}
          renderItem={({ item }) => <PersonRowById userId={item} />}
          ListHeaderComponent={head}
        />
      </SubPage>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  head: { gap: SPACE.betweenRows, paddingBottom: SPACE.snug },
});
