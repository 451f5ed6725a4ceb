// The topics of a new reel.
import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_TOPICS, TOPICS, type Topic } from '@domain/reels/reel';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';

interface Props {
  chosen: Topic[];
  onChange(topics: Topic[]): void;
}

export function TopicChoice({ chosen, onChange }: Props): ReactNode {
  const { t } = useLocale();

  return (
    <View role="group" aria-label={t('reels.topicsLabel')}>
      <Text variant="label">{t('reels.topicsLabel')}</Text>
      <Text variant="subtitle" tone="secondary">
        {t('reels.topicsHelp', { max: MAX_TOPICS })}
      </Text>
      <View style={styles.pills}>
        {TOPICS.map((topic) => (
          <Pill
            key={topic}
            role="checkbox"
            aria-checked={chosen.includes(topic)}
            isBlue={chosen.includes(topic)}
            disabled={chosen.length === MAX_TOPICS && !chosen.includes(topic)}
            label={t(`reels.topics.${topic}`)}
            onPress={() => onChange(xor(chosen, [topic]))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.snug },
});
