// Beneath the member's own status: how many have seen it, and the list of who and when.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PagesFooter } from '@/components/PagesFooter';
import { PersonRowById } from '@/components/people/PersonRowById';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useScreenfulFirst } from '@/components/ui/useScreenfulFirst';
import { SPACE } from '@/config/metrics';
import { useOpenProfile } from '@/hooks/people/useOpenProfile';
import { useViewings } from '@/hooks/statuses/useOneStatus';
import { useActionAnswer } from '@/hooks/useAnswer';
import { useToday } from '@/hooks/useClock';
import { useLocale } from '@/i18n/locale';
import { FOOT_HEIGHT, type FootProps } from './foot';

function ViewersSheet({ statusId, onClose }: { statusId: string; onClose(): void }): ReactNode {
  const { t, format } = useLocale();
  const today = useToday();
  const openProfile = useOpenProfile();
  const viewings = useViewings(statusId);
  const shown = useScreenfulFirst(viewings.items);
  return (
    <Sheet title={t('statuses.viewers')} onClose={onClose}>
      {viewings.items?.length === 0 && (
        <EmptyState
          icon="eye-outline"
          title={t('profiles.nobodyYet')}
          help={t('statuses.noViewersHelp')}
        />
      )}
      {shown.map(({ viewerId, viewedAt }) => (
        <PersonRowById
          key={viewerId}
          testID="viewer"
          userId={viewerId}
          trailing={
            <Text variant="caption" tone="secondary" align="end">
              {`${format.day(viewedAt, today)}\n${format.time(viewedAt)}`}
            </Text>
          }
          onPress={() => {
            onClose();
            openProfile(viewerId);
          }}
        />
      ))}
      <PagesFooter {...viewings} />
    </Sheet>
  );
}

export function ViewersBar({ status, onBusy }: FootProps): ReactNode {
  const { t } = useLocale();
  const [isOpen, setOpen] = useState(false);
  const { result: count, refresh } = useActionAnswer('statuses.countViewers', {
    statusId: status.id,
  });

  function show(isShown: boolean): void {
    setOpen(isShown);
    onBusy(isShown);
    refresh();
  }

  return (
    <>
      <Touchable testID="viewer-count" onPress={() => show(true)} style={styles.bar}>
        <Icon name="eye-outline" tone="text" />
        <Text variant="title">
          {count?.ok ? t('statuses.views', { count: count.value }) : t('statuses.viewers')}
        </Text>
      </Touchable>
      {isOpen && <ViewersSheet statusId={status.id} onClose={() => show(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.snug,
    minHeight: FOOT_HEIGHT,
  },
});
