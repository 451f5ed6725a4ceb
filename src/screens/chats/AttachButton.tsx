// The composer's "+", and the sheet of things that can be attached.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RefusalNotice } from '@/components/RefusalNotice';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { GiftSheet } from '@/components/wallet/GiftSheet';
import { useChat } from '@/hooks/chats/useChat';
import { usePeerId } from '@/hooks/chats/useDirectChat';
import { usePick } from '@/hooks/media/usePick';
import { BILL_ICONS } from '@/i18n/describeContent';
import { useLocale } from '@/i18n/locale';
import { AttachTile } from './AttachTile';
import { ContactCardSheet } from './ContactCardSheet';

const PICKERS = [
  { source: 'gallery', icon: 'images', label: 'media.gallery' },
  { source: 'camera', icon: 'camera', label: 'media.camera' },
  { source: 'video-camera', icon: 'videocam', label: 'media.recordVideo' },
  { source: 'documents', icon: 'document-text', label: 'media.document' },
] as const;

function AttachSheet({ chatId, onClose }: { chatId: string; onClose(): void }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const peerId = usePeerId(chatId);
  const [isGifting, setGifting] = useState(false);
  const [isChoosingContact, setChoosingContact] = useState(false);
  // It stays open under a picker or the gifts, because iOS shows neither while a sheet is closing.
  const pick = usePick((picked) => {
    onClose();
    navigation.navigate('SendFiles', { chatId, picked });
  });

  const { type, isWithSelf } = useChat(chatId);
  const leaveFor =
    (screen: 'PlacePicker' | 'NewPoll' | 'Request' | 'Collect' | 'NewEidiya' | 'NewSulfa') =>
    (): void => {
      onClose();
      navigation.navigate(screen, { chatId });
    };

  function pay(): void {
    onClose();
    navigation.navigate('SendMoney', { payeeId: peerId, isFromChat: true });
  }

  return (
    <Sheet title={t('media.attach')} onClose={onClose}>
      <RefusalNotice refusal={pick.refusal} />
      <View style={styles.tiles}>
        {PICKERS.map(({ source, icon, label }) => (
          <AttachTile key={source} icon={icon} label={t(label)} onPress={() => pick.run(source)} />
        ))}
        <AttachTile icon="location" label={t('media.location')} onPress={leaveFor('PlacePicker')} />
        <AttachTile
          icon="person"
          label={t('people.card')}
          onPress={() => setChoosingContact(true)}
        />
        {type === 'group' && (
          <AttachTile icon="stats-chart" label={t('polls.poll')} onPress={leaveFor('NewPoll')} />
        )}
        {type === 'direct' && !isWithSelf && (
          <>
            <AttachTile icon="gift" label={t('gifts.gift')} onPress={() => setGifting(true)} />
            <AttachTile icon="wallet" label={t('bills.pay')} onPress={pay} />
            <AttachTile
              icon={BILL_ICONS.request}
              label={t('bills.request.tile')}
              onPress={leaveFor('Request')}
            />
          </>
        )}
        {type === 'group' && (
          <AttachTile
            icon={BILL_ICONS.collection}
            label={t('bills.collection.tile')}
            onPress={leaveFor('Collect')}
          />
        )}
        {type === 'group' && (
          <AttachTile icon="sync" label={t('sulfa.name')} onPress={leaveFor('NewSulfa')} />
        )}
        {type !== 'channel' && !isWithSelf && (
          <AttachTile icon="moon" label={t('eidiya.name')} onPress={leaveFor('NewEidiya')} />
        )}
      </View>
      {isChoosingContact && <ContactCardSheet chatId={chatId} onClose={onClose} />}
      {isGifting && (
        <GiftSheet recipientId={peerId} target={{ kind: 'chat', peerId }} onClose={onClose} />
      )}
    </Sheet>
  );
}

export function AttachButton({ chatId }: { chatId: string }): ReactNode {
  const { t } = useLocale();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="add" size={28} label={t('media.attach')} onPress={() => setOpen(true)} />
      {isOpen && <AttachSheet chatId={chatId} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
});
