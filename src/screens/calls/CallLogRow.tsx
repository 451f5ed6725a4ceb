// One earlier call. The row opens the chat, and its button calls back.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { durationOf } from '@domain/calls/call';
import type { Instant } from '@domain/time';
import { LinkedAvatar } from '@/components/people/LinkedAvatar';
import { PersonName } from '@/components/people/PersonName';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import type { LoggedCall } from '@/hooks/calls/useCall';
import { useCallActions } from '@/hooks/calls/useCallActions';
import { useOpenChatWith } from '@/hooks/chats/useDirectChat';
import { usePerson } from '@/hooks/people/usePerson';
import { describeCall } from '@/i18n/describeCall';
import { useLocale } from '@/i18n/locale';

export function CallLogRow({ call, today }: { call: LoggedCall; today: Instant }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { peerId, isMine } = call;
  const peer = usePerson(peerId);
  const openChatWith = useOpenChatWith();
  const { dial } = useCallActions();
  const facts = { ...call, durationMs: durationOf(call) };
  const { icon, detail, isMissed } = describeCall(facts, isMine, locale);

  const way = t(isMine ? 'calls.outgoing' : 'calls.incoming');
  return (
    <RowCard
      testID="logged-call"
      leadsWithLink
      leading={<LinkedAvatar userId={peerId} profile={peer} size={50} />}
      action={
        <IconButton
          look="glass"
          icon={icon}
          label={t('calls.callBack')}
          onPress={() => dial(peerId, call.media)}
        />
      }
      onPress={() => openChatWith(peerId)}
    >
      <PersonName person={peer} />
      <View style={styles.line}>
        <Icon
          name={isMine ? 'arrow-up' : 'arrow-down'}
          size={15}
          tone={isMissed ? 'danger' : 'success'}
          label={way}
        />
        <Text
          variant="subtitle"
          tone={isMissed ? 'danger' : 'secondary'}
          numberOfLines={1}
          style={styles.detail}
        >
          {/* A length by itself would pass for the time of day. */}
          {facts.durationMs === null ? detail : `${way} (${detail})`}
        </Text>
        <Text variant="caption" tone="secondary">
          {format.brief(call.createdAt, today)}
        </Text>
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  detail: { flex: 1 },
});
