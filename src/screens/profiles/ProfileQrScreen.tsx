// A profile's link, as a QR and to share, and a scanner for someone else's.
import { useState, type ReactNode } from 'react';
import { memberIdIn } from '@domain/people/profileLink';
import { Portrait } from '@/components/people/Portrait';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { PillChoice } from '@/components/ui/PillChoice';
import { QrCode } from '@/components/ui/QrCode';
import { Scroller } from '@/components/ui/Scroller';
import { QrScanner } from '@/components/wallet/QrScanner';
import { useProfileLink } from '@/hooks/groups/useInviteLinks';
import { usePerson } from '@/hooks/people/usePerson';
import { useCopy } from '@/hooks/useCopy';
import { useDevice } from '@/hooks/useDevice';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { ButtonRow } from './ButtonRow';

const SIDES = ['qr', 'scan'] as const;

function ProfileQr({ userId }: { userId: string }): ReactNode {
  const { t } = useLocale();
  const { shareText, reportError } = useDevice();
  const copy = useCopy();
  const person = usePerson(userId);
  const link = useProfileLink(userId);
  return (
    <Card>
      {person && <Portrait person={person} size={64} />}
      <QrCode label={t('profiles.qr')} text={link} size={170} />
      <ButtonRow>
        <Button
          label={t('profiles.shareLink')}
          onPress={() => void shareText(link).catch(reportError)}
        />
        <Button look="secondary" label={t('messages.copy')} onPress={() => copy(link)} />
      </ButtonRow>
    </Card>
  );
}

export function ProfileQrScreen({ navigation, route }: ScreenProps<'ProfileQr'>): ReactNode {
  const { t } = useLocale();
  const [side, setSide] = useState<(typeof SIDES)[number]>('qr');
  const [isUnknown, setUnknown] = useState(false);

  function open(scanned: string): void {
    const userId = memberIdIn(scanned);
    setUnknown(userId === null);
    if (userId) navigation.replace('Person', { userId });
  }

  return (
    <SubPage title={t('profiles.qrTitle')}>
      <Scroller layout="rows">
        <PillChoice
          fillsRow
          label={t('profiles.qrTitle')}
          options={SIDES}
          chosen={side}
          nameOf={(option) => t(`profiles.${option}`)}
          onChoose={setSide}
        />
        {side === 'qr' ? (
          <ProfileQr userId={route.params.userId} />
        ) : (
          <>
            <QrScanner onScan={open} />
            <Notice
              icon={isUnknown ? 'alert-circle-outline' : 'qr-code-outline'}
              text={t(isUnknown ? 'profiles.notAProfileQr' : 'profiles.scanHelp')}
            />
          </>
        )}
      </Scroller>
    </SubPage>
  );
}
