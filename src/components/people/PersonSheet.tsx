// Everything that the member can do about one person.
import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { Person } from '@domain/account/profile';
import { useSetBlocked, useSetContact } from '@/hooks/people/useEdgeActions';
import { useEdge } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';
import { ReportSheet } from '../ReportSheet';
import { ErrorLine } from '../ui/ErrorLine';
import { SettingRow } from '../ui/SettingRow';
import { Sheet } from '../ui/Sheet';
import { BlockDialog } from './BlockDialog';
import { Portrait } from './Portrait';

export function PersonSheet({
  person,
  onClose,
  children,
}: PropsWithChildren<{ person: Person; onClose(): void }>): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { isContact, isBlocked } = useEdge(person.id);
  const [isConfirmingBlock, setConfirmingBlock] = useState(false);
  const [isReporting, setReporting] = useState(false);
  const toggleContact = useSetContact(person, !isContact, onClose);
  const unblock = useSetBlocked(person.id, false);

  function sendMoney(): void {
    onClose();
    navigation.navigate('SendMoney', { payeeId: person.id });
  }

  function showQr(): void {
    onClose();
    navigation.navigate('ProfileQr', { userId: person.id });
  }

  return (
    <Sheet title={t('people.about')} onClose={onClose}>
      <Portrait person={person} size={84} />
      {children}
      <ErrorLine>{toggleContact.error ?? unblock.error}</ErrorLine>
      {isBlocked ? (
        <SettingRow
          icon="lock-open-outline"
          label={t('people.unblock')}
          isBusy={unblock.isBusy}
          onPress={unblock.run}
        />
      ) : (
        <>
          <SettingRow icon="cash-outline" label={t('wallet.sendMoney')} onPress={sendMoney} />
          <SettingRow
            icon={isContact ? 'person-remove-outline' : 'person-add-outline'}
            label={t(isContact ? 'people.removeContact' : 'people.addContact')}
            isBusy={toggleContact.isBusy}
            onPress={toggleContact.run}
          />
          <SettingRow icon="qr-code-outline" label={t('profiles.qr')} onPress={showQr} />
          <SettingRow
            icon="ban-outline"
            label={t('people.block')}
            isDanger
            onPress={() => setConfirmingBlock(true)}
          />
        </>
      )}
      <SettingRow
        icon="flag-outline"
        label={t('moderation.report')}
        isDanger
        onPress={() => setReporting(true)}
      />
      {isReporting && (
        <ReportSheet
          target={{ type: 'user', id: person.id }}
          authorId={person.id}
          onClose={onClose}
        />
      )}
      {isConfirmingBlock && (
        <BlockDialog person={person} onClose={() => setConfirmingBlock(false)} />
      )}
    </Sheet>
  );
}
