// The foot of the editor: who will see the status, and the button that shares it.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DONE } from '@domain/result';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET, SPACE } from '@/config/metrics';
import { useAudienceSize } from '@/hooks/statuses/useAudience';
import type { StatusDraft } from '@/hooks/statuses/useStatusDraft';
import { useLocale } from '@/i18n/locale';
import { AudienceSheet } from '../AudienceSheet';

export function ShareBar({ draft }: { draft: StatusDraft }): ReactNode {
  const { setAudience, attach, share } = draft;
  const { audience } = draft.work;
  const { t } = useLocale();
  const [isChoosing, setChoosing] = useState(false);
  const count = useAudienceSize(audience);
  return (
    <View style={styles.bar}>
      <Touchable disabled={share.isBusy} onPress={() => setChoosing(true)} style={styles.audience}>
        <Icon name={audience === 'contacts' ? 'people' : 'star'} />
        <View style={styles.name}>
          <Text variant="title" numberOfLines={1}>
            {t(`statuses.audiences.${audience}`)}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {t('statuses.people', { count })}
          </Text>
        </View>
        <Icon name="chevron-down" size={16} tone="secondary" />
      </Touchable>
      <Pill
        isBlue
        label={t('statuses.share')}
        isBusy={share.isBusy}
        disabled={draft.isEmpty || attach.isBusy}
        onPress={share.run}
      />
      {isChoosing && (
        <AudienceSheet
          title={t('statuses.whoSeesThis')}
          chosen={audience}
          save={async (chosen) => {
            setAudience(chosen);
            return DONE;
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.snug,
    paddingHorizontal: SPACE.listGutter,
    paddingBottom: SPACE.tight,
  },
  audience: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
    minHeight: MIN_TARGET,
  },
  name: { flexShrink: 1 },
});
