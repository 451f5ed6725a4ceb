// The invite link: copy it, share it, and for admins reset it.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionDialog } from '@/components/ActionDialog';
import { Glass } from '@/components/ui/Glass';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useInviteLink } from '@/hooks/groups/useInviteLinks';
import { useAction } from '@/hooks/useAction';
import { useCopy } from '@/hooks/useCopy';
import { useDevice } from '@/hooks/useDevice';
import { useRequest } from '@/hooks/useRequest';
import { isolate, leftToRight } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';

interface Props {
  groupId: string;
  title: string;
  inviteCode: string;
  mayReset: boolean;
}

export function InviteLinkCard({ groupId, title, inviteCode, mayReset }: Props): ReactNode {
  const { t } = useLocale();
  const { shareText, reportError } = useDevice();
  const copy = useCopy();
  const [isConfirming, setConfirming] = useState(false);
  const reset = useAction(useRequest('groups.resetInvite'), {
    success: () => setConfirming(false),
  });
  const link = useInviteLink(inviteCode);
  const invitation = `${t('groups.inviteText', { title: isolate(title) })}\n${link}`;

  return (
    <Glass style={styles.card}>
      <Text variant="title">{t('groups.inviteLink')}</Text>
      <Text testID="invite-link" variant="subtitle" tone="secondary" selectable>
        {leftToRight(link)}
      </Text>
      <View style={styles.actions}>
        <Pill
          isBlue
          label={t('groups.share')}
          onPress={() => void shareText(invitation).catch(reportError)}
        />
        <Pill label={t('messages.copy')} onPress={() => copy(link)} />
        {mayReset && (
          <Pill label={t('groups.reset')} tone="danger" onPress={() => setConfirming(true)} />
        )}
      </View>
      {isConfirming && (
        <ActionDialog
          title={t('groups.resetTitle')}
          help={t('groups.resetHelp')}
          confirmLabel={t('groups.reset')}
          action={reset}
          onConfirm={() => reset.run({ groupId })}
          onClose={() => setConfirming(false)}
        />
      )}
    </Glass>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.listGutter, paddingVertical: SPACE.betweenRows },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.snug,
    marginTop: SPACE.tight,
  },
});
