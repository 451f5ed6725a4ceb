// The search box above a list.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

const MAX_QUERY_LENGTH = 100;

interface Props {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
  maxLength?: number;
}

export function SearchField({ label, maxLength = MAX_QUERY_LENGTH, ...input }: Props): ReactNode {
  const { t } = useLocale();
  const clear = (
    <IconButton
      icon="close-circle"
      size={20}
      label={t('common.clear')}
      onPress={() => input.onChangeText('')}
    />
  );
  return (
    <Input
      {...input}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      maxLength={maxLength}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon name="search-outline" tone="secondary" />}
      after={input.value !== '' && clear}
      frameStyle={styles.frame}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    marginHorizontal: SPACE.listGutter,
    marginTop: SPACE.snug,
    marginBottom: SPACE.tight,
    paddingEnd: SPACE.tight,
    borderRadius: CORNER.round,
  },
});
