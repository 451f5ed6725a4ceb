// The member's comment that the server does not have yet. It scrolls into view.
import { useContext, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET, SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import { usePerson } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';
import { PersonAvatar } from '../people/PersonAvatar';
import { PersonName } from '../people/PersonName';
import { Glass } from '../ui/Glass';
import { Icon } from '../ui/Icon';
import { ScrollIntoViewContext } from '../ui/Scroller';
import { WrittenText } from '../ui/WrittenText';

export function UnsentComment({ text }: { text: string }): ReactNode {
  const { t } = useLocale();
  const { userId } = useMe();
  const me = usePerson(userId);
  const row = useRef<View>(null);
  const scrollIntoView = useEffectEvent(useContext(ScrollIntoViewContext));
  useEffect(() => scrollIntoView(row.current), []);

  return (
    <View ref={row} collapsable={false}>
      <Glass testID="unsent-comment" style={styles.row}>
        <View style={styles.author}>
          <PersonAvatar userId={userId} profile={me} size={30} />
          <PersonName person={me} />
          <Icon name="time-outline" size={14} tone="secondary" label={t('chats.states.queued')} />
        </View>
        <WrittenText text={text} />
      </Glass>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.besideAvatar, paddingBottom: SPACE.snug },
  author: { flexDirection: 'row', alignItems: 'center', gap: SPACE.snug, minHeight: MIN_TARGET },
});
