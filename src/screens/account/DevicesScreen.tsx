// The devices that are signed in to the account, and signing them out.
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DeviceSession } from '@domain/account/sessions';
import { ConfirmWithPin } from '@/components/account/ConfirmWithPin';
import { SubPage } from '@/components/SubPage';
import { Disc } from '@/components/ui/Disc';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { RowCard } from '@/components/ui/RowCard';
import { Scroller } from '@/components/ui/Scroller';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SettingRow } from '@/components/ui/SettingRow';
import { Text } from '@/components/ui/Text';
import { WaitingRows } from '@/components/WaitingRows';
import { useSessions } from '@/hooks/account/useSessions';
import { useToday } from '@/hooks/useClock';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';

function DeviceRow({ session, onEnd }: { session: DeviceSession; onEnd?(): void }): ReactNode {
  const { t, format } = useLocale();
  const today = useToday();
  return (
    <View testID="device">
      <RowCard
        leading={<Disc icon="phone-portrait-outline" size={44} isBlue={!onEnd} />}
        action={onEnd && <Pill tone="danger" label={t('devices.end')} onPress={onEnd} />}
      >
        <Text variant="title" numberOfLines={1}>
          {session.deviceName || t('devices.unnamed')}
        </Text>
        <Text variant="subtitle" tone={onEnd ? 'secondary' : 'success'}>
          {onEnd
            ? t('devices.lastUsed', { time: format.brief(session.lastUsedAt, today) })
            : t('devices.inUse')}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('devices.signedIn', { time: format.brief(session.signedInAt, today) })}
        </Text>
      </RowCard>
    </View>
  );
}

export function DevicesScreen(): ReactNode {
  const { t, explain } = useLocale();
  const toaster = useToaster();
  const endOtherSessions = useRequest('account.endOtherSessions');
  const endSession = useRequest('account.endSession');
  const { own, others, wait } = useSessions();
  const [ending, setEnding] = useState<DeviceSession | 'all' | null>(null);
  const words = `devices.${ending === 'all' ? 'endAll' : 'endOne'}` as const;

  return (
    <SubPage title={t('devices.title')}>
      <Scroller layout="rows">
        <Notice icon="information-circle-outline" text={t('devices.help')} />
        {own ? (
          <>
            <SectionLabel>{t('devices.thisDevice')}</SectionLabel>
            <DeviceRow session={own} />
            <SectionLabel>{t('devices.others')}</SectionLabel>
            {others.length === 0 && <Text tone="secondary">{t('devices.noOthers')}</Text>}
            {others.map((session) => (
              <DeviceRow key={session.id} session={session} onEnd={() => setEnding(session)} />
            ))}
            {wait ? (
              <Notice icon="time-outline" tone="warning" text={explain(wait)} />
            ) : (
              <SettingRow
                isDanger
                icon="log-out-outline"
                label={t('devices.endAll.label')}
                onPress={() => setEnding('all')}
              />
            )}
          </>
        ) : (
          <WaitingRows />
        )}
      </Scroller>
      {ending && (
        <ConfirmWithPin
          title={t(`${words}.title`)}
          help={t(`${words}.help`)}
          confirmLabel={t(`${words}.label`)}
          onConfirm={(pin) =>
            ending === 'all' ? endOtherSessions({ pin }) : endSession({ sessionId: ending.id, pin })
          }
          onDone={() => toaster.confirm(t(`${words}.done`))}
          onClose={() => setEnding(null)}
        />
      )}
    </SubPage>
  );
}
