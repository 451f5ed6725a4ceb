// Opens the post composer, from the head of a tab.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/i18n/locale';

export function NewPostButton(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <IconButton
      look="glass"
      icon="add"
      label={t('posts.new')}
      onPress={() => navigation.navigate('PostComposer')}
    />
  );
}
