// A post's caption, which says that it is too long as soon as it is.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { parsePostCaption } from '@domain/posts/post';
import { Field, type FieldProps } from '@/components/ui/Field';
import { useLocale } from '@/i18n/locale';

export function CaptionField(props: Omit<FieldProps, 'label'> & { value: string }): ReactNode {
  const { t, explain } = useLocale();
  const caption = parsePostCaption(props.value);
  return (
    <Field
      {...props}
      multiline
      label={t('posts.caption')}
      error={caption.ok ? null : explain(caption)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 72, maxHeight: 150, textAlignVertical: 'top' },
});
