// Help: how to reach the operator, how to stay safe, and the wallet's limits.
import type { ReactNode } from 'react';
import { PROBATION_CAP_IQD } from '@domain/account/newDevice';
import { DAILY_LIMIT_IQD, MAX_AMOUNT_IQD, MIN_AMOUNT_IQD } from '@domain/wallet/limits';
import { SubPage } from '@/components/SubPage';
import { Card } from '@/components/ui/Card';
import { Scroller } from '@/components/ui/Scroller';
import { SettingRow } from '@/components/ui/SettingRow';
import { Detail } from '@/components/wallet/Detail';
import { useOpenLink } from '@/hooks/groups/useInviteLinks';
import { useDevice } from '@/hooks/useDevice';
import { leftToRight } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { IconLine } from './IconLine';

const LINKS = [
  ['contact', 'help-buoy-outline'],
  ['terms', 'document-text-outline'],
  ['privacy', 'lock-closed-outline'],
] as const;
const ADVICE = [
  ['secrets', 'key-outline'],
  ['realMoney', 'wallet-outline'],
  ['wrongPerson', 'arrow-undo-outline'],
  ['lostPhone', 'phone-portrait-outline'],
  ['lostSim', 'mail-outline'],
] as const;
const LIMITS_IQD = [
  ['least', MIN_AMOUNT_IQD],
  ['most', MAX_AMOUNT_IQD],
  ['daily', DAILY_LIMIT_IQD],
] as const;

export function HelpScreen(): ReactNode {
  const { t, format } = useLocale();
  const { support = {} } = useDevice();
  const openLink = useOpenLink();
  return (
    <SubPage title={t('help.title')}>
      <Scroller layout="rows">
        {LINKS.map(([name, icon]) => {
          const url = support[name];
          return url ? (
            <SettingRow
              key={name}
              icon={icon}
              label={t(`help.links.${name}`)}
              detail={leftToRight(url.replace(/^\w+:\/{0,2}/, ''))}
              onPress={() => openLink(url)}
            />
          ) : null;
        })}
        <Card title={t('help.staySafe')}>
          {ADVICE.map(([name, icon]) => (
            <IconLine key={name} icon={icon} text={t(`help.advice.${name}`)} />
          ))}
        </Card>
        <Card title={t('help.limitsTitle')}>
          {LIMITS_IQD.map(([name, amountIqd]) => (
            <Detail
              key={name}
              label={t(`help.limits.${name}`)}
              lines={[format.dinars(amountIqd)]}
            />
          ))}
          <IconLine
            icon="keypad-outline"
            text={t('help.newPin', { amount: format.dinars(PROBATION_CAP_IQD) })}
          />
          <IconLine icon="lock-closed-outline" text={t('help.lock')} />
        </Card>
      </Scroller>
    </SubPage>
  );
}
