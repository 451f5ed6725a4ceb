// An Eidiya in a chat, and who has opened it.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ContentOf } from '@domain/chats/content';
import { HOLD_LIFETIME_MS } from '@domain/wallet/hold';
import { SPACE } from '@/config/metrics';
import { useEidiyaStanding } from '@/hooks/wallet/useEidiyaStanding';
import { useLocale } from '@/i18n/locale';
import type { MessageRow } from '@/services/chats/messageRows';
import { useConversationControls } from '../chats/conversationContext';
import { CardFace, CardLine } from './CardFace';
import { CardPeople } from './CardPeople';
import { GoldButton } from './GoldButton';

interface Props {
  eidiya: ContentOf<'eidiya'>;
  row: MessageRow;
}

export function EidiyaCard({ eidiya, row: { id, senderId, at } }: Props): ReactNode {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const { chatId } = useConversationControls();
  const { shareIqd, shareCount, openerIds, text } = eidiya;
  const sent = { id, chatId, senderId, expiresAt: at + HOLD_LIFETIME_MS };
  const standing = useEidiyaStanding(eidiya, sent);
  const show = (): void => navigation.navigate('Eidiya', { ...sent, eidiya });
  return (
    <View style={styles.card}>
      <CardFace
        messageId={id}
        icon="moon"
        title={t(shareCount > 1 ? 'eidiya.nameForEach' : 'eidiya.name')}
        amountIqd={shareIqd}
        words={text || t('eidiya.usualGreeting')}
        onPress={show}
      >
        <CardLine
          icon="mail-open-outline"
          text={t('eidiya.openedCount', { done: openerIds.length, all: shareCount })}
        />
        <CardPeople
          people={openerIds.map((userId) => ({ userId, remark: format.dinars(shareIqd) }))}
        />
        {(standing === 'over' || standing === 'notYours') && (
          <CardLine icon="time-outline" text={t(`eidiya.standings.${standing}`)} />
        )}
      </CardFace>
      {standing === 'sealed' && <GoldButton label={t('eidiya.open')} onPress={show} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.snug },
});
