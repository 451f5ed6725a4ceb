// What the member can do about someone who follows them, or asks to.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Person } from '@domain/account/profile';
import { ActionDialog } from '@/components/ActionDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';

export function RequestAnswers({ id: userId, displayName: name }: Person): ReactNode {
  const { t } = useLocale();
  const on = { refusal: useToaster().explain };
  const accept = useAction(useRequest('people.acceptFollower'), on);
  const decline = useAction(useRequest('people.removeFollower'), on);
  return (
    <View style={styles.answers}>
      <Pill
        isBlue
        label={t('profiles.accept')}
        aria-label={t('profiles.acceptNamed', { name })}
        isBusy={accept.isBusy || decline.isBusy}
        onPress={() => accept.run({ userId })}
      />
      <IconButton
        icon="close"
        label={t('profiles.declineNamed', { name })}
        disabled={accept.isBusy}
        onPress={() => decline.run({ userId })}
      />
    </View>
  );
}

export function RemoveFollowerPill({ id: userId, displayName: name }: Person): ReactNode {
  const { t } = useLocale();
  const [isConfirming, setConfirming] = useState(false);
  const close = (): void => setConfirming(false);
  const removal = useAction(useRequest('people.removeFollower'), { success: close });
  return (
    <>
      <Pill
        label={t('profiles.remove')}
        aria-label={t('profiles.removeNamed', { name })}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ActionDialog
          title={t('profiles.removeTitle', { name: isolate(name) })}
          help={t('profiles.removeHelp')}
          confirmLabel={t('profiles.removeFollower')}
          action={removal}
          onConfirm={() => removal.run({ userId })}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', alignItems: 'center' },
});
